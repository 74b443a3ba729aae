import { act, screen } from '@testing-library/react-native';
import { refuse } from '../fakes/fakeStorage';
import {
  button,
  currentRoute,
  field,
  launch,
  restart,
  setAppState,
  tap,
  text,
  touch,
  type,
  wait,
} from '../support/app';
import { cameraView, scan, showCamera, startCamera } from '../support/camera';

const QR = { format: 'qr', payload: 'ticket' };
const CODE_93 = { format: 'code93', payload: 'AB-93' };

async function openScanner(options) {
  const phone = await launch({ route: '/scan', ...options });
  await startCamera();
  return phone;
}

describe('a read', () => {
  test('is looked for in the twelve listed formats', async () => {
    await openScanner();

    expect([...cameraView().barcodeScannerSettings.barcodeTypes].sort().join(' ')).toBe(
      'aztec code128 code39 code93 datamatrix ean13 ean8 itf14 pdf417 qr upc_a upc_e',
    );
  });

  test('freezes the picture and stops the camera', async () => {
    await openScanner();

    await showCamera(QR);
    await wait(200);

    expect(cameraView()).toMatchObject({ isPreviewPaused: true, isRunning: false });
  });

  test('vibrates once, after the camera has stopped', async () => {
    const phone = await openScanner();

    await showCamera(QR);
    await showCamera(QR);
    expect(phone.vibrations).toBe(0);

    await wait(500);
    expect(phone.vibrations).toBe(1);
  });

  test('keeps the first code when another follows at once', async () => {
    await openScanner();

    await showCamera(QR);
    await showCamera({ format: 'qr', payload: 'other' }, [QR]);
    await wait(700);

    expect(field('Title')).toHaveDisplayValue('ticket');
  });

  test('releases the camera when the Save screen opens', async () => {
    await openScanner();

    await scan(QR);

    expect(cameraView()).toBeUndefined();
  });

  test('can be followed by another after closing the Save screen', async () => {
    await openScanner();
    await scan(QR);
    await tap('Close');
    await wait(1500);

    await scan({ format: 'qr', payload: 'second' });

    expect(field('Title')).toHaveDisplayValue('second');
  });
});

describe('the debounce', () => {
  test('ignores any code for 1.5 s after a read', async () => {
    await openScanner();
    await scan(CODE_93);
    await tap('Scan Again');

    await scan(QR);

    expect(currentRoute()).toBe('/scan');
  });

  test('gives 1.5 s to move off the same code, however long its result was open', async () => {
    await openScanner();
    await scan(CODE_93);
    await wait(5000);
    await tap('Scan Again');

    await scan(CODE_93);
    expect(text('Scan result')).toBeNull();

    await wait(1000);
    await scan(CODE_93);
    expect(text('Scan result')).toBeOnTheScreen();
  });
});

describe('a code without a check digit', () => {
  test.each([
    ['code39', 'LIB-88213'],
    ['itf14', '123456'],
    ['itf14', '10012345678901'],
  ])('such as %s %s waits for a second read', async (format, payload) => {
    await openScanner();

    await showCamera({ format, payload });
    expect(text('Reading…')).toBeNull();

    await showCamera({ format, payload });
    expect(text('Reading…')).toBeOnTheScreen();
  });

  test('is not taken from a partial view', async () => {
    await openScanner();

    await showCamera({ format: 'itf14', payload: '345678' });
    await scan({ format: 'itf14', payload: '12345678' });

    expect(field('Title')).toHaveDisplayValue('12345678');
  });

  test('is taken although another is reported in turn', async () => {
    await openScanner();

    for (const payload of ['LEFT', 'RIGHT', 'LEFT'])
      await showCamera({ format: 'code39', payload });
    await wait(1000);

    expect(field('Title')).toHaveDisplayValue('LEFT');
  });

  test('does not hold up a valid ITF-14, which has one', async () => {
    await openScanner();

    await showCamera({ format: 'itf14', payload: '10012345678902' });

    expect(text('Reading…')).toBeOnTheScreen();
  });
});

describe('the torch', () => {
  test('is hidden on a phone without one', async () => {
    await openScanner({ camera: { hasTorch: false } });

    expect(screen.queryByRole('switch', { name: 'Torch' })).toBeNull();
  });

  test('is remembered across a restart', async () => {
    await openScanner();
    await tap('Torch', 'switch');

    await restart();
    await tap('Scan');

    expect(screen.getByRole('switch', { name: 'Torch' })).toBeChecked();
  });

  test('is lit only once the camera is ready', async () => {
    await launch({ route: '/scan', appState: { torchLastOn: true } });
    await wait(100);
    expect(cameraView().enableTorch).toBe(false);

    await startCamera();
    expect(cameraView().enableTorch).toBe(true);
  });

  test('is off behind a sheet', async () => {
    await launch({ route: '/scan', appState: { torchLastOn: true } });

    await scan(CODE_93);

    expect(cameraView().enableTorch).toBe(false);
  });

  test('works when its state cannot be stored', async () => {
    const phone = await openScanner();
    phone.storage.beforeWrite = refuse;

    await tap('Torch', 'switch');

    expect(cameraView().enableTorch).toBe(true);
  });
});

describe('the camera', () => {
  test('starts once the owner allows it', async () => {
    await launch({ route: '/scan', camera: { status: 'undetermined', answer: 'granted' } });
    await wait(100);

    expect(cameraView().isRunning).toBe(true);
  });

  test('is explained when the owner refuses it', async () => {
    await launch({ route: '/scan', camera: { status: 'undetermined', answer: 'denied' } });

    expect(text('Camera access is off')).toBeOnTheScreen();
  });

  test('starts on return from allowing it in Settings', async () => {
    const phone = await launch({ route: '/scan', camera: { status: 'denied' } });

    await setAppState('background');
    phone.camera.status = 'granted';
    await setAppState('active');
    await wait(100);

    expect(cameraView().isRunning).toBe(true);
  });

  test('is not needed for Type & Generate', async () => {
    await launch({ route: '/scan', camera: { status: 'denied' } });

    await tap('Type & Generate');

    expect(currentRoute()).toBe('/generate');
  });

  test('can be retried after failing to start', async () => {
    await launch({ route: '/scan' });
    await wait(100);

    await act(() => cameraView().onMountError({ message: 'In use' }));
    expect(text("The camera didn't start")).toBeOnTheScreen();

    await tap('Retry');
    expect(cameraView().isRunning).toBe(true);
  });

  test('is not asked for again once it is allowed', async () => {
    const phone = await openScanner();

    expect(phone.camera.requests).toBe(0);
  });

  test('counts as failed when it has not started in 5 s', async () => {
    await launch({ route: '/scan' });

    await wait(5000);

    expect(text("The camera didn't start")).toBeOnTheScreen();
  });

  test('is gone for a moment before another takes its place', async () => {
    await openScanner();
    await scan(CODE_93);

    await touch(button('Scan Again'));
    expect(cameraView()).toBeUndefined();

    await wait(100);
    expect(cameraView().isRunning).toBe(true);
  });

  test('hands the chosen category on to Type & Generate when it is denied', async () => {
    const categories = { Cards: ['Gym'], Empty: [] };
    const phone = await launch({
      route: '/category/Empty',
      categories,
      camera: { status: 'denied' },
    });

    await tap('Scan');
    await tap('Type & Generate');
    await type('Text', 'hello');
    await tap('Save');
    await tap('Save');

    expect(phone.storage.stored('codes').at(-1).categoryId).toBe('Empty');
  });

  test('is released in the background', async () => {
    await openScanner();

    await setAppState('background');

    expect(cameraView()).toBeUndefined();
  });

  test('is released on Close', async () => {
    await openScanner();

    await tap('Close');

    expect(cameraView()).toBeUndefined();
  });
});
