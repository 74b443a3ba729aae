import { use, useState } from 'react';
import { whyUnsavable } from '../../codes/payload';
import { findsOn } from '../../codes/readFiles';
import { ClosingContext } from '../../contexts/OverlayContext';
import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { ButtonRow } from '../basics/ButtonRow';
import { Sheet } from '../frame/Sheet';
import { ChooseCodeSheet } from './ChooseCodeSheet';
import { Failures } from './Failures';
import { ImportProgress } from './ImportProgress';
import { useImport } from './useImport';

// Brings codes in from the `source`, 'pictures' or 'files'. One goes to the Save screen and several
// to Review, unless `onChoose` asks for a single one.
export function ImportSheet({ source, destination, onChoose, open, onClose }) {
  const flow = useAddingFlow(destination);
  const [failures, setFailures] = useState(null);
  const title = TEXT.importing.titles[source];

  function onDone(found) {
    const finds = findsOn(found.pages);
    const hasFailures = found.failures.length > 0;
    const isOneCode = finds.length === 1 && !hasFailures;
    if (finds.length === 0 && hasFailures) return setFailures(found.failures);
    if (finds.length > 0 && onChoose && !isOneCode)
      return open(ChooseCodeSheet, { ...found, onChoose });

    onClose();
    if (isOneCode && onChoose) onChoose(finds[0]);
    else if (isOneCode && !whyUnsavable(finds[0].code)) flow.save(finds[0]);
    else if (finds.length > 0) flow.review(found);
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
