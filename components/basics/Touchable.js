import { use } from 'react';
import { Platform, Pressable, StyleSheet } from 'react-native';
import { RIPPLE } from '../../constants/colors';
import { HEIGHT } from '../../constants/sizes';
import { SavingContext } from '../../contexts/SavingContext';
import { useTapGuard } from '../../contexts/TapGuardContext';

const ANDROID_RIPPLE = { color: RIPPLE, foreground: true };
const FADES = Platform.OS !== 'android';

// A double tap counts once, except on a control that `repeats`, such as Next.
export function Touchable({ label, role = 'button', repeats, disabled, onPress, style, ...props }) {
  const { acceptsTap } = useTapGuard();
  const isSaving = use(SavingContext);

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled || isSaving}
      android_ripple={ANDROID_RIPPLE}
      onPress={(event) => {
        if (acceptsTap(event, { repeats })) onPress?.();
      }}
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
