import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateCustomerNoteMutation,
  useDeleteCustomerNoteMutation,
  useUpdateCustomerNoteMutation,
} from '@core/api';
import type { CustomerNote } from '@core/api';
import { Button, FormSheet, FormTextField } from '@shared/components';
import { useConfirmedDeletion, useFormSubmit } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

interface NoteSheetProps extends SheetProps {
  customerId: string;
  /** Undefined adds a note. */
  note: CustomerNote | undefined;
}

export const NoteSheet: React.FC<NoteSheetProps> = ({ customerId, note, isVisible, onClose }) => {
  const { t } = useTranslation(['customers', 'common']);
  const confirmDeletion = useConfirmedDeletion(t('notes.deleteTitle'), t('notes.deleteMessage'));
  const [createNote] = useCreateCustomerNoteMutation();
  const [updateNote] = useUpdateCustomerNoteMutation();
  const [deleteNote] = useDeleteCustomerNoteMutation();
  const form = useForm({ defaultValues: { text: note?.text ?? '' } });

  const handleSave = useFormSubmit(form, async customerNoteRequest => {
    await (
      note
        ? updateNote({ id: note.id, customerNoteRequest })
        : createNote({ id: customerId, customerNoteRequest })
    ).unwrap();
    onClose();
  });
  const handleDelete = () =>
    note && confirmDeletion(() => deleteNote({ id: note.id }).unwrap().then(onClose));

  return (
    <FormSheet
      isVisible={isVisible}
      title={note ? t('notes.edit') : t('notes.add')}
      subtitle={t('notes.visibility')}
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
        multiline
        control={form.control}
        name="text"
        label={t('notes.label')}
        maxLength={4000}
      />
      {note && (
        <Button variant="destructiveText" label={t('notes.delete')} onPress={handleDelete} />
      )}
    </FormSheet>
  );
};
