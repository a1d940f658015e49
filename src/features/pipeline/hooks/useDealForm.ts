import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateDealMutation, useDeleteDealMutation, useUpdateDealMutation } from '@core/api';
import type { Deal } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { useConfirmedDeletion, useFormSubmit } from '@shared/hooks';
import { parseAmount } from '@shared/utils';

/** A stored deal, or only the customer for a new one. */
export type DealDraft = Partial<Deal> & Pick<Deal, 'customerId' | 'customerName'>;

export function useDealForm(deal: DealDraft, onDone: () => void) {
  const { t } = useTranslation('pipeline');
  const { user, permissions } = useAccount();
  const confirmDeletion = useConfirmedDeletion(t('deal.deleteTitle'), t('deal.deleteMessage'));
  const [createDeal] = useCreateDealMutation();
  const [updateDeal] = useUpdateDealMutation();
  const [deleteDeal] = useDeleteDealMutation();
  const {
    id,
    customerId,
    title = '',
    value = '',
    ownerId = user.id,
    stageId,
    status = 'open',
  } = deal;
  const form = useForm({
    defaultValues: { title, value, ownerId, stageId, status, lostReason: deal.lostReason ?? '' },
  });

  const handleSave = useFormSubmit(form, async values => {
    const fields = { ...values, value: parseAmount(values.value) ?? '0' };
    await (
      id
        ? updateDeal({ id, updateDealRequest: fields })
        : createDeal({ createDealRequest: { ...fields, customerId } })
    ).unwrap();
    onDone();
  });

  const handleDelete = () => id && confirmDeletion(() => deleteDeal({ id }).unwrap().then(onDone));

  return {
    form,
    canEdit: permissions.editPipeline || ownerId === user.id,
    handleSave,
    handleDelete,
  };
}
