import { byId, placeRecord } from '../lists';

export function reorder(scrapbook, { collection, id, index }) {
  const record = byId(scrapbook[collection]).get(id);
  return record ? placeRecord(scrapbook, collection, record, index) : scrapbook;
}
