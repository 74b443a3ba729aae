import { useIsFocused, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { PAPER } from '../../constants/colors';
import { HEIGHT, SPACE } from '../../constants/sizes';
import { TEXT } from '../../locales/en';
import { IconButton } from '../basics/IconButton';
import { Screen } from '../frame/Screen';
import { CodePager } from './CodePager';
import { PresenterHeader } from './PresenterHeader';
import { useBrightScreen } from './useBrightScreen';

// The screen that is held up to a reader, for both the Code Viewer and the Story Player.
// A page is `{ id, code, note }`. `pageLabels` names the pages for screen readers, `actions` go in
// the header and `progress` between the arrows.
export function CodePresenter({
  caption,
  captionButton,
  pages,
  index,
  onIndexChange,
  pageLabels,
  actions,
  progress,
  overlay,
}) {
  const [display, setDisplay] = useState('normal');
  const isFocused = useIsFocused();
  const isSmall = display === 'small';
  const isFullScreen = display === 'fullScreen';
  const showNormally = () => setDisplay('normal');
  useBrightScreen();
  usePreventRemove(isFullScreen, showNormally);

  // Coming from Search, the keyboard is still up, and would take the code's room.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const announcement = pageLabels.announce(index + 1, pages.length, pages[index].code.title);
  useEffect(() => {
    if (isFocused) AccessibilityInfo.announceForAccessibility(announcement);
  }, [isFocused, announcement]);

  const sizeAction = {
    icon: isSmall ? 'expand-outline' : 'contract-outline',
    label: isSmall ? TEXT.code.larger : TEXT.code.smaller,
    onPress: () => setDisplay(isSmall ? 'normal' : 'small'),
  };
  const header = (
    <PresenterHeader
      caption={caption}
      captionButton={captionButton}
      actions={[sizeAction, ...actions]}
    />
  );

  const arrow = (icon, label, target) => (
    <IconButton
      repeats
      icon={icon}
      label={label}
      fill={PAPER.field}
      disabled={!pages[target]}
      onPress={() => onIndexChange(target)}
      style={styles.arrow}
    />
  );

  const footer = (
    <View style={styles.bar}>
      {pages.length > 1 && arrow('chevron-back', pageLabels.previous, index - 1)}
      <View style={styles.progress}>{progress}</View>
      {pages.length > 1 && arrow('chevron-forward', pageLabels.next, index + 1)}
    </View>
  );

  return (
    <Screen
      showsCode
      palette={PAPER}
      header={!isFullScreen && header}
      footer={!isFullScreen && footer}
      overlay={overlay}
    >
      <CodePager
        pages={pages}
        index={index}
        onIndexChange={onIndexChange}
        display={display}
        onDisplayChange={setDisplay}
      />
      {isFullScreen && (
        <IconButton
          icon="close"
          label={TEXT.code.exitFullScreen}
          onPress={showNormally}
          style={styles.exit}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: SPACE.parts, minHeight: HEIGHT.row },
  arrow: { width: HEIGHT.mainButton, height: HEIGHT.mainButton },
  progress: { flex: 1 },
  exit: { position: 'absolute', top: 6, left: 6 },
});
