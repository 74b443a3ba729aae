import { useEffect, useEffectEvent, useState } from 'react';

// Calls back once, `ms` after it is given. Null stops the clock.
export function useTimeout(callback, ms) {
  const onTimeout = useEffectEvent(callback);

  useEffect(() => {
    if (ms === null) return;
    const timer = setTimeout(() => onTimeout(), ms);
    return () => clearTimeout(timer);
  }, [ms]);
}

// Whether a condition has now held for `ms` without a break.
export function useHasLasted(condition, ms) {
  const [hasLasted, setLasted] = useState(false);
  if (hasLasted && !condition) setLasted(false);
  useTimeout(() => setLasted(true), condition ? ms : null);
  return hasLasted;
}
