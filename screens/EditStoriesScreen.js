import { useRouter } from 'expo-router';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { EditList } from '../components/lists/EditList';
import { deleteAction, renameAction } from '../components/lists/rowActions';
import { NewStoryDialog } from '../components/stories/NewStoryDialog';
import { RenameStoryDialog } from '../components/stories/RenameStoryDialog';
import { StoryRow } from '../components/stories/StoryRow';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useChange } from '../hooks/useChange';
import { useConfirm } from '../hooks/useConfirm';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { deleteStory } from '../store/changes/stories';
import { allStories } from '../store/selectors';

export function EditStoriesScreen() {
  const router = useRouter();
  const save = useChange();
  const { confirmDelete } = useConfirm();
  const stories = useScrapbook(allStories);
  const overlay = useOverlay();

  async function askToDelete({ id, name }) {
    if (await confirmDelete(TEXT.actions.confirmDelete(name), TEXT.stories.deleteMessage))
      save(deleteStory, { id });
  }

  const newButton = (
    <Button
      kind="tinted"
      icon="add"
      title={TEXT.stories.newTitle}
      onPress={() => overlay.open(NewStoryDialog)}
    />
  );

  return (
    <Screen header={<Header title={TEXT.stories.editTitle} />} footer={newButton} overlay={overlay}>
      {stories.length === 0 ? (
        <EmptyState icon="map-outline" title={TEXT.stories.none} hint={TEXT.stories.noneHint} />
      ) : (
        <EditList
          collection="stories"
          records={stories}
          nameOf={(story) => story.name}
          renderRow={(story) => (
            <StoryRow
              story={story}
              leading={null}
              detailColor="accent"
              onPress={() => router.navigate(`/story/${story.id}/edit`)}
            />
          )}
          actionsFor={(story) => [
            renameAction(story.name, () => overlay.open(RenameStoryDialog, { story })),
            deleteAction(story.name, () => askToDelete(story)),
          ]}
        />
      )}
    </Screen>
  );
}
