import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { PaletteContext, useInverseColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Button } from '../basics/Button';
import { FittedText } from '../basics/FittedText';
import { Fade } from '../frame/Fade';

export function UndoBar({ title, onUndo }) {
  const inverse = useInverseColors();
  return (
    <PaletteContext value={inverse}>
      <Fade rise={8} style={[styles.bar, { backgroundColor: inverse.field }]}>
        <View style={styles.message}>
          <FittedText text={TEXT.scene.deleted(title)} lines={1} />
        </View>
        <Button kind="plain" title={TEXT.actions.undo} onPress={onUndo} />
      </Fade>
    </PaletteContext>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.screen,
    paddingRight: 4,
    borderRadius: RADIUS.button,
  },
  message: { flex: 1 },
});
