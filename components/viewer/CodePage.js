import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { THINNEST_RELIABLE_POINTS } from '../../codes/fitDrawing';
import { SPACE } from '../../constants/sizes';
import { useFontScale } from '../../hooks/useFontScale';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { FittedText } from '../basics/FittedText';
import { Notice } from '../basics/Notice';
import { ScrollWithCue } from '../basics/ScrollWithCue';
import { DrawingSpinner } from '../codes/DrawingSpinner';
import { PayloadText } from '../codes/PayloadText';
import { NoteCard } from './NoteCard';
import { fitOnPage, titleSpace } from './pageLayout';
import { TappableCode } from './TappableCode';
import { UnderCode } from './UnderCode';
import { useFullScreenFit } from './useFullScreenFit';

const ROOM_FOR_A_FLAT_CODE = 140;

// One code, as large as `display` asks: 'small', 'normal' or 'fullScreen'. Only the text under it
// scrolls, so the code stays in front of the reader.
export const CodePage = memo(function CodePage({ page, redraw, size, display, onDisplayChange }) {
  const { code } = page;
  const note = page.note || code.note;
  const { status, drawing } = redraw;
  const { scale: pixelRatio } = useWindowDimensions();
  const fontScale = useFontScale();
  const fullScreenFit = useFullScreenFit(drawing);

  if (display === 'fullScreen' && fullScreenFit) {
    return (
      <TappableCode
        code={code}
        drawing={drawing}
        fit={fullScreenFit}
        hint={TEXT.code.exitFullScreen}
        onPress={() => onDisplayChange('normal')}
        style={[styles.fullScreen, { paddingTop: fullScreenFit.top }]}
      />
    );
  }

  const title = titleSpace(fontScale);
  const isSmall = display === 'small';
  const fit = drawing && fitOnPage(drawing, size, { pixelRatio, fontScale, isSmall });
  const isThin =
    fit?.moduleSize < THINNEST_RELIABLE_POINTS && fullScreenFit?.moduleSize > fit.moduleSize;
  const showFullScreen = () => onDisplayChange('fullScreen');
  const fullScreenButton = (
    <Button
      kind="tinted"
      icon="expand-outline"
      title={TEXT.code.fullScreen}
      onPress={showFullScreen}
    />
  );

  return (
    <>
      <View style={[styles.title, { height: title.height }]}>
        <FittedText
          text={code.title}
          lines={title.lines}
          type="codeTitle"
          role="heading"
          isCentered
        />
      </View>
      {status === 'waiting' && <DrawingSpinner />}
      {fit && (
        <TappableCode
          code={code}
          drawing={drawing}
          fit={fit}
          hint={TEXT.code.fullScreen}
          onPress={showFullScreen}
          style={styles.code}
        />
      )}
      {status !== 'waiting' && (
        <ScrollWithCue contentContainerStyle={styles.below}>
          {!fit && fullScreenFit && <Notice kind="info" message={TEXT.code.needsFullScreen} />}
          {!fit && fullScreenFit && fullScreenButton}
          {!fit && !fullScreenFit ? (
            <CantRedraw code={code} note={note} isTooLarge={status === 'drawn'} />
          ) : (
            <UnderCode code={code} note={note} />
          )}
          {isThin && fullScreenButton}
        </ScrollWithCue>
      )}
    </>
  );
});

function CantRedraw({ code, note, isTooLarge }) {
  const detail = isTooLarge ? TEXT.code.tooLargeForScreen : TEXT.code.useOriginal;
  return (
    <>
      <Notice kind="caution" message={TEXT.code.cantRedraw} detail={detail} />
      <NoteCard note={note} />
      <PayloadText code={code} smallest="payloadMedium" isCentered />
    </>
  );
}

const styles = StyleSheet.create({
  title: { justifyContent: 'center', paddingHorizontal: SPACE.screen },
  code: { minHeight: ROOM_FOR_A_FLAT_CODE },
  fullScreen: { flex: 1, justifyContent: 'flex-start' },
  below: { gap: SPACE.tight, paddingHorizontal: SPACE.screen, paddingVertical: 4 },
});
