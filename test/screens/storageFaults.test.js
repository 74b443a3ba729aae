import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { refuse } from '../fakes/fakeStorage';
import { answerAlert, button, launch, restart, tap, text } from '../support/app';
import { scan } from '../support/camera';
import { readShownCode } from '../support/shownCode';
import { onDisk } from '../support/store';

const SCRAPBOOK = {
  categories: { Cards: ['Gym', 'Shop', 'Zoo'] },
  stories: { Trip: [['Gym', 'Gate 4']] },
};

const failToReadCodes = (key) => key === 'codes' && refuse();
const withCodesCutShort = (disk) => ({ ...disk, codes: disk.codes.slice(0, -1) });

describe('storage that cannot be read', () => {
  test('shows an error, not an empty scrapbook', async () => {
    await launch({ ...SCRAPBOOK, beforeRead: failToReadCodes });

    expect(text("Couldn't open your scrapbook")).toBeOnTheScreen();
  });

  test('still shows the error on Retry when there is no spare copy', async () => {
    await launch({ ...SCRAPBOOK, beforeRead: failToReadCodes });

    await tap('Retry');

    expect(text("Couldn't open your scrapbook")).toBeOnTheScreen();
  });

  test('opens whole after a restart', async () => {
    await launch({ ...SCRAPBOOK, beforeRead: failToReadCodes });
    await tap('Retry');

    await restart();

    expect(button('Cards, 3 codes')).toBeOnTheScreen();
  });

  test.each([
    ['has passed', null],
    ['lasts', failToReadCodes],
  ])('opens whole on Retry when the fault %s', async (_, beforeRead) => {
    await launch(SCRAPBOOK);
    const phone = await restart({ beforeRead: failToReadCodes });
    phone.storage.beforeRead = beforeRead;

    await tap('Retry');

    expect(button('Cards, 3 codes')).toBeOnTheScreen();
  });
});

describe.each([
  ['a database that the phone deleted', () => ({})],
  ['a document that was cut short', withCodesCutShort],
  ['a damaged record', (disk) => ({ ...disk, codes: disk.codes.replace('"qr"', '"??"') })],
])('%s', (_, damage) => {
  let phone;

  beforeEach(async () => {
    const { storage } = await launch(SCRAPBOOK);
    phone = await restart({ documents: damage(storage.disk) });
  });

  test('is restored whole from the spare copy', () => {
    expect(onDisk(phone.storage)).toMatchObject(buildScrapbook(SCRAPBOOK));
  });

  test('is reported as restored', () => {
    expect(text('Your scrapbook was restored')).toBeOnTheScreen();
  });
});

describe('the spare copy', () => {
  test('holds what was saved last', async () => {
    await launch({ route: '/scan' });
    await scan({ format: 'qr', payload: 'ticket' });
    await tap('Save');

    await restart({ documents: {} });

    expect(button('My codes, 1 code')).toBeOnTheScreen();
  });

  test('loses what the owner deletes', async () => {
    const phone = await launch({ route: '/edit-stories', ...SCRAPBOOK });
    expect(phone.spareFile.text).toContain('Gate 4');

    await tap('Delete Trip');
    await answerAlert('Delete');

    expect(phone.spareFile.text).not.toContain('Gate 4');
  });

  test('does not stop a save when it cannot be written', async () => {
    const phone = await launch({ route: '/scan' });
    phone.spareFile.beforeWrite = refuse;

    await scan({ format: 'qr', payload: 'ticket' });
    await tap('Save');

    expect(await readShownCode()).toBe('ticket');
  });
});

describe('damage that nothing can restore', () => {
  beforeEach(async () => {
    const { storage } = await launch(SCRAPBOOK);
    await restart({ documents: withCodesCutShort(storage.disk), spareCopy: null });
  });

  test('is counted on Home: three codes and their scene', () => {
    expect(text("4 items couldn't be read")).toBeOnTheScreen();
  });

  test('does not pass for a new scrapbook', () => {
    expect(text(/No codes yet/)).toBeNull();
  });

  test('is still reported, once, after a restart', async () => {
    await restart();

    expect(text("4 items couldn't be read")).toBeOnTheScreen();
  });

  test('is no longer reported once dismissed', async () => {
    await tap('Dismiss');
    await restart();

    expect(text(/couldn't be read/)).toBeNull();
  });
});

test('data from a newer version is left alone', async () => {
  const documents = { appState: '{"schemaVersion":2}', codes: '{"a new":"shape"}' };
  const phone = await launch({ documents });

  await tap('Retry');

  expect(text('Update Stubbook to open this scrapbook')).toBeOnTheScreen();
  expect(phone.storage.disk).toEqual(documents);
});
