import { StyleSheet, View } from 'react-native';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';

export function SectionHeading({ title, button }) {
  return (
    <View style={styles.row}>
      <AppText type="heading" color="quiet" role="heading" style={styles.title}>
        {title}
      </AppText>
      {button && <Button kind="plain" style={styles.button} {...button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: HEIGHT.touch,
    marginTop: SPACE.tight,
  },
  title: { flex: 1, paddingHorizontal: 4 },
  button: { marginRight: -SPACE.tight },
});
