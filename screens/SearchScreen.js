import { useRouter } from 'expo-router';
import { memo, useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { kindAndFormat } from '../codes/meaning/meaningOf';
import { EmptyState } from '../components/basics/EmptyState';
import { CodeMenu } from '../components/codes/CodeMenu';
import { CodeRow } from '../components/codes/CodeRow';
import { SearchBar } from '../components/forms/SearchBar';
import { BackButton } from '../components/frame/BackButton';
import { Screen } from '../components/frame/Screen';
import { GroupedList } from '../components/lists/GroupedList';
import { CHEVRON } from '../components/lists/Row';
import { StoryRow } from '../components/stories/StoryRow';
import { SPACE } from '../constants/sizes';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { useOverlay } from '../hooks/useOverlay';
import { TEXT } from '../locales/en';
import { searchCodes, searchStories } from '../store/search';
import { findCategory, wholeScrapbook } from '../store/selectors';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  const overlay = useOverlay();
  // Typing comes first; the results may trail it by a moment.
  const searched = useDeferredValue(query);

  const header = (
    <View style={styles.header}>
      <BackButton />
      <SearchBar value={query} onChange={setQuery} autoFocus style={styles.search} />
    </View>
  );
  return (
    <Screen header={header} overlay={overlay}>
      <Results query={searched} open={overlay.open} />
    </Screen>
  );
}

const Results = memo(function Results({ query, open }) {
  const router = useRouter();
  const scrapbook = useScrapbook(wholeScrapbook);
  const { prompt, promptHint, none, noneHint } = TEXT.search;
  if (!query.trim()) return <EmptyState icon="search-outline" title={prompt} hint={promptHint} />;

  const stories = searchStories(scrapbook, query);
  const codes = searchCodes(scrapbook, query);
  const renderStory = (story) => (
    <StoryRow
      story={story}
      trailing={CHEVRON}
      onPress={() => router.navigate(`/story/${story.id}`)}
    />
  );
  const renderCode = (code) => (
    <CodeRow
      code={code}
      detail={TEXT.joined(findCategory(scrapbook, code.categoryId).name, kindAndFormat(code))}
      onLongPress={() => open(CodeMenu, { code })}
    />
  );

  const sections = [
    { key: 'stories', title: TEXT.stories.heading, data: stories, renderRow: renderStory },
    { key: 'codes', title: TEXT.codes(codes.length), data: codes, renderRow: renderCode },
  ].filter(({ data }) => data.length > 0);
  if (sections.length === 0) {
    return <EmptyState icon="search-outline" title={none} hint={noneHint} />;
  }
  return <GroupedList sections={sections} />;
});

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', padding: 6, paddingRight: SPACE.screen },
  search: { flex: 1 },
});
