import { Icon } from './Icon';

export function Tick({ isTicked }) {
  return (
    <Icon
      name={isTicked ? 'checkmark-circle' : 'ellipse-outline'}
      size={24}
      color={isTicked ? 'accent' : 'quiet'}
    />
  );
}
