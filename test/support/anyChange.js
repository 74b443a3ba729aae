import fc from 'fast-check';
import { buildScrapbook } from '../../dev/samples/buildScrapbook';
import * as appStateChanges from '../../store/changes/appState';
import * as backupChanges from '../../store/changes/backups';
import * as categoryChanges from '../../store/changes/categories';
import * as codeChanges from '../../store/changes/codes';
import * as orderChanges from '../../store/changes/reorder';
import * as sceneChanges from '../../store/changes/scenes';
import * as storyChanges from '../../store/changes/stories';
import { COLLECTIONS } from '../../store/records';

const CHANGES = {
  ...appStateChanges,
  ...backupChanges,
  ...categoryChanges,
  ...codeChanges,
  ...orderChanges,
  ...sceneChanges,
  ...storyChanges,
};

export const STARTING_SCRAPBOOK = buildScrapbook({
  categories: { Travel: ['Flight', 'Train', 'Hotel'], Cards: ['Gym', 'Shop'] },
  stories: { Trip: [['Flight', 'Gate 4'], 'Train', 'Hotel', 'Flight'], Errands: ['Gym', 'Shop'] },
  appState: { resumeSceneIds: ['Trip-2'] },
});

export const anyRoll = fc.record({
  change: fc.constantFrom(...Object.keys(CHANGES)),
  newId: fc.noBias(fc.noShrink(fc.uuid())),
  name: fc.constantFrom('Travel', ' cards ', 'Été ☀️', 'Recovered'),
  first: fc.nat(20),
  second: fc.nat(20),
  flag: fc.boolean(),
});

// Turns a roll into a change with its `details`, and what the owner means by it: the ids that it
// `adds` and `removes`, and the fields that it `alters` by id. Everything else must stay.
export function planChange({ change, newId, name, first, second, flag }, scrapbook) {
  // An emptied collection yields a record that is long gone, as a stale screen might.
  const pick = (key, number) =>
    scrapbook[key][number % scrapbook[key].length] ?? STARTING_SCRAPBOOK[key][0];
  const [category, story, code, scene] = COLLECTIONS.map((key) => pick(key, first));
  const ids = [...new Set([code.id, pick('codes', second).id])];
  const target = flag ? { name } : pick('categories', second);
  const collection = COLLECTIONS[second % COLLECTIONS.length];
  const edit = ({ id }, fields) => ({ details: { id, ...fields }, alters: { [id]: fields } });

  const plans = {
    dismissRecovery: {},
    noteBackup: {},
    restoreBackups: { details: { backups: [STARTING_SCRAPBOOK] } },
    rememberTorch: { details: { torchLastOn: flag } },
    bookmarkScene: { details: scene },
    restyleCategory: edit(category, { color: 'teal', icon: 'train' }),
    writeCodeNote: edit(code, { note: name }),
    colorCode: edit(code, { color: 'pink' }),
    changeSceneCode: edit(scene, { codeId: ids.at(-1) }),
    duplicateStory: { details: { id: story.id, copy: { id: newId, name } }, adds: [newId] },
    addCategory: { details: { name } },
    renameCategory: edit(category, { name }),
    fileCodes: { details: { codes: [{ ...code, id: newId }], category: target }, adds: [newId] },
    deleteCategoryAndCodes: { details: category, removes: [category.id], empties: category.id },
    deleteCategoryMovingCodes: {
      details: { id: category.id, category: target },
      removes: [category.id],
    },
    addCodes: {
      details: { codes: [{ ...code, id: newId }], category: target, story: flag ? story : null },
      adds: [newId],
    },
    recordChecks: {
      ...edit(code, { check: 'matches' }),
      details: { codes: [{ ...code, check: 'matches' }] },
    },
    replaceCode: edit(code, {
      format: 'aztec',
      payload: name,
      source: 'generated',
      check: undefined,
    }),
    moveCodes: { details: { ids, category: target } },
    renameCode: edit(code, { title: name }),
    pinCode: edit(code, { pinned: flag }),
    deleteCodes: { details: { ids }, removes: ids },
    reorder: { details: { collection, id: pick(collection, first).id, index: second % 5 } },
    addScenes: { details: { story, codeIds: ids } },
    writeNote: edit(scene, { note: name }),
    deleteScene: { details: scene, removes: [scene.id] },
    restoreScene: { details: { scene: { ...scene, id: newId } } },
    addStory: { details: { id: newId, name }, adds: [newId] },
    renameStory: edit(story, { name }),
    deleteStory: { details: story, removes: [story.id] },
  };
  if (!plans[change]) throw new Error(`Add a plan for ${change}`);
  return { change: CHANGES[change], adds: [], removes: [], alters: {}, ...plans[change] };
}
