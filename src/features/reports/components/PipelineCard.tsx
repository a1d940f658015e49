import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import { Divider, MaxFontScaleContext, PressableSurface, Row, Text } from '@shared/components';
import { FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import type { ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { ReportCard } from './ReportCard';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 3;
/** More stages than this scroll horizontally. */
const MAX_FITTED_STAGE_COUNT = 4;

export const PipelineCard: React.FC<ReportSectionProps> = ({
  report: { pipeline },
  onRecordsOpen,
}) => {
  const { t } = useTranslation('reports');
  const colors = useColors();
  const { formatAmount } = useReportFormatters();
  const formatSum = (field: 'value' | 'weightedValue') =>
    formatAmount(pipeline.reduce((sum, stage) => sum + Number(stage[field]), 0));
  const maxValue = Math.max(1, ...pipeline.map(({ value }) => Number(value)));
  const isFitted = pipeline.length <= MAX_FITTED_STAGE_COUNT;

  return (
    <ReportCard
      title={t('pipeline.title')}
      figures={['pipeline', 'weighted']}
      summary={t('pipeline.open', { amount: formatSum('value') })}
      emptyMessage={
        pipeline.some(({ dealCount }) => dealCount > 0) ? undefined : t('pipeline.empty')
      }>
      <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>
        <ScrollView
          horizontal
          scrollEnabled={!isFitted}
          contentContainerStyle={[styles.stages, isFitted && styles.fittedStages]}>
          {pipeline.map(({ stageId, name, value, dealCount }, index) => {
            const height = Math.max(MIN_BAR_HEIGHT, (Number(value) / maxValue) * MAX_BAR_HEIGHT);
            return (
              <PressableSurface
                key={stageId}
                onPress={() => onRecordsOpen('pipeline', { figure: 'openDeals', stageId }, name)}
                style={isFitted ? styles.fittedStage : styles.stage}>
                <Text
                  variant="label"
                  weight="700"
                  align="center"
                  numberOfLines={1}
                  adjustsFontSizeToFit>
                  {formatAmount(value)}
                </Text>
                <Svg width="100%" height={height} style={styles.bar}>
                  <Rect
                    width="100%"
                    height={height}
                    rx={Math.min(8, height / 2)}
                    fill={colors.chartPrimary}
                    opacity={0.45 + (0.55 * (index + 1)) / pipeline.length}
                  />
                </Svg>
                <Text variant="caption" weight="600" align="center" numberOfLines={1}>
                  {name}
                </Text>
                <Text variant="caption" color="textTertiary" align="center" numberOfLines={1}>
                  {t('dealCount', { count: dealCount })}
                </Text>
              </PressableSurface>
            );
          })}
        </ScrollView>
      </MaxFontScaleContext>
      <Divider />
      <PressableSurface onPress={() => onRecordsOpen('weighted', { figure: 'openDeals' })}>
        <Row style={styles.weighted}>
          <Text variant="bodySmall" color="textSecondary">
            {t('pipeline.weighted')}
          </Text>
          <Text variant="bodySmall" weight="700">
            {formatSum('weightedValue')}
          </Text>
        </Row>
      </PressableSurface>
    </ReportCard>
  );
};

const styles = StyleSheet.create({
  stages: { alignItems: 'flex-end', gap: SPACING.sm, paddingBottom: SPACING.xs },
  fittedStages: { width: '100%' },
  stage: { width: 66 },
  fittedStage: { flex: 1 },
  bar: { marginVertical: SPACING.xs },
  weighted: { flexWrap: 'wrap', justifyContent: 'space-between', minHeight: MIN_TOUCH_TARGET },
});
