import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { IconButton } from '../basics/IconButton';

export function HomeHeader({ onSettings, onSearch, onAdd }) {
  const colors = useColors();
  return (
    <View style={styles.header}>
      {/* The name is already large, and any more would push the buttons off a small phone. */}
      <AppText type="homeTitle" role="heading" maxFontSizeMultiplier={1} style={styles.title}>
        {TEXT.appName}
      </AppText>
      <IconButton icon="settings-outline" label={TEXT.settings.title} onPress={onSettings} />
      <IconButton icon="search-outline" label={TEXT.home.search} onPress={onSearch} />
      <IconButton
        icon="add"
        label={TEXT.home.add}
        color="accent"
        fill={colors.accentTint}
        onPress={onAdd}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: SPACE.screen,
    paddingVertical: SPACE.parts,
  },
  title: { flex: 1, paddingLeft: 4 },
});
