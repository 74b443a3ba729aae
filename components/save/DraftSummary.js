import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { formatLabel } from '../../codes/formats';
import { SPACE } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { useFontScale } from '../../hooks/useFontScale';
import { useRedraw } from '../../hooks/useRedraw';
import { TEXT } from '../../locales/en';
import { Badge } from '../basics/Badge';
import { Notice } from '../basics/Notice';
import { StatusLine } from '../basics/StatusLine';
import { CheckStatus } from '../codes/CheckStatus';
import { CodePreview } from '../codes/CodePreview';
import { formatIcon } from '../codes/icons';
import { PayloadText } from '../codes/PayloadText';
import { DuplicateNote } from './DuplicateNote';

const SHORT_SCREEN = 700;

// The redraw of a code that is about to be saved, its text, and how its check went.
export function DraftSummary({ code, isSwapped, isChecking, onScanAgain }) {
  const { status, drawing } = useRedraw(code, 'now');
  const lines = useWindowDimensions().height < SHORT_SCREEN ? 1 : 4;
  const maxHeight = Math.ceil(lines * TYPE.payload.lineHeight * useFontScale());

  return (
    <>
      {status === 'refused' ? (
        <Notice
          kind="caution"
          message={TEXT.code.cantRedraw}
          detail={code.isCameraText ? TEXT.check.bytesUnseen : TEXT.code.keepOriginal}
          action={code.isCameraText && { title: TEXT.scan.again, onPress: onScanAgain }}
        />
      ) : (
        <CodePreview code={code} drawing={drawing} />
      )}
      <View style={styles.facts}>
        <View style={styles.row}>
          <Badge icon={formatIcon(code)} label={formatLabel(code)} />
          <ScrollView
            nestedScrollEnabled
            alwaysBounceVertical={false}
            style={[styles.payload, { maxHeight }]}
          >
            <PayloadText code={code} type="payload" />
          </ScrollView>
        </View>
        {status !== 'refused' && (
          <CheckStatus
            code={code}
            isChecking={isChecking && !code.isCameraText}
            onScanAgain={code.isCameraText ? onScanAgain : undefined}
          />
        )}
        {isSwapped && <StatusLine icon="scan-outline" color="accent" text={TEXT.scan.swapped} />}
        <DuplicateNote code={code} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
  row: { flexDirection: 'row', gap: SPACE.tight },
  payload: { flex: 1, marginTop: 2 },
});
