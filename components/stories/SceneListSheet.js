import { FlatList } from 'react-native';
import { useColors } from '../../contexts/PaletteContext';
import { useVisibleRows, VisibleRowsContext } from '../../contexts/VisibleRowsContext';
import { TEXT } from '../../locales/en';
import { Icon } from '../basics/Icon';
import { Sheet } from '../frame/Sheet';
import { CardSlice } from '../lists/CardSlice';
import { useEvenRows } from '../lists/useEvenRows';
import { useListProps } from '../lists/useListProps';
import { SceneRow } from './SceneRow';

export function SceneListSheet({ scenes, currentIndex, onChoose, onClose }) {
  const colors = useColors();
  const visibleRows = useVisibleRows();
  const listProps = useListProps(visibleRows);
  const { listRef, rowHeight, getItemLayout } = useEvenRows(scenes, scenes[currentIndex].id);

  function choose(index) {
    onClose();
    onChoose(index);
  }

  function renderItem({ item, index }) {
    const isCurrent = index === currentIndex;
    return (
      <CardSlice index={index} count={scenes.length} style={{ height: rowHeight }}>
        <SceneRow
          scene={item}
          index={index}
          aria-selected={isCurrent}
          trailing={isCurrent && <Icon name="checkmark" color="accent" />}
          onPress={() => choose(index)}
          style={isCurrent && { backgroundColor: colors.accentTint }}
        />
      </CardSlice>
    );
  }

  const list = (
    <VisibleRowsContext value={visibleRows}>
      <FlatList
        {...listProps}
        ref={listRef}
        data={scenes}
        renderItem={renderItem}
        getItemLayout={getItemLayout}
      />
    </VisibleRowsContext>
  );
  return <Sheet title={TEXT.scene.heading} onClose={onClose} list={list} />;
}
