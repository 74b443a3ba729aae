import { StyleSheet, View } from 'react-native';
import { HEIGHT } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { BackButton } from './BackButton';

// The children are the actions. The title stays centred for as long as there is room for it, if
// they are no wider than `actionsWidth`.
export function Header({ title, closes, actionsWidth = 62, children }) {
  return (
    <HeaderBar>
      <BackButton closes={closes} />
      <View style={[styles.balance, { width: actionsWidth - HEIGHT.touch }]} />
      <AppText type="title" role="heading" isCentered numberOfLines={2} style={styles.title}>
        {title}
      </AppText>
      <View style={[styles.actions, { minWidth: actionsWidth }]}>{children}</View>
    </HeaderBar>
  );
}

export function HeaderBar({ children }) {
  return <View style={styles.bar}>{children}</View>;
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.header,
    paddingHorizontal: 6,
  },
  balance: { flexShrink: 1000 },
  title: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', justifyContent: 'flex-end' },
});
