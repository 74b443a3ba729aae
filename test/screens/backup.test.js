import { screen } from '@testing-library/react-native';
import { randomBytes, randomUUID } from 'node:crypto';
import { contentOf } from '../../codes/content';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { railTicket } from '../../dev/samples/railTicket';
import { MAX_BACKUP_CHARACTERS, readBackups } from '../../store/backup/backupText';
import { refuse } from '../fakes/fakeStorage';
import { button, currentPhone, launch, restart, tap, text } from '../support/app';
import { bringIn } from '../support/importing';
import { readShownBytes } from '../support/shownCode';

const SCRAPBOOK = {
  categories: { Travel: [{ title: 'Train', pinned: true, ...railTicket(120) }], Cards: ['Gym'] },
  stories: { Trip: [['Train', 'Coach 4']] },
};

const randomCodes = (count, bytes) =>
  Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    title: `Ticket number ${index}`,
    payload: `https://example.org/t/${randomBytes(bytes).toString('base64')}`,
  }));

async function copyBackup(outline = SCRAPBOOK) {
  const phone = await launch(outline);
  await tap('Settings');
  await tap('Copy Backup');
  return phone.copied;
}

async function onNewPhone(copied, outline = {}) {
  const phone = await restart({ documents: buildScrapbook(outline), spareCopy: null });
  phone.copied = copied;
  await tap('Settings');
  return phone;
}

test('a scrapbook moves to a new phone', async () => {
  await onNewPhone(await copyBackup());

  await tap('Restore from Clipboard');
  await tap('Restore');
  await tap('Back');
  await tap('Trip, 1 scene');

  expect(text('Coach 4')).toBeOnTheScreen();
  expect(await readShownBytes()).toBe(contentOf(railTicket(120)).bytes);
});

test('a backup is copied as sensitive, under a readable first line', async () => {
  expect(await copyBackup()).toEqual({
    isSensitive: true,
    text: expect.stringMatching(/^Stubbook backup of .*: 2 codes, 1 story/),
  });
});

test('Settings says when a backup was last copied', async () => {
  await copyBackup();

  await restart({ route: '/settings' });

  expect(text(/^Last backup copied on .*20\d\d/)).toBeOnTheScreen();
});

test('a copy that failed does not count as a backup', async () => {
  const phone = await launch({ route: '/settings', ...SCRAPBOOK });
  phone.clipboard.write = refuse;

  await tap('Copy Backup');

  expect(text('No backup copied yet')).toBeOnTheScreen();
});

test('opening Settings does not read the clipboard', async () => {
  const phone = await launch({ route: '/settings' });

  expect(phone.clipboard.read).not.toHaveBeenCalled();
});

test('1,000 ordinary codes fit in one backup', async () => {
  const copied = await copyBackup({ categories: { Travel: randomCodes(1000, 75) } });

  expect(readBackups(copied.text)[0].codes).toHaveLength(1000);
});

test('a scrapbook that is too large is offered in parts that fit', async () => {
  expect(
    await copyBackup({ categories: { Travel: randomCodes(300, 1000), Cards: ['Gym'] } }),
  ).toBeNull();

  await tap('Travel, Part 2 of 2 · 150 codes');

  expect(currentPhone().copied.text.length).toBeLessThan(MAX_BACKUP_CHARACTERS);
});

test('the summary names a code that has been replaced since', async () => {
  await onNewPhone(await copyBackup(), {
    categories: { Cards: [{ title: 'Gym', payload: 're-issued' }] },
  });

  await tap('Restore from Clipboard');

  expect(screen.getByRole('alert')).toHaveTextContent(/1 code has been replaced.*Gym/);
});

test('a backup with nothing new offers no Restore', async () => {
  await copyBackup();

  await tap('Restore from Clipboard');

  expect(text(/already here/)).toBeOnTheScreen();
  expect(button('Restore')).toBeNull();
});

test('a backup that is cut short is refused with that cause', async () => {
  const copied = await copyBackup();
  await onNewPhone({ text: copied.text.slice(0, -50) });

  await tap('Restore from Clipboard');

  expect(text('This backup is cut short')).toBeOnTheScreen();
});

test.each([
  ['Settings', async () => {}],
  ['the "+" menu', () => tap('Back').then(() => tap('Add'))],
])('From Files in %s takes a backup as a file', async (_, goThere) => {
  const copied = await copyBackup();
  await onNewPhone(null);
  await goThere();

  await bringIn([{ name: 'backup.txt', size: 900, text: copied.text }]);
  await tap('Restore');
  await restart();

  expect(button('Trip, 1 scene')).toBeOnTheScreen();
});

test("Copy Story gives a companion that story's codes and no others", async () => {
  const phone = await launch({ route: '/story/Trip/edit', ...SCRAPBOOK });

  await tap('More');
  await tap('Copy Story');

  expect(readBackups(phone.copied.text)).toMatchObject([
    {
      categories: [{ name: 'Travel' }],
      codes: [{ title: 'Train' }],
      scenes: [{ note: 'Coach 4' }],
    },
  ]);
});

test("Settings leads to the bundled libraries' notices", async () => {
  await launch({ route: '/settings' });

  await tap('Open-Source Notices');
  await tap(/pdfium/);

  expect(text(/Permission is hereby granted/)).toBeOnTheScreen();
});
