import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@core/services/ServicesContext';
import { Card, Text } from '@shared/components';

const COUNT_NAMES = ['createdCount', 'matchedCount', 'errorCount'] as const;

type ImportCountsProps = Record<(typeof COUNT_NAMES)[number], number>;

export const ImportCounts: React.FC<ImportCountsProps> = counts => {
  const { t } = useTranslation('spreadsheets');
  const { languageTag } = useServices().locale;
  return (
    <Card isPadded style={styles.card}>
      {COUNT_NAMES.map(name => (
        <View key={name} accessible style={styles.count}>
          <Text
            variant="headline"
            color={name === 'errorCount' && counts[name] > 0 ? 'error' : 'textPrimary'}>
            {counts[name].toLocaleString(languageTag)}
          </Text>
          <Text variant="label" color="textSecondary" align="center">
            {t(`counts.${name}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  count: { flexGrow: 1, flexShrink: 1, alignItems: 'center' },
});
