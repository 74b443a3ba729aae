import { StyleSheet } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { AppTextInput } from './AppTextInput';

export function SearchBar({ value, onChange, autoFocus, style }) {
  return (
    <Card style={[styles.box, style]}>
      <Icon name="search-outline" size={18} color="quiet" />
      <AppTextInput
        role="searchbox"
        aria-label={TEXT.search.label}
        placeholder={TEXT.search.label}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          color="quiet"
          label={TEXT.search.clear}
          onPress={() => onChange('')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.parts,
    borderRadius: RADIUS.field,
  },
  input: { flex: 1, minHeight: HEIGHT.touch, paddingHorizontal: SPACE.tight },
});
