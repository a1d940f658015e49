import { StackActions, useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useEraseCustomerMutation, useMergeCustomerMutation } from '@core/api';
import type { Customer } from '@core/api';
import { useShareFile } from '@core/api/useShareFile';
import { OverflowMenu } from '@shared/components';
import { useConfirmation, useSheetState, useToast } from '@shared/hooks';

import { CustomerPickerSheet } from './CustomerPickerSheet';

interface CustomerMenuProps {
  customer: Customer;
}

export const CustomerMenu: React.FC<CustomerMenuProps> = ({ customer: { id, name } }) => {
  const { t } = useTranslation('customers');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError, showSuccess } = useToast();
  const { shareFile } = useShareFile();
  const duplicateSheet = useSheetState();
  const [mergeCustomer] = useMergeCustomerMutation();
  const [eraseCustomer] = useEraseCustomerMutation();

  const handleDuplicateSelect = async (duplicate: Customer) => {
    const isConfirmed = await requestConfirmation({
      title: t('merge.title', { name, duplicate: duplicate.name }),
      message: t('merge.message'),
      confirmLabel: t('merge.confirm'),
    });
    if (isConfirmed) {
      await mergeCustomer({ id, mergeCustomerRequest: { duplicateId: duplicate.id } })
        .unwrap()
        .then(() => showSuccess(t('merge.done')), showApiError);
    }
  };

  const handleErased = () => {
    showSuccess(t('erase.done'));
    navigation.dispatch(StackActions.popToTop());
  };
  const handleErase = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('erase.title', { name }),
      message: t('erase.message'),
      confirmLabel: t('erase.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await eraseCustomer({ id }).unwrap().then(handleErased, showApiError);
    }
  };

  return (
    <>
      <OverflowMenu
        title={name}
        actions={[
          { icon: 'call-merge', label: t('merge.action'), onPress: duplicateSheet.openSheet },
          {
            icon: 'tray-arrow-up',
            label: t('exportData'),
            onPress: () => shareFile(`/customers/${id}/export`, 'customer.zip'),
          },
          {
            icon: 'trash-can-outline',
            label: t('erase.action'),
            isDestructive: true,
            onPress: handleErase,
          },
        ]}
      />
      <CustomerPickerSheet
        {...duplicateSheet.sheetProps}
        title={t('merge.pickerTitle')}
        excludedId={id}
        onSelect={handleDuplicateSelect}
      />
    </>
  );
};
