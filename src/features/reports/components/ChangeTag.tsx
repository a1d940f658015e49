import React from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Tag } from '@shared/components';

import { useReportFormatters } from '../hooks/useReportFormatters';

interface ChangeTagProps {
  /** A quantity changes by a percentage, a rate by points, and a duration by its difference. */
  kind: 'quantity' | 'rate' | 'duration';
  value: number | string | null | undefined;
  previousValue: number | string | null | undefined;
  isLowerBetter?: boolean;
}

/** The change from the previous period. It renders nothing without a baseline or a visible change. */
export const ChangeTag: React.FC<ChangeTagProps> = ({
  kind,
  value,
  previousValue,
  isLowerBetter = false,
}) => {
  const { t } = useTranslation('reports');
  const { formatRate, formatSeconds } = useReportFormatters();
  const baseline = Number(previousValue ?? NaN);
  const difference = Number(value ?? NaN) - baseline;
  const scale = { quantity: 100 / baseline, rate: 100, duration: 1 }[kind];
  const magnitude = Math.round(Math.abs(difference) * scale);
  if (!Number.isFinite(magnitude) || magnitude === 0) {
    return null;
  }

  const hasDecreased = difference < 0;
  const tone = hasDecreased === isLowerBetter ? 'success' : 'error';
  if (kind === 'duration') {
    return (
      <Tag
        tone={tone}
        label={t(hasDecreased ? 'change.faster' : 'change.slower', {
          duration: formatSeconds(magnitude),
        })}
      />
    );
  }
  const direction = hasDecreased ? 'down' : 'up';
  const change =
    kind === 'rate' ? t('change.points', { count: magnitude }) : formatRate(magnitude / 100);
  return (
    <View accessible role="img" aria-label={t(`change.${direction}`, { change })}>
      <Tag tone={tone} icon={`arrow-${direction}`} label={change} />
    </View>
  );
};
