import React from 'react';
import { useTranslation } from 'react-i18next';

import type { AiSettings, HandoffRules } from '@core/api';
import {
  FormSheet,
  LabelListField,
  ListGroup,
  ListItem,
  SectionHeader,
  Tag,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { useSaveAiSettings } from '../hooks/useSaveAiSettings';
import { SwitchItem } from './SwitchItem';

const RULE_NAMES: (keyof HandoffRules)[] = [
  'personRequested',
  'complaint',
  'refundOrDiscount',
  'health',
  'misunderstood',
];

export const HandoffSection: React.FC<{ settings: AiSettings }> = ({ settings }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'settings' });
  const saveSettings = useSaveAiSettings();
  const keywordSheet = useSheetState();
  const { handoffRules, handoffKeywords } = settings;
  return (
    <>
      <SectionHeader title={t('handoff')} />
      <ListGroup dividerInset={SPACING.lg}>
        <ListItem
          title={t('unknownPrice')}
          trailing={<Tag icon="lock-outline" label={t('always')} />}
        />
        {RULE_NAMES.map(name => (
          <SwitchItem
            key={name}
            title={t(`rules.${name}`)}
            value={handoffRules[name]}
            onValueChange={value =>
              saveSettings({ handoffRules: { ...handoffRules, [name]: value } })
            }
          />
        ))}
        <ListItem
          title={t('keywords')}
          subtitle={handoffKeywords.join(', ') || t('noKeywords')}
          onPress={keywordSheet.openSheet}
        />
      </ListGroup>
      <FormSheet {...keywordSheet.sheetProps} title={t('keywords')} isDirty={false} footer={null}>
        <LabelListField
          label={t('keywordLabel')}
          hint={t('keywordHint')}
          value={handoffKeywords}
          maxLength={50}
          onChange={keywords => saveSettings({ handoffKeywords: keywords })}
        />
      </FormSheet>
    </>
  );
};
