import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { ActionTiles } from '../basics/ActionTiles';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { useCodeActions } from '../codes/useCodeActions';

// Acts on the `selected` ones among a category's `codes`. `onSelect` gets the ids to select.
export function SelectionBar({ codes, selected, onSelect, open }) {
  const actions = useCodeActions(open, () => onSelect([]));
  const hasAll = selected.length === codes.length;

  const tiles = [
    { title: TEXT.code.move, icon: 'folder-outline', onPress: () => actions.move(selected) },
    {
      title: TEXT.code.addToStory,
      icon: 'map-outline',
      onPress: () => actions.addToStory(selected),
    },
    {
      title: TEXT.actions.delete,
      icon: 'trash-outline',
      color: 'danger',
      onPress: () => actions.askToDelete(selected),
    },
  ];

  return (
    <View>
      <View style={styles.row}>
        <AppText type="heading" color="quiet" style={styles.count}>
          {TEXT.lists.selected(selected.length)}
        </AppText>
        <Button
          kind="plain"
          title={hasAll ? TEXT.lists.selectNone : TEXT.lists.selectAll}
          onPress={() => onSelect(hasAll ? [] : codes.map(({ id }) => id))}
        />
      </View>
      <ActionTiles actions={tiles} disabled={selected.length === 0} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -SPACE.tight,
    marginRight: -SPACE.tight,
  },
  count: { flex: 1, paddingLeft: 4 },
});
