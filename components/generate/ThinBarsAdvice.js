import { THINNEST_RELIABLE_POINTS } from '../../codes/fitDrawing';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';
import { useFullScreenFit } from '../viewer/useFullScreenFit';

// Suggests QR when this phone would show the bars too thin, even turned and on the whole screen.
export function ThinBarsAdvice({ drawing, onUseQr }) {
  const fit = useFullScreenFit(drawing);
  if (fit?.moduleSize >= THINNEST_RELIABLE_POINTS) return null;

  return (
    <Notice
      kind="caution"
      message={TEXT.generate.tooThin}
      action={{ title: TEXT.generate.useQr, onPress: onUseQr }}
    />
  );
}
