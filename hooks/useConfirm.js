import { useDevice } from '../contexts/DeviceContext';
import { useTapGuard } from '../contexts/TapGuardContext';
import { TEXT } from '../locales/en';

const SECOND_TAP_MS = 250;

const letSecondTapPass = () => new Promise((resolve) => setTimeout(resolve, SECOND_TAP_MS));

// Each question resolves to whether the owner agreed.
export function useConfirm() {
  const { confirm } = useDevice();
  const { setShielded } = useTapGuard();

  // The tap guard cannot see into the system's alert. So a second tap gets time to land on
  // nothing, both before the alert opens and after it closes.
  async function ask(question) {
    setShielded(true);
    await letSecondTapPass();
    setShielded(false);

    const isConfirmed = await confirm(question);
    setShielded(true);
    letSecondTapPass().then(() => setShielded(false));
    return isConfirmed;
  }

  return {
    confirmDiscard: () => ask(TEXT.discard),
    confirmDelete: (title, message) =>
      ask({ title, message, confirmLabel: TEXT.actions.delete, cancelLabel: TEXT.actions.cancel }),
  };
}
