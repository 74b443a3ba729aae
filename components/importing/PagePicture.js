import { useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { LIGHT, TINTS } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Icon } from '../basics/Icon';
import { Touchable } from '../basics/Touchable';

const SMALL_HEIGHT = 280;
const BOX_MARGIN = 4;

export const tintOfNumber = (number) => TINTS[(number - 1) % TINTS.length];

const percent = (fraction) => `${100 * fraction}%`;

// A picture or page with a numbered box on each code. A tap enlarges it, to read the small print.
export function PagePicture({ picture, finds }) {
  const colors = useColors();
  const [isEnlarged, setEnlarged] = useState(false);
  const aspectRatio = picture.width / picture.height;
  const smallHeight = Math.min(SMALL_HEIGHT, useWindowDimensions().height / 3);
  const maxWidth = isEnlarged ? '100%' : smallHeight * aspectRatio;

  return (
    <Touchable
      label={isEnlarged ? TEXT.review.shrink : TEXT.review.enlarge}
      onPress={() => setEnlarged(!isEnlarged)}
      style={[styles.mat, { backgroundColor: colors.border }]}
    >
      <View style={[styles.picture, { maxWidth }]}>
        <Image source={{ uri: picture.uri }} style={[styles.image, { aspectRatio }]} />
        {finds.map(({ box, number }) => box && <Box key={number} box={box} number={number} />)}
      </View>
      {!isEnlarged && (
        <View style={styles.corner}>
          <Icon name="expand-outline" size={18} color="quiet" />
        </View>
      )}
    </Touchable>
  );
}

function Box({ box: { left, top, width, height }, number }) {
  const color = LIGHT[tintOfNumber(number)];
  const area = {
    left: percent(left),
    top: percent(top),
    width: percent(width),
    height: percent(height),
  };

  return (
    <View style={[styles.box, area]}>
      <View style={[styles.outline, { borderColor: color }]} />
      <View style={[styles.number, { backgroundColor: color }]}>
        <AppText type="caption" color="onAccent" maxFontSizeMultiplier={1}>
          {number}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  mat: {
    alignItems: 'center',
    marginBottom: SPACE.tight,
    padding: SPACE.screen,
    borderRadius: RADIUS.list,
  },
  picture: { width: '100%' },
  image: { width: '100%', borderRadius: RADIUS.badge },
  corner: { position: 'absolute', right: SPACE.parts, bottom: SPACE.parts },
  box: { position: 'absolute' },
  outline: { flex: 1, margin: -BOX_MARGIN, borderWidth: 2.5, borderRadius: 5 },
  number: {
    position: 'absolute',
    top: -12,
    left: -12,
    minWidth: 20,
    alignItems: 'center',
    paddingHorizontal: 4,
    paddingVertical: 2,
    borderRadius: 6,
  },
});
