import React from 'react';
import { useTranslation } from 'react-i18next';

import { ContentPlaceholder } from './ContentPlaceholder';

export const NoPermission: React.FC = () => {
  const { t } = useTranslation();
  return (
    <ContentPlaceholder
      illustration="lock-outline"
      tone="warning"
      title={t('errors.forbidden')}
      message={t('askOwnerForAccess')}
    />
  );
};
