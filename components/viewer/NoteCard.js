import { StyleSheet, View } from 'react-native';
import { PAPER } from '../../constants/colors';
import { RADIUS, SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';

export function NoteCard({ note }) {
  if (!note) return null;
  return (
    <View style={styles.card}>
      <AppText type="note" isCentered>
        {note}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: SPACE.screen,
    paddingVertical: SPACE.parts,
    borderRadius: RADIUS.list,
    backgroundColor: PAPER.field,
  },
});
