import { StyleSheet, View } from 'react-native';
import { HEIGHT, RADIUS, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { Card } from '../basics/Card';
import { Icon } from '../basics/Icon';
import { IconButton } from '../basics/IconButton';
import { BackButton } from '../frame/BackButton';
import { AppTextInput } from './AppTextInput';

export function SearchBar({ value, onChange }) {
  return (
    <View style={styles.bar}>
      <BackButton />
      <Card style={styles.box}>
        <Icon name="search-outline" size={18} color="quiet" />
        <AppTextInput
          role="searchbox"
          aria-label={TEXT.search.label}
          placeholder={TEXT.search.label}
          value={value}
          onChangeText={onChange}
          autoFocus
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
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    paddingRight: SPACE.screen,
  },
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.parts,
    borderRadius: RADIUS.field,
  },
  input: { flex: 1, minWidth: 0, minHeight: HEIGHT.touch, paddingHorizontal: SPACE.tight },
});
