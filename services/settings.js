import { Linking } from 'react-native';

export function openSettings() {
  return Linking.openSettings();
}
