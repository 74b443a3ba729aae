import { useLocalSearchParams, useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';
import { ButtonRow } from '../components/basics/ButtonRow';
import { Icon } from '../components/basics/Icon';
import { IconButton } from '../components/basics/IconButton';
import { GoBack } from '../components/frame/GoBack';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { CardSlice } from '../components/lists/CardSlice';
import { EditList } from '../components/lists/EditList';
import { deleteAction, moreAction } from '../components/lists/rowActions';
import { NoScenes } from '../components/stories/NoScenes';
import { NoteDialog } from '../components/stories/NoteDialog';
import { SceneMenu } from '../components/stories/SceneMenu';
import { SceneRow } from '../components/stories/SceneRow';
import { StoryMenu } from '../components/stories/StoryMenu';
import { StoryRow } from '../components/stories/StoryRow';
import { UndoBar } from '../components/stories/UndoBar';
import { useSceneDeletion } from '../components/stories/useSceneDeletion';
import { useStoryActions } from '../components/stories/useStoryActions';
import { SPACE } from '../constants/sizes';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { useScenes } from '../hooks/useScenes';
import { TEXT } from '../locales/en';
import { sceneToOpen } from '../store/bookmarks';
import { findStory } from '../store/selectors';

// Each edit is saved as it is made, so there is nothing to lose by leaving.
export function StoryEditorScreen() {
  const { id } = useLocalSearchParams();
  const router = useRouter();
  const story = useScrapbook(findStory, id);
  const scenes = useScenes(id);
  const currentScene = useScrapbook(sceneToOpen, id);
  const deletion = useSceneDeletion(id);
  const overlay = useOverlay();
  const actions = useStoryActions(overlay.open);
  if (!story) return <GoBack />;

  const showSceneMenu = (scene) => overlay.open(SceneMenu, { scene, sceneCount: scenes.length });
  const header = (
    <Header title={TEXT.stories.editorTitle}>
      <IconButton
        icon="ellipsis-horizontal"
        label={TEXT.actions.more}
        onPress={() => overlay.open(StoryMenu, { story })}
      />
    </Header>
  );

  const buttons = [
    {
      title: TEXT.scene.add,
      icon: 'add',
      kind: 'tinted',
      onPress: () => router.navigate(`/story/${id}/add-scenes`),
    },
    { title: TEXT.stories.play, icon: 'play', onPress: () => router.dismissTo(`/story/${id}`) },
  ];
  const footer = (deletion.undoable || scenes.length > 0) && (
    <>
      {deletion.undoable && <UndoBar title={deletion.undoable.title} onUndo={deletion.undo} />}
      {scenes.length > 0 && <ButtonRow buttons={buttons} />}
    </>
  );

  return (
    <Screen header={header} footer={footer} overlay={overlay}>
      <CardSlice style={styles.name}>
        <StoryRow
          story={story}
          label={TEXT.actions.renameNamed(story.name)}
          trailing={<Icon name="create-outline" color="quiet" />}
          onPress={() => actions.rename(story)}
        />
      </CardSlice>
      {scenes.length === 0 ? (
        <NoScenes storyId={id} />
      ) : (
        <EditList
          collection="scenes"
          records={scenes}
          startId={currentScene?.id}
          nameOf={(scene) => scene.code.title}
          renderRow={(scene, index) => (
            <SceneRow
              scene={scene}
              index={index}
              isCrowded
              onLongPress={() => showSceneMenu(scene)}
              notePlaceholder={TEXT.scene.addNote}
              onPress={() => overlay.open(NoteDialog, { scene })}
            />
          )}
          actionsFor={(scene) => [
            moreAction(scene.code.title, () => showSceneMenu(scene)),
            deleteAction(scene.code.title, () => deletion.remove(scene)),
          ]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  name: { marginTop: 4, marginBottom: SPACE.tight, marginHorizontal: SPACE.screen },
});
