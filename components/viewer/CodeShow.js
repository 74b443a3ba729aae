import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { PAPER } from '../../constants/colors';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { useBrightScreen } from '../../hooks/useBrightScreen';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';
import { Header } from '../frame/Header';
import { Screen } from '../frame/Screen';
import { CodePager } from './CodePager';

// The screen that is held up to a reader, for both the Code Viewer and the Story Player.
// A page is `{ id, code, note }`. `words` names the pages for screen readers, `progress` goes
// between the arrows and `offer` above them.
export function CodeShow({
  caption,
  pages,
  index,
  onIndexChange,
  words,
  actions,
  progress,
  offer,
  overlay,
}) {
  const [isSmall, setSmall] = useState(false);
  const isFocused = useIsFocused();
  useBrightScreen();

  // Coming from Search, the keyboard is still up, and would take the code's room.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const news = words.announce(index + 1, pages.length, pages[index].code.title);
  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(news);
  }, [isFocused, news]);

  const header = (
    <Header caption={caption} closes>
      <IconButton
        icon={isSmall ? 'expand-outline' : 'contract-outline'}
        label={isSmall ? TEXT.code.larger : TEXT.code.smaller}
        onPress={() => setSmall(!isSmall)}
      />
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </Header>
  );

  const arrow = (icon, label, target) => (
    <IconButton
      icon={icon}
      label={label}
      fill={PAPER.field}
      disabled={!pages[target]}
      onPress={() => onIndexChange(target)}
      style={styles.arrow}
    />
  );

  const footer = (
    <>
      {offer}
      <View style={styles.bar}>
        {pages.length > 1 && arrow('chevron-back', words.previous, index - 1)}
        <View style={styles.progress}>{progress}</View>
        {pages.length > 1 && arrow('chevron-forward', words.next, index + 1)}
      </View>
    </>
  );

  return (
    <Screen palette={PAPER} header={header} footer={footer} overlay={overlay}>
      <CodePager pages={pages} index={index} isSmall={isSmall} onIndexChange={onIndexChange} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.parts, minHeight: HEIGHT.row },
  arrow: { width: HEIGHT.mainButton, height: HEIGHT.mainButton },
  progress: { flex: 1 },
});
