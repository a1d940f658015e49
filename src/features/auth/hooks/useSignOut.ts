import { useTranslation } from 'react-i18next';

import { signOut } from '@core/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { useConfirmation } from '@shared/hooks';

export function useSignOut() {
  const { t } = useTranslation('auth');
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const unsentCount = useAppSelector(state => state.outbox.length);

  const confirmSignOut = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsentMessages', { count: unsentCount })
          : t('signOut.message'),
      confirmLabel: t('signOut.confirm'),
      isDestructive: unsentCount > 0,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };

  return { confirmSignOut };
}
