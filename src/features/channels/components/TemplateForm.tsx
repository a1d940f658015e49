import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ConversationCustomer, TemplateSelection } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { Button, SheetScrollView, TextField } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetDiscardGuard } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { useTemplateLabels } from '../hooks/useTemplateLabels';
import {
  fillTemplate,
  getTemplateLanguage,
  isSendable,
  listParameters,
  selectTranslations,
} from '../services/templateText';
import type { MessageTemplate, ParameterValues } from '../services/templateText';
import { TemplateLanguageChip } from './TemplateLanguageChip';
import { TemplateOption } from './TemplateOption';
import { TemplatePreview } from './TemplatePreview';

export interface TemplateContent {
  text: string;
  template: TemplateSelection;
}

interface TemplateFormProps {
  templates: MessageTemplate[];
  customer: ConversationCustomer;
  header: React.ReactNode;
  onSubmit(content: TemplateContent): void;
}

export const TemplateForm: React.FC<TemplateFormProps> = ({
  templates,
  customer,
  header,
  onSubmit,
}) => {
  const { t } = useTranslation(['channels', 'common']);
  const { defaultLang } = useWorkspace();
  const { getParameterLabel } = useTemplateLabels();
  const [language, setLanguage] = useState(customer.language);
  const [selectedName, setSelectedName] = useState<string>();
  const [initialValues] = useState<ParameterValues>({
    header: {},
    body: { name: getFirstName(customer.name) },
  });
  const [values, setValues] = useState(initialValues);
  useSheetDiscardGuard(values !== initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const options = selectTranslations(templates, [language, defaultLang]);
  const selectedTemplate = options
    .filter(isSendable)
    .find(({ name }) => name === (selectedName ?? name));
  const parameters = selectedTemplate ? listParameters(selectedTemplate) : [];

  const handleSubmit = () => {
    setIsSubmitted(true);
    if (
      selectedTemplate &&
      parameters.every(({ component, name }) => values[component][name]?.trim())
    ) {
      onSubmit({
        text: fillTemplate(selectedTemplate, values),
        template: { id: selectedTemplate.id, values },
      });
    }
  };

  return (
    <>
      <SheetScrollView>
        <View role="radiogroup" style={styles.options}>
          {header}
          {options.map(template => (
            <TemplateOption
              key={template.name}
              template={template}
              isSelected={template === selectedTemplate}
              onSelect={() => {
                setSelectedName(template.name);
                setIsSubmitted(false);
              }}>
              <TemplatePreview template={template} values={values} />
              {parameters.map(({ component, name }) => (
                <TextField
                  key={`${component}.${name}`}
                  label={getParameterLabel(name)}
                  value={values[component][name] ?? ''}
                  maxLength={200}
                  errorMessage={
                    isSubmitted && !values[component][name]?.trim()
                      ? t('common:rules.required')
                      : undefined
                  }
                  onChangeText={text =>
                    setValues({ ...values, [component]: { ...values[component], [name]: text } })
                  }
                />
              ))}
              <TemplateLanguageChip
                templates={templates.filter(
                  other => other.name === template.name && isSendable(other),
                )}
                value={getTemplateLanguage(template)}
                onChange={setLanguage}
              />
            </TemplateOption>
          ))}
        </View>
      </SheetScrollView>
      <Button label={t('templates.send')} isDisabled={!selectedTemplate} onPress={handleSubmit} />
    </>
  );
};

const styles = StyleSheet.create({ options: { gap: SPACING.sm } });
