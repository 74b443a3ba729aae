import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/sizes';

// What every vertical list has in common. It mounts a screenful of rows, then two more each way.
export function useListProps({ onViewableItemsChanged }) {
  const insets = useSafeAreaInsets();
  return {
    initialNumToRender: 14,
    windowSize: 5,
    onViewableItemsChanged,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: {
      paddingTop: 4,
      paddingHorizontal: SPACE.screen,
      paddingBottom: SPACE.screen + insets.bottom,
    },
  };
}
