import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { RevealFieldContext } from '../../contexts/RevealFieldContext';

// Keeps the focused field in view, also when the keyboard then takes part of the room.
export function ScrollingForm({ children }) {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const offsetRef = useRef(0);
  const [field, setField] = useState(null);
  const [viewHeight, setViewHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (contentHeight <= viewHeight) return;
    field?.measureLayout(contentRef.current, (left, top, width, height) => {
      const offset = Math.min(top, top + height + SPACE.tight - viewHeight);
      if (offset > offsetRef.current) scrollRef.current?.scrollTo({ y: offset });
    });
  }, [field, viewHeight, contentHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => (offsetRef.current = nativeEvent.contentOffset.y)}
      onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}
      onContentSizeChange={(width, height) => setContentHeight(height)}
      contentContainerStyle={styles.grows}
    >
      <View ref={contentRef} collapsable={false} style={[styles.grows, styles.content]}>
        <RevealFieldContext value={setField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  grows: { flexGrow: 1 },
  content: { gap: SPACE.parts, paddingHorizontal: SPACE.screen, paddingVertical: 4 },
});
