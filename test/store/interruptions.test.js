import { setImmediate } from 'node:timers/promises';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { deleteCategoryAndCodes, deleteCategoryMovingCodes } from '../../store/changes/categories';
import { addCodes, deleteCodes, moveCodes, renameCode } from '../../store/changes/codes';
import { deleteScene } from '../../store/changes/scenes';
import { deleteStory } from '../../store/changes/stories';
import { neverAnswer, refuse } from '../fakes/fakeStorage';
import { comparable, openStore, shownAfterRestart } from '../support/store';

const BOOK = buildScrapbook({
  categories: { Travel: ['Flight', 'Train'], Cards: ['Gym'] },
  stories: { Trip: ['Gym', 'Flight', 'Train'], Errands: ['Gym'] },
  appState: { resumeSceneIds: ['Trip-2'] },
});
const FRESH = { name: 'Fresh' };

// Each of these changes several documents.
const CHANGES = [
  [
    'saving into a new category and story',
    addCodes,
    {
      codes: [{ ...BOOK.codes[0], id: 'Bus' }],
      story: { id: 'New', name: 'New' },
      category: FRESH,
    },
  ],
  ['moving a code to a new category', moveCodes, { ids: ['Flight'], category: FRESH }],
  ['deleting the current scene', deleteScene, { id: 'Trip-2' }],
  ['deleting a code', deleteCodes, { ids: ['Flight'] }],
  ['deleting a story', deleteStory, { id: 'Trip' }],
  ['deleting a category with its codes', deleteCategoryAndCodes, { id: 'Travel' }],
  [
    'emptying a category into a new one',
    deleteCategoryMovingCodes,
    { id: 'Travel', category: FRESH },
  ],
];

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
});

describe.each(CHANGES)('%s', (_, change, details) => {
  // `fault` gets the number of each write. `outcome` is what the owner has been told.
  async function attempt(fault) {
    const store = await openStore(BOOK);
    let writeCount = 0;
    let outcome = 'nothing';
    store.storage.beforeWrite = () => fault((writeCount += 1));
    store.commit(change, details).then(
      () => (outcome = 'saved'),
      () => (outcome = 'failed'),
    );
    await setImmediate();
    await setImmediate();
    return { ...store, writeCount, outcome };
  }

  async function forEachWrite(check) {
    const { writeCount, shown } = await attempt(() => {});
    expect(writeCount).toBeGreaterThan(1);
    for (let number = 1; number <= writeCount; number += 1) {
      await check(number, (outcome) => comparable(outcome === 'saved' ? shown() : BOOK));
    }
  }

  test.each([
    ['one write fails', (at) => (number) => number === at && refuse()],
    ['writes fail from one on', (at) => (number) => number >= at && refuse()],
    ['the app is cut off at a write', (at) => (number) => number === at && neverAnswer()],
  ])('is whole at the next launch, as the owner was told, when %s', (name, faultAt) =>
    forEachWrite(async (number, expectedAfter) => {
      const { outcome, storage } = await attempt(faultAt(number));

      expect(comparable(await shownAfterRestart(storage))).toEqual(expectedAfter(outcome));
    }),
  );

  test('shows what the owner was told', () =>
    forEachWrite(async (at, expectedAfter) => {
      const { outcome, shown } = await attempt((number) => number >= at && refuse());

      expect(comparable(shown())).toEqual(expectedAfter(outcome));
    }));

  test('does not spoil the change after it', () =>
    forEachWrite(async (at) => {
      const { commit, shown, storage } = await attempt((number) => number >= at && refuse());
      storage.beforeWrite = null;

      await commit(renameCode, { id: 'Gym', title: 'Pool' });

      expect(comparable(await shownAfterRestart(storage))).toEqual(comparable(shown()));
    }));

  test('leaves only the five documents after the next launch', () =>
    forEachWrite(async (at) => {
      const { storage } = await attempt((number) => number === at && neverAnswer());

      const relaunched = await openStore(storage.disk);

      expect(Object.keys(relaunched.storage.disk).sort()).toEqual(Object.keys(BOOK).sort());
    }));
});
