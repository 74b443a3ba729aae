import { StyleSheet, View } from 'react-native';
import { NO_SECURITY, SECURITIES } from '../../codes/meaning/wifi';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { Tick } from '../basics/Tick';
import { Chips } from '../forms/Chips';
import { FieldLabel } from '../forms/FieldLabel';
import { Row } from '../lists/Row';
import { VerbatimField } from './VerbatimField';

const SECURITY_OPTIONS = SECURITIES.map((value) => ({ value, label: TEXT.wifi.securities[value] }));

export function WifiFields({ wifi, error, onChange }) {
  const set = (field) => (value) => onChange({ ...wifi, [field]: value });

  return (
    <>
      <VerbatimField
        label={TEXT.wifi.name}
        value={wifi.name}
        onChangeText={set('name')}
        error={error}
      />
      {wifi.security !== NO_SECURITY && (
        <VerbatimField
          isAsciiOnly
          label={TEXT.wifi.password}
          placeholder={TEXT.wifi.passwordNeeded}
          value={wifi.password}
          onChangeText={set('password')}
        />
      )}
      <View style={styles.security}>
        <FieldLabel label={TEXT.wifi.security} />
        <Chips
          label={TEXT.wifi.security}
          options={SECURITY_OPTIONS}
          value={wifi.security}
          onChange={set('security')}
        />
      </View>
      <Card style={styles.hidden}>
        <Row
          role="checkbox"
          aria-checked={wifi.isHidden}
          title={TEXT.wifi.hidden}
          trailing={<Tick isTicked={wifi.isHidden} />}
          onPress={() => onChange({ ...wifi, isHidden: !wifi.isHidden })}
          style={styles.hiddenRow}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  security: { gap: SPACE.tight },
  hidden: { borderRadius: RADIUS.field },
  hiddenRow: { minHeight: HEIGHT.field },
});
