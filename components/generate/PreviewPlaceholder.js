import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { formatIcon } from '../codes/icons';
import { PreviewCard } from '../codes/PreviewCard';

export function PreviewPlaceholder({ format }) {
  return (
    <PreviewCard>
      <Icon name={formatIcon({ format })} size={36} color="quiet" />
      <AppText type="detail" color="quiet" isCentered numberOfLines={1}>
        {TEXT.generate.waiting}
      </AppText>
    </PreviewCard>
  );
}
