import { useDevice } from '../contexts/DeviceContext';
import { TEXT } from '../locales/en';

// Each question resolves to whether the owner agreed.
export function useConfirm() {
  const { confirm } = useDevice();

  return {
    confirmDiscard: () => confirm(TEXT.discard),
    confirmDelete: (name, message) =>
      confirm({
        title: TEXT.actions.confirmDelete(name),
        message,
        confirmLabel: TEXT.actions.delete,
        cancelLabel: TEXT.actions.cancel,
      }),
  };
}
