import { TEXT } from '../../locales/en';
import { byId } from '../lists';
import { codesIn, scenesIn } from '../selectors';
import { MAX_BACKUP_CHARACTERS, writeBackup } from './backupText';

// A story with its scenes and their codes. What the owner has pinned is no business of a companion.
export function storyContents(scrapbook, story) {
  const scenes = scenesIn(scrapbook, story.id);
  const codeIds = new Set(scenes.map(({ codeId }) => codeId));
  const codes = scrapbook.codes
    .filter(({ id }) => codeIds.has(id))
    .map((code) => ({ ...code, pinned: undefined }));
  const categories = scrapbook.categories.filter(({ id }) => codesIn({ codes }, id).length > 0);
  return { categories, codes, stories: [story], scenes };
}

// Some codes of one category, and the stories that use them or have no scenes at all. A story comes
// with all its scenes, so that it keeps its order in whatever order the parts are restored.
function partContents(scrapbook, category, codes) {
  const belongs = (scenes) =>
    scenes.length === 0 || scenes.some(({ codeId }) => byId(codes).has(codeId));
  const stories = scrapbook.stories.filter(({ id }) => belongs(scenesIn(scrapbook, id)));
  return {
    categories: [category],
    codes,
    stories,
    scenes: stories.flatMap(({ id }) => scenesIn(scrapbook, id)),
  };
}

// A category's backup as one text, or as several if even that is too long for the clipboard.
export function categoryBackups(scrapbook, category, codes = codesIn(scrapbook, category.id)) {
  const headline = TEXT.backup.partHeadline(category.name, codes.length);
  const text = writeBackup(partContents(scrapbook, category, codes), headline);
  if (text.length <= MAX_BACKUP_CHARACTERS || codes.length < 2) {
    return [{ text, codeCount: codes.length }];
  }

  const half = Math.ceil(codes.length / 2);
  return [codes.slice(0, half), codes.slice(half)].flatMap((some) =>
    categoryBackups(scrapbook, category, some),
  );
}
