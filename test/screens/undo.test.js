import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import { refuse, takeASecond } from '../fakes/fakeStorage';
import { button, lastAnnouncement, launch, tap, wait } from '../support/app';
import { dropRow, editListOrder } from '../support/lists';
import { comparable, onDisk } from '../support/store';

const BOOK = buildScrapbook({
  categories: { Travel: ['A', 'B', 'C'] },
  stories: { Trip: ['A', ['B', 'Coach 4'], 'C'], Other: ['A', 'B'] },
});
const documents = { ...BOOK, scenes: BOOK.scenes.map((scene) => ({ ...scene, unknown: 'kept' })) };

const edit = () => launch({ route: '/story/Trip/edit', documents });

test('Undo brings a scene back whole and in place', async () => {
  const phone = await edit();

  await tap('Delete B');
  await tap('Undo');

  expect(comparable(onDisk(phone.storage))).toEqual(comparable(documents));
});

test('Undo reverses the last deletion only', async () => {
  await edit();

  await tap('Delete A');
  await tap('Delete B');
  await tap('Undo');

  expect(editListOrder()).toEqual(['B', 'C']);
});

test('Undo keeps the order when two deletions were waiting to be written', async () => {
  const phone = await edit();
  phone.storage.beforeWrite = takeASecond;

  await tap('Delete A');
  await tap('Delete B');
  await wait(2000);
  await tap('Undo');
  await wait(1000);

  expect(editListOrder()).toEqual(['B', 'C']);
});

test('Undo stays on offer when its write fails', async () => {
  const phone = await edit();
  await tap('Delete B');
  phone.storage.beforeWrite = refuse;
  await tap('Undo');

  phone.storage.beforeWrite = null;
  await tap('Undo');

  expect(button('Scene 2: B. Coach 4')).toBeOnTheScreen();
});

test('Undo goes once the scenes are reordered', async () => {
  await edit();
  await tap('Delete B');

  await dropRow(0, 1);

  expect(button('Undo')).toBeNull();
});

test('Undo does not follow the owner to another story', async () => {
  await launch({ route: '/edit-stories', documents });
  await tap('Trip, 3 scenes');
  await tap('Delete B');

  await tap('Back');
  await tap('Other, 2 scenes');

  expect(button('Undo')).toBeNull();
});

test('Undo is announced', async () => {
  await edit();

  await tap('Delete B');

  expect(lastAnnouncement()).toBe('Deleted B. Undo is available.');
});
