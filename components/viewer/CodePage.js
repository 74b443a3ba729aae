import { memo } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitDrawing } from '../../codes/fitDrawing';
import { formatLabel, FORMATS } from '../../codes/formats';
import { PAPER } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Notice } from '../basics/Notice';
import { CodeImage } from '../codes/CodeImage';
import { DrawingSpinner } from '../codes/DrawingSpinner';
import { PayloadText } from '../codes/PayloadText';
import { codeSpace, titleSpace } from './codeSpace';

const ROOM_FOR_A_FLAT_CODE = 160;

// One code at full size. Only the text under it scrolls, so the code stays in front of the reader.
export const CodePage = memo(function CodePage({ code, note, drawing, size, isSmall }) {
  const { scale: pixelRatio, fontScale } = useWindowDimensions();
  const { isLinear } = FORMATS[code.format];
  const title = titleSpace(fontScale);
  const space = codeSpace(size, { code, hasNote: Boolean(note), fontScale });
  const fit = drawing && fitDrawing(drawing, space, { pixelRatio, isSmall });
  const isDrawing = drawing === undefined;
  const isRefused = !isDrawing && !fit;

  return (
    <>
      <View style={[styles.title, { minHeight: title.height }]}>
        <AppText type="codeTitle" role="heading" isCentered numberOfLines={title.lines}>
          {code.title}
        </AppText>
      </View>
      {isDrawing && <DrawingSpinner />}
      {fit && (
        <View
          accessible
          role="img"
          aria-label={TEXT.code.label(code.title, formatLabel(code))}
          accessibilityIgnoresInvertColors
          style={[
            styles.code,
            isLinear && styles.bars,
            { minHeight: Math.min(ROOM_FOR_A_FLAT_CODE, space.height) },
          ]}
        >
          <CodeImage drawing={drawing} {...fit} />
        </View>
      )}
      <ScrollView
        alwaysBounceVertical={false}
        persistentScrollbar
        style={styles.below}
        contentContainerStyle={styles.belowContent}
      >
        {isRefused && (
          <>
            <Notice
              kind="caution"
              message={TEXT.code.cantRedraw}
              detail={drawing ? TEXT.code.tooLargeForScreen : TEXT.code.useOriginal}
            />
            <PayloadText code={code} smallest="payloadMedium" isCentered />
          </>
        )}
        {fit && isLinear && <PayloadText code={code} type="payloadMedium" isCentered />}
        {Boolean(note) && (
          <View style={styles.note}>
            <AppText type="note" isCentered>
              {note}
            </AppText>
          </View>
        )}
      </ScrollView>
    </>
  );
});

const styles = StyleSheet.create({
  title: { justifyContent: 'center', paddingHorizontal: SPACE.screen },
  code: { alignSelf: 'center', justifyContent: 'center' },
  bars: { justifyContent: 'flex-end' },
  below: { flex: 1 },
  belowContent: { gap: SPACE.screen, paddingHorizontal: SPACE.screen, paddingVertical: 4 },
  note: { padding: SPACE.screen, borderRadius: RADIUS.list, backgroundColor: PAPER.field },
});
