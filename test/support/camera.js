import { act, screen } from '@testing-library/react-native';
import { cameraEvent } from '../fakes/fakeCamera';
import { wait } from './app';

export const cameraView = () =>
  screen.queryByTestId('camera', { includeHiddenElements: true })?.props;

export async function startCamera() {
  await wait(50);
  await act(() => cameraView().onCameraReady());
}

// One frame with this code in view.
export const showCamera = (code) => act(() => cameraView().onBarcodeScanned(cameraEvent(code)));

// Holds a code in view until the app has taken it.
export async function scan(code) {
  await startCamera();
  await showCamera(code);
  await showCamera(code);
  await wait(500);
}
