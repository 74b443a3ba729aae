import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useToast } from '../../contexts/ToastContext';
import { useChange } from '../../hooks/useChange';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { BackupError, readBackups } from '../../store/backup/backupText';
import { summariseRestore } from '../../store/backup/merge';
import { restoreBackups } from '../../store/changes/backups';
import { COLLECTIONS } from '../../store/records';
import { wholeScrapbook } from '../../store/selectors';
import { AppText } from '../basics/AppText';
import { ButtonRow } from '../basics/ButtonRow';
import { IconTile } from '../basics/IconTile';
import { Notice } from '../basics/Notice';
import { StatusLine } from '../basics/StatusLine';
import { Sheet } from '../frame/Sheet';

const NAMED_AT_MOST = 3;
const ICONS = {
  codes: 'qr-code-outline',
  categories: 'folder-outline',
  stories: 'map-outline',
  scenes: 'albums-outline',
};

function examine(text, scrapbook) {
  try {
    const backups = readBackups(text);
    return { backups, summary: summariseRestore(scrapbook, backups) };
  } catch (error) {
    if (error instanceof BackupError) return { refusal: error.reason };
    throw error;
  }
}

// Says what a `text` holds and what of that is new here, and adds it.
export function RestoreSheet({ text, onClose }) {
  const save = useChange();
  const toast = useToast();
  const scrapbook = useScrapbook(wholeScrapbook);
  const { isSaving, run } = useSaving();
  // Once only, so that the counts do not drop to nothing as the sheet closes.
  const [{ backups, summary, refusal }] = useState(() => examine(text, scrapbook));
  const hasNew = summary && COLLECTIONS.some((key) => summary[key].new > 0);

  async function restore() {
    if (!(await run(() => save(restoreBackups, { backups })))) return;
    toast.show(TEXT.restore.done);
    onClose();
  }

  const buttons = hasNew
    ? [
        { title: TEXT.actions.cancel, kind: 'second', onPress: onClose },
        { title: TEXT.restore.confirm, isSaving, onPress: restore },
      ]
    : [{ title: TEXT.actions.done, kind: 'second', onPress: onClose }];

  return (
    <Sheet
      title={refusal ? TEXT.restore.refused : TEXT.restore.title}
      isSaving={isSaving}
      onClose={onClose}
      footer={<ButtonRow buttons={buttons} />}
    >
      {refusal ? (
        <Notice kind="caution" {...TEXT.restore.refusals[refusal]} />
      ) : (
        <Summary summary={summary} hasNew={hasNew} />
      )}
    </Sheet>
  );
}

function Summary({ summary, hasNew }) {
  const { replaced } = summary;
  const titles = replaced.slice(0, NAMED_AT_MOST).map(({ title }) => title);

  return (
    <>
      {Object.keys(ICONS)
        .filter((key) => summary[key].found > 0)
        .map((key) => (
          <View key={key} accessible style={styles.line}>
            <IconTile icon={ICONS[key]} />
            <AppText style={styles.found}>{TEXT.restore.found[key](summary[key].found)}</AppText>
            <AppText color={summary[key].new > 0 ? 'accent' : 'quiet'}>
              {TEXT.restore.new(summary[key].new)}
            </AppText>
          </View>
        ))}
      {replaced.length > 0 && (
        <Notice
          kind="info"
          message={TEXT.restore.replaced(replaced.length)}
          detail={TEXT.joined(...titles)}
        />
      )}
      <StatusLine
        icon="shield-checkmark-outline"
        text={hasNew ? TEXT.restore.safe : TEXT.restore.nothingNew}
      />
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACE.parts },
  found: { flex: 1 },
});
