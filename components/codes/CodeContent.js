import { ScrollView, StyleSheet, View } from 'react-native';
import { formatLabel } from '../../codes/formats';
import { meaningOf } from '../../codes/meaning/meaningOf';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Badge } from '../basics/Badge';
import { Card } from '../basics/Card';
import { Fact } from '../basics/Fact';
import { BoardingStub } from './BoardingStub';
import { formatIcon, kindIcon } from './icons';
import { PayloadText } from './PayloadText';

// What a code says, for Details and Quick Result: its kind and format, any fields, and its text.
export function CodeContent({ code }) {
  const meaning = meaningOf(code);
  const { kind } = meaning;
  const hasFields = kind === 'wifi' || kind === 'boardingPass';
  const addOn = code.original?.addOn;

  return (
    <>
      <View style={styles.badges}>
        <Badge icon={kindIcon(code)} label={TEXT.kinds[kind]} />
        <Badge icon={formatIcon(code)} label={formatLabel(code)} color="quiet" />
      </View>
      {kind === 'wifi' && <WifiFacts wifi={meaning} />}
      {kind === 'boardingPass' && <BoardingStub pass={meaning} ground="card" />}
      <ScrollView nestedScrollEnabled alwaysBounceVertical={false} style={styles.text}>
        {hasFields ? (
          <PayloadText code={code} type="payloadSmall" color="quiet" />
        ) : (
          <PayloadText code={code} />
        )}
      </ScrollView>
      {addOn && <Fact label={TEXT.code.addOn} value={addOn} type="payloadMedium" />}
    </>
  );
}

function WifiFacts({ wifi: { name, security, password } }) {
  const colors = useColors();
  return (
    <Card style={[styles.facts, { backgroundColor: colors.field }]}>
      <View style={styles.factRow}>
        <Fact label={TEXT.wifi.name} value={name} type="title" style={styles.wide} />
        <Fact
          label={TEXT.wifi.security}
          value={TEXT.wifi.securities[security] ?? security}
          type="title"
        />
      </View>
      {password !== '' && <Fact label={TEXT.wifi.password} value={password} type="payloadMedium" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.tight },
  facts: { gap: SPACE.parts, padding: SPACE.screen, borderRadius: RADIUS.list },
  factRow: { flexDirection: 'row', gap: SPACE.screen },
  text: { flexGrow: 0, maxHeight: 180 },
  wide: { flex: 1 },
});
