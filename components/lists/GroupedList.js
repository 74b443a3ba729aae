import { SectionList } from 'react-native';
import { useVisibleRows, VisibleRowsContext } from '../../contexts/VisibleRowsContext';
import { CardSlice } from './CardSlice';
import { SectionHeading } from './SectionHeading';
import { useListProps } from './useListProps';

function renderItem({ item, index, section }) {
  return (
    <CardSlice index={index} count={section.data.length}>
      {section.renderRow(item, index)}
    </CardSlice>
  );
}

function renderHeading({ section }) {
  return (
    <>
      {Boolean(section.title) && <SectionHeading title={section.title} button={section.button} />}
      {section.illustration}
    </>
  );
}

function renderEmptyRow({ section }) {
  const showsEmptyRow = section.emptyRow && section.data.length === 0;
  return showsEmptyRow ? <CardSlice>{section.emptyRow}</CardSlice> : null;
}

// Cards of rows. A section has `data` and `renderRow`, and may have a `key`, a `title`, a `button`
// beside the title, an `illustration` under it and an `emptyRow`.
export function GroupedList({ sections, header }) {
  const visibleRows = useVisibleRows();
  const listProps = useListProps(visibleRows);

  return (
    <VisibleRowsContext value={visibleRows}>
      <SectionList
        sections={sections}
        renderItem={renderItem}
        renderSectionHeader={renderHeading}
        renderSectionFooter={renderEmptyRow}
        stickySectionHeadersEnabled={false}
        ListHeaderComponent={header}
        {...listProps}
      />
    </VisibleRowsContext>
  );
}
