import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip, Icon } from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import type { PlatformName } from '@shared/constants';

import type { InboxView } from '../hooks/useInbox';

interface FilterChipsProps {
  view: InboxView;
  onChange(view: InboxView): void;
}

export const FilterChips: React.FC<FilterChipsProps> = ({ view, onChange }) => {
  const { t } = useTranslation('inbox');
  const showsClosed = view.status === 'closed';
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      {(Object.keys(PLATFORMS) as PlatformName[]).map(platform => {
        const { name, icon, color } = PLATFORMS[platform];
        const isSelected = view.platform === platform;
        return (
          <Chip
            key={platform}
            label={name}
            isSelected={isSelected}
            leading={<Icon name={icon} size={16} color={isSelected ? 'onPrimary' : color} />}
            onPress={() => onChange({ ...view, platform: isSelected ? undefined : platform })}
          />
        );
      })}
      <Chip
        label={t('closed')}
        isSelected={showsClosed}
        leading={
          <Icon
            name="check-circle-outline"
            size={16}
            color={showsClosed ? 'onPrimary' : 'textSecondary'}
          />
        }
        onPress={() => onChange({ ...view, status: showsClosed ? 'open' : 'closed' })}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -6 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
