import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useConfirm } from './useConfirm';

// Asks before the screen is left with edits. Call the returned function to leave after saving.
export function useLeaveGuard(hasEdits) {
  const { confirmDiscard } = useConfirm();
  const [isLifted, setLifted] = useState(false);

  const stopPreventing = usePreventRemove(hasEdits && !isLifted, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setLifted(true);
    repeat();
  });

  return function liftGuard() {
    setLifted(true);
    stopPreventing();
  };
}
