import { use, useEffect, useState } from 'react';
import { isBinary, whyUnsavable } from '../../codes/payload';
import { ClosingContext } from '../../contexts/OverlayContext';
import { useTimeout } from '../../hooks/useTimeout';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Notice } from '../basics/Notice';
import { StatusLine } from '../basics/StatusLine';
import { CodeContent } from '../codes/CodeContent';
import { CopyButtons } from '../codes/CopyButtons';
import { Sheet } from '../frame/Sheet';
import { useQuickCopy } from './useQuickCopy';

// Shows `code` at once, and then what `reading` resolves to: a result of `judgeStill`.
// Over a camera, `onDone` leaves it, and closing the sheet scans again.
export function ResultSheet({
  code: firstCode,
  reading,
  copies,
  onSave,
  onChoose,
  onDone,
  onClose,
}) {
  const [sighting, setSighting] = useState(null);
  const [wantsToSave, setWantsToSave] = useState(false);
  const isClosing = use(ClosingContext);
  const code = sighting?.code ?? firstCode;
  const obstacle = whyUnsavable(code);
  useQuickCopy({ code: firstCode, reading, isWanted: copies && !isClosing });

  useEffect(() => {
    reading.then(setSighting);
  }, [reading]);

  // Save… waits for the still, which has the bytes.
  function save() {
    setWantsToSave(false);
    if (!obstacle) onSave(sighting);
  }
  useTimeout(save, wantsToSave && sighting && !isClosing ? 0 : null);

  function finish() {
    onClose();
    onDone?.();
  }

  const footer = (
    <>
      <CopyButtons code={code} />
      <ButtonRow
        buttons={[
          {
            title: wantsToSave && !sighting ? TEXT.scan.reading : TEXT.scan.save,
            kind: isBinary(code) ? 'main' : 'second',
            disabled: Boolean(obstacle),
            onPress: () => setWantsToSave(true),
          },
          { title: TEXT.actions.done, kind: 'second', onPress: finish },
        ]}
      />
      {onDone && <Button kind="plain" title={TEXT.scan.again} onPress={onClose} />}
    </>
  );

  return (
    <Sheet title={TEXT.scan.result} onClose={onClose} footer={footer}>
      {obstacle && <Notice kind="caution" message={TEXT.scan.unsavable[obstacle]} />}
      {sighting?.isSwapped && (
        <StatusLine icon="scan-outline" color="accent" text={TEXT.scan.swapped} />
      )}
      {sighting?.choices && (
        <Notice
          kind="info"
          message={TEXT.scan.inView(sighting.choices.finds.length)}
          action={{ title: TEXT.scan.choose, onPress: () => onChoose(sighting.choices) }}
        />
      )}
      <CodeContent code={code} />
    </Sheet>
  );
}
