import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';

// The phone's pager reads `initialPage` once. This one follows `position`.
export function ControlledPager({ position, onPositionChange, onSettle, onLayout, children }) {
  const { Pager } = useDevice();
  const [initialPage] = useState(position);
  const pagerRef = useRef(null);
  const shownRef = useRef(position);

  useEffect(() => {
    if (shownRef.current === position) return;
    shownRef.current = position;
    pagerRef.current.setPageWithoutAnimation(position);
  }, [position]);

  // The pager also reports the page that it starts on, and each one that it is sent to.
  function onPageSelected({ nativeEvent }) {
    if (nativeEvent.position === shownRef.current) return;
    shownRef.current = nativeEvent.position;
    onPositionChange(nativeEvent.position);
  }

  function onPageScrollStateChanged({ nativeEvent }) {
    if (nativeEvent.pageScrollState === 'idle') onSettle();
  }

  return (
    <Pager
      ref={pagerRef}
      initialPage={initialPage}
      onPageSelected={onPageSelected}
      onPageScrollStateChanged={onPageScrollStateChanged}
      onLayout={onLayout}
      style={styles.pager}
    >
      {children}
    </Pager>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
});
