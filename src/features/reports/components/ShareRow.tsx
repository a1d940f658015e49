import React from 'react';
import { StyleSheet } from 'react-native';

import { PressableSurface, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';

import { useReportFormatters } from '../hooks/useReportFormatters';

interface ShareRowProps extends React.PropsWithChildren {
  label: string;
  count: number;
  totalCount: number;
  leading?: React.ReactNode;
  onPress(): void;
}

/** One part of a total, with its count and percentage. */
export const ShareRow: React.FC<ShareRowProps> = ({
  label,
  count,
  totalCount,
  leading,
  onPress,
  children,
}) => {
  const { formatCount, formatRate } = useReportFormatters();
  const share = formatRate(count / totalCount);
  return (
    <PressableSurface
      aria-label={`${label}: ${formatCount(count)}, ${share}`}
      onPress={onPress}
      style={styles.row}>
      {leading}
      <Text variant="bodySmall" style={styles.label}>
        {label}
      </Text>
      {children}
      <Text variant="bodySmall" color="textTertiary" align="right" style={styles.count}>
        {formatCount(count)}
      </Text>
      <Text variant="bodySmall" weight="700" align="right" style={styles.share}>
        {share}
      </Text>
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
  count: { flexShrink: 0, minWidth: 26 },
  share: { flexShrink: 0, minWidth: 38 },
});
