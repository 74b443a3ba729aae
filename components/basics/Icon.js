import Ionicons from '@expo/vector-icons/Ionicons';
import { useColors } from '../../contexts/PaletteContext';

export function Icon({ name, size = 22, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
