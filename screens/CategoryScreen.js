import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { IconButton } from '../components/basics/IconButton';
import { Tick } from '../components/basics/Tick';
import { SelectionBar } from '../components/categories/SelectionBar';
import { CodeMenu } from '../components/codes/CodeMenu';
import { CodeRow } from '../components/codes/CodeRow';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { AddMenu } from '../components/importing/AddMenu';
import { EditList } from '../components/lists/EditList';
import { moreAction } from '../components/lists/rowActions';
import { toggled } from '../components/lists/toggled';
import { ScanButton } from '../components/scan/ScanButton';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { codesIn, findCategory } from '../store/selectors';

export function CategoryScreen() {
  const { id } = useLocalSearchParams();
  const category = useScrapbook(findCategory, id);
  const codes = useScrapbook(codesIn, id);
  const overlay = useOverlay();
  const [isEditing, setEditing] = useState(false);
  const [selectedIds, setSelectedIds] = useState([]);
  const hasCodes = codes.length > 0;
  if (isEditing && !hasCodes) setEditing(false);
  if (!category) return <GoHome />;

  const destination = { categoryId: id };
  const selection = new Set(selectedIds);
  const showMenu = (code) => overlay.open(CodeMenu, { code });

  function toggleEditing() {
    setEditing(!isEditing);
    setSelectedIds([]);
  }

  function renderRow(code) {
    if (!isEditing) return <CodeRow code={code} onLongPress={() => showMenu(code)} />;
    return (
      <CodeRow
        code={code}
        isCrowded
        role="checkbox"
        aria-checked={selection.has(code.id)}
        trailing={<Tick isTicked={selection.has(code.id)} />}
        onPress={() => setSelectedIds((ids) => toggled(ids, code.id))}
        onLongPress={() => showMenu(code)}
      />
    );
  }

  const header = (
    <Header title={category.name} actionsWidth={hasCodes ? 104 : undefined}>
      {!isEditing && (
        <IconButton
          icon="add"
          label={TEXT.home.add}
          color="accent"
          onPress={() => overlay.open(AddMenu, { destination })}
        />
      )}
      {hasCodes && (
        <Button
          kind="plain"
          title={isEditing ? TEXT.actions.done : TEXT.actions.edit}
          onPress={toggleEditing}
        />
      )}
    </Header>
  );
  const footer = isEditing && hasCodes && (
    <SelectionBar
      codes={codes}
      selected={codes.filter((code) => selection.has(code.id))}
      onSelect={setSelectedIds}
      open={overlay.open}
    />
  );

  return (
    <Screen header={header} footer={footer} overlay={overlay}>
      {hasCodes ? (
        <EditList
          collection="codes"
          records={codes}
          isEditing={isEditing}
          nameOf={(code) => code.title}
          renderRow={renderRow}
          actionsFor={(code) => [moreAction(code.title, () => showMenu(code))]}
        />
      ) : (
        <EmptyState icon="folder-open-outline" title={TEXT.categories.empty}>
          <ScanButton destination={destination} />
        </EmptyState>
      )}
    </Screen>
  );
}
