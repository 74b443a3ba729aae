import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { ButtonRow } from '../basics/ButtonRow';
import { Sheet } from '../frame/Sheet';
import { FormatBadge } from './FormatBadge';
import { PayloadText } from './PayloadText';

export function CodeDetailsSheet({ code, onClose }) {
  const copy = useCopy();
  const buttons = [
    { title: TEXT.actions.done, kind: 'second', onPress: onClose },
    { title: TEXT.actions.copy, icon: 'copy-outline', onPress: () => copy(code) },
  ];

  return (
    <Sheet title={code.title} onClose={onClose} footer={<ButtonRow buttons={buttons} />}>
      <FormatBadge code={code} />
      <PayloadText code={code} />
      <AppText type="detail" color="quiet">
        {TEXT.code.origin(TEXT.code.origins[code.source], code.createdAt)}
      </AppText>
    </Sheet>
  );
}
