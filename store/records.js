import * as v from 'valibot';
import { SAVABLE_FORMATS } from '../codes/formats';
import { TEXT } from '../locales/en';

export const SCHEMA_VERSION = 1;

export const COLLECTIONS = ['categories', 'stories', 'codes', 'scenes'];
export const DOCUMENTS = [...COLLECTIONS, 'appState'];

// The field that groups a collection's records into separately ordered lists.
export const PARENT_FIELDS = { codes: 'categoryId', scenes: 'storyId' };

export const FIRST_APP_STATE = { schemaVersion: SCHEMA_VERSION, torchLastOn: false };

// There are no length limits here. A stored name that is too long is no reason to hide a ticket.
// These three run on every record at launch, where a single check is twice as quick as a pipe.
const text = v.custom((value) => typeof value === 'string' && value !== '');
const integer = v.custom(Number.isInteger);
const moment = v.custom((value) => typeof value === 'string' && !Number.isNaN(Date.parse(value)));
const listed = { id: text, sortIndex: integer };
const between = (min, max) => v.pipe(integer, v.minValue(min), v.maxValue(max));

const original = v.object({
  bytes: v.pipe(text, v.base64()),
  charsets: v.optional(v.array(v.object({ at: between(0, Infinity), eci: between(0, 999_999) }))),
  isGs1: v.optional(v.boolean()),
  addOn: v.optional(v.pipe(text, v.digits())),
  oddity: v.optional(text),
});

const SCHEMAS = {
  categories: v.object({
    ...listed,
    name: text,
    createdAt: v.optional(moment),
    color: v.optional(text),
    icon: v.optional(text),
  }),
  stories: v.object({ ...listed, name: text, createdAt: v.optional(moment) }),
  codes: v.object({
    ...listed,
    title: text,
    payload: text,
    format: v.picklist(SAVABLE_FORMATS),
    categoryId: text,
    source: v.picklist(['scanned', 'generated']),
    createdAt: v.optional(moment),
    updatedAt: v.optional(moment),
    pinned: v.optional(v.boolean()),
    note: v.optional(v.string()),
    color: v.optional(text),
    original: v.nullish(original),
    check: v.optional(v.picklist(['matches', 'differs'])),
    hint: v.optional(v.object({ mask: between(0, 7), version: between(1, 40) })),
  }),
  scenes: v.object({ ...listed, storyId: text, codeId: text, note: v.string() }),
  appState: v.object({
    schemaVersion: v.literal(SCHEMA_VERSION),
    torchLastOn: v.boolean(),
    resumeSceneIds: v.optional(v.array(text)),
    storiesLeftAt: v.optional(v.record(text, moment)),
    lastBackupAt: v.optional(moment),
    stagedKeys: v.optional(v.array(v.picklist(COLLECTIONS))),
    wasRestored: v.optional(v.boolean()),
    unreadableCount: v.optional(integer),
  }),
};

// A record is of no use without these. Any other invalid field gets its default, or is dropped.
const ESSENTIAL_FIELDS = ['id', 'name', 'payload', 'format', 'original', 'storyId', 'codeId'];
const DEFAULTS = {
  ...FIRST_APP_STATE,
  title: TEXT.recovery.untitled,
  categoryId: 'recovered',
  sortIndex: Number.MAX_SAFE_INTEGER,
  source: 'scanned',
  note: '',
};

export function invalidFields(key, record) {
  const { issues = [] } = v.safeParse(SCHEMAS[key], record);
  // An issue without a path means that this is no object at all.
  return issues.map((issue) => issue.path?.[0].key ?? 'id');
}

// The record as it can be used, or null.
export function mendRecord(key, record) {
  const fields = invalidFields(key, record);
  if (fields.length === 0) return record;
  if (fields.some((field) => ESSENTIAL_FIELDS.includes(field))) return null;
  return { ...record, ...Object.fromEntries(fields.map((field) => [field, DEFAULTS[field]])) };
}
