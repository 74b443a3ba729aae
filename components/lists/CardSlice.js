import { StyleSheet, View } from 'react-native';
import { LIFT_SHADOW } from '../../constants/colors';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';

// A virtualised list has no single view around its rows, so each row draws its slice of the card.
export function CardSlice({ index = 0, count = 1, isLifted, style, children }) {
  const colors = useColors();
  return (
    <View
      style={[
        styles.slice,
        { backgroundColor: colors.card, borderColor: colors.border },
        (isLifted || index === 0) && styles.first,
        (isLifted || index === count - 1) && styles.last,
        isLifted && styles.lifted,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.list, borderTopRightRadius: RADIUS.list },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.list,
    borderBottomRightRadius: RADIUS.list,
  },
  lifted: { boxShadow: LIFT_SHADOW },
});
