import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, PressableSurface, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { AiMark } from './AiMark';

export const AiRevenueBanner: React.FC<ReportSectionProps> = ({ report, onRecordsOpen }) => {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const { formatAmount, formatRate } = useReportFormatters();
  const amount = formatAmount(report.aiRevenue);
  const [prefix, suffix] = t('ai.earned', { amount }).split(amount);
  const share = t('ai.share', {
    share: formatRate(Number(report.aiRevenue) / Number(report.revenue)),
  });
  return (
    <PressableSurface
      onPress={() => onRecordsOpen('aiRevenue', { figure: 'wonDeals', isAi: true })}
      style={[styles.banner, { backgroundColor: colors.aiContainer }]}>
      <AiMark size={44} />
      <View style={styles.texts}>
        <Text variant="title">
          {prefix}
          <Text variant="title" color="ai">
            {amount}
          </Text>
          {suffix}
        </Text>
        <Text
          variant="label"
          color="textSecondary">{`${share} · ${t('ai.won', { count: report.assistant.wonCount })}`}</Text>
      </View>
      <Icon name="chevron-right" size={20} color="ai" />
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.card,
  },
  texts: { flex: 1 },
});
