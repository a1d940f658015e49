import React from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOwner, useWorkspace } from '@core/session/sessionHooks';
import { useDeleteAccount } from '@features/auth';
import { AppBar, ContentPlaceholder, FormBody, ScreenContainer } from '@shared/components';

import { OwnerDeletionOptions } from '../components/OwnerDeletionOptions';

export const DeleteAccountScreen: React.FC = () => {
  const { t } = useTranslation(['account', 'auth']);
  const isOwner = useIsOwner();
  const { name } = useWorkspace();
  const { confirmDeletion, isDeleting } = useDeleteAccount();
  return (
    <ScreenContainer header={<AppBar title={t('auth:deletion.action')} />}>
      {isOwner ? (
        <OwnerDeletionOptions />
      ) : (
        <FormBody
          isDestructive
          submitLabel={t('deletion.submit')}
          isSubmitting={isDeleting}
          onSubmit={confirmDeletion}>
          <ContentPlaceholder
            illustration="account-remove-outline"
            tone="error"
            title={t('deletion.title', { name })}
            message={t('deletion.message')}
          />
        </FormBody>
      )}
    </ScreenContainer>
  );
};
