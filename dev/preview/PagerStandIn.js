import { Children, cloneElement, useImperativeHandle, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const SWIPE_DISTANCE = 48;
const TAP_SLOP = 10;

const wrapPage = (child) => (
  <div className="page">{cloneElement(child, { style: StyleSheet.absoluteFill })}</div>
);

// Takes react-native-pager-view's props, and is dragged with a mouse or a finger.
export function PagerStandIn({ ref, initialPage, style, onLayout, children, ...handlers }) {
  const [position, setPosition] = useState(initialPage);
  const [distance, setDistance] = useState(0);
  const [glides, setGlides] = useState(false);
  const touchRef = useRef(null);
  const pages = useMemo(() => Children.map(children, wrapPage), [children]);

  const reportState = (pageScrollState) =>
    handlers.onPageScrollStateChanged({ nativeEvent: { pageScrollState } });

  function select(target, isAnimated) {
    setGlides(isAnimated);
    setPosition(target);
    handlers.onPageSelected({ nativeEvent: { position: target } });
    if (!isAnimated) reportState('idle');
  }

  function follow({ clientX }) {
    const touch = touchRef.current;
    if (!touch?.isDown) return;
    touch.distance = clientX - touch.start;
    if (!touch.isDrag && Math.abs(touch.distance) > TAP_SLOP) {
      touch.isDrag = true;
      setGlides(false);
      reportState('dragging');
    }
    if (touch.isDrag) setDistance(touch.distance);
  }

  function release() {
    const touch = touchRef.current;
    if (!touch?.isDown) return;
    touch.isDown = false;
    if (!touch.isDrag) return;

    const step = Math.abs(touch.distance) > SWIPE_DISTANCE ? -Math.sign(touch.distance) : 0;
    setDistance(0);
    select(Math.max(0, Math.min(pages.length - 1, position + step)), true);
  }

  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: (target) => select(target, false) }));

  return (
    <View style={style} onLayout={onLayout}>
      <div
        className="pager"
        onPointerDown={({ clientX }) => (touchRef.current = { isDown: true, start: clientX })}
        onPointerMove={follow}
        onPointerUp={release}
        onPointerLeave={release}
        // On a phone, a drag cancels the press under it.
        onClickCapture={(event) => touchRef.current?.isDrag && event.stopPropagation()}
      >
        <div
          className={glides ? 'track glides' : 'track'}
          style={{ left: `calc(${-100 * position}% + ${distance}px)` }}
          onTransitionEnd={() => reportState('idle')}
        >
          {pages}
        </div>
      </div>
    </View>
  );
}
