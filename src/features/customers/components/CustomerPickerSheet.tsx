import React from 'react';

import type { Customer } from '@core/api';
import { BottomSheet } from '@shared/components';
import type { SheetProps } from '@shared/hooks';

import { CustomerPicker } from './CustomerPicker';

interface CustomerPickerSheetProps extends SheetProps {
  title: string;
  /** Offers only the other existing customers. */
  excludedId?: string;
  onSelect(customer: Customer): void;
}

export const CustomerPickerSheet: React.FC<CustomerPickerSheetProps> = ({
  excludedId,
  onSelect,
  ...sheetProps
}) => {
  const handleSelect = (customer: Customer) => {
    sheetProps.onClose();
    onSelect(customer);
  };
  return (
    <BottomSheet {...sheetProps}>
      <CustomerPicker excludedId={excludedId} onSelect={handleSelect} />
    </BottomSheet>
  );
};
