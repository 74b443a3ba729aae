import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { IconButton } from '../components/basics/IconButton';
import { CodeOptions } from '../components/codes/CodeOptions';
import { CodeRow } from '../components/codes/CodeRow';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { AddMenu } from '../components/importing/AddMenu';
import { EditList } from '../components/lists/EditList';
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
  const overlay = useOverlay();
  const hasCodes = codes.length > 0;
  if (isEditing && !hasCodes) setEditing(false);
  if (!category) return <GoHome />;

  const showOptions = (code) => overlay.open(CodeOptions, { code });
  const editButton = hasCodes && (
    <Button
      kind="plain"
      title={isEditing ? TEXT.actions.done : TEXT.actions.edit}
      onPress={() => setEditing(!isEditing)}
    />
  );

  return (
    <Screen
      header={
        <Header title={category.name}>
          <IconButton
            icon="add"
            label={TEXT.home.add}
            color="accent"
            onPress={() => overlay.open(AddMenu, { destination: { categoryId: id } })}
          />
          {editButton}
        </Header>
      }
      overlay={overlay}
    >
      {hasCodes ? (
        <EditList
          collection="codes"
          records={codes}
          isEditing={isEditing}
          nameOf={(code) => code.title}
          renderRow={(code) =>
            isEditing ? (
              <CodeRow code={code} trailing={null} onPress={() => showOptions(code)} />
            ) : (
              <CodeRow code={code} />
            )
          }
          actionsFor={(code) => [
            {
              icon: 'ellipsis-horizontal',
              label: TEXT.code.options(code.title),
              onPress: () => showOptions(code),
            },
          ]}
        />
      ) : (
        <EmptyState icon="folder-open-outline" title={TEXT.categories.empty}>
          <ScanButton destination={{ categoryId: id }} />
        </EmptyState>
      )}
    </Screen>
  );
}
