import { Platform, Pressable, StyleSheet } from 'react-native';
import { RIPPLE } from '../../constants/colors';
import { HEIGHT } from '../../constants/sizes';

const ANDROID_RIPPLE = { color: RIPPLE, foreground: true };
const FADES = Platform.OS !== 'android';

export function Touchable({ label, role = 'button', disabled, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      android_ripple={ANDROID_RIPPLE}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && FADES && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: HEIGHT.touch, minWidth: HEIGHT.touch, overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});
