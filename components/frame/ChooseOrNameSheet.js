import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { toOneLine } from '../../text/names';
import { NAME_FIELD } from '../forms/fields';
import { TextDialog } from '../forms/TextDialog';
import { CardSlice } from '../lists/CardSlice';
import { CreateRow } from '../lists/CreateRow';
import { GroupedList } from '../lists/GroupedList';
import { Sheet } from './Sheet';

// Picks one of `records`, or names a new one. `onChoose` gets the record, or `{ name }`, and
// resolves to whether what it did was saved. `naming` has the new one's `choice` and dialog props.
export function ChooseOrNameSheet({ title, records, renderRow, naming, onChoose, onClose }) {
  const { isSaving, run } = useSaving();
  const [isNaming, setNaming] = useState(false);
  const { choice, ...dialog } = naming;

  async function choose(record) {
    if (await run(() => onChoose(record))) onClose();
  }

  if (isNaming) {
    return (
      <TextDialog
        {...dialog}
        field={NAME_FIELD}
        saveTitle={TEXT.actions.create}
        onSave={(name) => onChoose({ name: toOneLine(name) })}
        onCancel={() => setNaming(false)}
        onClose={onClose}
      />
    );
  }

  const createRow = (
    <CardSlice style={styles.create}>
      <CreateRow title={choice} onPress={() => setNaming(true)} />
    </CardSlice>
  );
  const section = { data: records, renderRow: (record) => renderRow(record, () => choose(record)) };

  return (
    <Sheet
      title={title}
      isSaving={isSaving}
      onClose={onClose}
      list={<GroupedList header={createRow} sections={[section]} />}
    />
  );
}

const styles = StyleSheet.create({
  create: { marginBottom: SPACE.parts },
});
