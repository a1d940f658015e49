import React from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '@shared/components';
import { useSheetState } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

import type { ReportFilters } from '../hooks/useReportFilters';
import { useReportFormatters } from '../hooks/useReportFormatters';
import { RANGE_PRESETS, resolvePreset } from '../services/dateRange';
import type { RangePreset } from '../services/dateRange';
import { CustomRangeSheet } from './CustomRangeSheet';

interface RangeSheetProps extends SheetProps {
  filters: ReportFilters;
}

export const RangeSheet: React.FC<RangeSheetProps> = ({ filters, ...sheetProps }) => {
  const { t } = useTranslation('reports');
  const { formatRange } = useReportFormatters();
  const customSheet = useSheetState();
  const presetOptions = RANGE_PRESETS.map(value => ({
    value,
    label: t(`presets.${value}`),
    description: formatRange(resolvePreset(value, filters.today)),
  }));
  return (
    <>
      <OptionSheet<RangePreset | 'custom'>
        {...sheetProps}
        title={t('filters.range')}
        options={[{ value: 'custom', label: t('filters.custom') }, ...presetOptions]}
        value={filters.preset ?? 'custom'}
        onSelect={value =>
          value === 'custom' ? customSheet.openSheet() : filters.setPeriod(value)
        }
      />
      <CustomRangeSheet
        key={customSheet.key}
        {...customSheet.sheetProps}
        initialRange={filters.range}
        onApply={filters.setPeriod}
      />
    </>
  );
};
