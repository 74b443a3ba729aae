import { StyleSheet, View } from 'react-native';
import { kindAndFormat } from '../../codes/meaning/meaningOf';
import { SPACE } from '../../constants/sizes';
import { useRedraw } from '../../hooks/useRedraw';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';
import { Tick } from '../basics/Tick';
import { Row } from '../lists/Row';
import { renameAction } from '../lists/rowActions';
import { NumberTile } from './NumberTile';

// `code` is the checked one, once it has been checked.
function remarkOn(code, { obstacle, duplicate }, isRefused) {
  if (obstacle) return TEXT.scan.unsavable[obstacle];
  if (isRefused) return TEXT.review.cantRedraw;
  if (duplicate) return duplicate;
  return code.isCameraText ? TEXT.review.cameraOnly : null;
}

export function ReviewRow({ number, code, row, onToggle, onRename }) {
  const { title, isTicked, obstacle } = row;
  const remark = remarkOn(code, row, useRedraw(code, 'never').status === 'refused');
  const facts = TEXT.joined(kindAndFormat(code), code.check === 'matches' && TEXT.review.checked);

  return (
    <View style={styles.row}>
      <Row
        role="checkbox"
        aria-checked={isTicked}
        aria-disabled={Boolean(obstacle)}
        title={title}
        detail={remark ?? facts}
        detailColor={remark ? 'caution' : 'quiet'}
        detailLines={3}
        leading={<NumberTile number={number} />}
        trailing={!obstacle && <Tick isTicked={isTicked} />}
        onPress={obstacle ? undefined : onToggle}
        style={styles.choice}
      />
      {!obstacle && <IconButton color="quiet" {...renameAction(title, onRename)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
  choice: { flex: 1, paddingRight: 4, paddingVertical: SPACE.tight },
});
