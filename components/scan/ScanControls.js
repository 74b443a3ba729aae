import { StyleSheet, View } from 'react-native';
import { GLASS, WHITE } from '../../constants/colors';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';
import { BackButton } from '../frame/BackButton';

// `torch` is null where there is none to light.
export function ScanControls({ torch, onPictures }) {
  return (
    <View style={styles.row}>
      <BackButton closes fill={GLASS} />
      <View style={styles.spacer} />
      <IconButton
        icon="image-outline"
        label={TEXT.scan.picture}
        fill={GLASS}
        onPress={onPictures}
      />
      {torch && (
        <IconButton
          repeats
          role="switch"
          aria-checked={torch.isOn}
          label={TEXT.scan.torch}
          icon={torch.isOn ? 'flashlight' : 'flashlight-outline'}
          color={torch.isOn ? 'page' : 'text'}
          fill={torch.isOn ? WHITE : GLASS}
          onPress={torch.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACE.parts,
    paddingHorizontal: SPACE.screen,
    paddingVertical: SPACE.parts,
  },
  spacer: { flex: 1 },
});
