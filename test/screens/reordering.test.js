import { screen } from '@testing-library/react-native';
import { refuse, takeASecond } from '../fakes/fakeStorage';
import { button, lastAnnouncement, launch, tap, text } from '../support/app';
import { askScreenReaderTo, dropRow, editListOrder } from '../support/lists';

const categories = { A: ['A', 'B', 'C'], B: ['D'], C: [] };
const stories = { A: ['A', 'B', 'C'], B: ['D'], C: [] };

describe.each([
  ['categories', '/edit-categories'],
  ['stories', '/edit-stories'],
  ['codes', '/category/A'],
  ['scenes', '/story/A/edit'],
])('in the list of %s', (collection, route) => {
  async function open(contents = { categories, stories }) {
    const phone = await launch({ route, ...contents });
    if (collection === 'codes') await tap('Edit');
    return phone;
  }

  test('a dropped row keeps its place after a restart', async () => {
    const phone = await open();

    await dropRow(0, 2);
    await screen.unmount();
    await open({ documents: phone.storage.disk });

    expect(editListOrder()).toEqual(['B', 'C', 'A']);
  });

  test('a dropped row stays put while it is being written', async () => {
    const phone = await open();
    phone.storage.beforeWrite = takeASecond;

    await dropRow(2, 0);

    expect(editListOrder()).toEqual(['C', 'A', 'B']);
  });

  test('a failed write puts the row back and says so', async () => {
    const phone = await open();
    phone.storage.beforeWrite = refuse;

    await dropRow(2, 0);

    expect(editListOrder()).toEqual(['A', 'B', 'C']);
    expect(text("Couldn't save — try again")).toBeOnTheScreen();
  });

  test.each([
    ['moveUp', ['B', 'A', 'C']],
    ['moveDown', ['A', 'C', 'B']],
  ])("a screen reader's %s moves a row", async (action, order) => {
    await open();

    await askScreenReaderTo(action, 'B');

    expect(editListOrder()).toEqual(order);
  });
});

test('a screen reader is offered no move past either end', async () => {
  await launch({ route: '/edit-categories', categories });

  expect(button('Reorder A').props.accessibilityActions).toMatchObject([{ label: 'Move down' }]);
  expect(button('Reorder C').props.accessibilityActions).toMatchObject([{ label: 'Move up' }]);
});

test("a row's new place is announced", async () => {
  await launch({ route: '/edit-categories', categories });

  await askScreenReaderTo('moveDown', 'A');

  expect(lastAnnouncement()).toBe('A is now 2 of 3');
});
