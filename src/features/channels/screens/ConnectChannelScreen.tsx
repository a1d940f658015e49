import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateChannelMutation, useListChannelsQuery } from '@core/api';
import {
  AppBar,
  Banner,
  Button,
  Card,
  FormTextField,
  ListItem,
  PlatformIcon,
  ScreenContainer,
  ScreenFooter,
  ScreenScrollView,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

export const ConnectChannelScreen: React.FC<ScreenProps<'ConnectChannel'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation('channels');
  const { showSuccess } = useToast();
  const [createChannel] = useCreateChannelMutation();
  const existingChannel = useListChannelsQuery().data?.items.find(
    channel => channel.id === route.params.channelId,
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
      createChannelRequest: { platform: 'whatsapp', ...values },
    }).unwrap();
    showSuccess(t('form.connected', { name: channel.displayName }));
    navigation.goBack();
  });

  return (
    <ScreenContainer header={<AppBar title={t('form.title')} />}>
      <ScreenScrollView>
        <Card>
          <ListItem
            title={t('form.sourceTitle')}
            subtitle={t('form.sourceMessage')}
            leading={<PlatformIcon platform="whatsapp" size={40} />}
          />
        </Card>
        <Card isPadded>
          <FormTextField
            isRequired
            control={form.control}
            name="externalId"
            label={t('form.phoneNumberId')}
            hint={t('form.phoneNumberIdHint')}
            inputMode="numeric"
          />
          <FormTextField
            isRequired
            control={form.control}
            name="businessAccountId"
            label={t('form.businessAccountId')}
            inputMode="numeric"
          />
          <FormTextField
            isRequired
            secureTextEntry
            control={form.control}
            name="accessToken"
            label={t('form.accessToken')}
            hint={t('form.accessTokenHint')}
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
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('form.connect')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
      </ScreenFooter>
    </ScreenContainer>
  );
};
