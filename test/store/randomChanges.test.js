import fc from 'fast-check';
import { setImmediate } from 'node:timers/promises';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import * as appStateChanges from '../../store/changes/appState';
import * as categoryChanges from '../../store/changes/categories';
import * as codeChanges from '../../store/changes/codes';
import * as orderChanges from '../../store/changes/reorder';
import * as sceneChanges from '../../store/changes/scenes';
import * as storyChanges from '../../store/changes/stories';
import { COLLECTIONS } from '../../store/records';
import { refuse } from '../fakes/fakeStorage';
import {
  comparable,
  danglingReferences,
  misnumberedRecords,
  onDisk,
  openStore,
  shownAfterRestart,
} from '../support/store';

const CHANGES = {
  ...appStateChanges,
  ...categoryChanges,
  ...codeChanges,
  ...orderChanges,
  ...sceneChanges,
  ...storyChanges,
};
const BOOK = buildScrapbook({
  categories: { Travel: ['Flight', 'Train', 'Hotel'], Cards: ['Gym', 'Shop'] },
  stories: { Trip: ['Flight', 'Train', 'Hotel', 'Flight'], Errands: ['Gym', 'Shop'] },
  appState: { resumeSceneIds: ['Trip-2'] },
});

const anyStep = fc.record({
  change: fc.constantFrom(...Object.keys(CHANGES)),
  newId: fc.noBias(fc.noShrink(fc.uuid())),
  name: fc.constantFrom('Travel', ' cards ', 'Été ☀️', 'Recovered'),
  first: fc.nat(20),
  second: fc.nat(20),
  flag: fc.boolean(),
});
const anyWrite = fc.record({ delay: fc.nat(2), fails: fc.nat(4).map((roll) => roll === 0) });

function detailsFor({ change, newId, name, first, second, flag }, scrapbook) {
  // An emptied collection yields a record that is long gone, as a stale screen might.
  const pick = (key, number) => scrapbook[key][number % scrapbook[key].length] ?? BOOK[key][0];
  const [category, story, code, scene] = COLLECTIONS.map((key) => pick(key, first));
  const target = flag ? { name } : pick('categories', second);
  const collection = COLLECTIONS[second % COLLECTIONS.length];

  return {
    rememberTorch: { torchLastOn: flag },
    rememberPlace: { storyId: scene.storyId, sceneId: scene.id },
    addCategory: { name },
    renameCategory: { id: category.id, name },
    fileCodes: { codes: [code], category: target },
    deleteCategoryAndCodes: category,
    deleteCategoryMovingCodes: { id: category.id, category: target },
    addCode: { ...code, id: newId, category: target },
    moveCode: { id: code.id, category: target },
    renameCode: { id: code.id, title: name },
    pinCode: { id: code.id, pinned: flag },
    deleteCode: code,
    reorder: { collection, id: pick(collection, first).id, index: second % 5 },
    addScenes: { storyId: story.id, codeIds: [code.id, pick('codes', second).id] },
    writeNote: { id: scene.id, note: name },
    deleteScene: scene,
    restoreScenes: { scenes: BOOK.scenes.slice(first % BOOK.scenes.length) },
    addStory: { id: newId, name },
    renameStory: { id: story.id, name },
    deleteStory: story,
  }[change];
}

async function playOut(bursts, writes) {
  const { commit, shown, storage } = await openStore(BOOK);
  storage.beforeWrite = async () => {
    const { delay, fails } = writes.next().value;
    for (let turn = 0; turn < delay; turn += 1) await setImmediate();
    if (fails) await refuse();
  };
  const attempt = (step) =>
    commit(CHANGES[step.change], detailsFor(step, shown())).catch((error) => {
      expect(error.message).toBe('The storage failed');
    });

  // The changes of a burst are asked for at once, as by quick taps.
  for (const burst of bursts) {
    await Promise.all(burst.map(attempt));

    expect(comparable(await shownAfterRestart(storage))).toEqual(comparable(shown()));
    expect(misnumberedRecords(shown())).toEqual([]);
    expect(danglingReferences(onDisk(storage))).toEqual([]);
  }
}

test('any changes on slow and failing storage leave it equal to what is shown', async () => {
  const burst = fc.array(anyStep, { minLength: 1, maxLength: 3 });
  const bursts = fc.array(burst, { minLength: 4, maxLength: 12 });

  await fc.assert(fc.asyncProperty(bursts, fc.infiniteStream(anyWrite), playOut), {
    seed: 20270107,
    numRuns: 150,
  });
});
