import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { cameraEvent } from '../../dev/samples/cameraEvent';
import { pageOf } from '../fakes/fakeFiles';
import { currentPhone, launch, tap, wait } from './app';

export const cameraView = () =>
  screen.queryByTestId('camera', { includeHiddenElements: true })?.props;

export async function startCamera() {
  await wait(50);
  await act(() => cameraView().onCameraReady());
}

// One frame in which the camera detects this code, if it can. A still would show those `inView`.
export async function showCamera(code, inView = [code]) {
  currentPhone().camera.inView = pageOf(inView);
  const event = cameraEvent(code, Platform.OS);
  if (event) await act(() => cameraView().onBarcodeScanned(event));
}

// Holds a code in view until the app has taken it.
export async function scan(code, inView) {
  await startCamera();
  await showCamera(code, inView);
  await showCamera(code, inView);
  await wait(700);
}

// As `scan`, with a closer look if this phone's camera does not detect the code.
export async function scanOrLookCloser(code) {
  await scan(code);
  if (cameraEvent(code, Platform.OS)) return;
  await wait(3000);
  await tap('Take a Closer Look');
  await wait(500);
}

export async function openScanner(options) {
  const phone = await launch({ route: '/scan', ...options });
  await startCamera();
  return phone;
}

export async function scanToSave(code, options) {
  const phone = await launch({ route: '/scan', ...options });
  await scan(code);
  return phone;
}
