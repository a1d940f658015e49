import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { AiSettings, AiTone } from '@core/api';
import { useHasPaymentMethod } from '@features/payments';
import {
  ListGroup,
  ListItem,
  Row,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { useSaveAiSettings } from '../hooks/useSaveAiSettings';
import { BusinessHoursSheet } from './BusinessHoursSheet';
import { SwitchItem } from './SwitchItem';

const AI_TONES: AiTone[] = ['friendly', 'formal', 'brief'];

export const AnsweringSection: React.FC<{ settings: AiSettings }> = ({ settings }) => {
  const { t } = useTranslation('assistant', { keyPrefix: 'settings' });
  const saveSettings = useSaveAiSettings();
  const hasPaymentMethod = useHasPaymentMethod();
  const hoursSheet = useSheetState();
  return (
    <>
      <SectionHeader title={t('answering')} />
      <ListGroup dividerInset={SPACING.lg}>
        <Row gap="lg" style={styles.toneRow}>
          <Text variant="titleSmall" weight="500">
            {t('tone')}
          </Text>
          <SegmentedControl
            segments={AI_TONES.map(value => ({ value, label: t(`tones.${value}`) }))}
            value={settings.tone}
            onChange={tone => saveSettings({ tone })}
            style={styles.tones}
          />
        </Row>
        <ListItem
          title={t('hours')}
          subtitle={settings.businessHoursText || t('hoursFromSchedule')}
          onPress={hoursSheet.openSheet}
        />
        <SwitchItem
          title={t('booking')}
          value={settings.bookingEnabled}
          onValueChange={bookingEnabled => saveSettings({ bookingEnabled })}
        />
        <SwitchItem
          title={t('paymentLinks')}
          subtitle={hasPaymentMethod === false ? t('paymentLinksHint') : undefined}
          value={settings.paymentLinksEnabled}
          onValueChange={paymentLinksEnabled => saveSettings({ paymentLinksEnabled })}
        />
      </ListGroup>
      <BusinessHoursSheet
        key={hoursSheet.key}
        {...hoursSheet.sheetProps}
        businessHoursText={settings.businessHoursText}
      />
    </>
  );
};

const styles = StyleSheet.create({
  toneRow: {
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  tones: { flexGrow: 1, minWidth: 230 },
});
