import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACE } from '../../constants/sizes';
import { AppText } from '../basics/AppText';
import { ButtonRow } from '../basics/ButtonRow';
import { Card } from '../basics/Card';
import { Fade } from './Fade';
import { Overlay } from './Overlay';
import { Toast } from './Toast';

// Sits high on the screen. When the keyboard leaves little room, the gap above it goes first.
export function Dialog({ title, buttons, isSaving, onClose, children }) {
  const insets = useSafeAreaInsets();

  return (
    <Overlay title={title} isSaving={isSaving} onClose={onClose}>
      <View style={styles.gap} />
      <Fade rise={12} style={[styles.frame, { marginBottom: insets.bottom + SPACE.tight }]}>
        <Card style={styles.card}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <AppText type="title" role="heading" numberOfLines={2}>
              {title}
            </AppText>
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ButtonRow buttons={buttons} />
          </View>
        </Card>
      </Fade>
      <Toast style={{ bottom: insets.bottom + SPACE.parts }} />
    </Overlay>
  );
}

const styles = StyleSheet.create({
  gap: { height: '12%', minHeight: SPACE.tight, flexShrink: 1000, pointerEvents: 'none' },
  frame: { flexShrink: 1, marginHorizontal: SPACE.screen },
  card: { flexShrink: 1 },
  content: { gap: SPACE.parts, padding: SPACE.card, paddingBottom: SPACE.screen },
  buttons: { paddingHorizontal: SPACE.card, paddingBottom: SPACE.card },
});
