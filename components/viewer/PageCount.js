import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { FittedText } from '../basics/FittedText';
import { Icon } from '../basics/Icon';

export function PageCount({ index, count, icon, caption }) {
  return (
    <View>
      <View style={styles.count}>
        <AppText type="button" style={styles.digits}>
          {TEXT.counter(index + 1, count)}
        </AppText>
        {icon && <Icon name={icon} size={14} color="quiet" />}
      </View>
      {caption && <FittedText text={caption} lines={1} type="detail" color="quiet" isCentered />}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  digits: { fontVariant: ['tabular-nums'] },
});
