import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { Button } from './Button';

// Buttons share the width, and stack when large text leaves no room.
export function ButtonRow({ buttons }) {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.title} style={styles.button} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  button: { flexGrow: 1, minWidth: '46%' },
});
