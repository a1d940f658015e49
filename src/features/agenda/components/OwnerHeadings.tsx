import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useMembers } from '@core/session/sessionHooks';
import { MemberAvatar, Row, Text } from '@shared/components';
import { FONT_SCALE, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import type { GridColumn } from '../services/gridLayout';
import { GUTTER_WIDTH } from './TimeGrid';

interface OwnerHeadingsProps {
  columns: GridColumn[];
}

const MIN_WIDTH_FOR_AVATAR = 100;

export const OwnerHeadings: React.FC<OwnerHeadingsProps> = ({ columns }) => {
  const { t } = useTranslation('agenda');
  const colors = useColors();
  const members = useMembers();
  const { width, fontScale } = useWindowDimensions();
  const hasAvatars = (width - GUTTER_WIDTH) / columns.length / fontScale >= MIN_WIDTH_FOR_AVATAR;
  return (
    <View
      style={[
        styles.headings,
        { backgroundColor: colors.surface, borderBottomColor: colors.outlineVariant },
      ]}>
      {columns.map(({ ownerId, blocks, openRanges }) => {
        const member = members.find(({ id }) => id === ownerId);
        return (
          <Row key={ownerId} style={styles.heading}>
            {hasAvatars && <MemberAvatar member={member} size={28} />}
            <View style={styles.labels}>
              <Text
                variant="label"
                weight="600"
                numberOfLines={1}
                maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
                {getFirstName(member?.name ?? '')}
              </Text>
              <Text
                variant="micro"
                weight="400"
                color="textTertiary"
                numberOfLines={1}
                maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
                {blocks.length + openRanges.length === 0
                  ? t('notWorking')
                  : t('bookingCount', { count: blocks.length })}
              </Text>
            </View>
          </Row>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  headings: {
    flexDirection: 'row',
    paddingLeft: GUTTER_WIDTH,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
  },
  heading: { flex: 1, gap: 6, paddingLeft: SPACING.xs },
  labels: { flex: 1 },
});
