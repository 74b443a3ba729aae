import pTimeout from 'p-timeout';
import { useDevice } from '../../contexts/DeviceContext';
import { useReader } from '../../hooks/useReader';

// Near what a decoder needs. On iOS it is also the size at which the camera scans.
export const STILL_SIZE = '1920x1080';

const within = (milliseconds, promise) => pTimeout(promise, { milliseconds, fallback: () => null });

function giveUp(error) {
  console.warn(`Reading a still failed: ${error.message}`);
  return null;
}

// Returns a function that takes one silent still and reads it. Neither of its promises rejects or
// outlasts its limit: `taken` tells when the camera is free, and `page` is the reader's, or null.
export function useStill(cameraRef) {
  const { files } = useDevice();
  const reader = useReader();

  // This runs to its end even when nothing waits for it any more, so the file always goes.
  async function capture() {
    const { uri } = await cameraRef.current.takePictureAsync({ shutterSound: false, quality: 0.9 });
    return files.readBase64(uri).finally(() => files.discard(uri).catch(console.warn));
  }

  return ({ expectedFormat, takingMs, totalMs }) => {
    const taken = within(takingMs, capture().catch(giveUp));
    const read = taken.then(
      (base64) => base64 && reader.run({ task: 'readStill', base64, expectedFormat }),
    );
    return { taken, page: within(totalMs, read.catch(giveUp)) };
  };
}
