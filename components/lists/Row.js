import { StyleSheet, View } from 'react-native';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { FittedText } from '../basics/FittedText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export const CHEVRON = <Icon name="chevron-forward" size={18} color="quiet" />;

export function Row({
  title,
  titleLines = 2,
  detail,
  detailLines = 1,
  label = [title, detail].filter(Boolean).join(', '),
  color,
  detailColor = 'quiet',
  leading,
  trailing,
  style,
  ...props
}) {
  return (
    <Touchable label={label} style={[styles.row, detail && styles.twoLines, style]} {...props}>
      {leading}
      <View style={styles.lines}>
        <FittedText text={title} lines={titleLines} color={color} />
        {Boolean(detail) && (
          <AppText type="detail" color={detailColor} numberOfLines={detailLines}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

// A row that only tells something.
export function StaticRow({ title, detail, leading }) {
  return (
    <View accessible style={[styles.row, styles.roomy]}>
      {leading}
      <View style={styles.lines}>
        <AppText>{title}</AppText>
        <AppText type="detail" color="quiet">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.parts,
    minHeight: HEIGHT.row,
    paddingHorizontal: SPACE.parts,
    paddingVertical: 5,
  },
  roomy: { alignItems: 'flex-start', paddingVertical: SPACE.parts },
  twoLines: { minHeight: HEIGHT.twoLineRow },
  lines: { flex: 1 },
});
