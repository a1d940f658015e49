import React from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../constants';
import { Row } from './Row';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  trailing?: React.ReactNode;
}

export const SectionHeader: React.FC<SectionHeaderProps> = ({ title, trailing }) => (
  <Row style={styles.header}>
    <Text role="heading" variant="label" weight="600" color="textSecondary" style={styles.title}>
      {title}
    </Text>
    {trailing}
  </Row>
);

const styles = StyleSheet.create({
  header: { paddingHorizontal: SPACING.xs, marginBottom: -6 },
  title: { flex: 1 },
});
