import Ionicons from '@expo/vector-icons/Ionicons';
import { memo } from 'react';
import { useColors } from '../../contexts/PaletteContext';

export const Icon = memo(function Icon({ name, size = 22, color = 'text' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
});
