import { Picker } from '@react-native-picker/picker';
import { use } from 'react';
import { useController } from 'react-hook-form';
import { Platform, StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { useColors } from '../../contexts/PaletteContext';
import { SavingContext } from '../../contexts/SavingContext';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { Sheet } from '../frame/Sheet';
import { Row } from '../lists/Row';
import { FieldLabel } from './FieldLabel';

// A form's choice among `options`, each `{ id, name }`, in the system's own control. On Android
// that is a row which opens a list. The iOS wheel is too tall to share a screen with the keyboard,
// so there a row opens it in the screen's `overlay`.
export function PickerField({ overlay, ...picker }) {
  const { control, name, label, options } = picker;
  const colors = useColors();
  const { value } = useController({ control, name }).field;
  const chosen = options.find(({ id }) => id === value);

  return (
    <View style={styles.field}>
      <FieldLabel label={label} />
      <Card style={[styles.box, { backgroundColor: colors.field }]}>
        {Platform.OS === 'ios' ? (
          <Row
            title={chosen.name}
            titleLines={1}
            label={TEXT.fields.chosen(label, chosen.name)}
            trailing={<Icon name="chevron-expand" size={18} color="quiet" />}
            onPress={() => overlay.open(WheelSheet, { picker })}
            style={styles.row}
          />
        ) : (
          <SystemPicker {...picker} />
        )}
      </Card>
    </View>
  );
}

function WheelSheet({ picker, onClose }) {
  const done = <Button title={TEXT.actions.done} onPress={onClose} />;
  return (
    <Sheet title={picker.label} onClose={onClose} footer={done}>
      <Card>
        <SystemPicker {...picker} />
      </Card>
    </Sheet>
  );
}

function SystemPicker({ control, name, label, options }) {
  const colors = useColors();
  const { value, onChange } = useController({ control, name }).field;
  const text = { ...TYPE.input, color: colors.text };

  return (
    <Picker
      accessibilityLabel={label}
      prompt={label}
      enabled={!use(SavingContext)}
      selectedValue={value}
      onValueChange={(id) => onChange(id)}
      dropdownIconColor={colors.quiet}
      itemStyle={text}
      style={[styles.picker, text, { backgroundColor: colors.field }]}
    >
      {options.map((option) => (
        <Picker.Item key={option.id} value={option.id} label={option.name} />
      ))}
    </Picker>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACE.tight },
  box: { paddingHorizontal: 10, borderRadius: RADIUS.field },
  row: { minHeight: HEIGHT.field, paddingHorizontal: 4 },
  picker: { minHeight: HEIGHT.field },
});
