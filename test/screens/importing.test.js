import { screen } from '@testing-library/react-native';
import { pageOf } from '../fakes/fakeFiles';
import { neverAnswer, refuse, takeASecond } from '../fakes/fakeStorage';
import {
  answerAlert,
  button,
  currentRoute,
  field,
  launch,
  pickOption,
  restart,
  tap,
  text,
  type,
  wait,
} from '../support/app';
import { cameraView, scan } from '../support/camera';
import { bringIn, picture, qr } from '../support/importing';
import { editListOrder } from '../support/lists';

const ADULT = {
  format: 'aztec',
  payload: 'M1SAMPLE/ADULT        E5K8ZPJ BERFCOXX 0080 131Y014A0052 100',
};
const MUSEUM = {
  name: 'museum.pdf',
  size: 9000,
  pages: [pageOf([qr('one'), qr('advert')]), pageOf([qr('two'), qr('advert')])],
};

const rows = () => screen.getAllByRole('checkbox');
const titles = () => rows().map((row) => row.props.accessibilityLabel.split(', ')[0]);

async function bringInFromHome(picked, outline) {
  const phone = await launch(outline);
  await tap('Add');
  await bringIn(picked);
  return phone;
}

test('one code goes to the Save screen', async () => {
  await bringInFromHome([picture('IMG_1.png', qr('ticket'))]);

  expect(field('Title')).toHaveDisplayValue('ticket');
});

test('cancelling the picker leaves Home as it was', async () => {
  await bringInFromHome([]);

  expect(button('Quick Scan')).toBeOnTheScreen();
});

describe('Review', () => {
  const FILES = [picture('IMG_1.png', ADULT), MUSEUM];

  test('lists each code once, by file and page, under titles that differ', async () => {
    await bringInFromHome(FILES);

    expect(titles()).toEqual(['Adult · BER → FCO', 'Museum 1', 'Museum 2', 'Museum 3']);
  });

  test.each([
    ["Already saved as 'Zoo'", qr('text of Zoo')],
    ['can be read but not saved', { format: 'code93', payload: 'AB-93' }],
  ])('leaves a row unticked that says: %s', async (reason, code) => {
    await bringInFromHome([picture('a.png', qr('new'), code)], { categories: { Cards: ['Zoo'] } });

    expect(screen.getByRole('checkbox', { checked: false })).toHaveTextContent(reason, {
      exact: false,
    });
  });

  test('saves the ticked codes, and leads to their category', async () => {
    await bringInFromHome(FILES);

    await tap(/^Museum 2/, 'checkbox');
    await tap('Save 3 Codes');
    await tap('Edit');

    expect(editListOrder()).toEqual(['Adult · BER → FCO', 'Museum 1', 'Museum 3']);
  });

  test('saves an edited title with its own code', async () => {
    const phone = await bringInFromHome(FILES);

    await tap('Rename Museum 3');
    await type('Title', 'Child');
    await tap('Save');
    await tap('Save 4 Codes');

    expect(phone.storage.stored('codes').at(-1)).toMatchObject({ title: 'Child', payload: 'two' });
  });

  test('checks each redraw', async () => {
    const phone = await bringInFromHome(FILES);

    await tap('Save 4 Codes');

    expect(phone.storage.stored('codes').map(({ check }) => check)).toEqual(
      Array(4).fill('matches'),
    );
  });

  test('makes a new story of them, and leads to it', async () => {
    await bringInFromHome([MUSEUM]);

    await pickOption('Story', 'new');
    await type('New story', 'Lisbon');
    await tap('Save 3 Codes');

    expect(editListOrder()).toEqual(['Museum 1', 'Museum 2', 'Museum 3']);
  });

  test("adds them after an existing story's scenes", async () => {
    await bringInFromHome([MUSEUM], {
      categories: { Travel: ['Bus'] },
      stories: { Trip: ['Bus'] },
    });

    await pickOption('Story', 'Trip');
    await tap('Save 3 Codes');

    expect(editListOrder()).toEqual(['Bus', 'Museum 1', 'Museum 2', 'Museum 3']);
  });

  test('saves nothing when a write fails', async () => {
    const phone = await bringInFromHome(FILES);
    phone.storage.beforeWrite = (key) => key === 'appState' && refuse();

    await tap('Save 4 Codes');
    await restart();

    expect(button('Create your first category')).toBeOnTheScreen();
  });

  test('asks before it is left', async () => {
    await bringInFromHome(FILES);

    await tap('Close');
    await answerAlert('Keep Editing');

    expect(rows()).toHaveLength(4);
  });
});

describe('a file that fails', () => {
  const manyCodes = Array.from({ length: 201 }, (_, index) => qr(`${index}`));

  describe.each([
    ['No code found', picture('bad')],
    [/^Found Codabar/, { name: 'bad', pages: [pageOf([], ['Codabar'])] }],
    [/needs a password/, { name: 'bad', refusal: 'password' }],
    [/is damaged/, { name: 'bad', refusal: 'damaged' }],
    [/limit of 25 MB/, { ...picture('bad', qr('large')), size: 27_000_000 }],
    [/limit of 200 codes/, picture('bad', ...manyCodes)],
  ])('with %s', (cause, file) => {
    test('is listed with that cause, and spoils no other', async () => {
      await bringInFromHome([file, picture('IMG_1.png', qr('good'))]);

      expect(text(cause)).toBeOnTheScreen();
      expect(titles()).toEqual(['good']);
    });

    test('leaves no copy behind', async () => {
      const phone = await bringInFromHome([file]);

      expect(phone.files.cached.size).toBe(0);
    });
  });
});

test('51 files are refused before any is read', async () => {
  const phone = await bringInFromHome(Array(51).fill(MUSEUM));

  expect(text('Choose up to 50 files at a time')).toBeOnTheScreen();
  expect(phone.reader.jobs).toEqual([]);
});

describe('a long PDF', () => {
  let phone;

  beforeEach(async () => {
    phone = await launch();
    phone.files.next = [{ ...MUSEUM, pages: Array(12).fill(MUSEUM.pages[0]) }];
    phone.reader.beforeJob = takeASecond;
    await tap('Add');
    await tap('From Files');
    await wait(3000);
  });

  test('shows its progress', () => {
    expect(text('Page 3 of 12')).toBeOnTheScreen();
  });

  test('is read no further, and opens nothing, after Cancel', async () => {
    await tap('Cancel');
    await wait(3000);

    expect(phone.reader.jobs.filter((task) => task === 'readPage')).toHaveLength(3);
    expect(currentRoute()).toBe('/');
  });
});

test("a category's add button files there", async () => {
  await launch({ route: '/category/Cards', categories: { Cards: [], Travel: ['Bus'] } });

  await tap('Add');
  await bringIn([MUSEUM]);
  await tap('Save 3 Codes');
  await tap('Back');

  expect(button('Cards, 3 codes')).toBeOnTheScreen();
});

describe("the Scan screen's picture button", () => {
  const choose = (...codes) => bringIn([picture('IMG_1.png', ...codes)], 'Scan from a picture');

  test('works while the camera is denied', async () => {
    await launch({ route: '/scan', camera: { status: 'denied' } });

    await choose(qr('out'), qr('return'));

    expect(titles()).toEqual(['out', 'return']);
  });

  test('ends in Quick Result in Quick Scan', async () => {
    const phone = await launch({ route: '/quick-scan' });

    await choose(qr('out'), qr('return'));
    await tap('return, QR');

    expect(phone.copied.text).toBe('return');
  });

  test('keeps the camera from reading while the picker is open', async () => {
    const phone = await launch({ route: '/scan' });
    phone.files.next = neverAnswer();

    await tap('Scan from a picture');
    await scan(qr('ticket'));

    expect(currentRoute()).toBe('/scan');
  });

  test('goes back to scanning when the picker is cancelled', async () => {
    await launch({ route: '/scan' });

    await bringIn([], 'Scan from a picture');

    expect(cameraView().isRunning).toBe(true);
  });
});
