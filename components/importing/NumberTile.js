import { AppText } from '../basics/AppText';
import { Tile } from '../basics/IconTile';
import { tintOfNumber } from './PagePicture';

// In the colour of the box with the same number.
export function NumberTile({ number }) {
  const color = tintOfNumber(number);
  return (
    <Tile color={color}>
      <AppText type="button" color={color} maxFontSizeMultiplier={1.3}>
        {number}
      </AppText>
    </Tile>
  );
}
