import { skipToken } from '@reduxjs/toolkit/query';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCustomerQuery } from '@core/api';
import type { Customer } from '@core/api';
import { FieldFrame, Icon, PressableSurface, Text } from '@shared/components';
import { useSheetState } from '@shared/hooks';

import { CustomerPickerSheet } from './CustomerPickerSheet';

interface CustomerFieldProps {
  label: string;
  /** A customer id. */
  value: string | null | undefined;
  errorMessage?: string;
  onChange(customer: Customer): void;
}

/** A form control that searches for a customer, or adds one. */
export const CustomerField: React.FC<CustomerFieldProps> = ({
  label,
  value,
  errorMessage,
  onChange,
}) => {
  const { t } = useTranslation();
  const { openSheet, sheetProps } = useSheetState();
  const { currentData: customer } = useGetCustomerQuery(value ? { id: value } : skipToken);
  const valueLabel = customer?.name ?? (value ? t('loading') : t('choose'));
  return (
    <>
      <PressableSurface aria-label={`${label}: ${valueLabel}`} onPress={() => openSheet()}>
        <FieldFrame
          label={label}
          errorMessage={errorMessage}
          trailing={<Icon name="chevron-down" />}>
          <Text
            variant="titleSmall"
            weight="400"
            color={customer ? 'textPrimary' : 'textTertiary'}
            numberOfLines={1}>
            {valueLabel}
          </Text>
        </FieldFrame>
      </PressableSurface>
      <CustomerPickerSheet {...sheetProps} title={label} onSelect={onChange} />
    </>
  );
};
