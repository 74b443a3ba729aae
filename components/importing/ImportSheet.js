import { use, useState } from 'react';
import { whyUnsavable } from '../../codes/payload';
import { findsOn } from '../../codes/readFiles';
import { ClosingContext } from '../../contexts/OverlayContext';
import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { RestoreSheet } from '../backup/RestoreSheet';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Sheet } from '../frame/Sheet';
import { ResultSheet } from '../scan/ResultSheet';
import { ChooseCodeSheet } from './ChooseCodeSheet';
import { Failures } from './Failures';
import { ImportProgress } from './ImportProgress';
import { useImport } from './useImport';

// Brings codes in from the `source`, 'pictures' or 'files'. One goes to the Save screen and several
// to Review. Given `onChoose`, or a code to replace, it asks for a single one instead.
export function ImportSheet({ source, destination, onChoose, open, onClose }) {
  const flow = useAddingFlow(destination);
  const [failures, setFailures] = useState(null);
  const title = TEXT.importing.titles[source];
  const takesOneCode = Boolean(onChoose || destination?.replaceId);

  function take(find) {
    const { code } = find;
    if (onChoose) onChoose(find);
    else if (whyUnsavable(code)) open(ResultSheet, { code, reading: Promise.resolve(find) });
    else flow.save(find);
  }

  function onDone(found) {
    const finds = findsOn(found.pages);
    const hasFailures = found.failures.length > 0;
    const needsALook = finds.length > 1 || hasFailures;
    if (found.backupText) return open(RestoreSheet, { text: found.backupText });
    if (finds.length === 0 && hasFailures) return setFailures(found.failures);
    if (needsALook && takesOneCode) return open(ChooseCodeSheet, { ...found, onChoose: take });

    onClose();
    if (needsALook) flow.review(found);
    else if (finds.length === 1) take(finds[0]);
  }

  const progress = useImport(source, { isCancelled: use(ClosingContext), onDone });

  if (failures) {
    const buttons = [
      { title: TEXT.actions.done, kind: 'second', onPress: onClose },
      {
        title: TEXT.importing.again,
        onPress: () => open(ImportSheet, { source, destination, onChoose }),
      },
    ];
    return (
      <Sheet title={title} onClose={onClose} footer={<ButtonRow buttons={buttons} />}>
        <Failures failures={failures} />
      </Sheet>
    );
  }

  const cancel = <Button kind="second" title={TEXT.actions.cancel} onPress={onClose} />;
  return (
    <Sheet title={title} onClose={onClose} footer={cancel}>
      <ImportProgress progress={progress} />
    </Sheet>
  );
}
