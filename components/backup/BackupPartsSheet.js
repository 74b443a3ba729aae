import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useQuietChange } from '../../hooks/useChange';
import { useCopy } from '../../hooks/useCopy';
import { TEXT } from '../../locales/en';
import { categoryBackups } from '../../store/backup/backupParts';
import { noteBackup } from '../../store/changes/backups';
import { Icon } from '../basics/Icon';
import { Notice } from '../basics/Notice';
import { Tick } from '../basics/Tick';
import { CategoryRow } from '../categories/CategoryRow';
import { Sheet } from '../frame/Sheet';
import { GroupedList } from '../lists/GroupedList';

function partsOf(scrapbook) {
  return scrapbook.categories.flatMap((category) =>
    categoryBackups(scrapbook, category).map((part, index, { length }) => ({
      ...part,
      id: `${category.id}/${index}`,
      category,
      detail: TEXT.joined(
        length > 1 && TEXT.backup.part(index + 1, length),
        TEXT.codes(part.codeCount),
      ),
    })),
  );
}

// For a scrapbook that is too large for the clipboard. It counts as backed up once every part has
// been copied.
export function BackupPartsSheet({ scrapbook, onClose }) {
  const { copySecret } = useCopy();
  const remember = useQuietChange();
  const parts = useMemo(() => partsOf(scrapbook), [scrapbook]);
  const [copiedIds, setCopiedIds] = useState(new Set());

  async function copy({ id, text }) {
    if (!(await copySecret(text))) return;
    const copied = new Set([...copiedIds, id]);
    setCopiedIds(copied);
    if (copied.size === parts.length) remember(noteBackup);
  }

  const renderRow = (part) => (
    <CategoryRow
      category={part.category}
      detail={part.detail}
      trailing={
        copiedIds.has(part.id) ? <Tick isTicked /> : <Icon name="copy-outline" color="quiet" />
      }
      onPress={() => copy(part)}
    />
  );
  const notice = (
    <Notice
      kind="info"
      message={TEXT.backup.tooLarge}
      detail={TEXT.backup.tooLargeHint}
      style={styles.notice}
    />
  );

  return (
    <Sheet
      title={TEXT.backup.partsTitle}
      onClose={onClose}
      list={<GroupedList header={notice} sections={[{ data: parts, renderRow }]} />}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.parts },
});
