import { currentRoute, field, tap, text, wait } from '../support/app';
import { cameraView, openScanner, scan, showCamera } from '../support/camera';

const QR = { format: 'qr', payload: 'ticket' };
const CODE_93 = { format: 'code93', payload: 'AB-93' };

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

    for (const payload of ['LEFT', 'RIGHT', 'LEFT']) {
      await showCamera({ format: 'code39', payload });
    }
    await wait(1000);

    expect(field('Title')).toHaveDisplayValue('LEFT');
  });

  test('does not hold up a valid ITF-14, which has one', async () => {
    await openScanner();

    await showCamera({ format: 'itf14', payload: '10012345678902' });

    expect(text('Reading…')).toBeOnTheScreen();
  });
});
