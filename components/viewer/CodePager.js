import { createContext, use, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useRedraw } from '../../hooks/useRedraw';
import { CodePage } from './CodePage';
import { ControlledPager } from './ControlledPager';
import { useSlotRange } from './useSlotRange';

// Slots get what changes through this, so that a swipe leaves the pager's children as they are.
const SlotContext = createContext(null);

// The pager gets an empty slot for each page, and the current one and its neighbours are filled.
export function CodePager({ pages, index, onIndexChange, display, onDisplayChange }) {
  const [size, setSize] = useState(null);
  const [isSettled, setSettled] = useState(true);
  const { start, end } = useSlotRange(pages.length, index, isSettled);
  const slots = useMemo(
    () =>
      pages
        .slice(start, end)
        .map((page, offset) => <Slot key={page.id} page={page} position={start + offset} />),
    [pages, start, end],
  );
  // The pager cannot be trusted to stay on its page when its children change.
  const order = useMemo(() => slots.map(({ key }) => key).join(), [slots]);
  // The first page then mounts with its drawing, as soon as the pager has a size.
  useRedraw(pages[index].code, 'now');

  return (
    <SlotContext value={{ index, isSettled, size, display, onDisplayChange }}>
      <ControlledPager
        key={order}
        position={index - start}
        onPositionChange={(position) => onIndexChange(start + position)}
        onSettledChange={setSettled}
        onResize={setSize}
      >
        {slots}
      </ControlledPager>
    </SlotContext>
  );
}

function Slot({ page, position, style }) {
  const shared = use(SlotContext);
  if (!shared.size || Math.abs(shared.index - position) > 1) return null;
  return <FilledSlot {...shared} page={page} isCurrent={shared.index === position} style={style} />;
}

// Kept apart from CodePage, so that becoming current does not render a drawn page again.
function FilledSlot({ page, isCurrent, isSettled, size, display, onDisplayChange, style }) {
  const redraw = useRedraw(page.code, isSettled && !isCurrent ? 'ahead' : 'never');
  if (!isCurrent && redraw.status === 'waiting') return null;

  return (
    <View aria-hidden={!isCurrent} collapsable={false} style={style}>
      <CodePage
        page={page}
        redraw={redraw}
        size={size}
        display={display}
        onDisplayChange={onDisplayChange}
      />
    </View>
  );
}
