import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@core/i18n/useFormatters';
import { Text } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface DateTileProps {
  time: string;
}

export const DateTile: React.FC<DateTileProps> = ({ time }) => {
  const colors = useColors();
  const date = useFormatters().toWorkspaceTime(time);
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors.primaryContainer }]}>
      <Text variant="micro" color="primaryText" allowFontScaling={false}>
        {date.format('ddd').toUpperCase()}
      </Text>
      <Text variant="title" color="primaryText" allowFontScaling={false}>
        {date.date()}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {
    width: 44,
    height: 44,
    borderRadius: RADII.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
