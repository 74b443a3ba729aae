import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

// Asks for the camera, and returns 'asking', 'granted' or 'denied'.
export function useCameraAccess() {
  const { useCameraPermissions } = useDevice().camera;
  const [permission, request, refresh] = useCameraPermissions({ get: false });
  const [hasAsked, setAsked] = useState(false);

  useEffect(() => {
    // On Android, requesting what is already granted still starts the permission screen.
    refresh()
      .then(({ granted, canAskAgain }) => !granted && canAskAgain && request())
      .finally(() => setAsked(true));
  }, [refresh, request]);

  // The library's hook does not notice a change made in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  if (permission?.granted) return 'granted';
  return hasAsked ? 'denied' : 'asking';
}
