import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCreateWorkspaceMutation } from '@core/api';
import type { CreateWorkspaceRequest } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { refreshAccount } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { DEFAULT_WORKING_HOURS, WeeklyHoursField } from '@features/schedule';
import {
  AiLabel,
  Button,
  Card,
  FormTextField,
  IconButton,
  SectionHeader,
  Text,
} from '@shared/components';
import { CUSTOMER_LANGUAGES, RADII, SPACING } from '@shared/constants';
import { useColors, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { OnboardingLayout } from '../components/OnboardingLayout';
import { RegionFields } from '../components/RegionFields';
import { useDeleteAccount } from '../hooks/useDeleteAccount';
import { useSignOut } from '../hooks/useSignOut';
import { findCountry } from '../services/regionOptions';

export const CreateWorkspaceScreen: React.FC<ScreenProps<'CreateWorkspace'>> = ({ navigation }) => {
  const { t } = useTranslation(['auth', 'schedule']);
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const { confirmSignOut } = useSignOut();
  const [createWorkspace] = useCreateWorkspaceMutation();
  const { confirmDeletion } = useDeleteAccount();

  const form = useForm<CreateWorkspaceRequest>({
    defaultValues: {
      name: '',
      currency: locale.currencyCode ?? 'EUR',
      timeZone: locale.timeZone ?? 'UTC',
      defaultLang: locale.languageCode in CUSTOMER_LANGUAGES ? locale.languageCode : 'en',
      workingHours: DEFAULT_WORKING_HOURS,
    },
  });

  // The account is refreshed after a failure too: an earlier attempt may have lost its response.
  const handleSubmit = useFormSubmit(form, values =>
    createWorkspace({
      createWorkspaceRequest: { ...values, country: findCountry(values.timeZone) },
    })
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
        <>
          <Button
            label={t('workspace.create')}
            isLoading={form.formState.isSubmitting}
            onPress={handleSubmit}
          />
          <Button
            variant="text"
            label={t('workspace.haveInvite')}
            onPress={() => navigation.navigate('JoinWorkspace')}
          />
        </>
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
        <RegionFields control={form.control} names={['currency', 'timeZone', 'defaultLang']} />
      </Card>
      <SectionHeader title={t('schedule:hours.title')} />
      <Controller
        control={form.control}
        name="workingHours"
        render={({ field, fieldState }) => (
          <WeeklyHoursField
            value={field.value ?? []}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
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
      <Button
        isCompact
        variant="destructiveText"
        label={t('deletion.action')}
        onPress={confirmDeletion}
        style={styles.deleteButton}
      />
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  deleteButton: { alignSelf: 'center', marginTop: SPACING.xxl },
  greeting: { gap: 2, padding: SPACING.md, borderRadius: RADII.bubble, borderBottomRightRadius: 6 },
});
