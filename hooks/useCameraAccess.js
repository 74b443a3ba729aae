import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';

// Asks for the camera, and returns 'asking', 'granted' or 'denied'.
export function useCameraAccess() {
  const { useCameraPermissions } = useDevice().camera;
  const [permission, , refresh] = useCameraPermissions({ request: true });

  // The library's hook does not notice a change made in Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refresh();
    });
    return () => subscription.remove();
  }, [refresh]);

  if (permission?.granted) return 'granted';
  return permission?.status === 'denied' ? 'denied' : 'asking';
}
