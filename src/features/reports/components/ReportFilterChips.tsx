import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsOwner } from '@core/session/sessionHooks';
import { Chip, Icon, OptionSheet, Row } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import type { ReportFilters } from '../hooks/useReportFilters';
import { useReportFormatters } from '../hooks/useReportFormatters';

interface ReportFilterChipsProps {
  filters: ReportFilters;
  /** True beside the title of the collapsed header. */
  isInline: boolean;
  onRangePress(): void;
}

const MIN_WINDOW_WIDTH_FOR_ICONS = 360;

export const ReportFilterChips: React.FC<ReportFilterChipsProps> = ({
  filters,
  isInline,
  onRangePress,
}) => {
  const { t } = useTranslation('reports');
  const { formatRange } = useReportFormatters();
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WINDOW_WIDTH_FOR_ICONS && !isInline;
  const departmentSheet = useSheetState();
  const allLabel = t(useIsOwner() ? 'filters.allDepartments' : 'filters.myDepartments');
  const rangeLabel = filters.preset ? t(`presets.${filters.preset}`) : formatRange(filters.range);
  const departmentLabel = filters.department?.name ?? allLabel;
  return (
    <Row style={isInline ? styles.inlineChips : styles.chips}>
      <Chip
        hasMenu
        label={rangeLabel}
        accessibilityLabel={`${t('filters.range')}: ${rangeLabel}`}
        leading={hasIcons && <Icon name="calendar-blank-outline" size={16} />}
        onPress={onRangePress}
      />
      <Chip
        hasMenu
        label={departmentLabel}
        accessibilityLabel={`${t('filters.department')}: ${departmentLabel}`}
        leading={hasIcons && <Icon name="account-group-outline" size={16} />}
        onPress={departmentSheet.openSheet}
      />
      <OptionSheet<string | undefined>
        {...departmentSheet.sheetProps}
        title={t('filters.department')}
        options={[
          { value: undefined, label: allLabel },
          ...filters.departments.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={filters.department?.id}
        onSelect={filters.setDepartmentId}
      />
    </Row>
  );
};

const styles = StyleSheet.create({
  inlineChips: { maxWidth: '76%', gap: SPACING.xs },
  chips: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
