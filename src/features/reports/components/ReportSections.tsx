import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HelperText } from '@shared/components';
import { SPACING } from '@shared/constants';

import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { AiRevenueBanner } from './AiRevenueBanner';
import { AssistantActivityCard } from './AssistantActivityCard';
import { BusiestHoursCard } from './BusiestHoursCard';
import { ChangeTag } from './ChangeTag';
import { ChannelMixCard } from './ChannelMixCard';
import { FigureTile } from './FigureTile';
import { PipelineCard } from './PipelineCard';
import { ReasonBars } from './ReasonBars';
import { ReportCard } from './ReportCard';
import { RevenueCard } from './RevenueCard';
import { TeamCard } from './TeamCard';

export const ReportSections: React.FC<ReportSectionProps> = props => {
  const { report, onRecordsOpen } = props;
  const { previous } = report;
  const { t } = useTranslation('reports');
  const { formatRange, formatRate, formatSeconds } = useReportFormatters();
  const lostReasons = report.lostReasons.map(({ reason, dealCount }) => ({
    label: reason,
    count: dealCount,
    onPress: () =>
      onRecordsOpen('lostReasons', { figure: 'lostDeals', lostReason: reason }, reason),
  }));

  return (
    <>
      <RevenueCard {...props} />
      {Number(report.aiRevenue) > 0 && <AiRevenueBanner {...props} />}
      <View style={styles.tiles}>
        <View style={styles.tile}>
          <FigureTile
            figure="firstResponse"
            value={formatSeconds(report.medianFirstResponseSeconds)}
            caption={t('firstResponse.caption')}
            change={
              <ChangeTag
                isLowerBetter
                kind="duration"
                value={report.medianFirstResponseSeconds}
                previousValue={previous.medianFirstResponseSeconds}
              />
            }
            onPress={() => onRecordsOpen('firstResponse', { figure: 'firstResponses' })}
          />
        </View>
        <View style={styles.tile}>
          <FigureTile
            figure="conversion"
            value={formatRate(report.conversionRate)}
            caption={t('conversion.caption', { won: report.wonCount, lost: report.lostCount })}
            change={
              <ChangeTag
                kind="rate"
                value={report.conversionRate}
                previousValue={previous.conversionRate}
              />
            }
            onPress={() =>
              onRecordsOpen('conversion', { figure: 'closedDeals' }, t('conversion.records'))
            }
          />
        </View>
      </View>
      <ChannelMixCard {...props} />
      <TeamCard {...props} />
      <ReportCard
        title={t('lostReasons.title')}
        figures={['lostReasons']}
        summary={t('dealCount', { count: report.lostCount })}
        emptyMessage={report.lostCount === 0 ? t('lostReasons.empty') : undefined}>
        <ReasonBars reasons={lostReasons} color="chartNegative" />
      </ReportCard>
      <PipelineCard {...props} />
      <AssistantActivityCard {...props} />
      <BusiestHoursCard {...props} />
      <FigureTile
        figure="noShows"
        value={formatRate(report.noShowRate)}
        caption={t('noShows.caption', {
          missed: report.noShowCount,
          attended: report.attendedCount,
        })}
        change={
          <ChangeTag
            isLowerBetter
            kind="rate"
            value={report.noShowRate}
            previousValue={previous.noShowRate}
          />
        }
        onPress={() => onRecordsOpen('noShows', { figure: 'noShows' }, t('noShows.records'))}
      />
      <HelperText>{t('comparison', { range: formatRange(previous) })}</HelperText>
    </>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: SPACING.md },
  tile: { flex: 1 },
});
