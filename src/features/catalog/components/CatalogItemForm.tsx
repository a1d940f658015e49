import React from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CatalogItem } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  Button,
  Card,
  FormTextField,
  ListItem,
  ScreenFooter,
  ScreenScrollView,
  SegmentedControl,
  Switch,
  Text,
} from '@shared/components';
import { parseAmount } from '@shared/utils';

import { useCatalogItemForm } from '../hooks/useCatalogItemForm';

interface CatalogItemFormProps {
  item: CatalogItem | undefined;
}

const KINDS = ['service', 'package'] as const;

export const CatalogItemForm: React.FC<CatalogItemFormProps> = ({ item }) => {
  const { t } = useTranslation(['catalog', 'common']);
  const { currency } = useWorkspace();
  const { form, handleSave, handleDelete } = useCatalogItemForm(item);
  const { control } = form;

  return (
    <>
      <ScreenScrollView>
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
            returnKeyType="next"
            onSubmitEditing={() => form.setFocus('price')}
          />
          <FormTextField
            isRequired
            control={control}
            name="price"
            label={t('editor.price')}
            inputMode="decimal"
            trailing={<Text color="textTertiary">{currency}</Text>}
            validateText={text => parseAmount(text) !== null || t('common:rules.amount')}
          />
          <FormTextField
            control={control}
            name="durationMin"
            label={t('editor.duration')}
            inputMode="numeric"
            maxLength={3}
            trailing={<Text color="textTertiary">{t('editor.durationUnit')}</Text>}
            validateText={text => Number.isInteger(Number(text)) || t('common:rules.integer')}
          />
          <FormTextField
            multiline
            control={control}
            name="description"
            label={t('editor.description')}
            maxLength={1000}
          />
        </Card>
        <Card>
          <Controller
            control={control}
            name="active"
            render={({ field }) => (
              <ListItem
                title={t('editor.active')}
                subtitle={t('editor.activeHint')}
                trailing={
                  <Switch
                    label={t('editor.active')}
                    value={field.value}
                    onValueChange={field.onChange}
                  />
                }
              />
            )}
          />
        </Card>
        {item && (
          <Button variant="destructiveText" label={t('editor.delete')} onPress={handleDelete} />
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <Button
          label={t('common:save')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSave}
        />
      </ScreenFooter>
    </>
  );
};
