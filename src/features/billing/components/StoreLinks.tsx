import React from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';

import { useServices } from '@core/services/ServicesContext';
import { Button, Row } from '@shared/components';

import { usePurchase } from '../hooks/usePurchase';

/** The links that the stores require beside a subscription offer. */
export const StoreLinks: React.FC = () => {
  const { t } = useTranslation('billing');
  const { termsUrl, privacyUrl } = useServices().billing;
  const { restorePurchase, pendingAction } = usePurchase();
  return (
    <Row style={styles.links}>
      <Button
        isCompact
        variant="text"
        label={t('restore')}
        isLoading={pendingAction === 'restore'}
        onPress={restorePurchase}
        style={styles.restore}
      />
      {termsUrl ? (
        <Button
          isCompact
          variant="text"
          label={t('terms')}
          onPress={() => Linking.openURL(termsUrl)}
        />
      ) : null}
      {privacyUrl ? (
        <Button
          isCompact
          variant="text"
          label={t('privacy')}
          onPress={() => Linking.openURL(privacyUrl)}
        />
      ) : null}
    </Row>
  );
};

const styles = StyleSheet.create({
  links: { gap: 0 },
  restore: { flexShrink: 1, marginRight: 'auto', paddingRight: 0 },
});
