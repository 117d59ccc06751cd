import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps } from 'react';

import { foregrounds, sizes, type Foreground } from '../../theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof sizes.icon;
  tone?: Foreground;
  /** For an icon with no text beside it. Without it, screen readers skip the icon. */
  label?: string;
}

export function Icon({ name, size = 'md', tone = 'default', label }: IconProps) {
  return (
    <Ionicons
      name={name}
      size={sizes.icon[size]}
      color={foregrounds[tone]}
      role={label ? 'img' : undefined}
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
