import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fitDrawing } from '../../codes/fitDrawing';
import { HEIGHT } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { Notice } from '../basics/Notice';
import { codeSpace } from '../viewer/codeSpace';

const THINNEST_RELIABLE_POINTS = 1;

// Suggests QR when the Code Viewer on this phone would show the bars too thin, even turned.
export function ThinBarsAdvice({ code, drawing, onUseQr }) {
  const { width, height, scale: pixelRatio, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const around = insets.top + HEIGHT.header + HEIGHT.pagerBar + insets.bottom;
  const space = codeSpace({ width, height: height - around }, { code, fontScale });
  const fit = fitDrawing(drawing, space, { pixelRatio });
  if (fit && fit.moduleSize >= THINNEST_RELIABLE_POINTS) return null;

  return (
    <>
      <Notice kind="caution" message={TEXT.generate.tooThin} />
      <Button kind="tinted" title={TEXT.generate.useQr} onPress={onUseQr} />
    </>
  );
}
