// Drives the whole app as its owner would: the real routes and store, on a fake phone.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { AccessibilityInfo, Dimensions, Platform } from 'react-native';
import { DeviceContext } from '../../contexts/DeviceContext';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { createFakePhone } from '../fakes/fakePhone';

const LARGE_PHONE = { width: 390, height: 844, scale: 3, fontScale: 1, top: 47, bottom: 34 };
export const MEDIUM_PHONE = {
  ...LARGE_PHONE,
  width: 375,
  height: 667,
  scale: 2,
  top: 20,
  bottom: 0,
};
export const SMALL_PHONE = { ...MEDIUM_PHONE, width: 320, height: 568 };

// Between two things that a person means to do.
const PAUSE_MS = 500;
const STEP_MS = 100;

let phone;
let app;
let taps;

// In steps, so that what one timer renders can start the next.
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(Math.min(ms, STEP_MS)));
  if (ms > STEP_MS) await wait(ms - STEP_MS);
}

// Typing counts as one, for the tap into the field.
export const tapsSinceLaunch = () => taps;

export const currentPhone = () => phone;

export const currentRoute = () => app.getPathname();

// Takes an outline for `buildScrapbook`, or the stored `documents` themselves.
export async function launch({
  route = '/',
  display = LARGE_PHONE,
  camera,
  documents,
  spareCopy,
  beforeRead,
  ...outline
} = {}) {
  const { top, bottom, ...window } = display;
  taps = 0;
  Dimensions.set({ window, screen: window });
  phone = createFakePhone({ camera, spareCopy, documents: documents ?? buildScrapbook(outline) });
  phone.storage.beforeRead = beforeRead;

  const wrapper = ({ children }) => <DeviceContext value={phone}>{children}</DeviceContext>;
  app = await renderRouter('./app', { initialUrl: route, wrapper });
  const safeArea = { frame: { x: 0, y: 0, ...window }, insets: { top, bottom, left: 0, right: 0 } };
  await fire(screen.root, 'insetsChange', { nativeEvent: safeArea });
  return phone;
}

export async function restart(changes) {
  await app.unmount();
  return launch({ documents: phone.storage.disk, spareCopy: phone.spareFile.text, ...changes });
}

async function fire(element, event, data) {
  if (['press', 'longPress', 'changeText'].includes(event)) taps += 1;
  await fireEvent(element, event, data);
  await wait();
}

export const button = (name) => screen.queryByRole('button', { name });

export const field = (label) => screen.getByLabelText(label);

// Every touch lands on the same spot, which is the worst case for a hurried finger.
export const touch = (element) =>
  fire(element, 'press', { timeStamp: Date.now(), nativeEvent: { pageX: 100, pageY: 100 } });

// Leaves 150 ms, so that the next tap is the second half of a double tap.
export async function tapQuickly(name, role = 'button') {
  await touch(screen.getByRole(role, { name }));
  await wait(150);
}

export async function tap(name, role = 'button') {
  await touch(screen.getByRole(role, { name }));
  await wait(PAUSE_MS);
}

export const longPress = (name) => fire(screen.getByRole('button', { name }), 'longPress');

export const type = (label, typed) => fire(field(label), 'changeText', typed);

export async function pickOption(label, id) {
  if (Platform.OS === 'ios') await tap(new RegExp(`^${label}: `));
  await fire(screen.getAllByLabelText(label).at(-1), 'valueChange', id);
  if (Platform.OS === 'ios') await tap('Done');
}

// Android's back button goes to the newest listener that takes it. The navigator's is the oldest.
export async function pressBack() {
  await act(() => phone.pressBackButton());
  await wait(PAUSE_MS);
}

// The swipe from the edge, which goes straight to the navigator.
export async function swipeBack() {
  await act(() => router.back());
  await wait(PAUSE_MS);
}

export async function answerAlert(label) {
  const { answer, confirmLabel, cancelLabel } = phone.alert;
  expect([confirmLabel, cancelLabel]).toContain(label);
  phone.alert = null;
  taps += 1;
  await act(() => answer(label === confirmLabel));
  await wait(PAUSE_MS);
}

export const setAppState = (state) => act(() => phone.setAppState(state));

// The next swipe starts before the page has settled.
export const swipeBriskly = (step = 1) => fire(screen.getByTestId('pager'), 'swipe', step);

async function swipe(step) {
  await swipeBriskly(step);
  await fire(screen.getByTestId('pager'), 'settle');
}

export const swipeLeft = () => swipe(1);
export const swipeRight = () => swipe(-1);

export const text = (shown) => screen.queryByText(shown);

export const lastAnnouncement = () => AccessibilityInfo.announceForAccessibility.mock.lastCall[0];
