import { StyleSheet, View } from 'react-native';
import { HEIGHT } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { BackButton } from './BackButton';

// A screen whose content has a title of its own gives a `caption`. The children are the actions.
export function Header({ title, caption, closes, children }) {
  return (
    <View style={styles.header}>
      <View style={title && styles.side}>
        <BackButton closes={closes} />
      </View>
      {title ? (
        <AppText type="title" role="heading" isCentered numberOfLines={2} style={styles.lines}>
          {title}
        </AppText>
      ) : (
        <AppText type="heading" color="quiet" numberOfLines={1} style={styles.lines}>
          {caption}
        </AppText>
      )}
      <View style={[styles.side, styles.actions]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.header,
    paddingHorizontal: 6,
  },
  side: { flexDirection: 'row', minWidth: 62 },
  lines: { flex: 1 },
  actions: { justifyContent: 'flex-end' },
});
