import { railTicket } from '../../dev/samples/railTicket';
import {
  answerAlert,
  button,
  launch,
  longPress,
  tap,
  tapsSinceLaunch,
  text,
  type,
  wait,
} from '../support/app';
import { scan } from '../support/camera';
import { editListOrder, layOutList } from '../support/lists';
import { readShownCode } from '../support/shownCode';

describe('a re-issued gym card', () => {
  const GYM = { title: 'Gym', pinned: true, note: 'Locker 9', color: 'teal' };
  let phone;

  beforeEach(async () => {
    const oldCode = { ...railTicket(40), check: 'differs', hint: { mask: 1, version: 9 } };
    phone = await launch({
      categories: { Cards: ['Shop', { ...GYM, ...oldCode }, 'Zoo'] },
      stories: { Monday: [['Gym', 'Legs']], Friday: ['Shop', ['Gym', 'Swim']] },
    });
    await tap('Gym');
    await tap('More');
    await tap('Replace Code');
    await tap('Scan');
    await scan({ format: 'code128', payload: 'GYM-2' });
    await tap('Replace');
  });

  test('is on show within 6 taps', async () => {
    expect(await readShownCode()).toBe('GYM-2');
    expect(tapsSinceLaunch()).toBeLessThanOrEqual(6);
  });

  test('keeps how it was filed, and nothing of the old code', () => {
    expect(phone.storage.stored('codes')[1]).toEqual({
      ...GYM,
      id: 'Gym',
      categoryId: 'Cards',
      sortIndex: 1,
      format: 'code128',
      payload: 'GYM-2',
      source: 'scanned',
      check: 'matches',
      createdAt: expect.any(String),
      updatedAt: expect.any(String),
    });
  });

  test('keeps its scenes and their notes', () => {
    const scenes = phone.storage.stored('scenes').filter(({ codeId }) => codeId === 'Gym');

    expect(scenes.map(({ note }) => note)).toEqual(['Legs', 'Swim']);
  });
});

test('a guest Wi-Fi code is made with a form', async () => {
  await launch();

  await tap('Add');
  await tap('Type & Generate');
  await tap(/Wi-Fi/, 'radio');
  await type('Network name', 'Guests');
  await type('Password', 'a;b');
  await tap('Save');
  await tap('Save');

  expect(await readShownCode()).toBe(String.raw`WIFI:T:WPA;S:Guests;P:a\;b;;`);
});

test("a Wi-Fi code's password is changed within 8 taps", async () => {
  await launch({
    categories: { House: [{ title: 'Guests', payload: 'WIFI:S:Guests;H:true;T:WPA;P:old;;' }] },
  });

  await tap('House, 1 code');
  await tap(/^Guests/);
  await tap('More');
  await tap('Replace Code');
  await tap('Type');
  await type('Password', 'new');
  await tap('Save');
  await tap('Replace');

  expect(await readShownCode()).toBe('WIFI:T:WPA;S:Guests;P:new;H:true;;');
  expect(tapsSinceLaunch()).toBeLessThanOrEqual(8);
});

describe('used tickets', () => {
  const TICKETS = Array.from({ length: 15 }, (_, index) => `Ticket ${index + 1}`);

  async function editTravel(titles) {
    const phone = await launch({
      categories: { Travel: titles },
      stories: { Trip: TICKETS.slice(0, 4) },
    });
    await tap(/^Travel/);
    await tap('Edit');
    await layOutList({ visibleCells: 12 });
    await wait(200);
    return phone;
  }

  test('are deleted, fifteen of them, within 20 taps', async () => {
    await editTravel([...TICKETS, 'Railcard']);

    for (const title of TICKETS) await tap(`${title}, QR`, 'checkbox');
    await tap('Delete');
    await answerAlert('Delete');

    expect(editListOrder()).toEqual(['Railcard']);
    expect(tapsSinceLaunch()).toBeLessThanOrEqual(20);
  });

  test("are deleted, all of a category's, within 5 taps", async () => {
    await editTravel(TICKETS);

    await tap('Select All');
    await tap('Delete');
    await answerAlert('Delete');

    expect(text('No codes in this category.')).toBeOnTheScreen();
    expect(tapsSinceLaunch()).toBeLessThanOrEqual(5);
  });

  test('have one confirm, which counts the codes and scenes that go', async () => {
    const phone = await editTravel(TICKETS);

    await tap('Select All');
    await tap('Delete');

    expect(phone.alert).toMatchObject({
      title: 'Delete 15 codes?',
      message: expect.stringContaining('4 scenes'),
    });
  });
});

test("last month's trip is duplicated, and a code swapped in the copy only", async () => {
  const phone = await launch({
    categories: { Travel: ['Old train', 'Hotel', 'New train'] },
    stories: { Porto: [['Old train', 'Platform 5'], 'Hotel'] },
  });

  await longPress('Porto, 2 scenes');
  await tap('Duplicate Story');
  await tap('Create');
  await tap('More for Old train');
  await tap('Change Code');
  await tap('New train, QR');

  expect(button('Rename Porto copy')).toBeOnTheScreen();
  expect(phone.storage.stored('scenes')).toMatchObject([
    { storyId: 'Porto', codeId: 'Old-train', note: 'Platform 5' },
    { storyId: 'Porto', codeId: 'Hotel' },
    { codeId: 'New-train', note: 'Platform 5', sortIndex: 0 },
    { codeId: 'Hotel', sortIndex: 1 },
  ]);
});
