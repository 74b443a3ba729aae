import { ActivityIndicator, StyleSheet } from 'react-native';
import { PAPER } from '../../constants/colors';
import { TEXT } from '../../locales/en';

export function DrawingSpinner() {
  return (
    <ActivityIndicator aria-label={TEXT.code.drawing} color={PAPER.quiet} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
