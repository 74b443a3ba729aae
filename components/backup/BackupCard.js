import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { TEXT } from '../../locales/en';
import { COLLECTIONS } from '../../store/records';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { IconTile } from '../basics/IconTile';

export function BackupCard({ onCopy }) {
  const lastBackupAt = useScrapbook(({ appState }) => appState.lastBackupAt);
  const isEmpty = useScrapbook((scrapbook) =>
    COLLECTIONS.every((key) => scrapbook[key].length === 0),
  );

  return (
    <Card style={styles.card}>
      <View style={styles.top}>
        <IconTile icon="phone-portrait-outline" />
        <View style={styles.lines}>
          <AppText type="button">{TEXT.backup.onlyHere}</AppText>
          <AppText type="detail" color={lastBackupAt ? 'quiet' : 'caution'}>
            {lastBackupAt ? TEXT.backup.last(lastBackupAt) : TEXT.backup.never}
          </AppText>
        </View>
      </View>
      <Button icon="copy-outline" title={TEXT.backup.copy} disabled={isEmpty} onPress={onCopy} />
      <AppText type="detail" color="quiet">
        {TEXT.backup.explanation}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.parts, padding: SPACE.screen },
  top: { flexDirection: 'row', alignItems: 'center', gap: SPACE.parts },
  lines: { flex: 1 },
});
