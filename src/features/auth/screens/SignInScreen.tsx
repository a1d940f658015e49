import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignInMutation } from '@core/api';
import type { SignInRequest } from '@core/api';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { Banner, Button, FormTextField, ScreenScrollView, Text } from '@shared/components';
import { EMAIL_INPUT_PROPS, RADII, SPACING } from '@shared/constants';
import { useColors, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { SignInHero } from '../components/SignInHero';

export const SignInScreen: React.FC<ScreenProps<'SignIn'>> = ({ navigation }) => {
  const { t } = useTranslation('auth');
  const colors = useColors();
  const dispatch = useAppDispatch();
  const isSessionExpired = useAppSelector(state => state.session.status === 'expired');
  const [signIn] = useSignInMutation();
  const form = useForm<SignInRequest>({ defaultValues: { email: '', password: '' } });
  const handleSubmit = useFormSubmit(form, async signInRequest =>
    dispatch(beginSession(await signIn({ signInRequest }).unwrap())),
  );

  return (
    <ScreenScrollView
      bounces={false}
      style={{ backgroundColor: colors.surface }}
      contentContainerStyle={styles.content}>
      <SignInHero />
      <View style={[styles.form, { backgroundColor: colors.surface }]}>
        {isSessionExpired && (
          <Banner
            tone="warning"
            icon="lock-clock"
            title={t('expired.title')}
            message={t('expired.message')}
          />
        )}
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          isRequired
          control={form.control}
          name="email"
          label={t('email')}
          returnKeyType="next"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <FormTextField
          isRequired
          secureTextEntry
          control={form.control}
          name="password"
          label={t('password')}
          autoCapitalize="none"
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={handleSubmit}
        />
        <Button
          label={t('signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
          style={styles.submitButton}
        />
        <View style={styles.registration}>
          <Text variant="label" color="textTertiary" align="center">
            {t('newToDeskbell')}
          </Text>
          <Button
            variant="tonal"
            label={t('workspace.create')}
            onPress={() => navigation.navigate('CreateAccount')}
          />
        </View>
      </View>
    </ScreenScrollView>
  );
};

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingTop: 0 },
  form: {
    flexGrow: 1,
    gap: SPACING.md,
    marginTop: -RADII.sheet,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  submitButton: { marginTop: SPACING.sm },
  registration: { gap: SPACING.sm, marginTop: 'auto', paddingTop: SPACING.md },
});
