import * as Haptics from 'expo-haptics';

export function vibrate() {
  return Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
}
