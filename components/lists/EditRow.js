import { StyleSheet, View } from 'react-native';
import { useIsActive, useReorderableDrag } from 'react-native-reorderable-list';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';
import { CardSlice } from './CardSlice';

const MOVE_UP = { name: 'moveUp', label: TEXT.lists.moveUp };
const MOVE_DOWN = { name: 'moveDown', label: TEXT.lists.moveDown };

export function EditRow({ name, index, count, actions, isFingerDown, onMove, style, children }) {
  const drag = useReorderableDrag();
  const isLifted = useIsActive();
  const moves = [index > 0 && MOVE_UP, index < count - 1 && MOVE_DOWN].filter(Boolean);

  return (
    <CardSlice index={index} count={count} isLifted={isLifted} style={[styles.row, style]}>
      <IconButton
        icon="reorder-two-outline"
        color="quiet"
        label={TEXT.lists.reorder(name)}
        onPressIn={() => isFingerDown() && drag()}
        accessibilityActions={moves}
        onAccessibilityAction={({ nativeEvent }) =>
          onMove(nativeEvent.actionName === MOVE_UP.name ? index - 1 : index + 1)
        }
        style={styles.handle}
      />
      <View style={styles.content}>{children}</View>
      {actions.map((action) => (
        <IconButton key={action.icon} color="quiet" {...action} />
      ))}
    </CardSlice>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  handle: { alignSelf: 'stretch', borderRadius: 0, zIndex: 1 },
  // The buttons on either side bring their own padding.
  content: { flex: 1, alignSelf: 'stretch', marginHorizontal: -SPACE.parts },
});
