import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider, PressableSurface, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';

import { FIGURE_NAMES } from '../figures.config';
import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { ChangeTag } from './ChangeTag';
import { ReasonBars } from './ReasonBars';
import { ReportCard } from './ReportCard';

export const AssistantActivityCard: React.FC<ReportSectionProps> = ({ report, onRecordsOpen }) => {
  const { t } = useTranslation('reports');
  const { formatCount } = useReportFormatters();
  const reasons = report.handoffs.map(({ reason, handoffCount }) => {
    const label = t(`handoffReasons.${reason}`);
    return {
      label,
      count: handoffCount,
      onPress: () =>
        onRecordsOpen('handoffs', { figure: 'handoffs', handoffReason: reason }, label),
    };
  });
  const rows = [
    {
      figure: 'aiHandled',
      records: 'aiOnly',
      count: report.aiOnlyCount,
      previousCount: report.previous.aiOnlyCount,
    },
    {
      figure: 'aiBookings',
      records: 'aiBookings',
      count: report.aiBookingCount,
      previousCount: report.previous.aiBookingCount,
    },
    {
      figure: 'handoffs',
      records: 'handoffs',
      count: reasons.reduce((sum, { count }) => sum + count, 0),
      previousCount: null,
    },
  ] as const;

  return (
    <ReportCard title={t('ai.title')} figures={rows.map(({ figure }) => figure)}>
      {rows.map(({ figure, records, count, previousCount }) => (
        <PressableSurface
          key={figure}
          onPress={() => onRecordsOpen(figure, { figure: records })}
          style={styles.row}>
          <Text weight="600" style={styles.label}>
            {t(FIGURE_NAMES[figure])}
          </Text>
          <ChangeTag kind="quantity" value={count} previousValue={previousCount} />
          <Text variant="titleLarge" color="ai">
            {formatCount(count)}
          </Text>
        </PressableSurface>
      ))}
      {reasons.length > 0 && (
        <>
          <Divider />
          <ReasonBars reasons={reasons} color="chartAi" />
        </>
      )}
    </ReportCard>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -SPACING.xs,
    paddingVertical: SPACING.xs,
  },
  label: { flex: 1 },
});
