import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { deleteCategoryAndCodes, deleteCategoryMovingCodes } from '../../store/changes/categories';
import { addCode, deleteCode, moveCode } from '../../store/changes/codes';
import { deleteScene } from '../../store/changes/scenes';
import { deleteStory } from '../../store/changes/stories';
import { COLLECTIONS } from '../../store/records';
import { refuse } from '../fakes/fakeStorage';
import {
  comparable,
  danglingReferences,
  onDisk,
  openStore,
  shownAfterRestart,
} from '../support/store';

const BOOK = buildScrapbook({
  categories: { Travel: ['Flight', 'Train'], Cards: ['Gym'] },
  stories: { Trip: ['Gym', 'Flight', 'Train'], Errands: ['Gym'] },
  appState: { resumeSceneIds: ['Trip-2'] },
});
const FRESH = { name: 'Fresh' };

// Each change that spans keys, with the keys that it writes, in order.
const CHANGES = [
  [
    'saving into a new category',
    addCode,
    { ...BOOK.codes[0], id: 'Bus', category: FRESH },
    ['categories', 'codes'],
  ],
  [
    'moving a code to a new category',
    moveCode,
    { id: 'Flight', category: FRESH },
    ['categories', 'codes'],
  ],
  ['deleting a scene', deleteScene, { id: 'Trip-2' }, ['appState', 'scenes']],
  ['deleting a code', deleteCode, { id: 'Flight' }, ['appState', 'scenes', 'codes']],
  ['deleting a story', deleteStory, { id: 'Trip' }, ['appState', 'scenes', 'stories']],
  [
    'deleting a category with its codes',
    deleteCategoryAndCodes,
    { id: 'Travel' },
    ['appState', 'scenes', 'codes', 'categories'],
  ],
  [
    'emptying a category into another',
    deleteCategoryMovingCodes,
    { id: 'Travel', category: { id: 'Cards' } },
    ['codes', 'categories'],
  ],
  [
    'emptying a category into a new one',
    deleteCategoryMovingCodes,
    { id: 'Travel', category: FRESH },
    ['categories', 'codes', 'categories'],
  ],
];

const idsIn = (scrapbook) => COLLECTIONS.flatMap((key) => scrapbook[key].map(({ id }) => id));

describe.each(CHANGES)('%s', (_, change, details, keys) => {
  const writeNumbers = keys.map((key, index) => index + 1);

  async function attempt(shouldFail) {
    const { commit, shown, storage } = await openStore(BOOK);
    const written = [];
    storage.beforeWrite = (key) => shouldFail(written.push(key)) && refuse();
    const [{ status }] = await Promise.allSettled([commit(change, details)]);
    return { status, shown: shown(), storage, written };
  }

  test('writes its keys in a safe order', async () => {
    const { written } = await attempt(() => false);

    expect(written).toEqual(keys);
  });

  test.each(writeNumbers)('leaves the previous data when write %i fails', async (failing) => {
    const { status, shown, storage } = await attempt((number) => number === failing);

    expect(status).toBe('rejected');
    expect(comparable(shown)).toEqual(comparable(BOOK));
    expect(comparable(onDisk(storage))).toEqual(comparable(BOOK));
  });

  test.each(writeNumbers)('leaves nothing dangling when cut off at write %i', async (failing) => {
    const { storage } = await attempt((number) => number >= failing);

    expect(danglingReferences(onDisk(storage))).toEqual([]);
  });

  test.each(writeNumbers)('loses nothing unasked when cut off at write %i', async (failing) => {
    const finished = await attempt(() => false);
    const survivors = idsIn(BOOK).filter((id) => idsIn(finished.shown).includes(id));

    const { storage } = await attempt((number) => number >= failing);

    expect(idsIn(onDisk(storage))).toEqual(expect.arrayContaining(survivors));
  });

  test.each(writeNumbers)('shows what is stored when writes fail from %i on', async (failing) => {
    const { shown, storage } = await attempt((number) => number >= failing);

    expect(comparable(shown)).toEqual(comparable(await shownAfterRestart(storage)));
  });
});
