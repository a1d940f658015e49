import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useWorkspace } from '@core/session/sessionHooks';
import { ONBOARDING_STEP_COUNT, OnboardingLayout, useSignOut } from '@features/auth';
import { Button, Row } from '@shared/components';

interface PaywallLayoutProps extends React.PropsWithChildren {
  title: string;
  introduction?: string;
  footer: React.ReactNode;
}

/** The ways out of the Paywall that every role has. */
export const PaywallLayout: React.FC<PaywallLayoutProps> = ({ children, ...layoutProps }) => {
  const { t } = useTranslation(['billing', 'auth']);
  const navigation = useNavigation();
  const { confirmSignOut } = useSignOut();
  const isNewWorkspace = useWorkspace().planSeats === 0;
  return (
    <OnboardingLayout
      {...layoutProps}
      stepNumber={isNewWorkspace ? ONBOARDING_STEP_COUNT : undefined}
      headerAction={
        <Button
          isCompact
          variant="text"
          label={t('paywall.viewInbox')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Inbox' }, { pop: true })}
        />
      }>
      {children}
      <Row style={styles.accountActions}>
        <Button
          isCompact
          variant="text"
          label={t('auth:signOut.confirm')}
          onPress={confirmSignOut}
        />
        <Button
          isCompact
          variant="destructiveText"
          label={t('auth:deletion.action')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Row>
    </OnboardingLayout>
  );
};

const styles = StyleSheet.create({
  accountActions: { justifyContent: 'center', flexWrap: 'wrap', marginTop: 'auto' },
});
