import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { EmptyState } from '../basics/EmptyState';
import { ScanButton } from '../scan/ScanButton';

export function FirstCodeCard() {
  return (
    <Card style={styles.card}>
      <EmptyState icon="ticket-outline" title={TEXT.home.empty} hint={TEXT.home.emptyHint}>
        <ScanButton kind="tinted" />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACE.parts },
});
