import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';

/** Asks before leaving a screen whose form has unsaved changes. */
export function useDiscardGuard({
  isDirty,
  isSubmitting,
}: {
  isDirty: boolean;
  isSubmitting: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();

  usePreventRemove(isDirty && !isSubmitting, async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      navigation.dispatch(data.action);
    }
  });
}
