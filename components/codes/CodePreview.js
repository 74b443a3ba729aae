import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitDrawing, squeezeDrawing } from '../../codes/fitDrawing';
import { formatLabel } from '../../codes/formats';
import { PAPER } from '../../constants/colors';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { PaletteContext } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { CodeImage } from './CodeImage';
import { DrawingSpinner } from './DrawingSpinner';
import { PreviewCard } from './PreviewCard';

const MAX_WIDTH = 340;
const MARGIN = SPACE.tight;

export function CodePreview({ code, drawing, isStale }) {
  const window = useWindowDimensions();
  const [height, setHeight] = useState(HEIGHT.preview);
  const space = {
    width: Math.min(MAX_WIDTH, window.width - 2 * (SPACE.screen + MARGIN)),
    height: Math.max(MARGIN, height - 2 * MARGIN),
  };
  const fit =
    drawing &&
    (fitDrawing(drawing, space, { pixelRatio: window.scale, mayTurn: false }) ??
      squeezeDrawing(drawing, space));

  return (
    <PaletteContext value={PAPER}>
      <PreviewCard
        accessibilityIgnoresInvertColors
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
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
      </PreviewCard>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  stale: { opacity: 0.3 },
});
