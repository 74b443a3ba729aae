import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { formatIcon } from '../codes/formatIcon';

export function PreviewPlaceholder({ format, height }) {
  return (
    <Card style={[styles.card, { height }]}>
      <Icon name={formatIcon({ format })} size={36} color="quiet" />
      <AppText type="detail" color="quiet" isCentered>
        {TEXT.generate.waiting}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.tight },
});
