import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { SPACING } from '../constants';
import { useConfirmation } from '../hooks';
import type { SheetProps } from '../hooks';
import { BottomSheet } from './BottomSheet';

interface FormSheetProps extends SheetProps, React.PropsWithChildren {
  title: string;
  subtitle?: string;
  isDirty: boolean;
  footer: React.ReactNode;
}

/** A sheet with scrolling fields above a fixed action. It asks before discarding changes. */
export const FormSheet: React.FC<FormSheetProps> = ({
  isDirty,
  footer,
  onClose,
  children,
  ...sheetProps
}) => {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const confirmDiscard = () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
  const handleClose = async () => {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  };
  return (
    <BottomSheet {...sheetProps} onClose={handleClose}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.fields}>
        {children}
      </ScrollView>
      {footer}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ fields: { gap: SPACING.md } });
