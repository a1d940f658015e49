import React from 'react';
import { useTranslation } from 'react-i18next';

import type { FaqEntry } from '@core/api';
import { Button, Card, FormBody, FormTextField, OptionSheet } from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS, CUSTOMER_LANGUAGES } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { useFaqForm } from '../hooks/useFaqForm';

interface FaqFormProps {
  entry: Partial<FaqEntry>;
}

export const MAX_QUESTION_LENGTH = 200;

export const FaqForm: React.FC<FaqFormProps> = ({ entry }) => {
  const { t } = useTranslation(['assistant', 'common']);
  const { form, handleSave, handleDelete } = useFaqForm(entry);
  const languageSheet = useSheetState();
  const languages = Object.keys(form.watch('answer'));
  const languageOptions = CUSTOMER_LANGUAGE_OPTIONS.filter(
    ({ value }) => !languages.includes(value),
  );

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSave}>
      <Card isPadded>
        <FormTextField
          isRequired
          multiline
          control={form.control}
          name="question"
          label={t('faq.question')}
          hint={t('faq.questionHint')}
          maxLength={MAX_QUESTION_LENGTH}
        />
        {languages.map((language, index) => (
          <FormTextField
            key={language}
            multiline
            isRequired={index === 0}
            control={form.control}
            name={`answer.${language}`}
            label={t('faq.answer', { language: CUSTOMER_LANGUAGES[language] ?? language })}
            maxLength={700}
          />
        ))}
        {languageOptions.length > 0 && (
          <Button
            isCompact
            variant="tonal"
            icon="translate"
            label={t('faq.addLanguage')}
            onPress={languageSheet.openSheet}
          />
        )}
      </Card>
      {entry.id ? (
        <Button variant="destructiveText" label={t('faq.delete')} onPress={handleDelete} />
      ) : null}
      <OptionSheet
        {...languageSheet.sheetProps}
        title={t('faq.addLanguage')}
        options={languageOptions}
        onSelect={language =>
          form.setValue('answer', { ...form.getValues('answer'), [language]: '' })
        }
      />
    </FormBody>
  );
};
