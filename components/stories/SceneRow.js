import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../locales/en';
import { NumberBadge } from '../basics/NumberBadge';
import { CodeThumbnail } from '../codes/CodeThumbnail';
import { Row } from '../lists/Row';

// `noteOffer` stands in for a missing note, where one can be added.
export function SceneRow({ scene, index, noteOffer, ...props }) {
  const { id, code, note } = scene;
  const picture = (
    <View>
      <CodeThumbnail code={code} rowId={id} />
      <NumberBadge number={index + 1} style={styles.number} />
    </View>
  );

  return (
    <Row
      title={code.title}
      detail={note || noteOffer}
      detailColor={note ? 'quiet' : 'accent'}
      label={TEXT.scene.label(index + 1, code.title, note || noteOffer)}
      leading={picture}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', top: -7, left: -8 },
});
