import { StyleSheet, View } from 'react-native';
import { PAPER } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Touchable } from '../basics/Touchable';
import { PageCount } from '../viewer/PageCount';

const MAX_SEGMENTS = 20;

// One segment a scene. A story too long for that gets just two: behind and ahead.
function segmentsOf(index, count) {
  if (count <= MAX_SEGMENTS) {
    return Array.from({ length: count }, (_, position) => ({
      flex: 1,
      isReached: position <= index,
    }));
  }
  return [
    { flex: index + 1, isReached: true },
    { flex: count - index - 1, isReached: false },
  ];
}

export function StoryProgress({ scenes, index, onPress }) {
  const next = scenes[index + 1];
  const caption = next ? TEXT.scene.upNext(next.code.title) : TEXT.scene.last;

  return (
    <Touchable
      label={TEXT.scene.progress(index + 1, scenes.length)}
      accessibilityHint={caption}
      onPress={onPress}
      style={styles.progress}
    >
      <View style={styles.bar}>
        {segmentsOf(index, scenes.length).map(({ flex, isReached }, position) => (
          <View key={position} style={[styles.segment, isReached && styles.reached, { flex }]} />
        ))}
      </View>
      <PageCount index={index} count={scenes.length} icon="chevron-up" caption={caption} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight, padding: 3, borderRadius: RADIUS.badge },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 4, borderRadius: 2, backgroundColor: PAPER.border },
  reached: { backgroundColor: PAPER.accentFill },
});
