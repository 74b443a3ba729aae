import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useChange } from '../../hooks/useChange';
import { TEXT } from '../../locales/en';
import { dismissRecovery } from '../../store/changes/appState';
import { Notice } from '../basics/Notice';

// Tells what loading had to restore or leave out, until the owner dismisses it.
export function RecoveryNotice() {
  const save = useChange();
  const wasRestored = useScrapbook(({ appState }) => appState.wasRestored);
  const unreadableCount = useScrapbook(({ appState }) => appState.unreadableCount);
  if (!wasRestored && !unreadableCount) return null;

  const { restored, restoredHint, unreadable, unreadableHint, restoredOthers } = TEXT.recovery;
  const report = unreadableCount
    ? {
        kind: 'caution',
        message: unreadable(unreadableCount),
        detail: wasRestored ? restoredOthers : unreadableHint,
      }
    : { kind: 'info', message: restored, detail: restoredHint };

  return (
    <Notice
      {...report}
      action={{ title: TEXT.actions.dismiss, onPress: () => save(dismissRecovery) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: SPACE.parts },
});
