import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';
import { Banner } from '@shared/components';

/** Explains the read-only state of a workspace without an active plan; otherwise empty. */
export const PlanBanner: React.FC = () => {
  const { t } = useTranslation('billing');
  const isOwner = useIsOwner();
  const { planStatus } = useWorkspace();
  return planStatus === 'expired' ? (
    <Banner
      tone="warning"
      icon="lock-outline"
      title={isOwner ? t('expired.title') : t('expired.askOwner')}
      message={t('expired.message')}
    />
  ) : null;
};
