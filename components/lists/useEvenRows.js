import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { SPACE } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { byId } from '../../store/lists';

// Two lines of title and one of detail.
const TEXT_HEIGHT = 2 * TYPE.body.lineHeight + TYPE.detail.lineHeight;
const ROWS_ABOVE = 1.5;
const LAYOUT_MS = 50;

// Gives a list rows of one height, so that it can go straight to one that it has never mounted:
// to `startId` on opening, and to any row that is added.
export function useEvenRows(rows, startId) {
  const listRef = useRef(null);
  const isFocused = useIsFocused();
  const rowHeight = Math.ceil(TEXT_HEIGHT * Math.max(1, useFontScale())) + SPACE.parts;
  const seenRowsRef = useRef(null);

  useEffect(() => {
    if (!isFocused) return;
    const seen = seenRowsRef.current;
    const index = rows.findIndex(({ id }) => (seen ? !byId(seen).has(id) : id === startId));

    const timer = setTimeout(() => {
      seenRowsRef.current = rows;
      const offset = Math.max(0, (index - ROWS_ABOVE) * rowHeight);
      if (index >= 0) listRef.current.scrollToOffset({ offset, animated: false });
    }, LAYOUT_MS);
    return () => clearTimeout(timer);
  }, [isFocused, rows, rowHeight, startId]);

  const getItemLayout = (data, index) => ({ index, length: rowHeight, offset: index * rowHeight });
  return { listRef, rowHeight, getItemLayout };
}
