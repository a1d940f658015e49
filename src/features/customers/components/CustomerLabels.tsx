import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { api, useCountCustomersQuery, useUpdateCustomerMutation } from '@core/api';
import type { Customer, LeadScore } from '@core/api';
import { useAppDispatch } from '@core/storeHooks';
import {
  Chip,
  FormSheet,
  Icon,
  IconTile,
  LabelListField,
  LEAD_SCORE_STYLES,
  OptionSheet,
  PressableSurface,
  Row,
  Text,
} from '@shared/components';
import { RADII, SPACING, TONES } from '@shared/constants';
import { useColors, useSheetState, useToast } from '@shared/hooks';

import { LEAD_SCORES } from '../services/leadScores';

interface CustomerLabelsProps {
  customer: Customer;
}

/** The lead score and the tags. Each change is saved at once. */
export const CustomerLabels: React.FC<CustomerLabelsProps> = ({
  customer: { id, leadScore, scoreOverride, tags },
}) => {
  const { t } = useTranslation(['customers', 'common']);
  const colors = useColors();
  const dispatch = useAppDispatch();
  const { showApiError } = useToast();
  const scoreSheet = useSheetState();
  const tagSheet = useSheetState();
  const { data: counts } = useCountCustomersQuery(undefined, {
    skip: !tagSheet.sheetProps.isVisible,
  });
  const [updateCustomer] = useUpdateCustomerMutation();
  const { icon, tone } = LEAD_SCORE_STYLES[leadScore];
  const { content, container } = TONES[tone];

  const saveChange = (change: Partial<Pick<Customer, 'leadScore' | 'scoreOverride' | 'tags'>>) => {
    const patch = dispatch(
      api.util.updateQueryData('getCustomer', { id }, cachedCustomer => ({
        ...cachedCustomer,
        ...change,
      })),
    );
    updateCustomer({ id, updateCustomerRequest: change })
      .unwrap()
      .catch(error => {
        patch.undo();
        showApiError(error);
      });
  };
  const scoreOptions = LEAD_SCORES.map(score => ({
    value: score,
    label: t(`common:leadScore.${score}`),
    leading: <IconTile {...LEAD_SCORE_STYLES[score]} />,
  }));
  const automaticOption = {
    value: null,
    label: t('score.automatic'),
    description: t('score.automaticHint'),
    leading: <IconTile icon="creation" tone="ai" />,
  };

  return (
    <Row style={styles.chips}>
      <PressableSurface hitSlop={6} onPress={() => scoreSheet.openSheet()}>
        <Row gap="xs" style={[styles.score, { backgroundColor: colors[container] }]}>
          <Icon name={icon} size={16} color={content} />
          <Text variant="label" weight="600" color={content}>
            {t(scoreOverride ? 'score.setByTeam' : 'score.setByAi', {
              score: t(`common:leadScore.${leadScore}`),
            })}
          </Text>
          <Icon name="chevron-down" size={16} color={content} />
        </Row>
      </PressableSurface>
      {tags.map(tag => (
        <Chip key={tag} label={tag} onPress={tagSheet.openSheet} />
      ))}
      <Chip
        label={t('tags.addChip')}
        accessibilityLabel={t('tags.edit')}
        onPress={tagSheet.openSheet}
      />
      <OptionSheet<LeadScore | null>
        {...scoreSheet.sheetProps}
        title={t('score.title')}
        options={[automaticOption, ...scoreOptions]}
        value={scoreOverride ? leadScore : null}
        onSelect={score =>
          saveChange(score ? { leadScore: score, scoreOverride: true } : { scoreOverride: false })
        }
      />
      <FormSheet {...tagSheet.sheetProps} title={t('tags.title')} isDirty={false} footer={null}>
        <LabelListField
          label={t('tags.add')}
          value={tags}
          suggestions={counts?.tags.map(tag => tag.name)}
          maxLength={40}
          onChange={nextTags => saveChange({ tags: nextTags })}
        />
      </FormSheet>
    </Row>
  );
};

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', columnGap: SPACING.xs },
  score: { minHeight: 32, paddingHorizontal: SPACING.sm, borderRadius: RADII.full },
});
