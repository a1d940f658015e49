import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useSetBookingRuleMutation } from '@core/api';
import type { BookingRule } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useActiveMembers } from '@core/session/sessionHooks';
import { Button, Chip, FormSheet, MemberAvatar, Row, SectionHeader } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useToast } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

interface BookingRuleSheetProps {
  serviceName: string;
  rule: BookingRule;
  onClose(): void;
}

const BUFFER_MINUTES = [0, 5, 10, 15, 20, 30, 60];

export const BookingRuleSheet: React.FC<BookingRuleSheetProps> = ({
  serviceName,
  rule,
  onClose,
}) => {
  const { t } = useTranslation(['schedule', 'common']);
  const { showApiError } = useToast();
  const { formatDuration } = useFormatters();
  const members = useActiveMembers();
  const [setBookingRule, { isLoading }] = useSetBookingRuleMutation();
  const form = useForm({
    defaultValues: {
      performerIds: rule.performerIds.filter(id => members.some(member => member.id === id)),
      bufferMin: rule.bufferMin,
    },
  });
  const { performerIds, bufferMin } = form.watch();
  const setPerformerIds = (ids: string[]) =>
    form.setValue('performerIds', ids, { shouldDirty: true });

  const togglePerformer = (id: string) =>
    setPerformerIds(
      performerIds.includes(id)
        ? performerIds.filter(otherId => otherId !== id)
        : [...performerIds, id],
    );
  const handleSave = () =>
    setBookingRule({ bookingRule: { ...rule, performerIds, bufferMin } })
      .unwrap()
      .then(onClose, showApiError);

  return (
    <FormSheet
      isVisible
      title={serviceName}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={isLoading} onPress={handleSave} />}>
      <SectionHeader title={t('bookingRules.performers')} />
      <Row style={styles.chips}>
        <Chip
          label={t('bookingRules.everyone')}
          isSelected={performerIds.length === 0}
          onPress={() => setPerformerIds([])}
        />
        {members.map(member => (
          <Chip
            key={member.id}
            label={getFirstName(member.name)}
            leading={<MemberAvatar member={member} />}
            isSelected={performerIds.includes(member.id)}
            onPress={() => togglePerformer(member.id)}
          />
        ))}
      </Row>
      <SectionHeader title={t('bookingRules.buffer')} />
      <Row style={styles.chips}>
        {BUFFER_MINUTES.map(minutes => (
          <Chip
            key={minutes}
            label={minutes === 0 ? t('bookingRules.noBuffer') : formatDuration(minutes)}
            isSelected={minutes === bufferMin}
            onPress={() => form.setValue('bufferMin', minutes, { shouldDirty: true })}
          />
        ))}
      </Row>
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap', rowGap: SPACING.md, marginBottom: SPACING.sm },
});
