import { useNavigation } from '@react-navigation/native';

import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

export function useAccountChange() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();

  /** Awaits `mutation`, reloads the session's account and closes the screen. */
  const completeChange = async (
    mutation: { unwrap(): Promise<unknown> },
    successMessage: string,
  ) => {
    await mutation.unwrap();
    await dispatch(refreshAccount());
    showSuccess(successMessage);
    navigation.goBack();
  };

  return { completeChange };
}
