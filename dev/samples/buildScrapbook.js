const CREATED_AT = '2027-01-04T12:00:00.000Z';

export const idOf = (name) => encodeURIComponent(name).replace(/%20|\W/g, '-');

function buildCode(outline, categoryId, sortIndex) {
  const fields = typeof outline === 'string' ? { title: outline } : outline;
  return {
    id: idOf(fields.title),
    format: 'qr',
    payload: `text of ${fields.title}`,
    source: 'scanned',
    categoryId,
    sortIndex,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...fields,
  };
}

function buildScene(outline, storyId, sortIndex) {
  const [title, note = ''] = [outline].flat();
  return { id: `${storyId}-${sortIndex + 1}`, storyId, codeId: idOf(title), note, sortIndex };
}

function buildParents(outline) {
  return Object.keys(outline).map((name, sortIndex) => ({
    id: idOf(name),
    name,
    sortIndex,
    createdAt: CREATED_AT,
  }));
}

function buildChildren(outline, buildChild) {
  return Object.entries(outline).flatMap(([name, children]) =>
    children.map((child, index) => buildChild(child, idOf(name), index)),
  );
}

// The five stored documents, from an outline such as
//   categories: { Cards: ['Gym', { title: 'Shop', format: 'ean8', payload: '20012342' }] }
//   stories: { Errands: ['Gym', ['Shop', 'a note']] }
export function buildScrapbook({ categories = {}, stories = {}, appState }) {
  return {
    appState: { schemaVersion: 1, torchLastOn: false, ...appState },
    categories: buildParents(categories),
    codes: buildChildren(categories, buildCode),
    stories: buildParents(stories),
    scenes: buildChildren(stories, buildScene),
  };
}
