import { useEffect } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { useIsOnShow } from '../../hooks/useIsOnShow';

// Keeps the screen bright and awake. If the phone refuses, the code still shows.
export function useBrightScreen() {
  const { brightness, keepAwake } = useDevice();
  const isOnShow = useIsOnShow();

  useEffect(() => {
    if (!isOnShow) return;
    Promise.all([brightness.raise(), keepAwake.hold()]).catch(console.warn);
    return () => {
      Promise.all([brightness.restore(), keepAwake.release()]).catch(console.warn);
    };
  }, [isOnShow, brightness, keepAwake]);
}
