import React from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { CatalogItem } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { CatalogItemSheet } from '@features/catalog';
import { Button, Card, Divider, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';
import { getLocalizedText } from '@shared/utils';

import type { QuoteFormValues } from '../hooks/useQuoteForm';
import { QuoteLineFields } from './QuoteLineFields';

interface QuoteLinesCardProps {
  control: Control<QuoteFormValues>;
  catalogItems: CatalogItem[];
  errorMessage: string | undefined;
}

export const QuoteLinesCard: React.FC<QuoteLinesCardProps> = ({
  control,
  catalogItems,
  errorMessage,
}) => {
  const { t } = useTranslation('quotes');
  const { defaultLang } = useWorkspace();
  const catalogSheet = useSheetState();
  const [language, lines] = useWatch({ control, name: ['language', 'lines'] });
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'lines',
    rules: { required: t('rules.quote_lines_required') },
  });
  const activeItems = catalogItems.filter(item => item.active);
  const addCatalogLine = (item: CatalogItem) =>
    append(
      {
        itemId: item.id,
        label: getLocalizedText(item.name, language, defaultLang),
        qty: 1,
        unitPrice: item.price,
      },
      { shouldFocus: false },
    );
  return (
    <Card>
      {fields.map((field, index) => (
        <React.Fragment key={field.id}>
          <QuoteLineFields
            control={control}
            index={index}
            catalogLabel={field.itemId ? (lines[index] ?? field).label : undefined}
            onRemove={() => remove(index)}
          />
          <Divider />
        </React.Fragment>
      ))}
      {errorMessage && (
        <Text role="alert" variant="label" color="error" align="center" style={styles.error}>
          {errorMessage}
        </Text>
      )}
      <Row style={styles.actions}>
        {activeItems.length > 0 && (
          <Button
            isCompact
            variant="text"
            icon="book-open-outline"
            label={t('editor.fromCatalog')}
            onPress={catalogSheet.openSheet}
          />
        )}
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('editor.customLine')}
          onPress={() =>
            append(
              { label: '', qty: 1, unitPrice: '' },
              { focusName: `lines.${fields.length}.label` },
            )
          }
        />
      </Row>
      <CatalogItemSheet
        {...catalogSheet.sheetProps}
        items={activeItems}
        onSelect={addCatalogLine}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  actions: { flexWrap: 'wrap', justifyContent: 'space-around', paddingVertical: 6 },
});
