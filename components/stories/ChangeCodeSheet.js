import { useWindowDimensions, View } from 'react-native';
import { useChange } from '../../hooks/useChange';
import { useSaving } from '../../hooks/useSaving';
import { TEXT } from '../../locales/en';
import { changeSceneCode } from '../../store/changes/scenes';
import { Icon } from '../basics/Icon';
import { CodeRow } from '../codes/CodeRow';
import { Sheet } from '../frame/Sheet';
import { CodeBrowser } from './CodeBrowser';

export function ChangeCodeSheet({ scene, onClose }) {
  const save = useChange();
  const { isSaving, run } = useSaving();
  const { height } = useWindowDimensions();

  async function choose(code) {
    if (await run(() => save(changeSceneCode, { id: scene.id, codeId: code.id }))) onClose();
  }

  const renderRow = (code) => (
    <CodeRow
      code={code}
      trailing={code.id === scene.codeId && <Icon name="checkmark" color="accent" />}
      onPress={() => choose(code)}
    />
  );
  // As tall as it can be, so that it does not jump as a search narrows the list.
  const list = (
    <View style={{ height, flexShrink: 1 }}>
      <CodeBrowser renderRow={renderRow} />
    </View>
  );
  return <Sheet title={TEXT.scene.changeCode} isSaving={isSaving} onClose={onClose} list={list} />;
}
