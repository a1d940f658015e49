import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSignInMutation } from '@core/api';
import type { SignInRequest } from '@core/api';
import { beginSession } from '@core/session/sessionThunks';
import { useAppDispatch, useAppSelector } from '@core/storeHooks';
import { Banner, Button, FormTextField, Row, ScreenScrollView, Text } from '@shared/components';
import { EMAIL_INPUT_PROPS, RADII, SPACING } from '@shared/constants';
import { useColors, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { GoogleButton } from '../components/GoogleButton';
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
        <GoogleButton />
        <FormTextField
          {...EMAIL_INPUT_PROPS}
          isRequired
          control={form.control}
          name="email"
          label={t('email')}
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
          isCompact
          variant="text"
          label={t('forgot.action')}
          onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
          style={styles.forgotButton}
        />
        <Button
          label={t('signIn')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSubmit}
        />
        <View style={styles.registration}>
          <Text variant="label" color="textTertiary" align="center">
            {t('newToDeskbell')}
          </Text>
          <Row style={styles.registrationButtons}>
            <Button
              variant="tonal"
              label={t('workspace.create')}
              onPress={() => navigation.navigate('CreateAccount')}
              style={styles.registrationButton}
            />
            <Button
              variant="tonal"
              label={t('join.action')}
              onPress={() => navigation.navigate('JoinWorkspace')}
              style={styles.registrationButton}
            />
          </Row>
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
  forgotButton: { alignSelf: 'flex-end', marginVertical: -SPACING.xs, marginRight: -SPACING.md },
  registration: { gap: SPACING.sm, marginTop: 'auto', paddingTop: SPACING.xs },
  registrationButtons: { flexWrap: 'wrap' },
  registrationButton: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
