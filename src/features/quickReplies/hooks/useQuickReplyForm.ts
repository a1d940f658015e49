import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateQuickReplyMutation,
  useDeleteQuickReplyMutation,
  useUpdateQuickReplyMutation,
} from '@core/api';
import type { QuickReply } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { useConfirmation, useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

export function useQuickReplyForm(reply: QuickReply | undefined) {
  const { t } = useTranslation(['conversation', 'common']);
  const navigation = useNavigation();
  const { defaultLang } = useWorkspace();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const [createReply] = useCreateQuickReplyMutation();
  const [updateReply] = useUpdateQuickReplyMutation();
  const [deleteReply, deletion] = useDeleteQuickReplyMutation();
  const form = useForm({
    defaultValues: {
      shortcut: reply?.shortcut ?? '',
      translations: Object.entries({ [defaultLang]: '', ...reply?.text }).map(
        ([language, text]) => ({ language, text }),
      ),
    },
  });
  const { isDirty, isSubmitting } = form.formState;
  useDiscardGuard({
    isDirty,
    isSubmitting: isSubmitting || deletion.isLoading || deletion.isSuccess,
  });

  const handleSave = useFormSubmit(form, async ({ shortcut, translations }) => {
    const body = {
      shortcut,
      text: Object.fromEntries(translations.map(({ language, text }) => [language, text])),
    };
    await (
      reply
        ? updateReply({ id: reply.id, updateQuickReplyRequest: body })
        : createReply({ createQuickReplyRequest: body })
    ).unwrap();
    navigation.goBack();
  });

  const handleDelete = async ({ id, shortcut }: QuickReply) => {
    if (
      await requestConfirmation({
        title: t('quickReplies.deleteTitle', { shortcut }),
        message: t('deletedForTeam'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      })
    ) {
      await deleteReply({ id }).unwrap().then(navigation.goBack, showApiError);
    }
  };

  return { form, handleSave, handleDelete };
}
