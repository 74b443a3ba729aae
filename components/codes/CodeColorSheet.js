import { useToast } from '../../contexts/ToastContext';
import { useChange } from '../../hooks/useChange';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { colorCode } from '../../store/changes/codes';
import { tintOf } from '../basics/tintOf';
import { TintGrid } from '../forms/SwatchGrid';
import { Sheet } from '../frame/Sheet';

export function CodeColorSheet({ code, onClose }) {
  const save = useChange();
  const toast = useToast();
  const { isSaving, run } = useSaving();

  async function choose(color) {
    if (!(await run(() => save(colorCode, { id: code.id, color })))) return;
    toast.show(TEXT.looks.colored(TEXT.looks.tints[color]));
    onClose();
  }

  return (
    <Sheet title={TEXT.looks.color} isSaving={isSaving} onClose={onClose}>
      <TintGrid value={tintOf(code)} onChange={choose} />
    </Sheet>
  );
}
