import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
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
      {caption && (
        <AppText type="detail" color="quiet" isCentered numberOfLines={1}>
          {caption}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 4 },
  digits: { fontVariant: ['tabular-nums'] },
});
