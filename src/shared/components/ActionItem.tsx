import React from 'react';
import { ActivityIndicator } from 'react-native-paper';

import type { Tone } from '../constants';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { ListItem } from './ListItem';

interface ActionItemProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  subtitle?: string;
  isLoading?: boolean;
  onPress(): void;
}

/** A list row that performs an action instead of opening a screen. */
export const ActionItem: React.FC<ActionItemProps> = ({
  icon,
  tone = 'neutral',
  isLoading,
  onPress,
  ...titles
}) => (
  <ListItem
    {...titles}
    titleColor={tone === 'error' ? 'error' : undefined}
    leading={<IconTile icon={icon} tone={tone} />}
    trailing={isLoading && <ActivityIndicator size={18} />}
    hasChevron={false}
    onPress={isLoading ? undefined : onPress}
  />
);
