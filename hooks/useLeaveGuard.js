import { useIsFocused, usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { useConfirm } from './useConfirm';

// Asks before the screen is left with edits, and holds it while they are being saved. `saving`
// is from `useSaving`.
export function useLeaveGuard(hasEdits, { isSaving = false, isSaved = false } = {}) {
  const { confirmDiscard } = useConfirm();
  const [isDiscarded, setDiscarded] = useState(false);
  // A screen under another is closed only by a save on that one, which takes its edits along.
  const isFocused = useIsFocused();
  const isGuarded = isFocused && (hasEdits || isSaving) && !isSaved && !isDiscarded;

  usePreventRemove(isGuarded, async ({ repeat }) => {
    if (isSaving || !(await confirmDiscard())) return;
    setDiscarded(true);
    repeat();
  });
}
