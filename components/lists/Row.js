import { StyleSheet, View } from 'react-native';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

export const CHEVRON = <Icon name="chevron-forward" size={18} color="quiet" />;

export function Row({
  title,
  titleLines = 3,
  detail,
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
      <View style={styles.words}>
        <AppText color={color} numberOfLines={titleLines}>
          {title}
        </AppText>
        {detail && (
          <AppText type="detail" color={detailColor} numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.parts,
    minHeight: HEIGHT.row,
    paddingHorizontal: SPACE.parts,
    paddingVertical: 10,
  },
  twoLines: { minHeight: HEIGHT.twoLineRow },
  words: { flexGrow: 1, flexShrink: 1 },
});
