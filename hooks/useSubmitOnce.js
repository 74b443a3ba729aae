import { useRef } from 'react';

// Makes a double tap harmless. `submit` resolves to whether it worked, and runs again only after
// a failure.
export function useSubmitOnce(submit) {
  const isTakenRef = useRef(false);

  return async (value) => {
    if (isTakenRef.current) return;
    isTakenRef.current = true;
    isTakenRef.current = await submit(value);
  };
}
