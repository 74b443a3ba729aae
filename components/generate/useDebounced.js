import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';

export function useDebounced(value, waitMs) {
  const [settled, setSettled] = useState(value);
  const settle = useMemo(() => debounce(setSettled, waitMs), [waitMs]);

  useEffect(() => {
    settle(value);
    return settle.cancel;
  }, [settle, value]);

  return settled;
}
