import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { Button } from '../components/basics/Button';
import { IconButton } from '../components/basics/IconButton';
import { CodeDetailsSheet } from '../components/codes/CodeDetailsSheet';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { NoScenes } from '../components/stories/NoScenes';
import { SceneListSheet } from '../components/stories/SceneListSheet';
import { StoryProgress } from '../components/stories/StoryProgress';
import { CodePresenter } from '../components/viewer/CodePresenter';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useQuietChange } from '../hooks/useChange';
import { useOverlay } from '../hooks/useOverlay';
import { useScenes } from '../hooks/useScenes';
import { TEXT } from '../locales/en';
import { rememberPlace } from '../store/changes/appState';
import { findStory, resumeScene } from '../store/selectors';

export function StoryPlayerScreen() {
  const { id } = useLocalSearchParams();
  const router = useRouter();
  const story = useScrapbook(findStory, id);
  const scenes = useScenes(id);
  if (!story) return <GoHome />;

  const editAction = {
    icon: 'create-outline',
    label: TEXT.stories.editorTitle,
    onPress: () => router.navigate(`/story/${id}/edit`),
  };
  if (scenes.length > 0) return <Playback story={story} scenes={scenes} editAction={editAction} />;

  const header = (
    <Header title={story.name} closes>
      <IconButton {...editAction} />
    </Header>
  );
  return (
    <Screen header={header}>
      <NoScenes storyId={id} />
    </Screen>
  );
}

function Playback({ story, scenes, editAction }) {
  const remember = useQuietChange();
  const leftAt = useScrapbook(resumeScene, story.id);
  const overlay = useOverlay();
  // By id, so that the player stays on its scene while the story is edited. Null until it moves.
  const [shownId, setShownId] = useState(null);
  const index = scenes.find(({ id }) => id === shownId)?.sortIndex ?? 0;

  function goTo(target) {
    const sceneId = scenes[target].id;
    setShownId(sceneId);
    remember(rememberPlace, { storyId: story.id, sceneId });
  }

  const showScenes = () =>
    overlay.open(SceneListSheet, { scenes, currentIndex: index, onChoose: goTo });
  const continueButton = shownId === null && leftAt?.sortIndex > 0 && (
    <Button
      icon="play"
      title={TEXT.scene.resume(leftAt.sortIndex + 1)}
      onPress={() => goTo(leftAt.sortIndex)}
    />
  );

  return (
    <CodePresenter
      caption={story.name}
      pages={scenes}
      index={index}
      onIndexChange={goTo}
      pageLabels={TEXT.scene}
      actions={[
        {
          icon: 'information-circle-outline',
          label: TEXT.code.details,
          onPress: () => overlay.open(CodeDetailsSheet, { code: scenes[index].code }),
        },
        editAction,
      ]}
      progress={
        continueButton || <StoryProgress scenes={scenes} index={index} onPress={showScenes} />
      }
      overlay={overlay}
    />
  );
}
