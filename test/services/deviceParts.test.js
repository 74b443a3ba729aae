import * as Clipboard from 'expo-clipboard';
import { Alert, BackHandler, Platform } from 'react-native';
import { confirm } from '../../services/alerts';
import { onBackButton } from '../../services/backButton';
import { camera } from '../../services/camera';
import { clipboard } from '../../services/clipboard';

const mockHardware = {};

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-device', () => ({
  __esModule: true,
  DeviceType: { PHONE: 'phone', TABLET: 'tablet' },
  get deviceType() {
    return mockHardware.type;
  },
  hasPlatformFeatureAsync: async (feature) => mockHardware.features.includes(feature),
}));

test.each([
  { type: 'phone', features: [], ios: true, android: false },
  { type: 'tablet', features: ['android.hardware.camera.flash'], ios: false, android: true },
])('the torch of a $type with the features $features is judged by platform', async (hardware) => {
  Object.assign(mockHardware, hardware);

  expect(await camera.hasTorch()).toBe(hardware[Platform.OS]);
});

test('a secret is copied as sensitive and for this device only', () => {
  clipboard.write('secret', { isSensitive: true });

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('secret', {
    android: { isSensitive: true },
    ios: { localOnly: true },
  });
});

test.each([
  ['its destructive button', true, (buttons) => buttons[1].onPress()],
  ['its cancel button', false, (buttons) => buttons[0].onPress()],
  ['a tap outside', false, (buttons, options) => options.onDismiss()],
])('an alert closed by %s answers %s', async (_, answer, close) => {
  jest.spyOn(Alert, 'alert').mockImplementation((title, message, ...rest) => close(...rest));

  expect(await confirm({ title: 'Delete?' })).toBe(answer);
});

test('a back press that the app takes does not also leave the screen', () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const handle = jest.fn();
  onBackButton(handle);
  const [[, press]] = listen.mock.calls;

  expect(press()).toBe(true);
  expect(handle).toHaveBeenCalledTimes(1);
});
