import React from 'react';
import { useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { QuickReply } from '@core/api';
import {
  ActionItem,
  Button,
  Card,
  Chip,
  FormBody,
  FormTextField,
  Icon,
  OptionSheet,
  Row,
} from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS, CUSTOMER_LANGUAGES } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { useQuickReplyForm } from '../hooks/useQuickReplyForm';
import { NAME_PLACEHOLDER } from '../services/renderQuickReply';

interface QuickReplyFormProps {
  reply: QuickReply | undefined;
}

export const QuickReplyForm: React.FC<QuickReplyFormProps> = ({ reply }) => {
  const { t } = useTranslation(['conversation', 'common']);
  const { form, handleSave, handleDelete } = useQuickReplyForm(reply);
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'translations' });
  const { openSheet, sheetProps } = useSheetState();
  const unusedLanguages = CUSTOMER_LANGUAGE_OPTIONS.filter(
    ({ value }) => !fields.some(({ language }) => language === value),
  );

  const appendName = (index: number) => {
    const name = `translations.${index}.text` as const;
    form.setValue(name, `${form.getValues(name).trimEnd()} ${NAME_PLACEHOLDER}`.trimStart(), {
      shouldDirty: true,
    });
  };

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSave}>
      <Card isPadded>
        <FormTextField
          isRequired
          control={form.control}
          name="shortcut"
          icon="slash-forward"
          label={t('quickReplies.shortcut')}
          hint={t('quickReplies.shortcutHint')}
          autoCapitalize="none"
          autoCorrect={false}
          maxLength={30}
        />
      </Card>
      {fields.map(({ id, language }, index) => (
        <Card key={id} isPadded>
          <FormTextField
            multiline
            isRequired={index === 0}
            control={form.control}
            name={`translations.${index}.text`}
            label={CUSTOMER_LANGUAGES[language] ?? language}
            maxLength={2000}
          />
          <Row>
            <Chip
              label={t('quickReplies.insertName')}
              leading={<Icon name="plus" size={16} />}
              onPress={() => appendName(index)}
            />
            {index > 0 && (
              <Chip label={t('quickReplies.removeLanguage')} onPress={() => remove(index)} />
            )}
          </Row>
        </Card>
      ))}
      {unusedLanguages.length > 0 && (
        <Card>
          <ActionItem
            icon="translate"
            tone="primary"
            title={t('quickReplies.addLanguage')}
            onPress={openSheet}
          />
        </Card>
      )}
      {reply && (
        <Button
          variant="destructiveText"
          label={t('quickReplies.delete')}
          onPress={() => handleDelete(reply)}
        />
      )}
      <OptionSheet
        {...sheetProps}
        title={t('quickReplies.addLanguage')}
        options={unusedLanguages}
        onSelect={language => append({ language, text: '' })}
      />
    </FormBody>
  );
};
