import { useRouter } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { meaningOf } from '../../codes/meaning/meaningOf';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { useScrapbook } from '../../contexts/ScrapbookContext';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { TEXT } from '../../locales/en';
import { pinnedCodes } from '../../store/selectors';
import { FittedText } from '../basics/FittedText';
import { Icon } from '../basics/Icon';
import { tintOf } from '../basics/tintOf';
import { Touchable } from '../basics/Touchable';
import { CodeMenu } from '../codes/CodeMenu';
import { formatIcon, kindIcon } from '../codes/icons';
import { SectionHeading } from '../lists/SectionHeading';

const SHOWN_AT_FIRST = 9;

export function PinnedGrid({ open }) {
  const codes = useScrapbook(pinnedCodes);
  const [showsAll, setShowsAll] = useState(false);
  const width = useIsNarrow() ? '50%' : '33.33%';
  if (codes.length === 0) return null;

  const button = codes.length > SHOWN_AT_FIRST && {
    title: showsAll ? TEXT.home.showFewer : TEXT.home.showAll,
    onPress: () => setShowsAll(!showsAll),
  };

  return (
    <>
      <SectionHeading title={TEXT.home.pinned} button={button} />
      <View style={styles.grid}>
        {(showsAll ? codes : codes.slice(0, SHOWN_AT_FIRST)).map((code) => (
          <View key={code.id} style={[styles.cell, { width }]}>
            <PinnedTile code={code} onLongPress={() => open(CodeMenu, { code })} />
          </View>
        ))}
      </View>
    </>
  );
}

function PinnedTile({ code, onLongPress }) {
  const router = useRouter();
  const tint = tintOf(code);
  const backgroundColor = useColors()[`${tint}Tint`];

  return (
    <Touchable
      label={code.title}
      onPress={() => router.navigate(`/code/${code.id}`)}
      onLongPress={onLongPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon
        name={meaningOf(code).kind === 'text' ? formatIcon(code) : kindIcon(code)}
        color={tint}
      />
      <FittedText text={code.title} lines={2} type="heading" color={tint} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.tight / 2 },
  cell: { padding: SPACE.tight / 2 },
  tile: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: 4,
    minHeight: 82,
    padding: 10,
    borderRadius: RADIUS.button,
  },
});
