import { useLocalSearchParams, useRouter } from 'expo-router';
import { useState } from 'react';
import { IconButton } from '../components/basics/IconButton';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { NoScenes } from '../components/stories/NoScenes';
import { SceneListSheet } from '../components/stories/SceneListSheet';
import { StoryProgress } from '../components/stories/StoryProgress';
import { CodePresenter } from '../components/viewer/CodePresenter';
import { detailsAction } from '../components/viewer/PresenterHeader';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useQuietChange } from '../hooks/useChange';
import { useOverlay } from '../hooks/useOverlay';
import { useScenes } from '../hooks/useScenes';
import { TEXT } from '../locales/en';
import { sceneToOpen } from '../store/bookmarks';
import { bookmarkScene } from '../store/changes/appState';
import { byId } from '../store/lists';
import { findStory } from '../store/selectors';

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
  if (scenes.length > 0) {
    return <Playback key={id} story={story} scenes={scenes} editAction={editAction} />;
  }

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
  const bookmarked = useScrapbook(sceneToOpen, story.id);
  const overlay = useOverlay();
  // The player moves at once, and whether or not its bookmark can be stored. When its scene is
  // deleted, the bookmark knows which comes next.
  const [shownId, setShownId] = useState(bookmarked?.id);
  const index = (byId(scenes).get(shownId) ?? bookmarked)?.sortIndex ?? 0;

  function goTo(target) {
    const { id } = scenes[target];
    setShownId(id);
    remember(bookmarkScene, { id });
  }

  const showScenes = () =>
    overlay.open(SceneListSheet, { scenes, currentIndex: index, onChoose: goTo });
  const startOver = {
    icon: 'play-skip-back-outline',
    title: TEXT.stories.startOver,
    onPress: () => goTo(0),
  };

  return (
    <CodePresenter
      caption={story.name}
      captionButton={index > 0 && startOver}
      pages={scenes}
      index={index}
      onIndexChange={goTo}
      pageLabels={TEXT.scene}
      actions={[detailsAction(scenes[index].code, overlay), editAction]}
      progress={<StoryProgress scenes={scenes} index={index} onPress={showScenes} />}
      overlay={overlay}
    />
  );
}
