import { memo, useDeferredValue, useState } from 'react';
import { formatLabel } from '../codes/formats';
import { EmptyState } from '../components/basics/EmptyState';
import { CodeRow } from '../components/codes/CodeRow';
import { SearchBar } from '../components/forms/SearchBar';
import { Screen } from '../components/frame/Screen';
import { GroupedList } from '../components/lists/GroupedList';
import { useScrapbook } from '../contexts/ScrapbookContext';
import { TEXT } from '../locales/en';
import { searchCodes } from '../store/search';
import { findCategory, wholeScrapbook } from '../store/selectors';

export function SearchScreen() {
  const [query, setQuery] = useState('');
  // Typing comes first; the results may trail it by a moment.
  const searched = useDeferredValue(query);

  return (
    <Screen header={<SearchBar value={query} onChange={setQuery} />}>
      <Results query={searched} />
    </Screen>
  );
}

const Results = memo(function Results({ query }) {
  const scrapbook = useScrapbook(wholeScrapbook);
  const { prompt, promptHint, none, noneHint, place } = TEXT.search;
  if (!query.trim()) return <EmptyState icon="search-outline" title={prompt} hint={promptHint} />;

  const codes = searchCodes(scrapbook, query);
  if (codes.length === 0) return <EmptyState icon="search-outline" title={none} hint={noneHint} />;

  function renderRow(code) {
    const category = findCategory(scrapbook, code.categoryId);
    return <CodeRow code={code} detail={place(category.name, formatLabel(code))} />;
  }

  return <GroupedList sections={[{ title: TEXT.codes(codes.length), data: codes, renderRow }]} />;
});
