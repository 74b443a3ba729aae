import { StyleSheet, View } from 'react-native';
import { AppText } from '../basics/AppText';

export function FieldLabel({ label, counter }) {
  return (
    <View style={styles.row}>
      <AppText type="heading" color="quiet" style={styles.label}>
        {label}
      </AppText>
      {counter && (
        <AppText type="caption" color="quiet">
          {counter}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: 4 },
  label: { flex: 1 },
});
