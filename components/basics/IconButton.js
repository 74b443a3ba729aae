import { StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/sizes';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, color, fill, style, ...props }) {
  return (
    <Touchable style={[styles.button, { backgroundColor: fill }, style]} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.round },
});
