import React from 'react';
import { useTranslation } from 'react-i18next';

import type { AiSettings } from '@core/api';
import { HelperText, ListGroup, ListItem, OptionSheet, SectionHeader } from '@shared/components';
import { useSheetState } from '@shared/hooks';

import { useSaveAiSettings } from '../hooks/useSaveAiSettings';

const DELAYS_MIN = [null, 60, 4 * 60, 12 * 60, 24 * 60];

export const ResumeSection: React.FC<{ settings: AiSettings }> = ({ settings }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'settings' });
  const saveSettings = useSaveAiSettings();
  const { openSheet, sheetProps } = useSheetState();
  const formatDelay = (delayMin?: number | null) =>
    delayMin ? t('resumeAfter', { count: delayMin / 60 }) : t('resumeManually');
  return (
    <>
      <SectionHeader title={t('resumeSection')} />
      <ListGroup>
        <ListItem
          title={t('resume')}
          value={formatDelay(settings.resumeAfterMin)}
          onPress={openSheet}
        />
      </ListGroup>
      <HelperText>{t('resumeHint')}</HelperText>
      <OptionSheet
        {...sheetProps}
        title={t('resume')}
        options={DELAYS_MIN.map(value => ({ value, label: formatDelay(value) }))}
        value={settings.resumeAfterMin}
        onSelect={resumeAfterMin => saveSettings({ resumeAfterMin })}
      />
    </>
  );
};
