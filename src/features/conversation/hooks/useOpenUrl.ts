import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@shared/hooks';

export function useOpenUrl() {
  const { t } = useTranslation('conversation');
  const { showFailure } = useToast();
  return (url: string) =>
    Linking.openURL(url).catch(() => showFailure(t('attachments.openFailed')));
}
