import React from 'react';
import { useTranslation } from 'react-i18next';

import { useCreateCallbackSecretMutation } from '@core/api';
import { useLinkActions } from '@core/services/useLinkActions';
import { ActionItem, ListGroup } from '@shared/components';
import { useConfirmation, useToast } from '@shared/hooks';

/** The secret is a mutation's result, so it is never written to the phone's cache. */
export const CallbackCard: React.FC = () => {
  const { t } = useTranslation('payments');
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const { copyText } = useLinkActions();
  const [createSecret, { data: credentials, isLoading }] = useCreateCallbackSecretMutation();
  const handleCreate = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('callback.confirmTitle'),
      message: t('callback.confirmMessage'),
      confirmLabel: t('callback.confirm'),
    });
    if (isConfirmed) {
      await createSecret().unwrap().catch(showApiError);
    }
  };
  return credentials ? (
    <ListGroup>
      <ActionItem
        icon="content-copy"
        title={t('callback.copyUrl')}
        subtitle={credentials.url}
        onPress={() => copyText(credentials.url)}
      />
      <ActionItem
        icon="content-copy"
        title={t('callback.copySecret')}
        subtitle={t('callback.shownOnce')}
        onPress={() => copyText(credentials.secret)}
      />
    </ListGroup>
  ) : (
    <ListGroup>
      <ActionItem
        icon="key-outline"
        title={t('callback.create')}
        subtitle={t('callback.hint')}
        isLoading={isLoading}
        onPress={handleCreate}
      />
    </ListGroup>
  );
};
