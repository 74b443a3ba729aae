import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDrawing } from '../../hooks/useDrawing';
import { usePagerWindow } from '../../hooks/usePagerWindow';
import { CodePage } from './CodePage';
import { ControlledPager } from './ControlledPager';

export function CodePager({ pages, index, isSmall, onIndexChange }) {
  const { start, windowPages, settle } = usePagerWindow(pages, index);
  const [size, setSize] = useState(null);
  const position = index - start;

  return (
    <ControlledPager
      // The pager cannot be trusted to keep its place when its children change.
      key={windowPages.map((page) => page.id).join()}
      position={position}
      onPositionChange={(swipedTo) => onIndexChange(start + swipedTo)}
      onSettle={settle}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {windowPages.map((page, place) => (
        <View
          key={page.id}
          collapsable={false}
          aria-hidden={place !== position}
          style={styles.slot}
        >
          {size && Math.abs(place - position) <= 1 && (
            <DrawnPage page={page} isCurrent={place === position} size={size} isSmall={isSmall} />
          )}
        </View>
      ))}
    </ControlledPager>
  );
}

// Kept apart from CodePage, so that becoming current does not render a drawn page again.
function DrawnPage({ page, isCurrent, ...props }) {
  const drawing = useDrawing(page.code, isCurrent ? 'now' : 'ahead');
  return <CodePage code={page.code} note={page.note} drawing={drawing} {...props} />;
}

const styles = StyleSheet.create({
  slot: { width: '100%', height: '100%' },
});
