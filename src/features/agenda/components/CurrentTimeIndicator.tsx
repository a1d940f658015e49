import React from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface CurrentTimeIndicatorProps {
  top: number;
  label: string;
  gutterWidth: number;
  /** For each column, whether it shows today. */
  todayFlags: boolean[];
}

const HEIGHT = 18;

export const CurrentTimeIndicator: React.FC<CurrentTimeIndicatorProps> = ({
  top,
  label,
  gutterWidth,
  todayFlags,
}) => {
  const fill = { backgroundColor: useColors().error };
  return (
    <View style={[styles.indicator, { top: top - HEIGHT / 2 }]}>
      <View style={{ width: gutterWidth }}>
        <View style={[styles.label, fill]}>
          <Text variant="micro" weight="700" color="surface" allowFontScaling={false}>
            {label}
          </Text>
        </View>
      </View>
      {todayFlags.map((isToday, index) => (
        <View key={index} style={[styles.line, isToday && fill]} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  label: {
    height: HEIGHT,
    marginLeft: 4,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { flex: 1, height: 2 },
});
