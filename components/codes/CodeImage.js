import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { G, parse, Svg } from 'react-native-svg';
import { WHITE } from '../../constants/colors';
import weakMemoize from '@emotion/weak-memoize';

// Parsing a large drawing is not free either, so that too happens once.
const parseOnce = weakMemoize((drawing) => {
  const { props, children } = parse(drawing.svg);
  const [, , viewBoxWidth] = props.viewBox.split(' ');
  // The ground is sized in percent of the viewBox, which CodeImage does without.
  const [, ...shapes] = children;
  return { shapes, unitsPerModule: viewBoxWidth / drawing.width };
});

// Scales by a transform, not a viewBox: react-native-svg cuts its size down to whole points, so
// a viewBox would put the modules between pixels. A turned view could land between them too.
export const CodeImage = memo(function CodeImage({ drawing, moduleSize, isTurned }) {
  const { shapes, unitsPerModule } = parseOnce(drawing);
  const scale = moduleSize / unitsPerModule;
  const length = Math.ceil(drawing.width * moduleSize);
  const depth = drawing.height * moduleSize;

  return (
    <Svg
      width={isTurned ? Math.ceil(depth) : length}
      height={isTurned ? length : Math.ceil(depth)}
      style={styles.ground}
    >
      <G transform={isTurned ? [0, scale, -scale, 0, depth, 0] : [scale, 0, 0, scale, 0, 0]}>
        {shapes}
      </G>
    </Svg>
  );
});

const styles = StyleSheet.create({
  ground: { backgroundColor: WHITE },
});
