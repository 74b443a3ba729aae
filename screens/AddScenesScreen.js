import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { formatLabel } from '../codes/formats';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { NumberBadge } from '../components/basics/NumberBadge';
import { CodeRow } from '../components/codes/CodeRow';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { GroupedList } from '../components/lists/GroupedList';
import { ScanButton } from '../components/scan/ScanButton';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useChange } from '../hooks/useChange';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useSaving } from '../hooks/useSaving';
import { TEXT } from '../locales/en';
import { addScenes } from '../store/changes/scenes';
import { codesIn, findStory, scenesIn, wholeScrapbook } from '../store/selectors';

export function AddScenesScreen() {
  const { id: storyId } = useLocalSearchParams();
  const router = useRouter();
  const save = useChange();
  const scrapbook = useScrapbook(wholeScrapbook);
  const [codeIds, setCodeIds] = useState([]);
  const saving = useSaving();
  useLeaveGuard(codeIds.length > 0, saving);

  async function addPicked() {
    if (await saving.run(() => save(addScenes, { storyId, codeIds }))) router.back();
  }

  if (!findStory(scrapbook, storyId)) return <GoHome />;

  const header = <Header title={TEXT.scene.add} closes />;
  if (scrapbook.codes.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon="ticket-outline" title={TEXT.scene.noCodes} hint={TEXT.scene.noCodesHint}>
          <ScanButton destination={{ storyId }} />
        </EmptyState>
      </Screen>
    );
  }

  function toggle({ id }) {
    setCodeIds(codeIds.includes(id) ? codeIds.filter((other) => other !== id) : [...codeIds, id]);
  }

  const inStory = new Set(scenesIn(scrapbook, storyId).map((scene) => scene.codeId));

  function renderRow(code) {
    const place = codeIds.indexOf(code.id) + 1;
    const format = formatLabel(code);
    return (
      <CodeRow
        code={code}
        role="checkbox"
        aria-checked={place > 0}
        label={place > 0 ? TEXT.scene.picked(code.title, place) : undefined}
        detail={inStory.has(code.id) ? TEXT.scene.inStory(format) : format}
        trailing={<NumberBadge number={place} />}
        onPress={() => toggle(code)}
      />
    );
  }

  const sections = scrapbook.categories
    .map(({ id, name }) => ({ key: id, title: name, data: codesIn(scrapbook, id), renderRow }))
    .filter(({ data }) => data.length > 0);
  const addButton = (
    <Button
      title={TEXT.scene.addPicked(codeIds.length)}
      disabled={codeIds.length === 0}
      isSaving={saving.isSaving}
      onPress={addPicked}
    />
  );

  return (
    <Screen header={header} footer={addButton} isSaving={saving.isSaving}>
      <GroupedList sections={sections} />
    </Screen>
  );
}
