import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { kindAndFormat } from '../codes/meaning/meaningOf';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { NumberBadge } from '../components/basics/NumberBadge';
import { CodeRow } from '../components/codes/CodeRow';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { AddMenu } from '../components/importing/AddMenu';
import { toggled } from '../components/lists/toggled';
import { ScanButton } from '../components/scan/ScanButton';
import { CodeBrowser } from '../components/stories/CodeBrowser';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useChange } from '../hooks/useChange';
import { useLeaveGuard } from '../hooks/useLeaveGuard';
import { useOverlay } from '../hooks/useOverlay';
import { useSaving } from '../hooks/useSaving';
import { TEXT } from '../locales/en';
import { addScenes } from '../store/changes/scenes';
import { findStory, scenesIn, wholeScrapbook } from '../store/selectors';

export function AddScenesScreen() {
  const { id: storyId } = useLocalSearchParams();
  const router = useRouter();
  const save = useChange();
  const scrapbook = useScrapbook(wholeScrapbook);
  const overlay = useOverlay();
  const [codeIds, setCodeIds] = useState([]);
  const saving = useSaving();
  useLeaveGuard(codeIds.length > 0, saving);

  // The picks are spent once they have been added, also if that was along with a new code.
  const scenes = scenesIn(scrapbook, storyId);
  const [sceneCount, setSceneCount] = useState(scenes.length);
  if (sceneCount !== scenes.length) {
    setSceneCount(scenes.length);
    setCodeIds([]);
  }

  const story = findStory(scrapbook, storyId);
  if (!story) return <GoHome />;

  // New codes join the story after the ones picked so far.
  const destination = { storyId, picked: codeIds.join() };
  const header = (
    <Header title={TEXT.scene.add} closes>
      <Button
        kind="plain"
        title={TEXT.scene.newCode}
        label={TEXT.scene.newCodeTitle}
        onPress={() => overlay.open(AddMenu, { title: TEXT.scene.newCodeTitle, destination })}
      />
    </Header>
  );

  if (scrapbook.codes.length === 0) {
    return (
      <Screen header={header} overlay={overlay}>
        <EmptyState icon="ticket-outline" title={TEXT.scene.noCodes} hint={TEXT.scene.noCodesHint}>
          <ScanButton destination={destination} />
        </EmptyState>
      </Screen>
    );
  }

  async function addPicked() {
    if (await saving.run(() => save(addScenes, { story, codeIds }))) router.back();
  }

  const inStory = new Set(scenes.map((scene) => scene.codeId));

  function renderRow(code) {
    const number = codeIds.indexOf(code.id) + 1;
    return (
      <CodeRow
        code={code}
        role="checkbox"
        aria-checked={number > 0}
        label={number > 0 ? TEXT.scene.picked(code.title, number) : undefined}
        detail={TEXT.joined(inStory.has(code.id) && TEXT.scene.inStory, kindAndFormat(code))}
        trailing={<NumberBadge number={number} />}
        onPress={() => setCodeIds((ids) => toggled(ids, code.id))}
      />
    );
  }

  const addAllButton = (name, codes) => ({
    title: TEXT.scene.addAll,
    label: TEXT.scene.addAllOf(name),
    onPress: () => setCodeIds((ids) => [...new Set([...ids, ...codes.map(({ id }) => id)])]),
  });
  const addButton = (
    <Button
      title={TEXT.scene.addPicked(codeIds.length)}
      disabled={codeIds.length === 0}
      isSaving={saving.isSaving}
      onPress={addPicked}
    />
  );

  return (
    <Screen header={header} footer={addButton} overlay={overlay} isSaving={saving.isSaving}>
      <CodeBrowser renderRow={renderRow} buttonFor={addAllButton} />
    </Screen>
  );
}
