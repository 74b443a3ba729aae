import weakMemoize from '@emotion/weak-memoize';
import { bytesKey } from '../codes/content';
import { byId } from './lists';

// Each selector returns the same object until its collection changes, so screens can subscribe.
const NONE = [];

function groupBy(keyOf) {
  return weakMemoize((records) => {
    const groups = new Map();
    for (const record of records) {
      const key = keyOf(record);
      if (!groups.has(key)) groups.set(key, []);
      groups.get(key).push(record);
    }
    return groups;
  });
}

const byCategory = groupBy((code) => code.categoryId);
const byStory = groupBy((scene) => scene.storyId);
const byBytes = groupBy(bytesKey);
// "Ticket 2" comes before "Ticket 10".
const titleOrder = new Intl.Collator(undefined, { numeric: true });
const pinnedByTitle = weakMemoize((codes) =>
  codes.filter((code) => code.pinned).sort((a, b) => titleOrder.compare(a.title, b.title)),
);

export const wholeScrapbook = (scrapbook) => scrapbook;
export const allCategories = ({ categories }) => categories;
export const allCodes = ({ codes }) => codes;
export const allStories = ({ stories }) => stories;

export const findCategory = ({ categories }, id) => byId(categories).get(id);
export const findCode = ({ codes }, id) => byId(codes).get(id);
export const findStory = ({ stories }, id) => byId(stories).get(id);

export const codesIn = ({ codes }, categoryId) => byCategory(codes).get(categoryId) ?? NONE;
export const scenesIn = ({ scenes }, storyId) => byStory(scenes).get(storyId) ?? NONE;
export const pinnedCodes = ({ codes }) => pinnedByTitle(codes);

export function codesWithSameBytes({ codes }, code) {
  const key = bytesKey(code);
  return (key && byBytes(codes).get(key)) || NONE;
}

export function countScenesOf({ scenes }, codes) {
  const wanted = byId(codes);
  return scenes.filter((scene) => wanted.has(scene.codeId)).length;
}

// People tend to file several codes in a row into the same category.
export function likeliestCategory(scrapbook) {
  const { categories, codes } = scrapbook;
  if (codes.length === 0) return categories[0];
  const newest = codes.reduce((a, b) => (a.createdAt > (b.createdAt ?? '') ? a : b));
  return findCategory(scrapbook, newest.categoryId);
}
