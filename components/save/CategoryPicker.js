import { Picker } from '@react-native-picker/picker';
import { StyleSheet } from 'react-native';
import { HEIGHT } from '../../constants/sizes';
import { TYPE } from '../../constants/typography';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';

export const NEW_CATEGORY = 'new';

// The system's own control: a wheel on iOS, and a row that opens a list on Android.
export function CategoryPicker({ categories, value, onChange }) {
  const colors = useColors();
  const text = { ...TYPE.input, color: colors.text };

  return (
    <Picker
      accessibilityLabel={TEXT.save.category}
      prompt={TEXT.save.category}
      selectedValue={value}
      onValueChange={(id) => onChange(id)}
      dropdownIconColor={colors.quiet}
      itemStyle={text}
      style={[styles.picker, text, { backgroundColor: colors.field }]}
    >
      {categories.map(({ id, name }) => (
        <Picker.Item key={id} value={id} label={name} />
      ))}
      <Picker.Item value={NEW_CATEGORY} label={TEXT.save.newCategoryChoice} />
    </Picker>
  );
}

const styles = StyleSheet.create({
  picker: { minHeight: HEIGHT.field },
});
