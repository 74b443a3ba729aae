import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { IconTile } from '../basics/IconTile';
import { Row } from '../lists/Row';
import { Sheet } from './Sheet';

// Any choice closes the menu, or replaces it if it opens another sheet.
export function MenuSheet({ title, message, choices, onClose }) {
  function choose(onPress) {
    onClose();
    onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      {message && <AppText color="quiet">{message}</AppText>}
      <View style={styles.rows}>
        {choices.map(({ icon, color, onPress, ...choice }) => (
          <Row
            key={choice.title}
            label={choice.title}
            leading={<IconTile icon={icon} color={color} />}
            color={color}
            detailLines={3}
            onPress={() => choose(onPress)}
            {...choice}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  rows: { marginHorizontal: -SPACE.parts },
});
