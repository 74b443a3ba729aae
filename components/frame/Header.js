import { StyleSheet, View } from 'react-native';
import { HEIGHT } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { BackButton } from './BackButton';

// The children are the actions on the right.
export function Header({ title, closes, children }) {
  return (
    <View style={styles.header}>
      <View style={styles.yieldingSide}>
        <BackButton closes={closes} />
      </View>
      <View style={styles.middle}>
        {title && (
          <AppText type="title" role="heading" isCentered numberOfLines={2}>
            {title}
          </AppText>
        )}
      </View>
      <View style={children ? styles.actions : styles.yieldingSide}>{children}</View>
    </View>
  );
}

// Equal sides centre a short title. A long one takes their spare room before it wraps.
const SIDE = 2 * HEIGHT.touch;

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.header,
    paddingHorizontal: 6,
  },
  yieldingSide: { flexDirection: 'row', width: SIDE, minWidth: HEIGHT.touch, flexShrink: 1000 },
  middle: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end', minWidth: SIDE },
});
