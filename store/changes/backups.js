import { mergeBackups } from '../backup/merge';
import { updateAppState } from '../lists';

export function restoreBackups(scrapbook, { backups }) {
  return mergeBackups(scrapbook, backups);
}

export function noteBackup(scrapbook, details, { now }) {
  return updateAppState(scrapbook, { lastBackupAt: now });
}
