import { refuse } from '../fakes/fakeStorage';
import {
  answerAlert,
  button,
  lastAnnouncement,
  launch,
  restart,
  setAppState,
  swipeLeft,
  swipeRight,
  tap,
  text,
} from '../support/app';
import { dropRow } from '../support/lists';
import { readShownCode } from '../support/shownCode';

const TITLES = ['Parking', 'Flight', 'Train', 'Museum', 'Hotel'];

const play = (story = 'Trip') =>
  launch({
    route: `/story/${story}`,
    categories: { Travel: TITLES },
    stories: { Trip: TITLES, Empty: [] },
  });

async function jumpTo(number) {
  await tap(/Show all scenes/);
  await tap(new RegExp(`^Scene ${number}:`));
}

describe('playing', () => {
  test('starts at the first scene, and names the next', async () => {
    await play();

    expect(text('1 / 5')).toBeOnTheScreen();
    expect(text('Next: Flight')).toBeOnTheScreen();
  });

  test('stops at the start', async () => {
    await play();

    await swipeRight();

    expect(text('1 / 5')).toBeOnTheScreen();
    expect(button('Previous scene')).toBeDisabled();
  });

  test('stops at the end', async () => {
    await play();
    await jumpTo(5);

    await swipeLeft();

    expect(text('5 / 5')).toBeOnTheScreen();
    expect(button('Next scene')).toBeDisabled();
  });

  test('steps both ways without a swipe', async () => {
    await play();

    await tap('Next scene');
    await tap('Next scene');
    await tap('Previous scene');

    expect(await readShownCode()).toBe('text of Flight');
  });

  test('jumps to a scene from the list', async () => {
    await play();

    await jumpTo(4);

    expect(await readShownCode()).toBe('text of Museum');
  });

  test('announces each scene', async () => {
    await play();

    await swipeLeft();

    expect(lastAnnouncement()).toBe('Scene 2 of 5: Flight');
  });

  test('restores the brightness while the editor is on top', async () => {
    const phone = await play();

    await tap('Edit Story');

    expect(phone).toMatchObject({ isBright: false, isAwake: false });
  });

  test('stays on its scene when the story is reordered', async () => {
    await play();
    await swipeLeft();

    await tap('Edit Story');
    await dropRow(1, 3);
    await tap('Back');

    expect(text('4 / 5')).toBeOnTheScreen();
    expect(await readShownCode()).toBe('text of Flight');
  });

  test('moves on to the next scene when its own is deleted', async () => {
    await play();
    await jumpTo(3);

    await tap('Edit Story');
    await tap('Delete Train');
    await tap('Back');

    expect(await readShownCode()).toBe('text of Museum');
  });

  test('an empty story leads to adding scenes', async () => {
    await play('Empty');
    expect(text('Add scenes to this story.')).toBeOnTheScreen();

    await tap('Add Scene');
    await tap('Train, QR', 'checkbox');
    await tap('Add 1 scene');
    expect(await readShownCode()).toBe('text of Train');
  });
});

describe('a story left midway', () => {
  beforeEach(async () => {
    await play();
    await jumpTo(4);
  });

  test('opens there after a restart', async () => {
    await restart();
    await tap(/^Trip/);

    expect(await readShownCode()).toBe('text of Museum');
  });

  test('says where on Home', async () => {
    await tap('Close');

    expect(button('Trip, 5 scenes · at 4, Museum')).toBeOnTheScreen();
  });

  test('can be started over', async () => {
    await tap('Start Over');
    await restart({ route: '/story/Trip' });

    expect(text('1 / 5')).toBeOnTheScreen();
  });

  test('keeps to its scene through reordering', async () => {
    await tap('Edit Story');
    await dropRow(3, 1);
    await restart();

    expect(button('Trip, 5 scenes · at 2, Museum')).toBeOnTheScreen();
  });

  test("moves to the next scene when its scene's code is deleted", async () => {
    await restart({ route: '/code/Museum' });
    await tap('More');
    await tap('Delete');
    await answerAlert('Delete');
    await tap('Close');

    expect(button('Trip, 4 scenes · at 4, Hotel')).toBeOnTheScreen();
  });

  test('is back at its scene when deleting that is undone', async () => {
    await tap('Edit Story');
    await tap('Delete Museum');
    await tap('Undo');
    await restart();

    expect(button('Trip, 5 scenes · at 4, Museum')).toBeOnTheScreen();
  });
});

describe('a story left on its last scene', () => {
  async function comeBackAfter(hours) {
    await play();
    await jumpTo(5);
    await tap('Close');
    await setAppState('background');
    jest.setSystemTime(Date.now() + hours * 60 * 60 * 1000);
    await setAppState('active');
  }

  test('is still there after 11 hours', async () => {
    await comeBackAfter(11);

    await tap('Trip, 5 scenes · at 5, Hotel');

    expect(text('5 / 5')).toBeOnTheScreen();
  });

  test('starts afresh after 12', async () => {
    await comeBackAfter(12);

    await tap('Trip, 5 scenes');

    expect(text('1 / 5')).toBeOnTheScreen();
  });

  test('still starts afresh when it is then reordered', async () => {
    await comeBackAfter(12);
    await tap('Trip, 5 scenes');

    await tap('Edit Story');
    await dropRow(4, 2);
    await tap('Play');

    expect(text('1 / 5')).toBeOnTheScreen();
  });
});

test('failing to store the bookmark does not interrupt playing', async () => {
  const phone = await play();
  phone.storage.beforeWrite = refuse;

  await swipeLeft();

  expect(text('2 / 5')).toBeOnTheScreen();
  expect(text(/Couldn't save/)).toBeNull();
});
