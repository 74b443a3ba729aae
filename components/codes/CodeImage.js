import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { BLACK, WHITE } from '../../constants/colors';

// Scales by a transform, not a viewBox: react-native-svg cuts its size down to whole points, so
// a viewBox would put the modules between pixels. A turned view could land between them too.
export const CodeImage = memo(function CodeImage({ drawing, moduleSize, isTurned }) {
  const length = Math.ceil(drawing.width * moduleSize);
  const depth = drawing.height * moduleSize;
  const upright = [moduleSize, 0, 0, moduleSize, 0, 0];
  const turned = [0, moduleSize, -moduleSize, 0, depth, 0];

  return (
    <Svg
      width={isTurned ? Math.ceil(depth) : length}
      height={isTurned ? length : Math.ceil(depth)}
      style={styles.ground}
    >
      <Path
        d={drawing.path}
        fill="none"
        stroke={BLACK}
        strokeWidth={drawing.rowHeight}
        transform={isTurned ? turned : upright}
      />
    </Svg>
  );
});

const styles = StyleSheet.create({
  ground: { backgroundColor: WHITE },
});
