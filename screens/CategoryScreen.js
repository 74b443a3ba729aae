import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { CodeOptions } from '../components/codes/CodeOptions';
import { CodeRow } from '../components/codes/CodeRow';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { EditList } from '../components/lists/EditList';
import { GroupedList } from '../components/lists/GroupedList';
import { ScanButton } from '../components/scan/ScanButton';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { codesIn, findCategory } from '../store/selectors';

export function CategoryScreen() {
  const { id } = useLocalSearchParams();
  const category = useScrapbook(findCategory, id);
  const codes = useScrapbook(codesIn, id);
  const [isEditing, setEditing] = useState(false);
  const [overlay, open] = useOverlay();
  if (!category) return <GoHome />;

  const hasCodes = codes.length > 0;
  const editButton = hasCodes && (
    <Button
      kind="plain"
      title={isEditing ? TEXT.actions.done : TEXT.actions.edit}
      onPress={() => setEditing(!isEditing)}
    />
  );

  return (
    <Screen header={<Header title={category.name}>{editButton}</Header>} overlay={overlay}>
      {!hasCodes && (
        <EmptyState icon="folder-open-outline" title={TEXT.categories.empty}>
          <ScanButton categoryId={id} />
        </EmptyState>
      )}
      {hasCodes && !isEditing && (
        <GroupedList sections={[{ data: codes, renderRow: (code) => <CodeRow code={code} /> }]} />
      )}
      {hasCodes && isEditing && (
        <EditCodes codes={codes} onOptions={(code) => open(CodeOptions, { code })} />
      )}
    </Screen>
  );
}

function EditCodes({ codes, onOptions }) {
  const optionsAction = (code) => ({
    icon: 'ellipsis-horizontal',
    label: TEXT.code.options(code.title),
    onPress: () => onOptions(code),
  });

  return (
    <EditList
      collection="codes"
      records={codes}
      nameOf={(code) => code.title}
      renderRow={(code) => <CodeRow code={code} trailing={null} onPress={() => onOptions(code)} />}
      actionsFor={(code) => [optionsAction(code)]}
    />
  );
}
