import { FlatList, StyleSheet } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useVisibleRows, VisibleRowsContext } from '../../contexts/VisibleRowsContext';
import { TEXT } from '../../locales/en';
import { pinnedCodes } from '../../store/selectors';
import { Card } from '../basics/Card';
import { CodeRow } from '../codes/CodeRow';
import { SectionHeading } from '../lists/SectionHeading';

function renderPin({ item }) {
  return (
    <Card style={styles.pin}>
      <CodeRow code={item} titleLines={2} detail={null} trailing={null} />
    </Card>
  );
}

export function PinnedStrip() {
  const codes = useScrapbook(pinnedCodes);
  const visibleRows = useVisibleRows();
  if (codes.length === 0) return null;

  return (
    <VisibleRowsContext value={visibleRows}>
      <SectionHeading title={TEXT.home.pinned} />
      <FlatList
        horizontal
        data={codes}
        renderItem={renderPin}
        initialNumToRender={3}
        windowSize={3}
        onViewableItemsChanged={visibleRows.onViewableItemsChanged}
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.pins}
      />
    </VisibleRowsContext>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -SPACE.screen },
  pins: { gap: SPACE.tight, paddingHorizontal: SPACE.screen },
  pin: { width: 200, justifyContent: 'center', borderRadius: RADIUS.list },
});
