import { useTranslation } from 'react-i18next';

import { useDeleteAccountMutation } from '@core/api';
import { closeAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useConfirmation, useToast } from '@shared/hooks';

export function useDeleteAccount() {
  const { t } = useTranslation(['auth', 'common']);
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { showApiError, showSuccess } = useToast();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();

  const confirmDeletion = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.title'),
      message: t('deletion.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(closeAccount(() => deleteAccount().unwrap())).then(
        () => showSuccess(t('deletion.done')),
        showApiError,
      );
    }
  };

  return { confirmDeletion, isDeleting: isLoading };
}
