import { useTranslation } from 'react-i18next';

import { useListCatalogItemsQuery } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { getLocalizedText } from '@shared/utils';

export function useExampleQuestions(): [string, ...string[]] {
  const { t } = useTranslation('assistant', { keyPrefix: 'preview' });
  const { defaultLang } = useWorkspace();
  const item = useListCatalogItemsQuery().data?.items.find(({ active }) => active);
  return [
    item
      ? t('priceExample', { name: getLocalizedText(item.name, defaultLang) })
      : t('servicesExample'),
    t('bookingExample'),
    t('hoursExample'),
  ];
}
