import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignInWithGoogleMutation } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch } from '@core/storeHooks';
import { Button, Divider, Row, Text } from '@shared/components';
import { useToast } from '@shared/hooks';
import { parseApiError } from '@shared/utils';

/** "Continue with Google", with the divider that leads to the email form. */
export const GoogleButton: React.FC = () => {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { googleSignIn } = useServices();
  const { showApiError, showFailure } = useToast();
  const [signInWithGoogle] = useSignInWithGoogleMutation();
  const [isLoading, setIsLoading] = useState(false);

  const submitToken = async (idToken: string) => {
    try {
      await dispatch(
        beginSession(await signInWithGoogle({ googleSignInRequest: { idToken } }).unwrap()),
      );
    } catch (error) {
      const { code, details } = parseApiError(error);
      if (code === 'link_code_required' && details.email) {
        navigation.navigate('LinkGoogle', { email: details.email, idToken });
      } else {
        showApiError(error);
      }
    }
  };

  const handlePress = async () => {
    setIsLoading(true);
    const idToken = await googleSignIn
      .requestIdToken()
      .catch(() => showFailure(t('errors.google_unavailable')));
    if (idToken) {
      await submitToken(idToken);
    }
    setIsLoading(false);
  };

  return (
    <>
      <Button
        variant="outlined"
        icon="google"
        label={t('google.continue')}
        isLoading={isLoading}
        onPress={handlePress}
      />
      <Row gap="md">
        <View style={styles.divider}>
          <Divider />
        </View>
        <Text variant="label" color="textTertiary">
          {t('google.orEmail')}
        </Text>
        <View style={styles.divider}>
          <Divider />
        </View>
      </Row>
    </>
  );
};

const styles = StyleSheet.create({ divider: { flex: 1 } });
