import { useTranslation } from 'react-i18next';

import { useConfirmation } from './useConfirmation';
import { useToast } from './useToast';

/** Returns a function that asks, then runs `deleteRecord`. A failure is shown as a toast. */
export function useConfirmedDeletion(title: string, message: string) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  return async (deleteRecord: () => Promise<unknown>) => {
    if (
      await requestConfirmation({ title, message, confirmLabel: t('delete'), isDestructive: true })
    ) {
      await deleteRecord().catch(showApiError);
    }
  };
}
