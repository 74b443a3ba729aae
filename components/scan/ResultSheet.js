import { whyUnsavable } from '../../codes/payload';
import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Notice } from '../basics/Notice';
import { FormatBadge } from '../codes/FormatBadge';
import { PayloadText } from '../codes/PayloadText';
import { Sheet } from '../frame/Sheet';

export function ResultSheet({ code, onSave, onDone, onClose }) {
  const copy = useCopy();
  const obstacle = whyUnsavable(code);

  function finish() {
    onClose();
    onDone();
  }

  const footer = (
    <>
      <Button title={TEXT.actions.copy} icon="copy-outline" onPress={() => copy(code)} />
      <ButtonRow
        buttons={[
          { title: TEXT.scan.save, kind: 'second', disabled: Boolean(obstacle), onPress: onSave },
          { title: TEXT.actions.done, kind: 'second', onPress: finish },
        ]}
      />
      <Button kind="plain" title={TEXT.scan.again} onPress={onClose} />
    </>
  );

  return (
    <Sheet title={TEXT.scan.result} onClose={onClose} footer={footer}>
      {obstacle && <Notice kind="caution" message={TEXT.scan.unsavable[obstacle]} />}
      <FormatBadge code={code} />
      <PayloadText code={code} />
    </Sheet>
  );
}
