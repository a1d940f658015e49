import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, FormSheet, FormTextField } from '@shared/components';
import { useFormSubmit } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

import { useSaveAiSettings } from '../hooks/useSaveAiSettings';

interface BusinessHoursSheetProps extends SheetProps {
  businessHoursText: string;
}

export const BusinessHoursSheet: React.FC<BusinessHoursSheetProps> = ({
  businessHoursText,
  ...sheetProps
}) => {
  const { t } = useTranslation(['assistant', 'common']);
  const saveSettings = useSaveAiSettings();
  const form = useForm({ defaultValues: { businessHoursText } });
  const { isDirty, isSubmitting } = form.formState;
  const handleSave = useFormSubmit(form, async values => {
    if (await saveSettings(values)) {
      sheetProps.onClose();
    }
  });
  return (
    <FormSheet
      {...sheetProps}
      title={t('settings.hours')}
      isDirty={isDirty}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={handleSave} />}>
      <FormTextField
        multiline
        control={form.control}
        name="businessHoursText"
        label={t('settings.hoursLabel')}
        hint={t('settings.hoursHint')}
        maxLength={500}
      />
    </FormSheet>
  );
};
