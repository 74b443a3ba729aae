import { useState } from 'react';
import { useToast } from '../../contexts/ToastContext';
import { useAddingFlow } from '../../hooks/useAddingFlow';
import { useChange } from '../../hooks/useChange';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { replaceCode } from '../../store/changes/codes';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { Header } from '../frame/Header';
import { Screen } from '../frame/Screen';
import { DraftSummary } from './DraftSummary';
import { useRedrawChecks } from './useRedrawChecks';

export function ReplaceForm({ draft, replaced }) {
  const flow = useAddingFlow({ replaceId: replaced.id });
  const save = useChange();
  const toast = useToast();
  const [codes] = useState(() => [{ source: 'scanned', ...draft.code, id: replaced.id }]);
  const { checked, saveChecked } = useRedrawChecks(codes);
  const saving = useSaving();
  useLeaveGuard(false, saving);

  async function replace() {
    if (!(await saving.run(() => saveChecked(([code]) => save(replaceCode, code))))) return;
    toast.show(TEXT.replace.done);
    flow.returnToOrigin();
  }

  return (
    <Screen
      isModal
      scrolls
      header={<Header title={TEXT.replace.title} closes />}
      footer={<Button title={TEXT.replace.confirm} isSaving={saving.isSaving} onPress={replace} />}
      isSaving={saving.isSaving}
    >
      <DraftSummary
        code={checked[0] ?? codes[0]}
        isSwapped={draft.isSwapped}
        isChecking={checked.length === 0}
        onScanAgain={() => flow.scanAgain()}
      />
      <Notice
        kind="caution"
        message={TEXT.replace.warning(replaced.title)}
        detail={TEXT.replace.whatStays}
      />
    </Screen>
  );
}
