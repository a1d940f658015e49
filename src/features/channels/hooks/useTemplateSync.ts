import { useTranslation } from 'react-i18next';

import { useSyncTemplatesMutation } from '@core/api';
import { useToast } from '@shared/hooks';

export function useTemplateSync(channelId: string) {
  const { t } = useTranslation('channels');
  const { showSuccess, showApiError } = useToast();
  const [requestSync, { isLoading }] = useSyncTemplatesMutation();
  const syncTemplates = () =>
    requestSync({ id: channelId })
      .unwrap()
      .then(() => showSuccess(t('templates.synced')), showApiError);
  return { syncTemplates, isSyncing: isLoading };
}
