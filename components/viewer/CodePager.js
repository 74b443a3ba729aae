import { useLayoutEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useRedraw } from '../../hooks/useRedraw';
import { CodePage } from './CodePage';
import { ControlledPager } from './ControlledPager';

// The pager gets a slot for every page, and only the current one and its neighbours are filled.
// Slots follow a store, so that a swipe renders those three however many there are.
export function CodePager({ pages, index, onIndexChange, display, onDisplayChange }) {
  const [store] = useState(() => createStore(() => ({ size: null, isSettled: true })));
  // The pager cannot be trusted to stay on its page when its children change.
  const order = useMemo(() => pages.map((page) => page.id).join(), [pages]);
  const slots = useMemo(
    () =>
      pages.map((page, position) => (
        <Slot key={page.id} store={store} page={page} position={position} />
      )),
    [pages, store],
  );

  useLayoutEffect(() => {
    store.setState({ index, display, onDisplayChange });
  }, [store, index, display, onDisplayChange]);

  return (
    <ControlledPager
      key={order}
      position={index}
      onPositionChange={onIndexChange}
      onSettledChange={(isSettled) => store.setState({ isSettled })}
      onResize={(size) => store.setState({ size })}
    >
      {slots}
    </ControlledPager>
  );
}

function Slot({ store, page, position, style }) {
  const state = useStore(store, (all) => (Math.abs(all.index - position) <= 1 ? all : null));
  if (!state?.size) return null;
  return <FilledSlot {...state} page={page} isCurrent={state.index === position} style={style} />;
}

function FilledSlot({ page, isCurrent, isSettled, size, display, onDisplayChange, style }) {
  const whenNeighbour = isSettled ? 'ahead' : 'never';
  const redraw = useRedraw(page.code, isCurrent ? 'now' : whenNeighbour);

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
