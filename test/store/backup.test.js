import fc from 'fast-check';
import { readFileSync } from 'node:fs';
import { TINTS } from '../../constants/colors';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { railTicket } from '../../dev/samples/railTicket';
import { categoryBackups } from '../../store/backup/backupParts';
import { readBackups, writeBackup } from '../../store/backup/backupText';
import { restoreBackups } from '../../store/changes/backups';
import { codesIn, findCode } from '../../store/selectors';
import fixtureContents from '../fixtures/backup-v1.json';
import { comparable, openStore, shownAfterRestart } from '../support/store';

const EMPTY = buildScrapbook({});
const BOOK = buildScrapbook({
  categories: { Travel: ['Flight', 'Train'], Cards: ['Gym'] },
  stories: { Trip: ['Gym', ['Flight', 'Gate 4'], 'Gym', 'Train'], Someday: [] },
});
const BACKUP = writeBackup(BOOK, 'Stubbook backup');

const contentsOf = (scrapbook) => ({ ...comparable(scrapbook), appState: undefined });

async function restoredOnto(documents, ...texts) {
  const { commit, storage } = await openStore(documents);
  for (const backup of texts) await commit(restoreBackups, { backups: readBackups(backup) });
  return shownAfterRestart(storage);
}

test('a backup made by version 1.1 restores whole', async () => {
  const backup = readFileSync(require.resolve('../fixtures/backup-v1.txt'), 'utf8');

  expect(contentsOf(await restoredOnto({}, backup))).toEqual(contentsOf(fixtureContents));
});

test('any scrapbook restores whole onto an empty phone', () => {
  const anyText = fc.string({ unit: 'grapheme', minLength: 1, maxLength: 20 });
  const anyCode = fc
    .tuple(
      fc.oneof(
        fc.record({ payload: anyText }),
        fc.integer({ min: 20, max: 700 }).map((length) => railTicket(length, length)),
      ),
      fc.record(
        {
          pinned: fc.boolean(),
          note: anyText,
          color: fc.constantFrom(...TINTS),
          check: fc.constantFrom('matches', 'differs'),
        },
        { requiredKeys: [] },
      ),
      fc.record({ id: fc.noBias(fc.uuid()), title: anyText }),
    )
    .map((parts) => Object.assign({}, ...parts));
  const anyScrapbook = fc
    .tuple(
      fc.array(fc.array(anyCode), { maxLength: 4 }),
      fc.array(fc.array(fc.tuple(fc.nat(), anyText)), { maxLength: 3 }),
    )
    .map(([categories, stories]) => {
      const named = (lists, word) =>
        Object.fromEntries(lists.map((list, index) => [`${word} ${9 - index}`, list]));
      const book = buildScrapbook({
        categories: { ...named(categories, 'Été'), One: ['Gym'] },
        stories: named(stories, 'Trip'),
      });
      const scenes = book.scenes.map((scene) => ({
        ...scene,
        codeId: book.codes[scene.codeId % book.codes.length].id,
      }));
      return {
        ...book,
        scenes,
        categories: book.categories.map((category) => ({
          ...category,
          color: 'teal',
          icon: 'train',
        })),
      };
    });

  const restoresWhole = fc.asyncProperty(anyScrapbook, async (book) => {
    expect(contentsOf(await restoredOnto({}, writeBackup(book, 'Backup')))).toEqual(
      contentsOf(book),
    );
  });
  return fc.assert(restoresWhole, { seed: 20270108, numRuns: 60 });
});

test('a backup is only capitals and digits after its first line', () => {
  expect(BACKUP).toMatch(/^Stubbook backup\n[A-Z\d \n]+$/);
});

test.each([
  ['other line breaks', BACKUP.replaceAll('\n', ' ').replace(/.{23}/g, '$&\n')],
  ['CR LF', BACKUP.replaceAll('\n', '\r\n')],
  ['quoting', BACKUP.replace(/^/gm, '> > ')],
  ['a byte order mark', `\ufeff${BACKUP}`],
  ['a greeting and a signature', `Hello! HERE IT IS 😀\n\n${BACKUP}\n\n-- \nSENT FROM MY PHONE`],
  ['a story named like its opening line', writeBackup(BOOK, '“STUBBOOK V9 BEGIN”')],
])('a text with %s still restores', (_, mailed) => {
  expect(readBackups(mailed)).toEqual(readBackups(BACKUP));
});

test.each([
  ['cutShort', `${BACKUP.slice(0, -80)}\n\nSENT FROM MY PHONE`],
  ['cutShort', BACKUP.slice(80)],
  [
    'damaged',
    BACKUP.replace(/(BEGIN\n.{20})(.)/, (_, start, letter) => start + (letter === 'A' ? 'B' : 'A')),
  ],
  ['damaged', writeBackup({ ...BOOK, codes: [{ id: 'no payload' }] }, '')],
  ['newer', BACKUP.replace('V1', 'V2')],
  ['tooLarge', writeBackup({ ...EMPTY, stories: [{ name: 'a'.repeat(11_000_000) }] }, '')],
  ['notABackup', 'Milk, eggs'],
])('a text is refused as %s (%#)', (reason, mailed) => {
  expect(() => readBackups(mailed)).toThrow(reason);
});

describe('restoring', () => {
  test('adds nothing the second time', async () => {
    expect(await restoredOnto({}, BACKUP, BACKUP)).toEqual(await restoredOnto({}, BACKUP));
  });

  test('takes the newer code from a note with two backups', async () => {
    const reissued = { title: 'Gym', payload: 're-issued', updatedAt: '2027-03-01T12:00:00.000Z' };
    const later = writeBackup(buildScrapbook({ categories: { Cards: [reissued] } }), 'March');

    expect(findCode(await restoredOnto({}, `${BACKUP}\n\n${later}`), 'Gym')).toMatchObject(
      reissued,
    );
  });

  test('joins categories by name, after the codes that are there', async () => {
    const restored = await restoredOnto(
      buildScrapbook({ categories: { TRAVEL: ['Bus'] } }),
      BACKUP,
    );

    expect(codesIn(restored, 'TRAVEL').map(({ title }) => title)).toEqual([
      'Bus',
      'Flight',
      'Train',
    ]);
  });

  test('overwrites nothing that has changed since', async () => {
    const here = buildScrapbook({
      categories: { Cards: [{ title: 'Gym', payload: 're-issued' }] },
    });

    expect(findCode(await restoredOnto(here, BACKUP), 'Gym')).toEqual(here.codes[0]);
  });

  test.each([
    ['in order', [0, 1]],
    ['in reverse', [1, 0]],
  ])('a category at a time, %s, keeps each story whole', async (_, order) => {
    const parts = order.map((index) => categoryBackups(BOOK, BOOK.categories[index])[0].text);

    const { scenes, stories } = comparable(await restoredOnto({}, ...parts));

    expect(comparable(BOOK)).toMatchObject({ scenes, stories });
  });
});
