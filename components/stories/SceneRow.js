import { StyleSheet, View } from 'react-native';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { TEXT } from '../../locales/en';
import { NumberBadge } from '../basics/NumberBadge';
import { CodeThumbnail } from '../codes/CodeThumbnail';
import { Row } from '../lists/Row';

export function SceneRow({ scene, index, notePlaceholder, isCrowded, ...props }) {
  const isNarrow = useIsNarrow();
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
      titleLines={note ? 1 : 2}
      detail={note || notePlaceholder}
      detailLines={note ? 2 : 1}
      detailColor={note ? 'quiet' : 'accent'}
      label={TEXT.scene.label(index + 1, code.title, note || notePlaceholder)}
      leading={isCrowded && isNarrow ? <NumberBadge number={index + 1} /> : picture}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  number: { position: 'absolute', top: -7, left: -8 },
});
