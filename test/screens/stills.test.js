import { AccessibilityInfo } from 'react-native';
import { contentOf } from '../../codes/content';
import { codeFromBytes } from '../../codes/readSymbol';
import { railTicket } from '../../dev/samples/railTicket';
import { OUTSIDE_THE_GUIDE, pageOf } from '../fakes/fakeFiles';
import { neverAnswer, refuse, takeASecond } from '../fakes/fakeStorage';
import { button, currentRoute, field, launch, restart, tap, text, wait } from '../support/app';
import { cameraView, openScanner, scan, scanOrLookCloser, showCamera } from '../support/camera';
import { qr } from '../support/importing';
import { readShownBytes } from '../support/shownCode';

const RAIL_TICKET = railTicket(412);
const withBytes = (format, bytes, reading = bytes) => codeFromBytes(format, reading, { bytes });
const TEXT_THEN_NUL = withBytes('aztec', 'PASS-83743865\x00\x01\xd8');

describe('the code that is shown after a restart', () => {
  test.each([
    ['a rail ticket', RAIL_TICKET],
    ['text that goes on after a NUL', TEXT_THEN_NUL],
    ['a binary PDF417', withBytes('pdf417', '\x1f\x8b\x08\x00\x00data')],
    ['a Latin-1 QR', withBytes('qr', 'Mus\xe9e de la Cit\xe9')],
    ['UTF-8 in Aztec', withBytes('aztec', 'Z\xc3\xbcrich', 'Zürich')],
    ['an 8-byte token', withBytes('qr', '\x01\xa7\xf3\xc2\xd4\x1b\x6e\xff')],
  ])('has the very bytes of %s', async (_, code) => {
    await openScanner();
    await scanOrLookCloser(code);
    await tap('Save');

    await restart({ route: currentRoute() });
    await wait(100);

    expect(await readShownBytes()).toBe(contentOf(code).bytes);
  });
});

describe('a binary ticket', () => {
  test('is shown by its size', async () => {
    await openScanner();

    await scanOrLookCloser(RAIL_TICKET);

    expect(text('Ticket data, 412 bytes')).toBeOnTheScreen();
  });

  test.each([
    [RAIL_TICKET, 'Rail ticket'],
    [TEXT_THEN_NUL, 'Aztec code'],
  ])('suggests a title that is not its data (%#)', async (code, title) => {
    await openScanner();

    await scanOrLookCloser(code);

    expect(field('Title')).toHaveDisplayValue(title);
  });

  test('is no duplicate of another that starts with the same text', async () => {
    const other = withBytes('aztec', 'PASS-83743865\x00\x02');
    await openScanner({ categories: { Travel: [{ title: 'Out', ...other }] } });

    await scan(TEXT_THEN_NUL);

    expect(text(/^Checked/)).toBeOnTheScreen();
    expect(text(/Already saved/)).toBeNull();
  });
});

describe('the still', () => {
  test('is a single, silent one', async () => {
    const phone = await openScanner();
    expect(cameraView().animateShutter).toBe(false);

    await scan(qr('ticket'));

    expect(phone.camera.stills).toMatchObject([{ shutterSound: false }]);
  });

  const takeFiveSeconds = () => new Promise((resolve) => setTimeout(resolve, 5000));

  describe.each([
    ['it cannot be taken', ({ camera }) => (camera.beforeStill = refuse)],
    ['it comes late', ({ camera }) => (camera.beforeStill = takeFiveSeconds)],
    ['its file cannot be read', ({ files }) => (files.readBase64 = refuse)],
    ['the reader never starts', ({ reader }) => (reader.beforeJob = neverAnswer)],
    ['the reader fails', ({ reader }) => (reader.beforeJob = refuse)],
    ['the reader answers late', ({ reader }) => (reader.beforeJob = takeFiveSeconds)],
  ])('when %s', (_, spoil) => {
    let phone;

    beforeEach(async () => {
      phone = await openScanner();
      spoil(phone);
      await showCamera(qr('ticket'));
    });

    test("gives way to the camera's text within 3 s", async () => {
      await wait(3000);

      expect(field('Title')).toHaveDisplayValue('ticket');
    });

    test('is not left in the cache', async () => {
      await wait(6000);

      expect(phone.files.cached.size).toBe(0);
    });
  });

  test('is still read when the reader dies midway and reloads', async () => {
    const { reader } = await openScanner();
    reader.beforeJob = neverAnswer;
    await scan(TEXT_THEN_NUL);

    reader.beforeJob = null;
    reader.kill();
    await wait(500);

    expect(text('Ticket data, 16 bytes')).toBeOnTheScreen();
  });
});

describe('leaving during a read', () => {
  test('opens nothing afterwards', async () => {
    const phone = await openScanner();
    phone.reader.beforeJob = takeASecond;
    await scan(qr('ticket'));

    await tap('Close');
    await wait(3000);

    expect(currentRoute()).toBe('/');
  });

  test('copies nothing afterwards', async () => {
    const phone = await openScanner({ route: '/quick-scan' });
    phone.reader.beforeJob = takeASecond;
    await scan(qr('advert'), [{ ...qr('advert'), box: OUTSIDE_THE_GUIDE }, qr('ticket')]);

    await tap('Done');
    await wait(3000);

    expect(phone.copied.text).toBe('advert');
  });
});

describe('with several codes in view', () => {
  const ADVERT = { ...qr('advert'), box: OUTSIDE_THE_GUIDE };

  beforeEach(async () => {
    await openScanner();
  });

  test('the one inside the guide is taken', async () => {
    await scan(qr('advert'), [ADVERT, qr('ticket')]);

    expect(field('Title')).toHaveDisplayValue('ticket');
  });

  test('taking another than the detected one is not silent', async () => {
    await scan(qr('advert'), [ADVERT, qr('ticket')]);

    expect(text(/This is the one inside the frame/)).toBeOnTheScreen();
  });

  test('the owner chooses when two are inside the guide', async () => {
    await scan(qr('adult'), [qr('adult'), qr('child')]);

    expect(text('Review 2 Codes')).toBeOnTheScreen();
  });

  test('the owner chooses when the still shows only another ticket', async () => {
    await scan(qr('adult'), [qr('child')]);

    expect(text('Review 2 Codes')).toBeOnTheScreen();
  });
});

describe('Take a Closer Look', () => {
  async function lookCloserAt(page) {
    const phone = await openScanner();
    phone.camera.inView = page;
    await wait(3000);
    await tap('Take a Closer Look');
  }

  test('is not offered in the first 3 s', async () => {
    await openScanner();

    await wait(2900);

    expect(button('Take a Closer Look')).toBeNull();
  });

  test('names a format that is not listed', async () => {
    await lookCloserAt(pageOf([], ['Codabar']));

    expect(text(/^Found Codabar/)).toBeOnTheScreen();
  });

  test('goes back to scanning when it finds nothing', async () => {
    await lookCloserAt(pageOf([]));

    await scan(qr('ticket'));

    expect(field('Title')).toHaveDisplayValue('ticket');
  });
});

describe('Quick Scan', () => {
  async function quickScanSlowly(code) {
    const phone = await openScanner({ route: '/quick-scan' });
    phone.reader.beforeJob = takeASecond;
    await showCamera(code);
    await wait();
    return phone;
  }

  test('copies and shows its sheet without waiting for the still', async () => {
    const phone = await quickScanSlowly(qr('hello'));

    expect(text('Scan result')).toBeOnTheScreen();
    expect(phone.copied.text).toBe('hello');
  });

  test('waits for the still when Save… is tapped early', async () => {
    await quickScanSlowly(TEXT_THEN_NUL);

    await tap('Save…');
    await wait(1000);

    expect(await readShownBytes()).toBe(contentOf(TEXT_THEN_NUL).bytes);
  });

  test('never says "Copied" of binary data', async () => {
    await openScanner({ route: '/quick-scan' });
    AccessibilityInfo.announceForAccessibility.mockClear();

    await scan(TEXT_THEN_NUL);

    expect(text('Ticket data, 16 bytes')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Copied');
  });
});

test('showing a saved code never starts the reader', async () => {
  const { reader } = await launch({
    categories: { Travel: [{ title: 'Train', pinned: true, ...RAIL_TICKET }] },
  });

  await tap('Train');
  await tap('Details');

  expect(reader).toMatchObject({ holds: 0, jobs: [] });
});
