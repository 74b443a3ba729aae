import { meaningOf } from '../../codes/meaning/meaningOf';
import { describeData } from '../../codes/meaning/shownText';
import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';

// The blue button of Details and Quick Result. Binary data has no text to copy.
export function CopyButtons({ code }) {
  const { copyCode, copySecret } = useCopy();
  const { password } = meaningOf(code);
  if (describeData(code)) return null;

  const copyText = {
    title: TEXT.actions.copy,
    icon: 'copy-outline',
    onPress: () => copyCode(code),
  };
  if (!password) return <Button {...copyText} />;

  const copyPassword = { title: TEXT.wifi.copyPassword, onPress: () => copySecret(password) };
  return <ButtonRow buttons={[copyPassword, { ...copyText, kind: 'second' }]} />;
}
