import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateStageMutation, useDeleteStageMutation, useUpdateStageMutation } from '@core/api';
import type { Stage } from '@core/api';
import { Button, FormIntegerField, FormSheet, FormTextField, Icon } from '@shared/components';
import { useConfirmedDeletion, useFormSubmit } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

interface StageSheetProps extends SheetProps {
  /** Undefined adds a stage. */
  stage: Stage | undefined;
}

export const StageSheet: React.FC<StageSheetProps> = ({ stage, isVisible, onClose }) => {
  const { t } = useTranslation(['pipeline', 'common']);
  const confirmDeletion = useConfirmedDeletion(t('stage.deleteTitle'), t('stage.deleteMessage'));
  const [createStage] = useCreateStageMutation();
  const [updateStage] = useUpdateStageMutation();
  const [deleteStage] = useDeleteStageMutation();
  const form = useForm({
    defaultValues: { name: stage?.name ?? '', probabilityPct: String(stage?.probabilityPct ?? '') },
  });

  const handleSave = useFormSubmit(form, async ({ name, probabilityPct }) => {
    const fields = { name, probabilityPct: Number(probabilityPct) };
    await (
      stage
        ? updateStage({ id: stage.id, updateStageRequest: fields })
        : createStage({ createStageRequest: fields })
    ).unwrap();
    onClose();
  });

  const handleDelete = () =>
    stage && confirmDeletion(() => deleteStage({ id: stage.id }).unwrap().then(onClose));

  return (
    <FormSheet
      isVisible={isVisible}
      title={stage ? t('stage.editTitle') : t('stage.add')}
      subtitle={stage?.milestone ? t(`stage.milestones.${stage.milestone}`) : undefined}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSave}
        />
      }>
      <FormTextField
        isRequired
        control={form.control}
        name="name"
        label={t('stage.name')}
        maxLength={40}
      />
      <FormIntegerField
        isRequired
        control={form.control}
        name="probabilityPct"
        label={t('stage.probability')}
        hint={t('stage.probabilityHint')}

        trailing={<Icon name="percent" size={18} />}
      />
      {stage && (
        <Button variant="destructiveText" label={t('stage.delete')} onPress={handleDelete} />
      )}
    </FormSheet>
  );
};
