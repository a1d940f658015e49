import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import React from 'react';

import type { ColorToken } from '../constants';
import { useColors } from '../hooks';

export type IconName = React.ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
  /** Without a label the icon is decorative and hidden from screen readers. */
  label?: string;
}

export const Icon: React.FC<IconProps> = ({ name, size = 22, color = 'textSecondary', label }) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
};
