import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useDeleteWorkspaceMutation, useGetSubscriptionQuery } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { useWorkspace } from '@core/session/sessionHooks';
import { closeAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { AppBar, Banner, Card, FormBody, FormTextField, ScreenContainer } from '@shared/components';
import { useFormSubmit, useToast } from '@shared/hooks';

export const DeleteWorkspaceScreen: React.FC = () => {
  const { t } = useTranslation('account', { keyPrefix: 'workspaceDeletion' });
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const { name } = useWorkspace();
  const { showSuccess } = useToast();
  const isBillingWarningVisible = useGetSubscriptionQuery().data?.willRenew !== false;
  const [deleteWorkspace] = useDeleteWorkspaceMutation();
  const form = useForm({ defaultValues: { confirmation: '' } });
  const handleSubmit = useFormSubmit(form, async () => {
    await dispatch(closeAccount(() => deleteWorkspace().unwrap()));
    showSuccess(t('done', { name }));
  });

  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      <FormBody
        isDestructive
        submitLabel={t('submit')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        <Banner
          tone="error"
          icon="alert-circle"
          title={t('warningTitle')}
          message={t('warningMessage')}
        />
        {isBillingWarningVisible && (
          <Banner
            tone="warning"
            icon="credit-card-outline"
            title={t('billingTitle')}
            message={t('billingMessage')}
            action={{ label: t('manage'), onPress: billing.openManagement }}
          />
        )}
        <Card isPadded>
          <FormTextField
            isRequired
            control={form.control}
            name="confirmation"
            label={t('confirmation')}
            hint={t('confirmationHint', { name })}
            autoCapitalize="words"
            autoCorrect={false}
            validateText={text =>
              text.trim().toLowerCase() === name.toLowerCase() || t('confirmationHint', { name })
            }
          />
        </Card>
      </FormBody>
    </ScreenContainer>
  );
};
