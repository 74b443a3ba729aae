import { StyleSheet, View } from 'react-native';
import { useFontScale } from '../../hooks/useFontScale';
import { TEXT } from '../../locales/en';
import { AppText } from '../basics/AppText';
import { Button } from '../basics/Button';
import { IconButton } from '../basics/IconButton';
import { CodeDetailsSheet } from '../codes/CodeDetailsSheet';
import { BackButton } from '../frame/BackButton';
import { HeaderBar } from '../frame/Header';

const LARGE_TEXT = 1.3;

export function detailsAction(code, overlay) {
  return {
    icon: 'information-circle-outline',
    label: TEXT.code.details,
    onPress: () => overlay.open(CodeDetailsSheet, { code }),
  };
}

// The page has the title, so this has only a quiet `caption`, or a `captionButton` instead.
export function PresenterHeader({ caption, captionButton, actions }) {
  return (
    <HeaderBar>
      <BackButton closes />
      <View style={[styles.caption, captionButton && styles.awayFromClose]}>
        {captionButton ? (
          <CaptionButton {...captionButton} />
        ) : (
          <AppText type="heading" color="quiet" numberOfLines={1}>
            {caption}
          </AppText>
        )}
      </View>
      {actions.map((action) => (
        <IconButton key={action.label} {...action} />
      ))}
    </HeaderBar>
  );
}

function CaptionButton({ icon, title, onPress }) {
  if (useFontScale() > LARGE_TEXT) {
    return <IconButton icon={icon} color="accent" label={title} onPress={onPress} />;
  }
  return <Button kind="plain" icon={icon} title={title} onPress={onPress} />;
}

const styles = StyleSheet.create({
  caption: { flex: 1, flexDirection: 'row', overflow: 'hidden' },
  awayFromClose: { justifyContent: 'center' },
});
