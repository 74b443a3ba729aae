import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { FittedText } from '../basics/FittedText';

export function ImportProgress({ progress }) {
  const colors = useColors();
  const { fileName, fileNumber = 1, fileCount = 1, pageNumber = 1, pageCount = 1 } = progress ?? {};
  const share = progress ? (fileNumber - 1 + (pageNumber - 0.5) / pageCount) / fileCount : 0;
  const counts = TEXT.joined(
    fileCount > 1 && TEXT.importing.file(fileNumber, fileCount),
    pageCount > 1 && TEXT.importing.page(pageNumber, pageCount),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={TEXT.joined(TEXT.scan.reading, counts)}
      style={styles.progress}
    >
      <FittedText text={fileName ?? TEXT.importing.waiting} lines={1} />
      <View style={[styles.track, { backgroundColor: colors.border }]}>
        <View style={{ width: `${100 * share}%`, backgroundColor: colors.accentFill }} />
      </View>
      <AppText type="detail" color="quiet">
        {counts || TEXT.importing.private}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: SPACE.tight },
  track: { flexDirection: 'row', height: 6, borderRadius: RADIUS.round, overflow: 'hidden' },
});
