import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateChannelMutation, useListChannelsQuery } from '@core/api';
import {
  AppBar,
  Banner,
  Card,
  FormBody,
  FormTextField,
  ListItem,
  PlatformIcon,
  ScreenContainer,
} from '@shared/components';
import { PLATFORMS } from '@shared/constants';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

export const ChannelTokenScreen: React.FC<ScreenProps<'ChannelToken'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation('channels');
  const { platform, channelId } = route.params;
  const { showSuccess } = useToast();
  const [createChannel] = useCreateChannelMutation();
  const existingChannel = useListChannelsQuery().data?.items.find(
    channel => channel.id === channelId,
  );
  const form = useForm({
    defaultValues: {
      externalId: existingChannel?.externalId ?? '',
      businessAccountId: existingChannel?.businessAccountId ?? '',
      accessToken: '',
    },
  });
  useDiscardGuard(form.formState);

  const handleSubmit = useFormSubmit(form, async values => {
    const channel = await createChannel({
      createChannelRequest: {
        ...values,
        platform,
        businessAccountId: values.businessAccountId || undefined,
      },
    }).unwrap();
    showSuccess(t('form.connected', { name: channel.displayName }));
    navigation.goBack();
  });

  return (
    <ScreenContainer
      header={<AppBar title={t('form.title', { platform: PLATFORMS[platform].name })} />}>
      <FormBody
        submitLabel={t('form.connect')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        <Card>
          <ListItem
            title={t('form.sourceTitle')}
            subtitle={t(`platforms.${platform}.tokenSource`)}
            leading={<PlatformIcon platform={platform} size={40} />}
          />
        </Card>
        <Card isPadded>
          <FormTextField
            isRequired
            control={form.control}
            name="externalId"
            label={t(`platforms.${platform}.idLabel`)}
            hint={t(`platforms.${platform}.idHint`)}
            inputMode="numeric"
          />
          {platform === 'whatsapp' && (
            <FormTextField
              isRequired
              control={form.control}
              name="businessAccountId"
              label={t('form.businessAccountId')}
              inputMode="numeric"
            />
          )}
          <FormTextField
            isRequired
            secureTextEntry
            control={form.control}
            name="accessToken"
            label={t('form.accessToken')}
            hint={t(`platforms.${platform}.tokenHint`)}
            autoCapitalize="none"
            autoComplete="off"
            returnKeyType="go"
            onSubmitEditing={handleSubmit}
          />
        </Card>
        <Banner
          tone="neutral"
          icon="shield-lock-outline"
          title={t('form.securityTitle')}
          message={t('form.securityMessage')}
        />
      </FormBody>
    </ScreenContainer>
  );
};
