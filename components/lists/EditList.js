import { useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';
import { useVisibleRows, VisibleRowsContext } from '../../contexts/VisibleRowsContext';
import { useChange } from '../../hooks/useChange';
import { useListProps } from '../../hooks/useListProps';
import { TEXT } from '../../locales/en';
import { reorder } from '../../store/changes/reorder';
import { EditRow } from './EditRow';

const OPAQUE_WHEN_LIFTED = { opacity: 1 };

// Reorders the records of one `collection`. Each row has a drag handle, what `renderRow` returns,
// and the icon buttons that `actionsFor` describes.
export function EditList({ collection, records, nameOf, renderRow, actionsFor, header }) {
  const save = useChange();
  const visibleRows = useVisibleRows();
  const listProps = useListProps(visibleRows);
  // The list needs the new order the moment a row is dropped, before it has been written.
  const [dropped, setDropped] = useState(null);
  const rows = dropped ?? records;
  // Left to itself, the list also takes sideways swipes, and with them the way back.
  const verticalPan = useMemo(
    () => Gesture.Pan().activeOffsetY([-4, 4]).failOffsetX([-20, 20]),
    [],
  );

  async function saveOrder(order, index) {
    const record = order[index];
    const isSaved = await save(reorder, { collection, id: record.id, index });
    setDropped((latest) => (latest === order ? null : latest));
    if (!isSaved) return;
    const news = TEXT.lists.moved(nameOf(record), index + 1, order.length);
    AccessibilityInfo.announceForAccessibility(news);
  }

  function move({ from, to }) {
    const order = reorderItems(rows, from, to);
    setDropped(order);
    saveOrder(order, to);
  }

  return (
    <VisibleRowsContext value={visibleRows}>
      <ReorderableList
        data={rows}
        // Rows keep stale offsets after a deletion, which shows as a gap. New keys reset them.
        keyExtractor={(record) => `${record.id}/${rows.length}`}
        renderItem={({ item, index }) => (
          <EditRow
            name={nameOf(item)}
            index={index}
            count={rows.length}
            actions={actionsFor(item)}
            onMove={(to) => move({ from: index, to })}
          >
            {renderRow(item, index)}
          </EditRow>
        )}
        onReorder={move}
        panGesture={verticalPan}
        cellAnimations={OPAQUE_WHEN_LIFTED}
        shouldUpdateActiveItem
        ListHeaderComponent={header}
        {...listProps}
      />
    </VisibleRowsContext>
  );
}
