import { Children, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const SWIPE_DISTANCE = 48;

// Takes react-native-pager-view's props, and is dragged with a mouse or a finger.
export function PagerStandIn({ ref, initialPage, style, onLayout, children, ...handlers }) {
  const [position, setPosition] = useState(initialPage);
  const [drag, setDrag] = useState(null);
  const [glides, setGlides] = useState(false);
  const last = Children.count(children) - 1;

  function select(target, isAnimated) {
    setGlides(isAnimated);
    setPosition(target);
    handlers.onPageSelected({ nativeEvent: { position: target } });
  }

  function release() {
    if (!drag) return;
    const step = Math.abs(drag.distance) > SWIPE_DISTANCE ? -Math.sign(drag.distance) : 0;
    setDrag(null);
    select(Math.max(0, Math.min(last, position + step)), true);
  }

  useImperativeHandle(ref, () => ({ setPageWithoutAnimation: (target) => select(target, false) }));

  return (
    <View style={style} onLayout={onLayout}>
      <div
        className="pager"
        onPointerDown={({ clientX }) => setDrag({ start: clientX, distance: 0 })}
        onPointerMove={({ clientX }) =>
          drag && setDrag({ ...drag, distance: clientX - drag.start })
        }
        onPointerUp={release}
        onPointerLeave={release}
      >
        <div
          className={glides && !drag ? 'track glides' : 'track'}
          style={{ left: `calc(${-100 * position}% + ${drag?.distance ?? 0}px)` }}
          onTransitionEnd={() =>
            handlers.onPageScrollStateChanged({ nativeEvent: { pageScrollState: 'idle' } })
          }
        >
          {children}
        </div>
      </div>
    </View>
  );
}
