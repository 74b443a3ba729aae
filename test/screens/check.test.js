import { screen } from '@testing-library/react-native';
import { drawCode } from '../../codes/drawCode';
import { decodeOwnDrawing } from '../../reader/decode';
import { button, launch, restart, tap, text, touch, type, wait } from '../support/app';
import { scan } from '../support/camera';
import { qr } from '../support/importing';
import { rasterise } from '../support/readBack';

const CHECKED = 'Checked: reads back exactly like the original';
const UNCHECKED = 'Not checked against the original';

const misread = () => ({ code: qr('something else') });
const takeFourSeconds = ({ task }) =>
  task === 'readDrawing' && new Promise((resolve) => setTimeout(resolve, 4000));

let phone;

beforeEach(async () => {
  phone = await launch({ route: '/scan' });
});

describe('a redraw that reads back like the original', () => {
  beforeEach(() => scan(qr('ticket')));

  test('says so on the Save screen', () => {
    expect(text(CHECKED)).toBeOnTheScreen();
  });

  test('says so in Details', async () => {
    await tap('Save');
    await tap('Details');

    expect(text(CHECKED)).toBeOnTheScreen();
  });

  test('is stored with the mask and version of its drawing', async () => {
    await tap('Save');

    const { hint } = await decodeOwnDrawing(rasterise(drawCode(qr('ticket'))));
    expect(phone.storage.stored('codes')[0].hint).toEqual({ ...hint, version: 1 });
  });
});

test('a redraw that reads as something else is never shown', async () => {
  phone.reader.tasks.readDrawing = misread;
  await scan(qr('ticket'));

  await tap('Save');

  expect(text("Can't redraw")).toBeOnTheScreen();
  expect(screen.queryByRole('img')).toBeNull();
});

describe('a slow check', () => {
  beforeEach(async () => {
    phone.reader.tasks.readDrawing = misread;
    phone.reader.beforeJob = takeFourSeconds;
    await scan(qr('ticket'));
    await touch(button('Save'));
  });

  test('holds Save up for no more than 2 s', async () => {
    await wait(2000);

    expect(button('Details')).toBeOnTheScreen();
  });

  test('still takes a wrong redraw away when it finishes', async () => {
    await wait(4000);

    expect(text("Can't redraw")).toBeOnTheScreen();
  });
});

describe("when the original's bytes were never seen", () => {
  const scanWithoutStill = (code) => scan(code, []);

  test('plain text is quietly said to be unchecked', async () => {
    await scanWithoutStill(qr('ticket'));

    expect(text(UNCHECKED)).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('other text gets a caution', async () => {
    await scanWithoutStill(qr('Zürich'));

    expect(screen.getByRole('alert')).toHaveTextContent(UNCHECKED, { exact: false });
  });

  test('an EAN gets no remark', async () => {
    await scanWithoutStill({ format: 'ean13', payload: '2001234567893' });

    expect(button('Save')).toBeOnTheScreen();
    expect(text(/checked/i)).toBeNull();
  });

  test('Scan Again leads to a checked code', async () => {
    await scanWithoutStill(qr('ticket'));

    await tap('Scan Again');
    await wait(1500);
    await scan(qr('ticket'));

    expect(text(CHECKED)).toBeOnTheScreen();
  });
});

test('a typed code is checked against its text', async () => {
  await restart({ route: '/generate' });

  await type('Text', 'Café 座');
  await tap('Save');

  expect(text('Checked: reads back exactly as typed')).toBeOnTheScreen();
});
