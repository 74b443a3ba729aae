import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { addCategory, renameCategory } from '../../store/changes/categories';
import { addCodes, renameCode } from '../../store/changes/codes';
import { codesIn, findCode } from '../../store/selectors';
import { refuse } from '../fakes/fakeStorage';
import version1 from '../fixtures/scrapbook-v1.json';
import { comparable, openStore, shownAfterRestart } from '../support/store';

const BOOK = buildScrapbook({
  categories: { Cards: ['Gym', 'Shop'], Travel: ['Flight'] },
  stories: { Trip: [['Flight', 'Gate 4'], 'Gym'] },
});
const [GYM, SHOP, FLIGHT] = BOOK.codes;
const NEW_CODE = { codes: [{ ...GYM, id: 'new' }], category: { name: 'Cards' } };

const titles = (codes) => codes.map((code) => code.title).sort();
const setAsideTexts = ({ disk }) =>
  Object.keys(disk)
    .filter((key) => key.includes('unreadable'))
    .map((key) => disk[key]);

test('a scrapbook stored by version 1 opens whole', async () => {
  const { shown } = await openStore(version1);

  expect(comparable(shown())).toEqual(comparable(version1));
});

test('records without the optional fields open whole', async () => {
  const { shown } = await openStore(BOOK);

  expect(comparable(shown())).toEqual(comparable(BOOK));
});

test('the first change records the format version', async () => {
  const { commit, storage } = await openStore({});

  await commit(addCategory, { name: 'Cards' });

  expect(storage.stored('appState').schemaVersion).toBe(1);
});

test('a field that this version does not know survives a change', async () => {
  const { commit, storage } = await openStore({ ...BOOK, codes: [{ ...GYM, colour: 'red' }] });

  await commit(renameCode, { id: GYM.id, title: 'Pool' });

  expect(storage.stored('codes')).toMatchObject([{ title: 'Pool', colour: 'red' }]);
});

test.each([
  ['no dates', { createdAt: undefined, updatedAt: undefined }],
  ['a date that is none', { createdAt: 'soon' }],
  ['a null sortIndex', { sortIndex: null }],
  ['a null pin', { pinned: null }],
  ['no title', { title: '' }],
  ['no category', { categoryId: null }],
])('a code with %s is still shown', async (_, fields) => {
  const { shown } = await openStore({ ...BOOK, codes: [GYM, { ...SHOP, ...fields }, FLIGHT] });

  expect(findCode(shown(), SHOP.id).payload).toBe(SHOP.payload);
});

test('a code that was mended on loading can be changed', async () => {
  const { commit, storage } = await openStore({ ...BOOK, codes: [{ ...GYM, pinned: null }] });

  await commit(renameCode, { id: GYM.id, title: 'Pool' });

  expect(storage.stored('codes')).toMatchObject([{ title: 'Pool' }]);
});

test('a first launch writes nothing', async () => {
  const { storage, spareFile } = await openStore({});

  expect([storage.disk, spareFile.text]).toEqual([{}, null]);
});

describe('an invalid record', () => {
  const broken = { ...SHOP, format: 'hologram' };
  const damaged = { ...BOOK, codes: [GYM, broken, FLIGHT] };

  test.each([
    ['an unknown format', broken],
    ['no payload', { ...SHOP, payload: '' }],
    ["another record's id", { ...SHOP, id: GYM.id }],
    ['no fields', null],
  ])('with %s is skipped while the rest load', async (_, record) => {
    const { shown } = await openStore({ ...BOOK, codes: [GYM, record, FLIGHT] });

    expect(titles(shown().codes)).toEqual(['Flight', 'Gym']);
    expect(console.warn).toHaveBeenCalledWith('Skipped 1 unreadable item(s) in codes');
  });

  test('is kept aside when its document is next written', async () => {
    const { commit, storage } = await openStore(damaged);

    await commit(addCodes, NEW_CODE);

    expect(setAsideTexts(storage)).toEqual([JSON.stringify(broken)]);
  });

  test('is not erased while it cannot be kept aside', async () => {
    const beforeWrite = (key) => key.includes('unreadable') && refuse();
    const { commit, storage } = await openStore(damaged, { beforeWrite });

    await expect(commit(addCodes, NEW_CODE)).rejects.toThrow();
    await expect(commit(addCodes, NEW_CODE)).rejects.toThrow();

    expect(storage.stored('codes')).toEqual(damaged.codes);
  });

  test('is kept once, however many launches meet it', async () => {
    const beforeWrite = (key) => key === 'appState' && refuse();
    const first = await openStore(damaged, { beforeWrite });
    await expect(first.commit(addCodes, NEW_CODE)).rejects.toThrow();

    const second = await openStore(first.storage.disk);
    await second.commit(addCodes, NEW_CODE);

    expect(setAsideTexts(second.storage)).toHaveLength(1);
  });

  test('does not replace one that was kept earlier', async () => {
    const { commit, storage } = await openStore({ ...damaged, 'codes.unreadable.1': 'earlier' });

    await commit(addCodes, NEW_CODE);

    expect(setAsideTexts(storage)).toEqual(['earlier', JSON.stringify(broken)]);
  });
});

test.each(['[{"id":"cut off', '{"not":"a list"}'])(
  'the document %s is kept aside',
  async (text) => {
    const { commit, storage } = await openStore({ ...BOOK, codes: text, scenes: [] });

    await commit(addCodes, NEW_CODE);

    expect(setAsideTexts(storage)).toEqual([text]);
  },
);

describe('codes whose category is unreadable', () => {
  const damaged = { ...BOOK, categories: '[{' };

  test('appear in Recovered', async () => {
    const scrapbook = (await openStore(damaged)).shown();

    expect(scrapbook.categories).toMatchObject([{ name: 'Recovered' }]);
    expect(codesIn(scrapbook, scrapbook.categories[0].id)).toHaveLength(3);
  });

  test('stay together when Recovered is renamed', async () => {
    const { commit, shown, storage } = await openStore(damaged);

    await commit(renameCategory, { id: shown().categories[0].id, name: 'Mine' });

    expect((await shownAfterRestart(storage)).categories).toMatchObject([{ name: 'Mine' }]);
  });
});

describe('a scene', () => {
  test('without its code is not shown', async () => {
    const { shown } = await openStore({ ...BOOK, codes: [GYM] });

    expect(shown().scenes).toMatchObject([{ codeId: GYM.id, sortIndex: 0 }]);
  });

  test('without its story is not shown', async () => {
    const { shown } = await openStore({ ...BOOK, stories: [] });

    expect(shown().scenes).toEqual([]);
  });

  test('that is not shown has its note kept aside', async () => {
    const { commit, storage } = await openStore({ ...BOOK, codes: [GYM] });

    await commit(addCodes, NEW_CODE);

    expect(setAsideTexts(storage)).toEqual([expect.stringContaining('Gate 4')]);
  });
});
