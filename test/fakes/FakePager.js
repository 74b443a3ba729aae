import {
  Children,
  cloneElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// What the app's header and footer take.
const CHROME_HEIGHT = 132;
const REPORT_MS = 200;

// The real pager wraps and restyles every child on each render, which the benchmark must pay for.
function wrapPage(child) {
  const style = [child.props.style, StyleSheet.absoluteFill];
  return <View>{cloneElement(child, { style })}</View>;
}

export function FakePager({ children, ...props }) {
  return <NativePager {...props}>{Children.map(children, wrapPage)}</NativePager>;
}

// Like the real pager, it mounts every child, reads `initialPage` once and stops at both ends. It
// reports each page that it arrives on, and takes a moment to report one that it was sent to.
function NativePager({ ref, initialPage, children, ...handlers }) {
  const [position, setPosition] = useState(initialPage);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const pageHeight = height - top - bottom - CHROME_HEIGHT;

  const report = (page) => handlers.onPageSelected({ nativeEvent: { position: page } });
  const reportState = (pageScrollState) =>
    handlers.onPageScrollStateChanged({ nativeEvent: { pageScrollState } });

  function onSwipe(step) {
    const target = position + step;
    reportState('dragging');
    if (target < 0 || target >= children.length) return;
    setPosition(target);
    report(target);
  }

  const layOut = useEffectEvent((layout) => handlers.onLayout({ nativeEvent: { layout } }));
  const appear = useEffectEvent(() => report(position));
  useEffect(() => layOut({ width, height: pageHeight }), [width, pageHeight]);
  useEffect(() => appear(), []);

  useImperativeHandle(ref, () => ({
    setPageWithoutAnimation(target) {
      setPosition(target);
      setTimeout(() => report(target), REPORT_MS);
    },
  }));

  return (
    <View testID="pager" position={position} onSwipe={onSwipe} onSettle={() => reportState('idle')}>
      {children}
    </View>
  );
}
