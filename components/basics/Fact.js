import { View } from 'react-native';
import { AppText } from './AppText';

// A small label over its value.
export function Fact({ label, value, type = 'body', style }) {
  return (
    <View accessible style={style}>
      <AppText type="caption" color="quiet">
        {label}
      </AppText>
      <AppText type={type} selectable>
        {value}
      </AppText>
    </View>
  );
}
