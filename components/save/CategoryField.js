import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { FieldLabel } from '../forms/FieldLabel';
import { Row } from '../lists/Row';

// The iOS wheel is too tall to share a screen with the keyboard, so there a row opens it.
export function CategoryField({ picker, chosenName, onOpenWheel }) {
  const colors = useColors();

  function openWheel() {
    Keyboard.dismiss();
    onOpenWheel();
  }

  return (
    <View style={styles.field}>
      <FieldLabel label={TEXT.save.category} />
      <Card style={[styles.box, { backgroundColor: colors.field }]}>
        {Platform.OS === 'ios' ? (
          <Row
            title={chosenName}
            label={TEXT.save.chosenCategory(chosenName)}
            trailing={<Icon name="chevron-expand" size={18} color="quiet" />}
            onPress={openWheel}
            style={styles.row}
          />
        ) : (
          picker
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: { paddingHorizontal: 10, borderRadius: RADIUS.field },
  row: { minHeight: HEIGHT.field, paddingHorizontal: 4 },
});
