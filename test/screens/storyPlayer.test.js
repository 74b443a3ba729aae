import { refuse } from '../fakes/fakeStorage';
import {
  button,
  lastAnnouncement,
  launch,
  restart,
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

  test('starts over when its scene is deleted', async () => {
    await play();
    await jumpTo(5);

    await tap('Edit Story');
    await tap('Delete Hotel');
    await tap('Back');

    expect(await readShownCode()).toBe('text of Parking');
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
  async function reopen() {
    await restart();
    await tap(/^Trip/);
  }

  beforeEach(async () => {
    await play();
    await jumpTo(4);
  });

  test('opens at its first scene, one tap from where it was', async () => {
    await reopen();
    expect(await readShownCode()).toBe('text of Parking');

    await tap('Continue at scene 4');
    expect(await readShownCode()).toBe('text of Museum');
  });

  test('keeps its place through a mere look at the first scene', async () => {
    await reopen();
    await reopen();

    expect(button('Continue at scene 4')).toBeOnTheScreen();
  });

  test('has its place follow the scene through reordering', async () => {
    await tap('Edit Story');
    await dropRow(3, 1);

    await reopen();

    expect(button('Continue at scene 2')).toBeOnTheScreen();
  });

  test('loses its place with the scene', async () => {
    await tap('Edit Story');
    await tap('Delete Museum');

    await reopen();

    expect(button(/^Continue/)).toBeNull();
  });

  test('has no place once it is played to the end', async () => {
    await swipeLeft();

    await reopen();

    expect(button(/^Continue/)).toBeNull();
  });
});

test('failing to store the place does not interrupt playing', async () => {
  const phone = await play();
  phone.storage.beforeWrite = refuse;

  await swipeLeft();

  expect(text('2 / 5')).toBeOnTheScreen();
  expect(text(/Couldn't save/)).toBeNull();
});
