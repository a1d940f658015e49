import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStartChannelAuthorizationMutation } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import {
  AppBar,
  Card,
  FormBody,
  IconTile,
  ListGroup,
  ListItem,
  PlatformIcon,
  ScreenContainer,
  SectionHeader,
  Switch,
  Text,
} from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import { useToast } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

export const ConnectChannelScreen: React.FC<ScreenProps<'ConnectChannel'>> = ({
  navigation,
  route,
}) => {
  const { t } = useTranslation('channels');
  const { platform, channelId } = route.params;
  const { links } = useServices();
  const { showApiError } = useToast();
  const [startAuthorization, { isLoading }] = useStartChannelAuthorizationMutation();
  const [keepsBusinessApp, setKeepsBusinessApp] = useState(platform === 'whatsapp');

  const handleSignIn = () =>
    startAuthorization({ startAuthorizationRequest: { platform, keepsBusinessApp } })
      .unwrap()
      .then(({ url }) => links.openSignInPage(url))
      .catch(showApiError);

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t(channelId ? 'signIn.reconnectTitle' : 'form.title', {
            platform: PLATFORMS[platform].name,
          })}
        />
      }>
      <FormBody
        submitLabel={t(`platforms.${platform}.signIn`)}
        isSubmitting={isLoading}
        onSubmit={handleSignIn}>
        <View style={styles.introduction}>
          <PlatformIcon platform={platform} size={64} />
          <Text variant="titleLarge" align="center">
            {t(`platforms.${platform}.headline`)}
          </Text>
          <Text color="textSecondary" align="center">
            {t(`platforms.${platform}.requirement`)}
          </Text>
        </View>
        {platform === 'whatsapp' && (
          <Card>
            <ListItem
              title={t('signIn.keepApp')}
              subtitle={t('signIn.keepAppHint')}
              trailing={
                <Switch
                  label={t('signIn.keepApp')}
                  value={keepsBusinessApp}
                  onValueChange={setKeepsBusinessApp}
                />
              }
            />
          </Card>
        )}
        <ListGroup>
          <ListItem
            title={t('signIn.browserStep')}
            subtitle={t('signIn.browserStepHint')}
            leading={<IconTile icon="shield-lock-outline" tone="primary" />}
          />
          <ListItem
            title={t('signIn.returnStep')}
            subtitle={t('signIn.returnStepHint')}
            leading={<IconTile icon="check" tone="success" />}
          />
        </ListGroup>
        <SectionHeader title={t('signIn.advanced')} />
        <Card>
          <ListItem
            title={t('signIn.useToken')}
            leading={<IconTile icon="key-outline" tone="neutral" />}
            onPress={() => navigation.replace('ChannelToken', route.params)}
          />
        </Card>
      </FormBody>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  introduction: { alignItems: 'center', gap: SPACING.sm, padding: SPACING.lg },
});
