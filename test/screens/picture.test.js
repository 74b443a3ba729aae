import { Platform } from 'react-native';
import { currentRoute, field, launch, tap, text } from '../support/app';
import { cameraView } from '../support/camera';

const qrEvent = (payload) =>
  Platform.OS === 'ios'
    ? { type: 'qr', data: payload }
    : { type: 256, data: payload, raw: payload };

async function choosePicture(contents, options) {
  const phone = await launch({ route: '/scan', ...options });
  phone.pictures.next = contents;
  await tap('Scan from a picture');
  return phone;
}

test('a code in a picture goes to the Save screen', async () => {
  await choosePicture([qrEvent('ticket')]);

  expect(field('Title')).toHaveDisplayValue('ticket');
});

test('a code in a picture is copied in Quick Scan', async () => {
  const phone = await choosePicture([qrEvent('ticket')], { route: '/quick-scan' });

  expect(phone.clipboard.text).toBe('ticket');
});

test('a picture can be read while the camera is denied', async () => {
  await choosePicture([qrEvent('ticket')], { camera: { status: 'denied' } });

  expect(currentRoute()).toBe('/save');
});

test('one of several codes can be chosen', async () => {
  await choosePicture([qrEvent('out'), qrEvent('return')]);

  await tap('return, QR');

  expect(field('Title')).toHaveDisplayValue('return');
});

test('the same code twice needs no choosing', async () => {
  await choosePicture([qrEvent('ticket'), qrEvent('ticket')]);

  expect(currentRoute()).toBe('/save');
});

test('a picture without a code says so, with the limit on iPhone', async () => {
  await choosePicture([]);

  const limit = Platform.OS === 'ios' ? ' On iPhone, pictures are read for QR codes only.' : '';
  expect(text(`No code found in that picture.${limit}`)).toBeOnTheScreen();
});

test('a picture that cannot be read says so', async () => {
  await choosePicture(new Error('No Play Store'));

  expect(text(/couldn't read that picture/)).toBeOnTheScreen();
});

test('cancelling the picker goes back to scanning', async () => {
  await choosePicture(null);

  expect(cameraView().isRunning).toBe(true);
  expect(text(/that picture/)).toBeNull();
});

test('the camera reads nothing while the picker is open', async () => {
  await choosePicture(new Promise(() => {}));

  expect(cameraView()).toBeUndefined();
});

test.each([
  ['a code', [qrEvent('ticket')]],
  ['no code', []],
  ['a failure', new Error('No Play Store')],
])("the picker's copy is deleted after %s", async (_, contents) => {
  const phone = await choosePicture(contents);

  expect(phone.pictures.cachedCopies).toEqual([]);
});
