import { Platform } from 'react-native';
import { brightness } from '../../services/brightness';

// Android keeps an override on the app's window. iOS changes the system's own level.
const mockScreen = { isAndroid: Platform.OS === 'android' };

jest.mock('expo-brightness', () => ({
  getBrightnessAsync: async () => mockScreen.override ?? mockScreen.system,
  async setBrightnessAsync(level) {
    mockScreen[mockScreen.isAndroid ? 'override' : 'system'] = level;
  },
  async restoreSystemBrightnessAsync() {
    mockScreen.override = null;
  },
}));

const UNTOUCHED = { system: 0.3, override: null };

beforeEach(async () => {
  await brightness.restore();
  Object.assign(mockScreen, UNTOUCHED);
});

test('raising makes the screen fully bright', async () => {
  await brightness.raise();

  expect(mockScreen.override ?? mockScreen.system).toBe(1);
});

test('restoring leaves no trace, even straight after raising', async () => {
  await Promise.all([brightness.raise(), brightness.restore()]);

  expect(mockScreen).toMatchObject(UNTOUCHED);
});

test('raising twice still restores the first level', async () => {
  await brightness.raise();
  await brightness.raise();
  await brightness.restore();

  expect(mockScreen).toMatchObject(UNTOUCHED);
});

test('a level that the owner set between two codes is the one restored', async () => {
  await brightness.raise();
  await brightness.restore();
  mockScreen.system = 0.6;

  await brightness.raise();
  await brightness.restore();

  expect(mockScreen.system).toBe(0.6);
});
