import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitDrawing, squeezeDrawing } from '../../codes/fitDrawing';
import { formatLabel } from '../../codes/formats';
import { PAPER } from '../../constants/colors';
import { SPACE } from '../../constants/sizes';
import { PaletteContext } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { CodeImage } from './CodeImage';
import { DrawingSpinner } from './DrawingSpinner';

const MAX_WIDTH = 340;
const MARGIN = SPACE.tight;

// A drawing on a white card, which gives up height when the keyboard needs it.
export function CodePreview({ code, drawing, height, isStale }) {
  const window = useWindowDimensions();
  const [givenHeight, setGivenHeight] = useState(height);
  const space = {
    width: Math.min(MAX_WIDTH, window.width - 2 * (SPACE.screen + MARGIN)),
    height: Math.max(MARGIN, givenHeight - 2 * MARGIN),
  };
  const fit =
    drawing &&
    (fitDrawing(drawing, space, { pixelRatio: window.scale, mayTurn: false }) ??
      squeezeDrawing(drawing, space));

  return (
    <PaletteContext value={PAPER}>
      <Card
        accessibilityIgnoresInvertColors
        onLayout={({ nativeEvent }) => setGivenHeight(nativeEvent.layout.height)}
        style={[styles.card, { height }]}
      >
        {drawing ? (
          <View
            accessible
            role="img"
            aria-label={TEXT.code.label(TEXT.code.preview, formatLabel(code))}
            style={isStale && styles.stale}
          >
            <CodeImage drawing={drawing} {...fit} />
          </View>
        ) : (
          <DrawingSpinner />
        )}
      </Card>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, alignItems: 'center', justifyContent: 'center' },
  stale: { opacity: 0.3 },
});
