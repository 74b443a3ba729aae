import { randomUUID } from 'node:crypto';
import { Fragment } from 'react';
import { AppState, BackHandler } from 'react-native';
import { onBackButton } from '../../services/backButton';
import { createFakeCamera } from './fakeCamera';
import { createFakeFiles } from './fakeFiles';
import { FakePager } from './FakePager';
import { createFakeReader } from './fakeReader';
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

// The device parts, together with what they have done so far.
export function createFakePhone({ documents, spareCopy, camera } = {}) {
  const set = async (fields) => Object.assign(phone, fields);

  const files = createFakeFiles();

  const phone = {
    alert: null,
    copied: null,
    isAwake: false,
    isBright: false,
    vibrations: 0,
    pressBackButton: fakeBackButton(),
    setAppState: fakeAppState(),

    brightness: { raise: () => set({ isBright: true }), restore: () => set({ isBright: false }) },
    camera: createFakeCamera(files, camera),
    confirm: (question) => new Promise((answer) => set({ alert: { ...question, answer } })),
    clipboard: {
      write: (text, options) => set({ copied: { text, ...options } }).then(() => true),
      read: jest.fn(async () => phone.copied?.text ?? ''),
    },
    files,
    Host: Fragment,
    keepAwake: { hold: () => set({ isAwake: true }), release: () => set({ isAwake: false }) },
    newId: randomUUID,
    onBackButton,
    openSettings: jest.fn(),
    Pager: FakePager,
    reader: createFakeReader(),
    spareFile: createFakeSpareFile(spareCopy),
    storage: createFakeStorage(documents),
    vibrate: () => set({ vibrations: phone.vibrations + 1 }),
  };
  return phone;
}
