import React from 'react';
import { StyleSheet } from 'react-native';

import { Card, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';

import type { Figure } from '../figures.config';
import { DefinitionButton } from './DefinitionButton';

interface ReportCardProps extends React.PropsWithChildren {
  title: string;
  figures: Figure[];
  summary?: string;
  trailing?: React.ReactNode;
  /** Replaces the summary and the children. */
  emptyMessage?: string;
}

export const ReportCard: React.FC<ReportCardProps> = ({
  title,
  figures,
  summary,
  trailing,
  emptyMessage,
  children,
}) => (
  <Card isPadded style={styles.card}>
    <Row style={styles.header}>
      <Row style={styles.title}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <DefinitionButton name={title} figures={figures} />
      </Row>
      {summary !== undefined && !emptyMessage && (
        <Text variant="label" color="textTertiary">
          {summary}
        </Text>
      )}
      {trailing}
    </Row>
    {emptyMessage ? <Text color="textSecondary">{emptyMessage}</Text> : children}
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  header: { flexWrap: 'wrap', justifyContent: 'space-between' },
  title: { flexShrink: 1 },
});
