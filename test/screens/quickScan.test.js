import { fireEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { refuse } from '../fakes/fakeStorage';
import {
  button,
  lastAnnouncement,
  launch,
  pressBack,
  setAppState,
  tap,
  text,
  wait,
} from '../support/app';
import { scan } from '../support/camera';
import { readShownCode } from '../support/shownCode';

async function quickScan(payload, format = 'qr') {
  const phone = await launch({ route: '/quick-scan' });
  await scan({ format, payload });
  return phone;
}

test('a read is copied at once', async () => {
  const phone = await quickScan('https://example.org');

  expect(phone.copied).toEqual({ text: 'https://example.org', isSensitive: false });
  expect(text('Copied')).toBeOnTheScreen();
});

test('a toast is announced to a screen reader', async () => {
  await quickScan('hello');

  expect(lastAnnouncement()).toBe('Copied');
});

test('a toast goes after 2.5 s', async () => {
  await quickScan('hello');

  await wait(2500);

  expect(text('Copied')).toBeNull();
});

test('a link is only text', async () => {
  await quickScan('https://example.org');

  await fireEvent.press(text('https://example.org'));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test.each(['WIFI:S:Guest;P:hunter2;;', 'otpauth://totp/Me?secret=JBSW'])(
  '%s is copied as sensitive',
  async (payload) => {
    const phone = await quickScan(payload);

    expect(phone.copied.isSensitive).toBe(true);
  },
);

test('a GS1 mark is left out of the copy', async () => {
  const phone = await quickScan('\u001d10AB\u001d217', 'datamatrix');

  expect(phone.copied.text).toBe('10AB\u001d217');
});

test.each([
  ['throws', refuse],
  ['answers false', async () => false],
])('a clipboard that %s is never called "Copied"', async (_, write) => {
  const phone = await launch();
  phone.clipboard.write = write;

  await tap('Quick Scan');
  await scan({ format: 'qr', payload: 'hello' });

  expect(text("Couldn't copy — try again")).toBeOnTheScreen();
  expect(text('Copied')).toBeNull();
});

test('Save… leads through the Save screen to the viewer', async () => {
  await quickScan('hello');

  await tap('Save…');
  await tap('Save');

  expect(await readShownCode()).toBe('hello');
});

test("Android's back button closes the Save screen, not the result under it", async () => {
  await quickScan('hello');
  await tap('Save…');

  await pressBack();

  expect(text('Scan result')).toBeOnTheScreen();
});

test.each([
  ['code93', 5, /can be read but not saved/],
  ['qr', 2001, /over 2,000 characters/],
])(
  'Save… is disabled, with the reason, for a %s of %i characters',
  async (format, length, reason) => {
    await quickScan('A'.repeat(length), format);

    expect(button('Save…')).toBeDisabled();
    expect(text(reason)).toBeOnTheScreen();
  },
);

test('a result stays on return from the background, whatever the camera sees', async () => {
  const phone = await quickScan('first');
  await setAppState('background');
  await wait(2000);
  await setAppState('active');

  await scan({ format: 'qr', payload: 'second' });

  expect(phone.copied.text).toBe('first');
});
