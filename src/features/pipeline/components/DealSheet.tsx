import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListCustomerConversationsQuery, useListStagesQuery } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMembers, useWorkspace } from '@core/session/sessionHooks';
import {
  Banner,
  Button,
  FieldRow,
  FormAmountField,
  FormSheet,
  FormTextField,
  MemberAvatar,
  Row,
  SegmentedControl,
  SelectField,
} from '@shared/components';
import { useDiscardConfirmation } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

import { useDealForm } from '../hooks/useDealForm';
import type { DealDraft } from '../hooks/useDealForm';
import { LostReasonField } from './LostReasonField';

interface DealSheetProps extends SheetProps {
  deal: DealDraft;
}

const STATUSES = ['open', 'won', 'lost'] as const;

export const DealSheet: React.FC<DealSheetProps> = ({ deal, isVisible, onClose }) => {
  const { t } = useTranslation(['pipeline', 'common']);
  const navigation = useNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const { currency } = useWorkspace();
  const { formatDate, formatMoney } = useFormatters();
  const owners = useMembers().filter(member => member.active || member.id === deal.ownerId);
  const stages = useListStagesQuery().data?.items ?? [];
  const { form, canEdit, handleSave, handleDelete } = useDealForm(deal, onClose);
  const { control, formState } = form;
  // The list omits the conversations that the user cannot see.
  const conversation = useListCustomerConversationsQuery({ id: deal.customerId }).data?.items.find(
    ({ id }) => id === deal.conversationId,
  );
  const status = form.watch('status');
  const isStatusNew = !deal.closedAt || status !== deal.status;
  const details = [
    deal.customerName,
    deal.createdAt &&
      t(deal.openedByAi ? 'deal.openedByAi' : 'deal.opened', { date: formatDate(deal.createdAt) }),
    Number(deal.paidAmount) > 0 && t('deal.paid', { amount: formatMoney(Number(deal.paidAmount)) }),
  ];

  const closeAndNavigate = async (navigate: () => void) => {
    if (!formState.isDirty || (await confirmDiscard())) {
      onClose();
      navigate();
    }
  };

  return (
    <FormSheet
      isVisible={isVisible}
      title={deal.id ? t(canEdit ? 'deal.editTitle' : 'deal.label') : t('newDeal')}
      subtitle={details.filter(Boolean).join(' · ')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        canEdit && (
          <Button
            variant={isStatusNew && status === 'lost' ? 'destructive' : 'filled'}
            label={isStatusNew ? t(`deal.saveAs.${status}`) : t('common:save')}
            isLoading={formState.isSubmitting}
            onPress={handleSave}
          />
        )
      }>
      {canEdit ? (
        <>
          <FormTextField
            isRequired
            control={control}
            name="title"
            label={t('deal.title')}
            maxLength={200}
          />
          <FieldRow>
            <FormAmountField
              control={control}
              name="value"
              label={t('deal.value')}
              currency={currency}
            />

            <Controller
              control={control}
              name="ownerId"
              render={({ field, fieldState }) => (
                <SelectField
                  label={t('deal.owner')}
                  options={owners.map(member => ({
                    value: member.id,
                    label: member.name,
                    leading: <MemberAvatar member={member} size={28} />,
                  }))}
                  value={field.value}
                  errorMessage={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          </FieldRow>
          <Controller
            control={control}
            name="stageId"
            render={({ field, fieldState }) => (
              <SelectField
                label={t('deal.stage')}
                options={stages.map(stage => ({ value: stage.id, label: stage.name }))}
                value={field.value ?? stages[0]?.id}
                errorMessage={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <Controller
            control={control}
            name="status"
            render={({ field }) => (
              <SegmentedControl
                segments={STATUSES.map(value => ({ value, label: t(`statuses.${value}`) }))}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {status === 'lost' && (
            <Controller
              control={control}
              name="lostReason"
              render={({ field, fieldState }) => (
                <LostReasonField
                  value={field.value}
                  errorMessage={fieldState.error?.message}
                  onChange={field.onChange}
                />
              )}
            />
          )}
        </>
      ) : (
        <Banner
          tone="neutral"
          icon="lock-outline"
          title={`${deal.title} · ${formatMoney(deal.value ?? 0)}`}
          message={t('notYourDeal')}
        />
      )}
      {deal.id && (
        <Row style={styles.links}>
          <Button
            isCompact
            variant="text"
            icon="card-account-details-outline"
            label={t('deal.openCustomer')}
            onPress={() =>
              closeAndNavigate(() =>
                navigation.navigate('Customer', { customerId: deal.customerId }),
              )
            }
          />
          {conversation && (
            <Button
              isCompact
              variant="text"
              icon="message-text-outline"
              label={t('deal.openConversation')}
              onPress={() =>
                closeAndNavigate(() =>
                  navigation.navigate('Conversation', { conversationId: conversation.id }),
                )
              }
            />
          )}
          {canEdit && (
            <Button
              isCompact
              variant="destructiveText"
              label={t('common:delete')}
              onPress={handleDelete}
            />
          )}
        </Row>
      )}
    </FormSheet>
  );
};

const styles = StyleSheet.create({
  links: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
