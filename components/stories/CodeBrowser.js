import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { searchCodes } from '../../store/search';
import { codesIn, wholeScrapbook } from '../../store/selectors';
import { EmptyState } from '../basics/EmptyState';
import { SearchBar } from '../forms/SearchBar';
import { GroupedList } from '../lists/GroupedList';

// Every saved code under its category, or those that a search leaves. `buttonFor` describes a
// button for a category's heading, given the codes under it.
export function CodeBrowser({ renderRow, buttonFor }) {
  const scrapbook = useScrapbook(wholeScrapbook);
  const [query, setQuery] = useState('');
  const searched = useDeferredValue(query).trim();
  const shown = searched ? { codes: searchCodes(scrapbook, searched) } : scrapbook;

  const sections = scrapbook.categories
    .map(({ id, name }) => ({ key: id, title: name, data: codesIn(shown, id), renderRow }))
    .filter(({ data }) => data.length > 0)
    .map((section) => ({ ...section, button: buttonFor?.(section.title, section.data) }));

  return (
    <>
      <SearchBar value={query} onChange={setQuery} style={styles.search} />
      {sections.length > 0 ? (
        <GroupedList sections={sections} />
      ) : (
        <EmptyState icon="search-outline" title={TEXT.search.none} hint={TEXT.search.noneHint} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: SPACE.screen },
});
