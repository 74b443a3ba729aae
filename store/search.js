import deburr from 'lodash.deburr';
import weakMemoize from '@emotion/weak-memoize';
import { codesIn } from './selectors';

const fold = (text) => deburr(text.normalize('NFD')).toUpperCase();

const searchableText = weakMemoize((code) => fold(`${code.title}\n${code.payload}`));

// The codes that have every word of the query in their title, payload or category name.
export function searchCodes(scrapbook, query) {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [];

  return scrapbook.categories.flatMap((category) => {
    const name = fold(category.name);
    const remaining = words.filter((word) => !name.includes(word));
    return codesIn(scrapbook, category.id).filter((code) =>
      remaining.every((word) => searchableText(code).includes(word)),
    );
  });
}
