import {
  Children,
  cloneElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

const PAGE_SIZE = { width: 390, height: 630 };

// The real pager wraps and restyles every child on each render, which the benchmark must pay for.
function wrapPage(child) {
  const style = [child.props.style, StyleSheet.absoluteFill];
  return <View>{cloneElement(child, { style })}</View>;
}

// Like the real pager, it mounts every child, reads `initialPage` once, reports each page that it
// arrives on and stops at both ends.
export function FakePager({ ref, initialPage, children, ...handlers }) {
  const [position, setPosition] = useState(initialPage);

  function select(target) {
    setPosition(target);
    handlers.onPageSelected({ nativeEvent: { position: target } });
  }

  function onSwipe(step) {
    const target = position + step;
    if (target >= 0 && target < Children.count(children)) select(target);
  }

  const onSettle = () =>
    handlers.onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'idle' } });

  const appear = useEffectEvent(() => {
    handlers.onLayout({ nativeEvent: { layout: PAGE_SIZE } });
    handlers.onPageSelected({ nativeEvent: { position } });
  });

  useEffect(() => appear(), []);
  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: select }));

  return (
    <View testID="pager" position={position} onSwipe={onSwipe} onSettle={onSettle}>
      {Children.map(children, wrapPage)}
    </View>
  );
}
