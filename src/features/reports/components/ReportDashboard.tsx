import { useNavigation } from '@react-navigation/native';
import React, { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, useWindowDimensions } from 'react-native';

import type { Report } from '@core/api';
import { useShareFile } from '@core/api/useShareFile';
import {
  ContentPlaceholder,
  IconButton,
  LargeHeader,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';
import { useCollapsingHeader, useSheetState } from '@shared/hooks';

import { FIGURE_NAMES } from '../figures.config';
import type { ReportSectionProps } from '../figures.config';
import { useReport } from '../hooks/useReport';
import { useReportFilters } from '../hooks/useReportFilters';
import { PipelineCard } from './PipelineCard';
import { RangeSheet } from './RangeSheet';
import { ReportFilterChips } from './ReportFilterChips';
import { ReportSections } from './ReportSections';
import { ReportSkeleton } from './ReportSkeleton';

/** Below this window width, divided by the font scale, the filters do not fit beside the title. */
const MIN_COLLAPSIBLE_WIDTH = 375;

/** The pipeline does not count, because it is independent of the range. */
function hasActivity(report: Report): boolean {
  const handledCounts = [report.assistant, ...report.departments].map(row => row.handledCount);
  return [
    report.conversationCount,
    report.wonCount,
    report.lostCount,
    report.attendedCount,
    report.noShowCount,
    report.aiBookingCount,
    report.handoffs.length,
    ...handledCounts,
  ].some(count => count > 0);
}

export const ReportDashboard: React.FC = () => {
  const { t, i18n } = useTranslation('reports');
  const navigation = useNavigation();
  const filters = useReportFilters();
  const scope = { ...filters.range, departmentId: filters.department?.id };
  const { query, isRefreshing, handleRefresh } = useReport(scope);
  const { isCollapsed, handleScroll, expandHeader } = useCollapsingHeader();
  const { shareFile, isSharing } = useShareFile();
  const rangeSheet = useSheetState();
  const { width, fontScale } = useWindowDimensions();
  const canCollapse = width / fontScale >= MIN_COLLAPSIBLE_WIDTH;
  const queryString = `from=${scope.from}&to=${scope.to}${scope.departmentId ? `&departmentId=${scope.departmentId}` : ''}`;

  // Each scope has its own scroll view, which starts at the top.
  useEffect(expandHeader, [canCollapse, expandHeader, queryString]);

  const handleExport = () =>
    shareFile(
      `/exports/report.csv?${queryString}&language=${i18n.language}`,
      `report-${scope.from}-${scope.to}.csv`,
    );

  const handleRecordsOpen: ReportSectionProps['onRecordsOpen'] = (figure, filter, title) =>
    navigation.navigate('ReportRecords', {
      title: title ?? t(FIGURE_NAMES[figure]),
      definition: t(`definitions.${figure}`),
      query: { ...scope, ...filter },
    });

  const filterChips = (
    <ReportFilterChips
      filters={filters}
      isInline={isCollapsed}
      onRangePress={rangeSheet.openSheet}
    />
  );
  const exportButton = (
    <IconButton
      variant="tonal"
      icon="tray-arrow-up"
      label={t('export')}
      isDisabled={isSharing}
      onPress={handleExport}
    />
  );

  return (
    <ScreenContainer
      header={
        <>
          <LargeHeader
            title={t('title')}
            isCollapsed={isCollapsed}
            trailing={isCollapsed ? filterChips : exportButton}
          />
          {!isCollapsed && filterChips}
        </>
      }>
      <QueryBoundary query={query} skeleton={<ReportSkeleton />}>
        {report => (
          <ScreenScrollView
            key={queryString}
            onScroll={canCollapse && hasActivity(report) ? handleScroll : undefined}
            scrollEventThrottle={32}
            refreshControl={<RefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />}>
            {hasActivity(report) ? (
              <ReportSections report={report} onRecordsOpen={handleRecordsOpen} />
            ) : (
              <>
                <ContentPlaceholder
                  illustration="chart-box-outline"
                  title={t('empty.title')}
                  message={t('empty.message')}
                  action={{ label: t('empty.action'), onPress: () => rangeSheet.openSheet() }}
                />
                {report.pipeline.some(({ dealCount }) => dealCount > 0) && (
                  <PipelineCard report={report} onRecordsOpen={handleRecordsOpen} />
                )}
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
      <RangeSheet {...rangeSheet.sheetProps} filters={filters} />
    </ScreenContainer>
  );
};
