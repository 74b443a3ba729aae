import { StyleSheet, View } from 'react-native';
import { IMPORT_LIMITS } from '../../codes/importLimits';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Notice } from '../basics/Notice';

export function Failures({ failures }) {
  return (
    <View style={styles.list}>
      {failures.map(({ fileName, reason, formats }, index) => (
        <Notice
          key={index}
          kind="caution"
          message={TEXT.importing.failures[reason]({ formats, limits: IMPORT_LIMITS })}
          detail={fileName}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.tight },
});
