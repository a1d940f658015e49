import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { CustomerCounts, LeadScore } from '@core/api';
import { Chip, Icon, LEAD_SCORE_STYLES, OptionSheet } from '@shared/components';
import { SPACING, TONES } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { LEAD_SCORES } from '../services/leadScores';

export interface CustomerFilter {
  leadScore?: LeadScore;
  tag?: string;
}

interface CustomerFiltersProps {
  counts: CustomerCounts;
  filter: CustomerFilter;
  onChange(filter: CustomerFilter): void;
}

export const CustomerFilters: React.FC<CustomerFiltersProps> = ({ counts, filter, onChange }) => {
  const { t } = useTranslation(['customers', 'common']);
  const tagSheet = useSheetState();
  const tagOptions = counts.tags.map(({ name, customerCount }) => ({
    value: name,
    label: name,
    description: t('customerCount', { count: customerCount }),
  }));
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.chips}>
      <Chip
        label={t('filters.all')}
        isSelected={!filter.leadScore && !filter.tag}
        onPress={() => onChange({})}
      />
      {(counts.tags.length > 0 || filter.tag) && (
        <Chip
          hasMenu
          label={filter.tag ?? t('filters.tag')}
          isSelected={filter.tag !== undefined}
          onPress={tagSheet.openSheet}
        />
      )}
      {LEAD_SCORES.map(score => {
        const isSelected = filter.leadScore === score;
        const { icon, tone } = LEAD_SCORE_STYLES[score];
        return (
          <Chip
            key={score}
            label={`${t(`common:leadScore.${score}`)} ${counts[score]}`}
            isSelected={isSelected}
            leading={
              <Icon name={icon} size={16} color={isSelected ? 'onPrimary' : TONES[tone].content} />
            }
            onPress={() => onChange({ ...filter, leadScore: isSelected ? undefined : score })}
          />
        );
      })}
      <OptionSheet<string | undefined>
        {...tagSheet.sheetProps}
        title={t('filters.tag')}
        options={[{ value: undefined, label: t('filters.anyTag') }, ...tagOptions]}
        value={filter.tag}
        onSelect={tag => onChange({ ...filter, tag })}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0, marginBottom: -6 },
  chips: { gap: 6, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
});
