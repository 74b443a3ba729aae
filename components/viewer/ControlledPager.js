import { memo, useCallback, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

// Each render of the pager clones all its children, so it renders only when they change.
const MemoizedPager = memo(function MemoizedPager(props) {
  const { Pager } = useDevice();
  return <Pager style={styles.pager} {...props} />;
});

// The phone's pager reads `initialPage` once. This one follows `position`.
export function ControlledPager({ position, children, ...handlers }) {
  const [initialPage] = useState(position);
  const pagerRef = useRef(null);
  const shownRef = useRef(position);
  // The pager also reports each page that it is sent to, and may do so after the next tap.
  const sentToRef = useRef(new Set());
  const handlersRef = useRef(handlers);

  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });

  useLayoutEffect(() => {
    if (shownRef.current === position) return;
    shownRef.current = position;
    sentToRef.current.add(position);
    pagerRef.current.setPageWithoutAnimation(position);
  }, [position]);

  // One that goes in mid-swipe never reports that it has settled.
  useEffect(() => () => handlersRef.current.onSettledChange(true), []);

  const onPageSelected = useCallback(({ nativeEvent: { position: selected } }) => {
    if (sentToRef.current.delete(selected) || selected === shownRef.current) return;
    shownRef.current = selected;
    handlersRef.current.onPositionChange(selected);
  }, []);

  const onPageScrollStateChanged = useCallback(({ nativeEvent: { pageScrollState } }) => {
    if (pageScrollState === 'dragging') sentToRef.current.clear();
    handlersRef.current.onSettledChange(pageScrollState === 'idle');
  }, []);

  const onLayout = useCallback(
    ({ nativeEvent }) => handlersRef.current.onResize(nativeEvent.layout),
    [],
  );

  return (
    <MemoizedPager
      ref={pagerRef}
      initialPage={initialPage}
      onPageSelected={onPageSelected}
      onPageScrollStateChanged={onPageScrollStateChanged}
      onLayout={onLayout}
    >
      {children}
    </MemoizedPager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
