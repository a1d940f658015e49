import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CatalogItem } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  Button,
  Card,
  FieldRow,
  FormAmountField,
  FormBody,
  FormIntegerField,
  FormSwitchItem,
  FormTextField,
  ListGroup,
  SegmentedControl,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';

import { useCatalogItemForm } from '../hooks/useCatalogItemForm';
import { PackageContentsCard } from './PackageContentsCard';
import { TranslationCards } from './TranslationCards';

interface CatalogItemFormProps {
  item: CatalogItem | undefined;
  initialName?: string;
}

const KINDS = ['service', 'package'] as const;

export const CatalogItemForm: React.FC<CatalogItemFormProps> = ({ item, initialName }) => {
  const { t } = useTranslation(['catalog', 'common']);
  const { currency } = useWorkspace();
  const { form, handleSave, handleDelete } = useCatalogItemForm(item, initialName);
  const { control } = form;

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSave}>
      <Card isPadded>
        <Controller
          control={control}
          name="kind"
          render={({ field }) => (
            <SegmentedControl
              segments={KINDS.map(value => ({ value, label: t(`kinds.${value}`) }))}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormTextField
          isRequired
          control={control}
          name="name"
          label={t('editor.name')}
          maxLength={120}
        />
        <FieldRow>
          <FormAmountField
            isRequired
            control={control}
            name="price"
            label={t('editor.price')}
            currency={currency}
          />

          <FormAmountField
            control={control}
            name="deposit"
            label={t('editor.deposit')}
            currency={currency}
          />
        </FieldRow>
        <FormIntegerField
          control={control}
          name="durationMin"
          label={t('editor.duration')}

          trailing={<Text color="textTertiary">{t('editor.durationUnit')}</Text>}
        />
        <FormTextField
          multiline
          control={control}
          name="description"
          label={t('editor.description')}
          maxLength={1000}
        />
        <FormTextField
          control={control}
          name="otherNames"
          label={t('editor.otherNames')}
          hint={t('editor.otherNamesHint')}
          autoCapitalize="none"
        />
      </Card>
      {form.watch('kind') === 'package' && (
        <PackageContentsCard control={control} packageId={item?.id} />
      )}
      <ListGroup dividerInset={SPACING.lg}>
        <FormSwitchItem
          control={control}
          name="isFromPrice"
          title={t('editor.fromPrice')}
          subtitle={t('editor.fromPriceHint')}
        />
        <FormSwitchItem
          control={control}
          name="active"
          title={t('editor.active')}
          subtitle={t('editor.activeHint')}
        />
      </ListGroup>
      <TranslationCards control={control} />
      {item && (
        <Button variant="destructiveText" label={t('editor.delete')} onPress={handleDelete} />
      )}
    </FormBody>
  );
};
