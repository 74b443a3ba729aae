import { setTimeout } from 'node:timers/promises';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { addCategory, deleteCategoryMovingCodes } from '../../store/changes/categories';
import { addCodes, deleteCodes } from '../../store/changes/codes';
import { reorder } from '../../store/changes/reorder';
import { DocumentFullError } from '../../store/errors';
import { codesIn } from '../../store/selectors';
import { openStore, shownAfterRestart } from '../support/store';

test('a change shows only once it is written', async () => {
  const { commit, shown, storage } = await openStore(buildScrapbook({}));
  let shownWhileWriting;
  storage.beforeWrite = () => {
    shownWhileWriting ??= shown().categories;
  };

  await commit(addCategory, { name: 'Cards' });

  expect(shownWhileWriting).toEqual([]);
  expect(shown().categories).toHaveLength(1);
});

test('changes asked for together on slow storage are all kept', async () => {
  const { commit, storage } = await openStore({});
  const delays = [20, 10];
  storage.beforeWrite = () => setTimeout(delays.shift());

  await Promise.all(['A', 'B', 'C'].map((name) => commit(addCategory, { name })));

  expect(storage.stored('categories').map(({ name }) => name)).toEqual(['A', 'B', 'C']);
});

describe('a record that could not be loaded again', () => {
  const BOOK = buildScrapbook({ categories: { Cards: ['Gym'] } });
  const secretWith = (fields) => ({
    codes: [{ ...BOOK.codes[0], id: 'new', payload: 'hunter2', ...fields }],
    category: { id: 'Cards' },
  });

  test.each([
    ['a blank title', { title: '  ' }],
    ['an unknown format', { format: 'hologram' }],
    ['a title of endless accents', { title: `a${'\u0301'.repeat(5000)}` }],
  ])('is not written: %s', async (_, fields) => {
    const { commit, storage } = await openStore(BOOK);

    await expect(commit(addCodes, secretWith(fields))).rejects.toThrow(/^Invalid/);

    expect(storage.stored('codes')).toEqual(BOOK.codes);
  });

  test('is logged without its payload', async () => {
    const { commit } = await openStore(BOOK);

    await Promise.allSettled([commit(addCodes, secretWith({ format: 'hologram' }))]);

    expect(console.warn.mock.calls).toEqual([['Saving failed: Invalid format in codes']]);
  });
});

describe('near what Android can read back', () => {
  // 2,000 characters, but 6,000 bytes.
  const payload = '座'.repeat(2000);
  const bookOf = (length) =>
    buildScrapbook({
      categories: { Big: Array.from({ length }, (_, index) => ({ title: `${index}`, payload })) },
    });
  const another = (id) => ({
    codes: [{ id, title: id, payload, format: 'qr', source: 'scanned' }],
    category: { id: 'Big' },
  });

  test('saving is refused before the codes become unreadable', async () => {
    const { commit, shown, storage } = await openStore(bookOf(306));

    await commit(addCodes, another('fits'));
    await expect(commit(addCodes, another('too many'))).rejects.toThrow(DocumentFullError);

    expect(shown().codes).toHaveLength(307);
    expect((await shownAfterRestart(storage)).codes).toHaveLength(307);
  });

  test('a deletion is not refused, even over the limit', async () => {
    const { commit, shown } = await openStore(bookOf(320));

    await commit(deleteCodes, { ids: ['0'] });

    expect(shown().codes).toHaveLength(319);
  });

  test('a deletion that lengthens the codes by moving them is not refused', async () => {
    const { commit, shown } = await openStore(bookOf(320));

    await commit(deleteCategoryMovingCodes, { id: 'Big', category: { name: 'Other' } });

    expect(shown().categories).toMatchObject([{ name: 'Other' }]);
  });

  test('a change that adds nothing is not refused', async () => {
    const { commit, shown } = await openStore(bookOf(320));

    await commit(reorder, { collection: 'codes', id: '5', index: 0 });

    expect(codesIn(shown(), 'Big')[0].id).toBe('5');
  });
});
