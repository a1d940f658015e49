import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateWorkspaceMutation } from '@core/api';
import type { BusinessProfile } from '@core/api';
import { RegionFields } from '@features/auth';
import { BusinessLogoCard } from '@features/quotes';
import { Card, FormBody, FormTextField, HelperText, SectionHeader } from '@shared/components';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';

import { useAccountChange } from '../hooks/useAccountChange';
import { WorkspaceDataGroup } from './WorkspaceDataGroup';

interface BusinessProfileFormProps {
  profile: BusinessProfile;
}

export const BusinessProfileForm: React.FC<BusinessProfileFormProps> = ({ profile }) => {
  const { t } = useTranslation(['account', 'auth', 'common']);
  const { completeChange } = useAccountChange();
  const [updateWorkspace] = useUpdateWorkspaceMutation();
  const { name, address, country, currency, timeZone, defaultLang, isCurrencyLocked } = profile;
  const form = useForm({
    defaultValues: { name, address, country, currency, timeZone, defaultLang },
  });
  const { control } = form;
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, updateWorkspaceRequest =>
    completeChange(updateWorkspace({ updateWorkspaceRequest }), t('saved')),
  );

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSubmit}>
      <Card isPadded>
        <FormTextField
          isRequired
          control={control}
          name="name"
          label={t('auth:workspace.name')}
          icon="storefront-outline"
          autoCapitalize="words"
          autoComplete="organization"
          maxLength={100}
        />
        <FormTextField
          control={control}
          name="address"
          label={t('business.address')}
          icon="map-marker-outline"
          autoComplete="street-address"
          maxLength={300}
        />
        <RegionFields control={control} names={['country', 'timeZone', 'defaultLang']} />
        {!isCurrencyLocked && <RegionFields control={control} names={['currency']} />}
      </Card>
      <HelperText>
        {isCurrencyLocked ? t('business.currencyLocked', { currency }) : t('business.currencyHint')}
      </HelperText>
      <BusinessLogoCard />
      <SectionHeader title={t('business.data')} />
      <WorkspaceDataGroup />
    </FormBody>
  );
};
