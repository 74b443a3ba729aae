import { randomUUID } from 'node:crypto';
import { AppState } from 'react-native';
import { createFakeCamera } from './fakeCamera';
import { FakePager } from './FakePager';
import { createFakeStorage } from './fakeStorage';

function fakeAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}

// `next` is what the picker will yield: the picture's scan events, an Error, or null to cancel.
function createFakePictures() {
  const pictures = {
    next: null,
    cachedCopies: [],
    async pick() {
      if (!(await pictures.next)) return null;
      pictures.cachedCopies.push('file:///cache/picked.png');
      return pictures.cachedCopies.at(-1);
    },
    async scan() {
      if (pictures.next instanceof Error) throw pictures.next;
      return pictures.next;
    },
    async discard(uri) {
      pictures.cachedCopies = pictures.cachedCopies.filter((copy) => copy !== uri);
    },
  };
  return pictures;
}

// The device parts, together with what they have done so far.
export function createFakePhone({ documents, camera } = {}) {
  const set = async (fields) => Object.assign(phone, fields);

  const phone = {
    alert: null,
    backButtonHandler: null,
    clipboard: null,
    isAwake: false,
    isBright: false,
    vibrations: 0,
    setAppState: fakeAppState(),

    brightness: { raise: () => set({ isBright: true }), restore: () => set({ isBright: false }) },
    camera: createFakeCamera(camera),
    confirm: (question) => new Promise((answer) => set({ alert: { ...question, answer } })),
    copyText: (text, options) => set({ clipboard: { text, ...options } }).then(() => true),
    keepAwake: { hold: () => set({ isAwake: true }), release: () => set({ isAwake: false }) },
    newId: randomUUID,
    onBackButton(backButtonHandler) {
      set({ backButtonHandler });
      return () => void set({ backButtonHandler: null });
    },
    openSettings: jest.fn(),
    Pager: FakePager,
    pictures: createFakePictures(),
    storage: createFakeStorage(documents),
    vibrate: () => set({ vibrations: phone.vibrations + 1 }),
  };
  return phone;
}
