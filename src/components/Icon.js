import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { memo } from 'react';
import { colors } from '../theme/colors.js';

/** A decorative icon, hidden from screen readers. `color` is a key of `colors`. */
export const Icon = memo(function Icon({ name, size = 22, color = 'accentText' }) {
  return <MaterialCommunityIcons name={name} size={size} color={colors[color]} aria-hidden />;
});
