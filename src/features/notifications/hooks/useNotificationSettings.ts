import {
  api,
  useGetNotificationSettingsQuery,
  useSendTestNotificationMutation,
  useUpdateNotificationSettingsMutation,
} from '@core/api';
import type { NotificationSettings } from '@core/api';
import { serverEventReceived } from '@core/realtime/realtimeActions';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

export function useNotificationSettings() {
  const dispatch = useAppDispatch();
  const { showApiError } = useToast();
  const settingsQuery = useGetNotificationSettingsQuery();
  const [saveSettings] = useUpdateNotificationSettingsMutation();
  const [requestTest, { isLoading: isSendingTest, isSuccess: isTestSent }] =
    useSendTestNotificationMutation();

  const updateSettings = async (changes: Partial<NotificationSettings>) => {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getNotificationSettings', undefined, settings => ({
        ...settings,
        ...changes,
      })),
    );
    const { error } = await saveSettings({ updateNotificationSettingsRequest: changes });
    if (error) {
      optimisticUpdate.undo();
      return showApiError(error);
    }
    await dispatch(refreshAccount());
  };

  const sendTest = () =>
    requestTest()
      .unwrap()
      .then(
        notification => dispatch(serverEventReceived({ type: 'notification:new', notification })),
        showApiError,
      );

  return { settingsQuery, updateSettings, sendTest, isSendingTest, isTestSent };
}
