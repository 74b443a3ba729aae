import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribe(onChange) {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

// On iOS, 'inactive' is the last moment at which an app may still change the brightness.
const isInForeground = () => !['background', 'inactive'].includes(AppState.currentState);

// Screens stay mounted under other screens, and while the app is in the background.
export function useIsOnShow() {
  const isFocused = useIsFocused();
  return useSyncExternalStore(subscribe, isInForeground) && isFocused;
}
