import { screen } from '@testing-library/react-native';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { refuse, takeASecond } from '../fakes/fakeStorage';
import { launch, pressBack, restart, tap, text, touch, type, wait } from '../support/app';
import { bringIn, picture, qr } from '../support/importing';
import { onDisk } from '../support/store';

const SCRAPBOOK = { categories: { Cards: ['Gym'], Travel: ['Bus'] }, stories: { Trip: ['Bus'] } };
const UNTIL_WRITTEN_MS = 10_000;

async function openAndTap(route, ...names) {
  const phone = await launch({ route, ...SCRAPBOOK });
  for (const name of names) await tap(name);
  return phone;
}

// `prepare` stops before the `lastTap`, which writes. `read` then finds `expected` in storage.
const CHANGES = {
  'saving imported codes': {
    async prepare() {
      const phone = await openAndTap('/', 'Add');
      await bringIn([picture('IMG_1.png', qr('one'), qr('two'))]);
      return phone;
    },
    lastTap: ['Save 2 Codes'],
    read: ({ codes }) => codes.map(({ payload }) => payload).sort(),
    expected: ['one', 'text of Bus', 'text of Gym', 'two'],
  },
  'restoring a backup': {
    async prepare() {
      const { copied } = await openAndTap('/settings', 'Copy Backup');
      const empty = { documents: buildScrapbook({}), spareCopy: null };
      const phone = await restart({ route: '/settings', ...empty });
      phone.copied = copied;
      await tap('Restore from Clipboard');
      return phone;
    },
    lastTap: ['Restore'],
    read: ({ codes, scenes }) => [codes.length, scenes.length],
    expected: [2, 1],
  },
  'replacing a code': {
    async prepare() {
      const phone = await openAndTap('/code/Gym', 'More', 'Replace Code');
      await bringIn([picture('IMG_1.png', qr('new card'))], 'Picture');
      return phone;
    },
    lastTap: ['Replace'],
    read: ({ codes }) => codes.map(({ payload }) => payload),
    expected: ['new card', 'text of Bus'],
  },
  'moving a code': {
    prepare: () => openAndTap('/code/Gym', 'More', 'Move to…'),
    lastTap: ['Travel, 1 code'],
    read: ({ codes }) => codes.map(({ categoryId }) => categoryId),
    expected: ['Travel', 'Travel'],
  },
  'adding a code to a new story': {
    async prepare() {
      const phone = await openAndTap('/code/Gym', 'More', 'Add to Story', 'New story…');
      await type('Name', 'Saturday');
      return phone;
    },
    lastTap: ['Create'],
    read: ({ stories, scenes }) => [stories.length, scenes.length],
    expected: [2, 2],
  },
  'duplicating a story': {
    prepare: () => openAndTap('/story/Trip/edit', 'More', 'Duplicate Story'),
    lastTap: ['Create'],
    read: ({ stories, scenes }) => [stories.length, scenes.length],
    expected: [2, 2],
  },
  'colouring a category': {
    prepare: () => openAndTap('/edit-categories', 'Cards, 1 code'),
    lastTap: ['Teal', 'radio'],
    read: ({ categories }) => categories[0].color,
    expected: 'teal',
  },
};

describe.each(Object.entries(CHANGES))('%s', (_, { prepare, lastTap, read, expected }) => {
  async function writeWith(beforeWrite) {
    const { storage } = await prepare();
    storage.beforeWrite = beforeWrite;
    await tap(...lastTap);
    return storage;
  }

  test('says so when its write fails', async () => {
    await writeWith(refuse);

    expect(text(/Couldn't save/)).toBeOnTheScreen();
  });

  test('is done once by a retry', async () => {
    const storage = await writeWith(refuse);

    storage.beforeWrite = null;
    await tap(...lastTap);

    expect(read(onDisk(storage))).toEqual(expected);
  });

  test('is done once by a double tap', async () => {
    const { storage } = await prepare();
    storage.beforeWrite = takeASecond;
    const [name, role = 'button'] = lastTap;
    const target = screen.getByRole(role, { name });

    await touch(target);
    await touch(target);
    await wait(UNTIL_WRITTEN_MS);

    expect(read(onDisk(storage))).toEqual(expected);
  });

  test('is kept when Back is pressed during a slow write', async () => {
    const storage = await writeWith(takeASecond);

    await pressBack();
    await wait(UNTIL_WRITTEN_MS);

    expect(read(onDisk(storage))).toEqual(expected);
  });
});
