import { useCallback, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import { pageOf } from './fakeFiles';
import { neverAnswer } from './fakeStorage';

const STILL_MS = 100;

const pause = (ms) => new Promise((resolve) => setTimeout(resolve, ms));

// `status` is the permission as the system has it, and `answer` what the owner says when asked.
// `inView` is the page that a still would show. `beforeStill` can slow or break the taking of it.
export function createFakeCamera(files, { status = 'granted', answer, hasTorch = true } = {}) {
  const camera = {
    status,
    requests: 0,
    stills: [],
    inView: pageOf([]),
    beforeStill: null,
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

  function CameraView({ ref, ...props }) {
    const [isPreviewPaused, setPreviewPaused] = useState(false);
    const isRunning = Platform.OS === 'ios' ? props.active !== false : !isPreviewPaused;
    const isRunningRef = useRef(isRunning);
    useEffect(() => {
      isRunningRef.current = isRunning;
    });

    // A camera that is stopped before it has taken the still never answers.
    async function takePictureAsync(options) {
      camera.stills.push(options);
      await pause(STILL_MS);
      if (!isRunningRef.current) await neverAnswer();
      await camera.beforeStill?.();
      return { uri: files.cache({ pages: [camera.inView] }) };
    }

    useImperativeHandle(ref, () => ({
      pausePreview: async () => setPreviewPaused(true),
      takePictureAsync,
    }));
    return (
      <View testID="camera" isRunning={isRunning} isPreviewPaused={isPreviewPaused} {...props} />
    );
  }

  return camera;
}
