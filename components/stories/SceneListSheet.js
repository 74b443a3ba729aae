import { useColors } from '../../contexts/PaletteContext';
import { TEXT } from '../../locales/en';
import { Icon } from '../basics/Icon';
import { Sheet } from '../frame/Sheet';
import { GroupedList } from '../lists/GroupedList';
import { SceneRow } from './SceneRow';

export function SceneListSheet({ scenes, currentIndex, onChoose, onClose }) {
  const colors = useColors();

  function choose(index) {
    onClose();
    onChoose(index);
  }

  function renderRow(scene, index) {
    const isCurrent = index === currentIndex;
    return (
      <SceneRow
        scene={scene}
        index={index}
        aria-selected={isCurrent}
        trailing={isCurrent && <Icon name="checkmark" color="accent" />}
        onPress={() => choose(index)}
        style={isCurrent && { backgroundColor: colors.accentTint }}
      />
    );
  }

  return (
    <Sheet
      title={TEXT.scene.heading}
      onClose={onClose}
      list={<GroupedList sections={[{ data: scenes, renderRow }]} />}
    />
  );
}
