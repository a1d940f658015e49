import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateFaqEntryMutation,
  useDeleteFaqEntryMutation,
  useReplaceFaqEntryMutation,
} from '@core/api';
import type { FaqEntry, FaqEntryRequest } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { useConfirmation, useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

/** Creates an entry if `id` is undefined. */
export function useFaqForm({ id, question = '', answer }: Partial<FaqEntry>) {
  const { t } = useTranslation('assistant', { keyPrefix: 'faq' });
  const { goBack } = useNavigation();
  const { defaultLang } = useWorkspace();
  const [createEntry] = useCreateFaqEntryMutation();
  const [replaceEntry] = useReplaceFaqEntryMutation();
  const [deleteEntry] = useDeleteFaqEntryMutation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();

  const form = useForm<FaqEntryRequest>({
    defaultValues: { question, answer: answer ?? { [defaultLang]: '' } },
  });
  useDiscardGuard(form.formState);

  const handleSave = useFormSubmit(form, faqEntryRequest =>
    (id ? replaceEntry({ id, faqEntryRequest }) : createEntry({ faqEntryRequest }))
      .unwrap()
      .then(goBack),
  );

  const handleDelete = async () => {
    const confirmation = {
      title: t('deleteTitle'),
      message: t('deleteMessage'),
      confirmLabel: t('delete'),
      isDestructive: true,
    };
    if (id && (await requestConfirmation(confirmation))) {
      form.reset(form.getValues());
      await deleteEntry({ id }).unwrap().then(goBack, showApiError);
    }
  };

  return { form, handleSave, handleDelete };
}
