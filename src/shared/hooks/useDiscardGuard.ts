import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { createContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useRequiredContext } from './useRequiredContext';

export const SheetDirtyStateContext = createContext<((isDirty: boolean) => void) | null>(null);

/** Returns a function that resolves with whether the user chose to discard unsaved changes. */
export function useDiscardConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before leaving a screen whose form has unsaved changes. */
export function useDiscardGuard({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}) {
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });
}

/** Makes the enclosing `BottomSheet` ask before it closes while `isDirty`. */
export function useSheetDiscardGuard(isDirty: boolean) {
  const setIsDirty = useRequiredContext(SheetDirtyStateContext, 'SheetDirtyStateContext');

  useEffect(() => {
    setIsDirty(isDirty);
    return () => setIsDirty(false);
  }, [isDirty, setIsDirty]);
}
