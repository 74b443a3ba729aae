import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Icon } from './Icon';

const SLACK = 8;

// A scroll view that shows an arrow for as long as there is more below.
export function ScrollWithCue({ contentContainerStyle, children }) {
  const colors = useColors();
  const metricsRef = useRef({ viewHeight: Infinity, contentHeight: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function update(metrics) {
    const { viewHeight, contentHeight, offset } = Object.assign(metricsRef.current, metrics);
    setHasMore(offset + viewHeight < contentHeight - SLACK);
  }

  return (
    <View style={styles.fill}>
      <ScrollView
        alwaysBounceVertical={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => update({ viewHeight: nativeEvent.layout.height })}
        onContentSizeChange={(width, contentHeight) => update({ contentHeight })}
        onScroll={({ nativeEvent }) => update({ offset: nativeEvent.contentOffset.y })}
        contentContainerStyle={contentContainerStyle}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View
          aria-label={TEXT.lists.scrollForMore}
          style={[styles.cue, { backgroundColor: colors.text }]}
        >
          <Icon name="arrow-down" size={16} color="page" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  cue: {
    position: 'absolute',
    // In the margin, where it covers no text.
    right: 6,
    bottom: 2,
    padding: 4,
    borderRadius: RADIUS.round,
    pointerEvents: 'none',
  },
});
