import { useRouter } from 'expo-router';
import { CategoryNameDialog } from '../components/categories/CategoryNameDialog';
import { CategoryRow } from '../components/categories/CategoryRow';
import { Screen } from '../components/frame/Screen';
import { FirstCodeCard } from '../components/home/FirstCodeCard';
import { HomeHeader } from '../components/home/HomeHeader';
import { PinnedGrid } from '../components/home/PinnedGrid';
import { QuickScanCard } from '../components/home/QuickScanCard';
import { RecoveryNotice } from '../components/home/RecoveryNotice';
import { AddMenu } from '../components/importing/AddMenu';
import { CreateRow } from '../components/lists/CreateRow';
import { GroupedList } from '../components/lists/GroupedList';
import { CHEVRON } from '../components/lists/Row';
import { NewStoryDialog } from '../components/stories/NewStoryDialog';
import { StoryMenu } from '../components/stories/StoryMenu';
import { StoryRow } from '../components/stories/StoryRow';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { allCategories, allStories } from '../store/selectors';

export function HomeScreen() {
  const router = useRouter();
  const stories = useScrapbook(allStories);
  const categories = useScrapbook(allCategories);
  // Codes that could not be read are not "no codes yet".
  const isNew = useScrapbook(
    ({ codes, appState }) => codes.length === 0 && !appState.unreadableCount,
  );
  const overlay = useOverlay();

  const goTo = (route) => () => router.navigate(route);
  const onNewStory = () => overlay.open(NewStoryDialog);
  const onNewCategory = () => overlay.open(CategoryNameDialog);
  const editButton = (label, route) => ({ title: TEXT.actions.edit, label, onPress: goTo(route) });

  const sections = [
    {
      key: 'stories',
      title: TEXT.stories.heading,
      button: editButton(TEXT.stories.editTitle, '/edit-stories'),
      data: stories,
      renderRow: (story) => (
        <StoryRow
          story={story}
          trailing={CHEVRON}
          onPress={goTo(`/story/${story.id}`)}
          onLongPress={() => overlay.open(StoryMenu, { story })}
        />
      ),
      emptyRow: <CreateRow title={TEXT.stories.createFirst} onPress={onNewStory} />,
    },
    {
      key: 'categories',
      title: TEXT.categories.heading,
      button: editButton(TEXT.categories.editTitle, '/edit-categories'),
      data: categories,
      renderRow: (category) => (
        <CategoryRow
          category={category}
          trailing={CHEVRON}
          onPress={goTo(`/category/${category.id}`)}
        />
      ),
      emptyRow: <CreateRow title={TEXT.categories.createFirst} onPress={onNewCategory} />,
    },
  ];

  const moreChoices = [
    {
      title: TEXT.categories.newTitle,
      detail: TEXT.home.categoryHint,
      icon: 'folder-outline',
      onPress: onNewCategory,
    },
    {
      title: TEXT.stories.newTitle,
      detail: TEXT.home.storyHint,
      icon: 'map-outline',
      onPress: onNewStory,
    },
  ];
  const header = (
    <HomeHeader
      onSettings={goTo('/settings')}
      onSearch={goTo('/search')}
      onAdd={() => overlay.open(AddMenu, { moreChoices })}
    />
  );
  const shortcuts = (
    <>
      <RecoveryNotice />
      <QuickScanCard onPress={goTo('/quick-scan')} />
      {isNew ? <FirstCodeCard /> : <PinnedGrid open={overlay.open} />}
    </>
  );

  return (
    <Screen header={header} overlay={overlay}>
      <GroupedList header={shortcuts} sections={sections} />
    </Screen>
  );
}
