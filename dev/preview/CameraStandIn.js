import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { decode } from './decode';
import { usePreview } from './previewState';

const FRAME = { width: 780, height: 1688 };
const CODE_SIZE = 400;
const FRAME_MS = 200;
const UNSTEADY_HAND_RADIANS = -0.012;

const nothingToRefresh = async () => {};

export function useCameraPermissions() {
  const granted = usePreview(({ camera }) => camera !== 'denied');
  return [{ granted, status: granted ? 'granted' : 'denied' }, nothingToRefresh, nothingToRefresh];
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
  const scale = Math.min((isSquare ? CODE_SIZE : 0.9 * width) / image.width, height / image.height);
  context.translate(width / 2, height / 2);
  context.rotate(UNSTEADY_HAND_RADIANS);
  context.scale(scale, scale);
  context.drawImage(image, -image.width / 2, -image.height / 2);
}

// Takes expo-camera's props. It decodes the pixels that it shows, and reports on every frame.
export function CameraStandIn({ ref, active, enableTorch, barcodeScannerSettings, ...handlers }) {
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
  }));

  const start = useEffectEvent(() => {
    if (usePreview.getState().camera === 'broken') handlers.onMountError({ message: 'No camera' });
    else handlers.onCameraReady();
  });

  const scanFrame = useEffectEvent(async (context) => {
    const pixels = context.getImageData(0, 0, FRAME.width, FRAME.height);
    const events = await decode(pixels, usePreview.getState().platform);
    events
      .filter(({ type }) => barcodeScannerSettings.barcodeTypes.includes(type))
      .forEach((event) => handlers.onBarcodeScanned(event));
  });

  useEffect(() => start(), []);

  useEffect(() => {
    if (!isRunning) return;
    const context = canvasRef.current.getContext('2d', { willReadFrequently: true });
    paint(context, image);
    const timer = image && setInterval(() => scanFrame(context), FRAME_MS);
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
