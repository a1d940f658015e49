import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ReplySource } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import { Icon, PressableSurface, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface SourceLinkProps {
  source: ReplySource;
}

/** Names the fact that an AI message used, and opens the screen that holds it. */
export const SourceLink: React.FC<SourceLinkProps> = ({ source }) => {
  const { t } = useTranslation('assistant');
  const colors = useColors();
  const { navigate } = useNavigation();
  const isOwner = useIsOwner();
  const openSource = {
    catalog_item: () => navigate('Catalog'),
    catalog: () => navigate('Catalog'),
    faq_entry: () => navigate('Faq'),
    business_hours: () => (isOwner ? navigate('AiSettings') : navigate('WorkingHours', {})),
    address: () => navigate('BusinessProfile'),
  };
  return (
    <PressableSurface
      hitSlop={10}
      onPress={openSource[source.type]}
      style={[styles.link, { borderTopColor: `${colors.ai}2E` }]}>
      <Icon name="book-open-outline" size={16} color="ai" />
      <Text variant="caption" weight="500" color="ai" numberOfLines={1} style={styles.label}>
        {t(`sources.${source.type}`, { name: 'name' in source ? source.name : '' })}
      </Text>
      <Icon name="chevron-right" size={16} color="ai" />
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
  label: { flexGrow: 1, flexShrink: 1 },
});
