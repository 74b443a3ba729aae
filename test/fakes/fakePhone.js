import { randomUUID } from 'node:crypto';
import { Fragment } from 'react';
import { AppState, BackHandler } from 'react-native';
import { onBackButton } from '../../services/backButton';
import { createFakeCamera } from './fakeCamera';
import { FakePager } from './FakePager';
import { createFakeSpareFile, createFakeStorage } from './fakeStorage';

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

// An iPhone has no such button, but the same tests run on both.
function fakeBackButton() {
  const listeners = new Set();
  BackHandler.addEventListener = (event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return () => void [...listeners].findLast((takesPress) => takesPress());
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
export function createFakePhone({ documents, spareCopy, camera } = {}) {
  const set = async (fields) => Object.assign(phone, fields);

  const phone = {
    alert: null,
    clipboard: null,
    isAwake: false,
    isBright: false,
    vibrations: 0,
    pressBackButton: fakeBackButton(),
    setAppState: fakeAppState(),

    brightness: { raise: () => set({ isBright: true }), restore: () => set({ isBright: false }) },
    camera: createFakeCamera(camera),
    confirm: (question) => new Promise((answer) => set({ alert: { ...question, answer } })),
    copyText: (text, options) => set({ clipboard: { text, ...options } }).then(() => true),
    Host: Fragment,
    keepAwake: { hold: () => set({ isAwake: true }), release: () => set({ isAwake: false }) },
    newId: randomUUID,
    onBackButton,
    openSettings: jest.fn(),
    Pager: FakePager,
    pictures: createFakePictures(),
    spareFile: createFakeSpareFile(spareCopy),
    storage: createFakeStorage(documents),
    vibrate: () => set({ vibrations: phone.vibrations + 1 }),
  };
  return phone;
}
