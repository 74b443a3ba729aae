import * as v from 'valibot';
import { SAVABLE_FORMATS } from '../codes/formats';

export const SCHEMA_VERSION = 1;

// Parents come before the records that refer to them.
export const COLLECTIONS = ['categories', 'stories', 'codes', 'scenes'];

// The field that groups a collection's records into separately ordered lists.
export const PARENT_FIELDS = { codes: 'categoryId', scenes: 'storyId' };

export const FIRST_APP_STATE = { schemaVersion: SCHEMA_VERSION, torchLastOn: false };

// Length limits belong to the forms. A stored name that is too long is no reason to hide a ticket.
const text = v.pipe(v.string(), v.nonEmpty());
const sortIndex = v.pipe(v.number(), v.integer());
const moment = v.pipe(
  v.string(),
  v.check((date) => !Number.isNaN(Date.parse(date))),
);

const SCHEMAS = {
  categories: v.object({ id: text, name: text, sortIndex, createdAt: moment }),
  stories: v.object({ id: text, name: text, sortIndex, createdAt: moment }),
  codes: v.object({
    id: text,
    title: text,
    payload: text,
    format: v.picklist(SAVABLE_FORMATS),
    categoryId: text,
    sortIndex,
    source: v.picklist(['scanned', 'generated']),
    createdAt: moment,
    updatedAt: moment,
    pinned: v.optional(v.boolean()),
  }),
  scenes: v.object({ id: text, storyId: text, codeId: text, note: v.string(), sortIndex }),
  appState: v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    torchLastOn: v.boolean(),
    resumeSceneIds: v.optional(v.array(text)),
  }),
};

export function isValidRecord(key, record) {
  return v.is(SCHEMAS[key], record);
}
