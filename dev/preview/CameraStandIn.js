import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { readBarcodes } from 'zxing-wasm/reader';
import { readSymbol } from '../../codes/readSymbol';
import { cameraEvent } from '../samples/cameraEvent';
import { usePreview } from './previewState';

const FRAME = { width: 1080, height: 1920 };
const CODE_SIZE = 460;
const FRAME_MS = 200;
const STILL_MS = 150;
const UNSTEADY_HAND_RADIANS = -0.012;

async function permission() {
  return { granted: usePreview.getState().camera !== 'denied', canAskAgain: false };
}

export function useCameraPermissions() {
  const granted = usePreview(({ camera }) => camera !== 'denied');
  return [{ granted }, permission, permission];
}

function paint(context, image) {
  const { width, height } = FRAME;
  const table = context.createLinearGradient(0, 0, width, height);
  table.addColorStop(0, '#5c554c');
  table.addColorStop(1, '#24211d');
  context.resetTransform();
  context.fillStyle = table;
  context.fillRect(0, 0, width, height);
  if (!image) return;

  const isSquare = image.width === image.height;
  const scale = Math.min((isSquare ? CODE_SIZE : 0.8 * width) / image.width, height / image.height);
  context.translate(width / 2, height / 2);
  context.rotate(UNSTEADY_HAND_RADIANS);
  context.scale(scale, scale);
  context.drawImage(image, -image.width / 2, -image.height / 2);
}

// Android reports only the first code of a frame, and misses light-on-dark ones.
async function detect(pixels, platform) {
  const options = { textMode: 'Plain', tryInvert: platform === 'ios' };
  const symbols = await readBarcodes(pixels, options);
  const codes = symbols.map((symbol) =>
    readSymbol({ ...symbol, format: symbol.format.replace('Ext', '') }),
  );
  const events = codes.filter(Boolean).map((code) => cameraEvent(code, platform));
  return events.filter(Boolean).slice(0, platform === 'ios' ? Infinity : 1);
}

// Takes expo-camera's props. It decodes the pixels that it shows, and reports on every frame.
export function CameraStandIn({ ref, active, enableTorch, ...handlers }) {
  const canvasRef = useRef(null);
  const image = usePreview((state) => state.imageInView);
  const [isPaused, setPaused] = useState(false);
  const isRunning = active && !isPaused;

  useImperativeHandle(ref, () => ({
    async pausePreview() {
      setPaused(true);
      // After a read, a person lowers the phone.
      usePreview.setState({ imageInView: null });
    },
    async takePictureAsync() {
      const canvas = canvasRef.current;
      await new Promise((resolve) => setTimeout(resolve, STILL_MS));
      if (!isRunning || usePreview.getState().camera === 'noStills') throw new Error('No picture');
      const still = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', 0.9));
      return { uri: URL.createObjectURL(still), ...FRAME };
    },
  }));

  const start = useEffectEvent(() => {
    if (usePreview.getState().camera === 'broken') handlers.onMountError({ message: 'No camera' });
    else handlers.onCameraReady();
  });
  const report = useEffectEvent((event) => handlers.onBarcodeScanned(event));

  useEffect(() => start(), []);

  useEffect(() => {
    if (!isRunning) return;
    const context = canvasRef.current.getContext('2d', { willReadFrequently: true });
    paint(context, image);
    if (!image) return;

    // The picture does not move, so one decoding serves every frame.
    const pixels = context.getImageData(0, 0, FRAME.width, FRAME.height);
    let events = [];
    detect(pixels, usePreview.getState().platform).then((found) => (events = found));
    const timer = setInterval(() => events.forEach((event) => report(event)), FRAME_MS);
    return () => clearInterval(timer);
  }, [image, isRunning]);

  return (
    <div className="camera">
      <canvas ref={canvasRef} {...FRAME} className={enableTorch ? 'lit' : undefined} />
      {isRunning && !image && (
        <button className="opener" onClick={() => usePreview.setState({ isPanelOpen: true })}>
          Hold up a sample code
        </button>
      )}
    </div>
  );
}
