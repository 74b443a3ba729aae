import { useScrapbookStore } from '../contexts/ScrapbookContext';
import { useToast } from '../contexts/ToastContext';
import { TEXT } from '../locales/en';
import { DocumentFullError } from '../store/errors';

// Returns a function that commits a change and resolves to whether it was saved. A toast explains
// a failure.
export function useChange() {
  const commit = useScrapbookStore((state) => state.commit);
  const toast = useToast();

  return async (change, details) => {
    try {
      await commit(change, details);
      toast.hideFailure();
      return true;
    } catch (error) {
      const isFull = error instanceof DocumentFullError;
      toast.showFailure(isFull ? TEXT.failures.full[error.key] : TEXT.failures.write);
      return false;
    }
  };
}

// For what the app remembers unasked. The store logs a failure, which is not worth an interruption.
export function useQuietChange() {
  const commit = useScrapbookStore((state) => state.commit);
  return (change, details) => commit(change, details).catch(() => {});
}
