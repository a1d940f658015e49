import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@features/appointments';
import { BottomSheet, Button, SheetScrollView } from '@shared/components';
import type { SheetProps } from '@shared/hooks';

import { findRangeError } from '../services/dateRange';
import type { DateRange } from '../services/dateRange';

interface CustomRangeSheetProps extends SheetProps {
  initialRange: DateRange;
  onApply(range: DateRange): void;
}

export const CustomRangeSheet: React.FC<CustomRangeSheetProps> = ({
  initialRange,
  onApply,
  ...sheetProps
}) => {
  const { t } = useTranslation('reports');
  const [range, setRange] = useState(initialRange);
  const errorRule = findRangeError(range);

  const handleApply = () => {
    sheetProps.onClose();
    onApply(range);
  };

  return (
    <BottomSheet {...sheetProps} title={t('filters.custom')}>
      <SheetScrollView>
        <DateTimeField
          mode="date"
          icon="calendar-blank-outline"
          label={t('filters.from')}
          value={range.from}
          onChange={from => setRange({ ...range, from })}
        />
        <DateTimeField
          mode="date"
          icon="calendar-blank-outline"
          label={t('filters.to')}
          value={range.to}
          onChange={to => setRange({ ...range, to })}
          errorMessage={errorRule && t(`rules.${errorRule}`)}
        />
      </SheetScrollView>
      <Button
        label={t('filters.apply')}
        isDisabled={errorRule !== undefined}
        onPress={handleApply}
      />
    </BottomSheet>
  );
};
