import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

export const AiLabel: React.FC = () => {
  const { t } = useTranslation();
  return (
    <Row style={styles.label}>
      <Icon name="creation" size={15} color="ai" />
      <Text variant="label" weight="700" color="ai">
        {t('ai')}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({ label: { gap: 2 } });
