import { useLocalSearchParams, useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '../components/basics/ButtonRow';
import { Icon } from '../components/basics/Icon';
import { GoHome } from '../components/frame/GoHome';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { CardSlice } from '../components/lists/CardSlice';
import { EditList } from '../components/lists/EditList';
import { deleteAction } from '../components/lists/rowActions';
import { SectionHeading } from '../components/lists/SectionHeading';
import { NoScenes } from '../components/stories/NoScenes';
import { NoteDialog } from '../components/stories/NoteDialog';
import { RenameStoryDialog } from '../components/stories/RenameStoryDialog';
import { SceneRow } from '../components/stories/SceneRow';
import { StoryRow } from '../components/stories/StoryRow';
import { SPACE } from '../constants/sizes';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useDeleteScene } from '../hooks/useDeleteScene';
import { useOverlay } from '../hooks/useOverlay';
import { useScenes } from '../hooks/useScenes';
import { TEXT } from '../locales/en';
import { findStory } from '../store/selectors';

// Each edit is saved as it is made, so there is nothing to lose by leaving.
export function StoryEditorScreen() {
  const { id } = useLocalSearchParams();
  const router = useRouter();
  const deleteWithUndo = useDeleteScene();
  const story = useScrapbook(findStory, id);
  const scenes = useScenes(id);
  const [overlay, open] = useOverlay();
  if (!story) return <GoHome />;

  const header = <Header title={TEXT.stories.editorTitle} />;
  const nameCard = (
    <CardSlice>
      <StoryRow
        story={story}
        label={TEXT.actions.renameNamed(story.name)}
        trailing={<Icon name="create-outline" color="quiet" />}
        onPress={() => open(RenameStoryDialog, { story })}
      />
    </CardSlice>
  );

  if (scenes.length === 0) {
    return (
      <Screen header={header} overlay={overlay}>
        <View style={styles.loneCard}>{nameCard}</View>
        <NoScenes storyId={id} />
      </Screen>
    );
  }

  const buttons = [
    {
      title: TEXT.scene.add,
      icon: 'add',
      kind: 'tinted',
      onPress: () => router.navigate(`/story/${id}/add-scenes`),
    },
    { title: TEXT.stories.play, icon: 'play', onPress: () => router.dismissTo(`/story/${id}`) },
  ];

  return (
    <Screen header={header} footer={<ButtonRow buttons={buttons} />} overlay={overlay}>
      <EditList
        collection="scenes"
        records={scenes}
        nameOf={(scene) => scene.code.title}
        header={
          <>
            {nameCard}
            <SectionHeading title={TEXT.scene.heading} />
          </>
        }
        renderRow={(scene, index) => (
          <SceneRow
            scene={scene}
            index={index}
            noteOffer={TEXT.scene.addNote}
            onPress={() => open(NoteDialog, { scene })}
          />
        )}
        actionsFor={(scene) => [deleteAction(scene.code.title, () => deleteWithUndo(scene))]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  loneCard: { paddingTop: 4, paddingHorizontal: SPACE.screen },
});
