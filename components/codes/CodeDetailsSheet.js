import { useAddingFlow } from '../../hooks/useAddingFlow';
import { TEXT } from '../../locales/en';
import { StatusLine } from '../basics/StatusLine';
import { Sheet } from '../frame/Sheet';
import { CheckStatus } from './CheckStatus';
import { CodeContent } from './CodeContent';
import { CopyButtons } from './CopyButtons';

export function CodeDetailsSheet({ code, onClose }) {
  const flow = useAddingFlow({ replaceId: code.id });

  function scanAgain() {
    onClose();
    flow.scan();
  }

  return (
    <Sheet title={code.title} onClose={onClose} footer={<CopyButtons code={code} />}>
      <CodeContent code={code} />
      <CheckStatus code={code} onScanAgain={scanAgain} />
      <StatusLine
        icon="calendar-outline"
        text={TEXT.code.origin(TEXT.code.origins[code.source], code.createdAt)}
      />
    </Sheet>
  );
}
