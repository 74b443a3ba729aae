import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

// A remark on what is on screen, quieter than a `Notice`. The child is a button.
export function StatusLine({ icon, color = 'quiet', text, children }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} color={color} />
      <AppText type="detail" color={color} style={styles.text}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingLeft: 4 },
  text: { flex: 1 },
});
