import { api, useUpdateAiSettingsMutation } from '@core/api';
import type { AiSettings } from '@core/api';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

/** The returned function shows `changes` at once, and resolves with whether they were saved. */
export function useSaveAiSettings() {
  const dispatch = useAppDispatch();
  const { showApiError } = useToast();
  const [updateSettings] = useUpdateAiSettingsMutation();

  return async (changes: Partial<AiSettings>) => {
    const optimisticUpdate = dispatch(
      api.util.updateQueryData('getAiSettings', undefined, current => ({ ...current, ...changes })),
    );
    const { error } = await updateSettings({ updateAiSettingsRequest: changes });
    if (error) {
      optimisticUpdate.undo();
      showApiError(error);
    }
    return !error;
  };
}
