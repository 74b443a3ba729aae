import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useVisibleRows, VisibleRowsContext } from '../../contexts/VisibleRowsContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { reorder } from '../../store/changes/reorder';
import { CardSlice } from './CardSlice';
import { EditRow } from './EditRow';
import { useDragging } from './useDragging';
import { useEvenRows } from './useEvenRows';
import { useListProps } from './useListProps';

const OPAQUE_WHEN_LIFTED = { opacity: 1 };

// The records of one `collection`, as `renderRow` draws them. While editing, each also has a drag
// handle and the icon buttons that `actionsFor` describes. It opens at `startId`.
export function EditList({
  collection,
  records,
  startId,
  isEditing = true,
  nameOf,
  renderRow,
  actionsFor,
}) {
  const save = useChange();
  const visibleRows = useVisibleRows();
  const listProps = useListProps(visibleRows);
  const { listRef, rowHeight, getItemLayout } = useEvenRows(records, startId);
  const dragging = useDragging();
  // The list needs the new order the moment a row is dropped, before it has been written.
  const [dropped, setDropped] = useState(null);
  const rows = dropped ?? records;

  async function saveOrder(order, index) {
    const record = order[index];
    const isSaved = await save(reorder, { collection, id: record.id, index });
    setDropped((latest) => (latest === order ? null : latest));
    if (!isSaved) return;
    const announcement = TEXT.lists.moved(nameOf(record), index + 1, order.length);
    AccessibilityInfo.announceForAccessibility(announcement);
  }

  function move({ from, to }) {
    const order = reorderItems(rows, from, to);
    setDropped(order);
    saveOrder(order, to);
  }

  function renderItem({ item, index }) {
    const slice = { index, count: rows.length, style: { height: rowHeight } };
    if (!isEditing) return <CardSlice {...slice}>{renderRow(item, index)}</CardSlice>;
    return (
      <EditRow
        {...slice}
        name={nameOf(item)}
        actions={actionsFor(item)}
        isFingerDown={dragging.isFingerDown}
        onMove={(to) => move({ from: index, to })}
      >
        {renderRow(item, index)}
      </EditRow>
    );
  }

  return (
    <VisibleRowsContext value={visibleRows}>
      <ReorderableList
        {...listProps}
        {...dragging.listProps}
        ref={listRef}
        data={rows}
        // Rows keep stale offsets after a deletion, which shows as a gap. New keys reset them.
        keyExtractor={(record) => `${record.id}/${rows.length}`}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
        // A dragged row is mounted where it started, however far the list has scrolled since.
        windowSize={listProps.windowSize + (dragging.isDragging ? rows.length : 0)}
        onReorder={move}
        cellAnimations={OPAQUE_WHEN_LIFTED}
        shouldUpdateActiveItem
      />
    </VisibleRowsContext>
  );
}
