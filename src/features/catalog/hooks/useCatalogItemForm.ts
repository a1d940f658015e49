import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateCatalogItemMutation,
  useDeleteCatalogItemMutation,
  useUpdateCatalogItemMutation,
} from '@core/api';
import type { CatalogItem } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { useConfirmation, useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

import { buildCatalogFormValues, buildCatalogRequest } from '../services/catalogFormValues';

/** Edits `item`, or creates an item if it is undefined. */
export function useCatalogItemForm(item: CatalogItem | undefined, initialName?: string) {
  const { t } = useTranslation(['catalog', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const { defaultLang } = useWorkspace();
  const [createItem] = useCreateCatalogItemMutation();
  const [updateItem] = useUpdateCatalogItemMutation();
  const [deleteItem] = useDeleteCatalogItemMutation();

  const savedValues = buildCatalogFormValues(item, defaultLang);
  const form = useForm({
    defaultValues: { ...savedValues, name: initialName ?? savedValues.name },
  });
  useDiscardGuard(form.formState);

  const handleSave = useFormSubmit(form, async values => {
    const fields = buildCatalogRequest(values, defaultLang);
    await (
      item
        ? updateItem({ id: item.id, updateCatalogItemRequest: fields })
        : createItem({ createCatalogItemRequest: fields })
    ).unwrap();
    navigation.goBack();
  });

  const handleDelete = async () => {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t('editor.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (item && isConfirmed) {
      form.reset(form.getValues());
      await deleteItem({ id: item.id }).unwrap().then(navigation.goBack, showApiError);
    }
  };

  return { form, handleSave, handleDelete };
}
