import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useDrawing } from '../../hooks/useDrawing';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';
import { CodePreview } from '../codes/CodePreview';
import { FormatBadge } from '../codes/FormatBadge';
import { PayloadText } from '../codes/PayloadText';

const PREVIEW_SHARE = 0.24;

export function DraftSummary({ draft, duplicate }) {
  const window = useWindowDimensions();
  const drawing = useDrawing(draft, 'now');

  return (
    <View style={styles.summary}>
      {drawing === null ? (
        <Notice kind="caution" message={TEXT.code.cantRedraw} detail={TEXT.code.keepOriginal} />
      ) : (
        <CodePreview
          code={draft}
          drawing={drawing}
          height={Math.round(window.height * PREVIEW_SHARE)}
        />
      )}
      <FormatBadge code={draft} />
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.payload}>
        <PayloadText code={draft} type="payload" />
      </ScrollView>
      {duplicate && <Notice kind="info" message={TEXT.save.duplicate(duplicate.title)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.parts },
  payload: { maxHeight: 96, marginHorizontal: 4 },
});
