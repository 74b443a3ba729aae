// Drives the whole app as its owner would: the real routes and store, on a fake phone.
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { DeviceContext } from '../../contexts/DeviceContext';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { cameraEvent } from '../fakes/fakeCamera';
import { createFakePhone } from '../fakes/fakePhone';

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const SAFE_AREA = {
  frame: { x: 0, y: 0, ...WINDOW },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

let phone;
let app;

export const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

export const currentRoute = () => app.getPathname();

// Takes an outline for `buildScrapbook`, or the stored `documents` themselves.
export async function launch({ route = '/', camera, documents, beforeRead, ...outline } = {}) {
  Dimensions.set({ window: WINDOW, screen: WINDOW });
  phone = createFakePhone({ camera, documents: documents ?? buildScrapbook(outline) });
  phone.storage.beforeRead = beforeRead;
  const wrapper = ({ children }) => <DeviceContext value={phone}>{children}</DeviceContext>;
  app = await renderRouter('./app', { initialUrl: route, wrapper });
  await fire(screen.root, 'insetsChange', { nativeEvent: SAFE_AREA });
  return phone;
}

export async function restart() {
  await app.unmount();
  return launch({ documents: phone.storage.disk });
}

async function fire(element, event, data) {
  await fireEvent(element, event, data);
  await wait();
}

export const button = (name) => screen.queryByRole('button', { name });

export const field = (label) => screen.getByLabelText(label);

export async function tap(name, role = 'button') {
  await userEvent.press(screen.getByRole(role, { name }));
  await wait();
}

export const type = (label, words) => fire(field(label), 'changeText', words);

// Android's back button.
export async function pressBack() {
  const goBack = phone.backButtonHandler ?? router.back;
  await act(() => {
    goBack();
  });
  await wait();
}

// The swipe from the edge, which goes straight to the navigator.
export async function swipeBack() {
  await act(() => router.back());
  await wait();
}

export async function answerAlert(label) {
  const { answer, confirmLabel, cancelLabel } = phone.alert;
  expect([confirmLabel, cancelLabel]).toContain(label);
  phone.alert = null;
  await act(() => answer(label === confirmLabel));
  await wait();
}

export const setAppState = (state) => act(() => phone.setAppState(state));

async function swipe(step) {
  await fire(screen.getByTestId('pager'), 'swipe', step);
  await fire(screen.getByTestId('pager'), 'settle');
}

export const swipeLeft = () => swipe(1);
export const swipeRight = () => swipe(-1);

export const cameraView = () =>
  screen.queryByTestId('camera', { includeHiddenElements: true })?.props;

export const startCamera = () => act(() => cameraView().onCameraReady());

// One frame with this code in view.
export const showCamera = (code) => act(() => cameraView().onBarcodeScanned(cameraEvent(code)));

// Holds a code in view until the app has taken it.
export async function scan(code) {
  await startCamera();
  await showCamera(code);
  await showCamera(code);
  await wait(500);
}

export const text = (words) => screen.queryByText(words);

export const lastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
