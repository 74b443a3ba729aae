import { Alert } from 'react-native';

export function confirm({ title, message, confirmLabel, cancelLabel }) {
  return new Promise((resolve) => {
    const buttons = [
      { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
      { text: confirmLabel, style: 'destructive', onPress: () => resolve(true) },
    ];
    // Android also closes an alert on its back button or a tap outside.
    Alert.alert(title, message, buttons, { cancelable: true, onDismiss: () => resolve(false) });
  });
}
