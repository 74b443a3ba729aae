import { StyleSheet, View } from 'react-native';
import { GLASS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';

export function ScanHint({ text }) {
  return (
    <View style={styles.pill}>
      <AppText isCentered>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'center',
    marginBottom: 28,
    paddingHorizontal: SPACE.screen,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: GLASS,
  },
});
