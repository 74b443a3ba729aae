import { useIsFocused } from 'expo-router';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { byteCount } from '../../codes/content';
import { squeezeDrawing } from '../../codes/fitDrawing';
import { PAPER } from '../../constants/colors';
import { RADIUS } from '../../constants/sizes';
import { PaletteContext, useInverseColors } from '../../contexts/PaletteContext';
import { useIsRowVisible } from '../../contexts/VisibleRowsContext';
import { useRedraw } from '../../hooks/useRedraw';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { tintOf } from '../basics/tintOf';
import { CodeImage } from './CodeImage';
import { formatIcon } from './icons';

const SPACE_INSIDE = { width: 38, height: 38 };
// Past either of these, a thumbnail is a grey smudge.
const MAX_BYTES = 160;
const MAX_MODULES = 220;

export const CodeThumbnail = memo(function CodeThumbnail({ code, rowId = code.id }) {
  const isVisible = useIsRowVisible(rowId);
  const isFocused = useIsFocused();
  const isSparse = byteCount(code) <= MAX_BYTES;
  const { drawing } = useRedraw(code, isSparse && isVisible && isFocused ? 'ahead' : 'never');
  // The other theme's text colour stands out from both the white inside and the card around it.
  const borderColor = useInverseColors()[tintOf(code)];

  return (
    <PaletteContext value={PAPER}>
      <Card accessibilityIgnoresInvertColors style={[styles.tile, { borderColor }]}>
        {isSparse && drawing && drawing.width <= MAX_MODULES ? (
          <CodeImage drawing={drawing} {...squeezeDrawing(drawing, SPACE_INSIDE)} />
        ) : (
          <Icon name={formatIcon(code)} color="quiet" />
        )}
      </Card>
    </PaletteContext>
  );
});

const styles = StyleSheet.create({
  tile: {
    width: 48,
    height: 48,
    borderWidth: 3,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
});
