import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADIUS, SPACE } from '../../constants/sizes';
import { useColors } from '../../contexts/PaletteContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

const KINDS = {
  quiet: { color: 'quiet', fill: 'field', icon: 'information-circle-outline' },
  info: { color: 'accent', fill: 'accentTint', icon: 'information-circle-outline' },
  caution: { color: 'caution', fill: 'cautionTint', icon: 'warning-outline' },
  error: { color: 'danger', fill: 'dangerTint', icon: 'alert-circle-outline' },
};

// A tinted strip. `action` is `{ title, onPress }`.
export function Notice({ kind, message, detail, action, style }) {
  const colors = useColors();
  const { color, fill, icon } = KINDS[kind];

  // `aria-live` does nothing on iOS.
  useEffect(() => {
    if (kind === 'error') AccessibilityInfo.announceForAccessibility(message);
  }, [kind, message]);

  return (
    <View style={[styles.strip, { backgroundColor: colors[fill] }, style]}>
      <View accessible role="alert" style={styles.content}>
        <Icon name={icon} size={18} color={color} />
        <View style={styles.lines}>
          <AppText type="heading" color={color}>
            {message}
          </AppText>
          {detail && (
            <AppText type="detail" color={color}>
              {detail}
            </AppText>
          )}
        </View>
      </View>
      {action && <Button kind="plain" style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', borderRadius: RADIUS.tile },
  content: { flex: 1, flexDirection: 'row', gap: SPACE.tight, padding: SPACE.parts },
  lines: { flex: 1, gap: 2 },
  action: { maxWidth: '42%' },
});
