import { useRouter } from 'expo-router';
import { Button } from '../components/basics/Button';
import { EmptyState } from '../components/basics/EmptyState';
import { Header } from '../components/frame/Header';
import { Screen } from '../components/frame/Screen';
import { EditList } from '../components/lists/EditList';
import { deleteAction, renameAction } from '../components/lists/rowActions';
import { NewStoryDialog } from '../components/stories/NewStoryDialog';
import { StoryMenu } from '../components/stories/StoryMenu';
import { StoryRow } from '../components/stories/StoryRow';
import { useStoryActions } from '../components/stories/useStoryActions';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { allStories } from '../store/selectors';

export function EditStoriesScreen() {
  const router = useRouter();
  const stories = useScrapbook(allStories);
  const overlay = useOverlay();
  const actions = useStoryActions(overlay.open);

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
              onLongPress={() => overlay.open(StoryMenu, { story })}
            />
          )}
          actionsFor={(story) => [
            renameAction(story.name, () => actions.rename(story)),
            deleteAction(story.name, () => actions.askToDelete(story)),
          ]}
        />
      )}
    </Screen>
  );
}
