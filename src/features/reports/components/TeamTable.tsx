import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Performance } from '@core/api';
import { Divider, MaxFontScaleContext, PressableSurface, Row, Text } from '@shared/components';
import { FONT_SCALE, MIN_TOUCH_TARGET, SPACING } from '@shared/constants';

import type { RecordFilter, ReportSectionProps } from '../figures.config';
import { useReportFormatters } from '../hooks/useReportFormatters';

export interface TeamTableRow extends Performance {
  id: string;
  name: string;
  icon: React.ReactNode;
  filter: Omit<RecordFilter, 'figure'>;
}

interface TeamTableProps extends Pick<ReportSectionProps, 'onRecordsOpen'> {
  rows: TeamTableRow[];
}

const COLUMNS = [
  { label: 'team.chats', figure: 'chats', records: 'handled', flex: 44 },
  { label: 'team.reply', figure: 'reply', records: 'handled', flex: 56 },
  { label: 'team.won', figure: 'won', records: 'wonDeals', flex: 44 },
  { label: 'revenue.title', figure: 'revenue', records: 'wonDeals', flex: 68 },
] as const;
const CELLS_WIDTH = COLUMNS.reduce((sum, { flex }) => sum + flex, 0);
/** Below this window width, divided by the font scale, each name has its own line. */
const MIN_INLINE_WIDTH = 360;
const MAX_INLINE_AMOUNT_LENGTH = 9;

export const TeamTable: React.FC<TeamTableProps> = ({ rows, onRecordsOpen }) => {
  const { t } = useTranslation('reports');
  const { formatAmount, formatCount, formatSeconds } = useReportFormatters();
  const { width, fontScale } = useWindowDimensions();
  const isInline =
    width / fontScale >= MIN_INLINE_WIDTH &&
    rows.every(row => formatAmount(row.revenue).length <= MAX_INLINE_AMOUNT_LENGTH);
  const cellsStyle = [styles.cells, isInline && styles.inlineCells];

  const renderCells = (row: TeamTableRow) => {
    const values = {
      chats: formatCount(row.handledCount),
      reply: formatSeconds(row.medianResponseSeconds),
      won: formatCount(row.wonCount),
      revenue: formatAmount(row.revenue),
    };
    return COLUMNS.map(({ label, figure, records, flex }) => (
      <PressableSurface
        key={figure}
        aria-label={`${row.name}, ${t(label)}: ${values[figure]}`}
        onPress={() => onRecordsOpen(figure, { ...row.filter, figure: records }, row.name)}
        style={[styles.cell, { flex }]}>
        <Text
          variant="bodySmall"
          weight={figure === 'revenue' ? '700' : '400'}
          align="right"
          numberOfLines={figure === 'reply' ? 2 : 1}
          adjustsFontSizeToFit>
          {values[figure]}
        </Text>
      </PressableSurface>
    ));
  };

  return (
    <View style={styles.table}>
      <View aria-hidden style={[cellsStyle, styles.header]}>
        {COLUMNS.map(({ label, flex }) => (
          <Text
            key={label}
            variant="caption"
            color="textTertiary"
            align="right"
            numberOfLines={1}
            adjustsFontSizeToFit
            style={{ flex }}>
            {t(label)}
          </Text>
        ))}
      </View>
      {rows.map(row => (
        <View key={row.id}>
          <Divider />
          <View style={isInline ? styles.inlineRow : styles.stackedRow}>
            <Row style={styles.subject}>
              {row.icon}
              <Text variant="bodySmall" weight="600" numberOfLines={2} style={styles.name}>
                {row.name}
              </Text>
            </Row>
            <View style={cellsStyle}>
              <MaxFontScaleContext value={FONT_SCALE.MAX_COMPACT}>
                {renderCells(row)}
              </MaxFontScaleContext>
            </View>
          </View>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  table: { marginBottom: -SPACING.md },
  header: { paddingVertical: SPACING.xs },
  inlineRow: { flexDirection: 'row', justifyContent: 'space-between' },
  stackedRow: { paddingTop: SPACING.md },
  subject: { flexShrink: 1, gap: 6 },
  name: { flexShrink: 1 },
  cells: { flexDirection: 'row' },
  inlineCells: { width: CELLS_WIDTH, alignSelf: 'flex-end' },
  cell: { paddingLeft: 2, minHeight: MIN_TOUCH_TARGET, justifyContent: 'center' },
});
