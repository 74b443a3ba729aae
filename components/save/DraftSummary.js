import { ScrollView, StyleSheet } from 'react-native';
import { useRedraw } from '../../hooks/useRedraw';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';
import { CodePreview } from '../codes/CodePreview';
import { FormatBadge } from '../codes/FormatBadge';
import { PayloadText } from '../codes/PayloadText';

export function DraftSummary({ draft, duplicate }) {
  const { status, drawing } = useRedraw(draft, 'now');

  return (
    <>
      {status === 'refused' ? (
        <Notice kind="caution" message={TEXT.code.cantRedraw} detail={TEXT.code.keepOriginal} />
      ) : (
        <CodePreview code={draft} drawing={drawing} />
      )}
      <FormatBadge code={draft} />
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.payload}>
        <PayloadText code={draft} type="payload" />
      </ScrollView>
      {duplicate && <Notice kind="info" message={TEXT.save.duplicate(duplicate.title)} />}
    </>
  );
}

const styles = StyleSheet.create({
  payload: { flexGrow: 0, maxHeight: 96, marginHorizontal: 4 },
});
