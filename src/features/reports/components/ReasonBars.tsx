import React from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ColorToken } from '@shared/constants';
import { useColors, useIsLargeText } from '@shared/hooks';

import { ShareRow } from './ShareRow';

interface ReasonBarsProps {
  reasons: { label: string; count: number; onPress(): void }[];
  color: ColorToken;
}

const BAR_HEIGHT = 12;

export const ReasonBars: React.FC<ReasonBarsProps> = ({ reasons, color }) => {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const totalCount = reasons.reduce((sum, { count }) => sum + count, 0);
  const maxCount = Math.max(...reasons.map(({ count }) => count));
  return (
    <View>
      {reasons.map(reason => (
        <ShareRow key={reason.label} {...reason} totalCount={totalCount}>
          {!isLargeText && (
            <View style={styles.bar}>
              <Svg width="100%" height={BAR_HEIGHT}>
                <Rect
                  width={`${(reason.count / maxCount) * 100}%`}
                  height={BAR_HEIGHT}
                  rx={4}
                  fill={colors[color]}
                  opacity={reason.count === maxCount ? 1 : 0.6}
                />
              </Svg>
            </View>
          )}
        </ShareRow>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ bar: { width: '32%' } });
