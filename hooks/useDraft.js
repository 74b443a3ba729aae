import { useRouter } from 'expo-router';
import { useEffect, useState } from 'react';
import { useDraftStore } from '../contexts/DraftContext';

// A draft is `{ format, payload, source }`, and may name the `categoryId` to offer first.
export function useOpenSave() {
  const drafts = useDraftStore();
  const router = useRouter();

  return (draft) => {
    drafts.setState({ draft });
    router.navigate('/save');
  };
}

// A draft serves one Save screen, so that a later link to that route finds nothing.
export function useTakeDraft() {
  const drafts = useDraftStore();
  const [draft] = useState(drafts.getState().draft);

  useEffect(() => drafts.setState({ draft: null }), [drafts]);

  return draft;
}
