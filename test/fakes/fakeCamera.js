import { useCallback, useImperativeHandle, useState } from 'react';
import { Platform, View } from 'react-native';
import { FORMATS } from '../../codes/formats';

// What this platform's camera reports for a code.
export function cameraEvent({ format, payload }) {
  const type = FORMATS[format].cameraType;
  if (Platform.OS === 'ios') return { type: format === 'upca' ? 'ean13' : type, data: payload };
  return { type, data: 'shortened for display', raw: payload };
}

// `status` is the permission as the system has it, and `answer` what the owner says when asked.
export function createFakeCamera({ status = 'granted', answer, hasTorch = true } = {}) {
  const camera = {
    status,
    requests: 0,
    hasTorch: async () => hasTorch,
    CameraView,
    useCameraPermissions,
  };

  async function ask() {
    camera.requests += 1;
    if (camera.status === 'undetermined') camera.status = answer;
  }

  // Like the real hook, it sees a change only when it is told to look.
  function useCameraPermissions() {
    const [permission, setPermission] = useState(null);
    const refresh = useCallback(async () => {
      const found = {
        granted: camera.status === 'granted',
        canAskAgain: camera.status !== 'denied',
      };
      setPermission(found);
      return found;
    }, []);
    const request = useCallback(() => ask().then(refresh), [refresh]);
    return [permission, request, refresh];
  }

  return camera;
}

function CameraView({ ref, ...props }) {
  const [isPreviewPaused, setPreviewPaused] = useState(false);
  useImperativeHandle(ref, () => ({ pausePreview: async () => setPreviewPaused(true) }));
  const isRunning = Platform.OS === 'ios' ? props.active !== false : !isPreviewPaused;
  return (
    <View testID="camera" isRunning={isRunning} isPreviewPaused={isPreviewPaused} {...props} />
  );
}
