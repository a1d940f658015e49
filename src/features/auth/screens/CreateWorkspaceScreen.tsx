import React, { useMemo } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateWorkspaceMutation } from '@core/api';
import type { CreateWorkspaceRequest } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import {
  AiLabel,
  Button,
  Card,
  FormTextField,
  IconButton,
  SectionHeader,
  SelectField,
  Text,
} from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS, CUSTOMER_LANGUAGES, RADII, SPACING } from '@shared/constants';
import { useColors, useFormSubmit } from '@shared/hooks';

import { OnboardingLayout } from '../components/OnboardingLayout';
import { useSignOut } from '../hooks/useSignOut';
import { listCurrencyOptions, listTimeZoneOptions } from '../services/regionOptions';

export const CreateWorkspaceScreen: React.FC = () => {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const { confirmSignOut } = useSignOut();
  const [createWorkspace] = useCreateWorkspaceMutation();
  const deviceZone = locale.timeZone ?? 'UTC';

  const form = useForm<CreateWorkspaceRequest>({
    defaultValues: {
      name: '',
      currency: locale.currencyCode ?? 'EUR',
      timeZone: deviceZone,
      defaultLang: locale.languageCode in CUSTOMER_LANGUAGES ? locale.languageCode : 'en',
    },
  });
  const selectFields = useMemo(
    () =>
      [
        { name: 'currency', icon: 'cash-multiple', options: listCurrencyOptions() },
        { name: 'timeZone', icon: 'earth', options: listTimeZoneOptions(deviceZone) },
        { name: 'defaultLang', icon: 'translate', options: CUSTOMER_LANGUAGE_OPTIONS },
      ] as const,
    [deviceZone],
  );

  // The account is refreshed after a failure too: an earlier attempt may have lost its response.
  const handleSubmit = useFormSubmit(form, createWorkspaceRequest =>
    createWorkspace({ createWorkspaceRequest })
      .unwrap()
      .finally(() => dispatch(refreshAccount())),
  );

  return (
    <OnboardingLayout
      stepNumber={2}
      title={t('workspace.title')}
      introduction={t('workspace.introduction')}
      backButton={
        <IconButton icon="chevron-left" label={t('signOut.confirm')} onPress={confirmSignOut} />
      }
      footer={
        <Button
          label={t('workspace.create')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      }>
      <Card isPadded>
        <FormTextField
          isRequired
          control={form.control}
          name="name"
          label={t('workspace.name')}
          icon="storefront-outline"
          autoCapitalize="words"
          autoComplete="organization"
          maxLength={100}
        />
        {selectFields.map(({ name, icon, options }) => (
          <Controller
            key={name}
            control={form.control}
            name={name}
            render={({ field, fieldState }) => (
              <SelectField
                label={t(`workspace.${name}`)}
                icon={icon}
                options={options}
                value={field.value}
                errorMessage={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
        ))}
      </Card>
      <SectionHeader title={t('workspace.greetingTitle')} />
      <View style={[styles.greeting, { backgroundColor: colors.aiContainer }]}>
        <AiLabel />
        <Text>
          <Trans
            t={t}
            i18nKey="workspace.greeting"
            components={{
              business: (
                <Text weight="700">{form.watch('name').trim() || t('workspace.yourBusiness')}</Text>
              ),
            }}
          />
        </Text>
      </View>
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  greeting: { gap: 2, padding: SPACING.md, borderRadius: RADII.bubble, borderBottomRightRadius: 6 },
});
