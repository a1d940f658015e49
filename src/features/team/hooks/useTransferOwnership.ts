import { useTranslation } from 'react-i18next';

import { useTransferOwnershipMutation } from '@core/api';
import type { User } from '@core/api';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useConfirmation, useToast } from '@shared/hooks';

export function useTransferOwnership() {
  const { t } = useTranslation('team');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { showApiError, showSuccess } = useToast();
  const [transferOwnership] = useTransferOwnershipMutation();

  /** Resolves with whether the member has become the owner. */
  const confirmTransfer = async ({ id, name }: User) => {
    const isConfirmed = await requestConfirmation({
      title: t('transfer.title', { name }),
      message: t('transfer.message'),
      confirmLabel: t('transfer.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await transferOwnership({ id });
    if (error) {
      showApiError(error);
      return false;
    }
    await dispatch(refreshAccount());
    showSuccess(t('transfer.done', { name }));
    return true;
  };

  return { confirmTransfer };
}
