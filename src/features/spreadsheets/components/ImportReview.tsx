import React from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportField, ImportOptions, ImportPreview } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import {
  Banner,
  Button,
  Card,
  Icon,
  ListGroup,
  ListItem,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  SelectField,
  Switch,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';

import { ImportCounts } from './ImportCounts';

interface ImportReviewProps {
  options: ImportOptions;
  preview: ImportPreview;
  isBusy: boolean;
  errorMessage: string | undefined;
  onOptionsChange(options: ImportOptions): void;
  onStart(): void;
}

const DECIMAL_SEPARATORS = ['point', 'comma'] as const;

export const ImportReview: React.FC<ImportReviewProps> = ({
  options,
  preview,
  isBusy,
  errorMessage,
  onOptionsChange,
  onStart,
}) => {
  const { t } = useTranslation(['spreadsheets', 'catalog']);
  const { formatDuration, formatMoney } = useFormatters();
  const [missingField] = preview.missingFields;
  const validCount = preview.createdCount + preview.matchedCount;
  const needsSeparator =
    Boolean(options.decimalSeparator) ||
    preview.errors.some(error => error.rule === 'ambiguous_amount');
  const fieldOptions = [
    ...preview.fields.map(value => ({ value, label: t(`fields.${value}`) })),
    { value: null, label: t('review.skipColumn') },
  ];

  const formatPrice = (price: string, isFromPrice: boolean) =>
    isFromPrice ? t('catalog:fromPrice', { price: formatMoney(price) }) : formatMoney(price);
  const mapColumn = (columnIndex: number, field: ImportField | null) => {
    const otherMappings = preview.mappings.filter(mapping => mapping.columnIndex !== columnIndex);
    onOptionsChange({
      ...options,
      mappings: field ? [...otherMappings, { columnIndex, field }] : otherMappings,
    });
  };

  return (
    <>
      <ScreenScrollView>
        {missingField ? (
          <Banner
            tone="warning"
            icon="table-column"
            title={t('review.missingField', { field: t(`fields.${missingField}`) })}
            message={t('review.missingFieldHint')}
          />
        ) : (
          <ImportCounts {...preview} />
        )}
        {preview.samples.length > 0 && (
          <>
            <SectionHeader title={t('review.samples')} />
            <ListGroup dividerInset={SPACING.lg}>
              {preview.samples.map((row, index) => (
                <ListItem
                  key={index}
                  title={row.name}
                  subtitle={[row.durationMin && formatDuration(row.durationMin), ...row.details]
                    .filter(Boolean)
                    .join(' · ')}
                  value={row.price ? formatPrice(row.price, row.isFromPrice) : undefined}
                />
              ))}
            </ListGroup>
          </>
        )}
        <SectionHeader title={t('review.columns')} />
        <Card isPadded>
          {preview.columns.map(
            ({ header, example }, index) =>
              example !== '' && (
                <SelectField<ImportField | null>
                  key={index}
                  label={`${header || t('review.column', { number: index + 1 })} · ${example}`}
                  options={fieldOptions}
                  value={
                    preview.mappings.find(mapping => mapping.columnIndex === index)?.field ?? null
                  }
                  onChange={field => mapColumn(index, field)}
                />
              ),
          )}
          {needsSeparator && (
            <SelectField
              label={t('review.separator')}
              options={DECIMAL_SEPARATORS.map(value => ({
                value,
                label: t(`review.separators.${value}`),
              }))}
              value={options.decimalSeparator}
              onChange={decimalSeparator => onOptionsChange({ ...options, decimalSeparator })}
            />
          )}
        </Card>
        <Card>
          <ListItem
            title={t('review.hasHeader')}
            trailing={
              <Switch
                label={t('review.hasHeader')}
                value={preview.hasHeader}
                onValueChange={hasHeader =>
                  onOptionsChange({ ...options, mappings: preview.mappings, hasHeader })
                }
              />
            }
          />
        </Card>
        {preview.errors.length > 0 && !missingField && (
          <>
            <SectionHeader
              title={
                preview.errorCount > preview.errors.length
                  ? t('review.firstErrors', { shownCount: preview.errors.length })
                  : t('review.errors')
              }
            />
            <ListGroup dividerInset={50}>
              {preview.errors.map(({ lineNumber, field, rule, value }) => (
                <ListItem
                  key={lineNumber}
                  title={[t('review.line', { lineNumber }), field && t(`fields.${field}`)]
                    .filter(Boolean)
                    .join(' · ')}
                  subtitle={t(`rowErrors.${rule}`, { value, defaultValue: value })}
                  leading={<Icon name="alert-circle-outline" color="error" />}
                />
              ))}
            </ListGroup>
          </>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        {errorMessage && (
          <Text role="alert" variant="label" color="error" align="center">
            {errorMessage}
          </Text>
        )}
        <Button
          label={t('review.start', { count: validCount })}
          isDisabled={validCount === 0}
          isLoading={isBusy}
          onPress={onStart}
        />
      </ScreenFooter>
    </>
  );
};
