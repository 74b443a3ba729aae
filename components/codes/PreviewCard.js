import { StyleSheet } from 'react-native';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { Card } from '../basics/Card';

// Takes the height that a form can spare, so it stays in sight when the keyboard opens.
export function PreviewCard(props) {
  return <Card style={styles.card} {...props} />;
}

const styles = StyleSheet.create({
  card: {
    height: HEIGHT.smallestPreview,
    maxHeight: HEIGHT.preview,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.tight,
  },
});
