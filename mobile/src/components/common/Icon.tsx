import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { COLOR, ICON_SIZE } from '../../constants/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: keyof typeof ICON_SIZE;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning. */
export function Icon({ name, size = 'regular', color = COLOR.secondaryText }: IconProps): ReactNode {
  return <Ionicons name={name} size={ICON_SIZE[size]} color={color} aria-hidden />;
}
