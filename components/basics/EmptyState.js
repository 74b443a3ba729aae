import { ScrollView, StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/sizes';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

// The children are the buttons that lead on from here.
export function EmptyState({ icon, title, hint, children }) {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <IconTile icon={icon} isLarge />
      <View style={styles.block}>
        <AppText type="title" role="heading" isCentered>
          {title}
        </AppText>
        {hint && (
          <AppText color="quiet" isCentered>
            {hint}
          </AppText>
        )}
      </View>
      {children && <View style={styles.block}>{children}</View>}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.screen,
    padding: SPACE.card,
  },
  block: { width: '100%', maxWidth: 320, gap: SPACE.tight },
});
