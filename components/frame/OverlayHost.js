import { StyleSheet, View } from 'react-native';
import { SCRIM } from '../../constants/colors';
import { ClosingContext } from '../../contexts/OverlayContext';
import { Fade } from './Fade';

// Draws what `useOverlay` holds. The scrim stays when one sheet leads to the next.
export function OverlayHost({ overlay }) {
  const { id, Component, props, close, isClosing } = overlay.current;

  return (
    <ClosingContext value={isClosing}>
      <View
        aria-hidden={isClosing}
        collapsable={false}
        style={[StyleSheet.absoluteFill, isClosing && styles.closing]}
      >
        <Fade style={[StyleSheet.absoluteFill, styles.scrim]} />
        <Component key={id} {...props} open={overlay.open} onClose={close} />
      </View>
    </ClosingContext>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: SCRIM },
  closing: { pointerEvents: 'box-only' },
});
