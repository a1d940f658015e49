import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { useToast } from '@shared/hooks';

import { useServices } from './ServicesContext';

export function useLinkActions() {
  const { t } = useTranslation();
  const services = useServices();
  const { showFailure, showSuccess } = useToast();
  return {
    openLink: (url: string) => Linking.openURL(url).catch(() => showFailure(t('linkFailed'))),
    copyText: (text: string) => services.copyText(text).then(() => showSuccess(t('copied'))),
  };
}
