import weakMemoize from '@emotion/weak-memoize';
import { fold } from '../text/fold';
import { toOneLine } from '../text/names';
import { codesIn } from './selectors';

const foldedName = weakMemoize((record) => toOneLine(fold(record.title ?? record.name)));
const foldedContent = weakMemoize((code) => fold(`${code.note ?? ''}\n${code.payload}`));
const foldedSceneNotes = weakMemoize((scenes) => {
  const notes = new Map();
  for (const { codeId, note } of scenes) {
    notes.set(codeId, `${notes.get(codeId) ?? ''}\n${fold(note)}`);
  }
  return notes;
});

const termsOf = (query) => fold(query).split(/\s+/).filter(Boolean);

// Names that start with the query, then names that hold all of it, then the rest.
function ranked(records, terms) {
  const ranks = [[], [], []];
  for (const record of records) {
    const name = foldedName(record);
    if (name.startsWith(terms.join(' '))) ranks[0].push(record);
    else if (terms.every((term) => name.includes(term))) ranks[1].push(record);
    else ranks[2].push(record);
  }
  return ranks.flat();
}

// The codes that have every word of the query in their title, category, text or notes.
export function searchCodes(scrapbook, query) {
  const terms = termsOf(query);
  if (terms.length === 0) return [];

  const has = (code, term) =>
    foldedName(code).includes(term) ||
    foldedContent(code).includes(term) ||
    foldedSceneNotes(scrapbook.scenes).get(code.id)?.includes(term);

  const matches = scrapbook.categories.flatMap((category) => {
    const remaining = terms.filter((term) => !foldedName(category).includes(term));
    return codesIn(scrapbook, category.id).filter((code) =>
      remaining.every((term) => has(code, term)),
    );
  });
  return ranked(matches, terms);
}

export function searchStories({ stories }, query) {
  const terms = termsOf(query);
  if (terms.length === 0) return [];
  return ranked(
    stories.filter((story) => terms.every((term) => foldedName(story).includes(term))),
    terms,
  );
}
