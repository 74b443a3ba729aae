import { byId, insertRecord } from '../lists';

export function reorder(scrapbook, { collection, id, index }) {
  const record = byId(scrapbook[collection]).get(id);
  return record ? insertRecord(scrapbook, collection, record, index) : scrapbook;
}
