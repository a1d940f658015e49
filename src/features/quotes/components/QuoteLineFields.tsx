import React, { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { useFormatters } from '@core/i18n/useFormatters';
import {
  FlexibleColumn,
  FormTextField,
  Icon,
  IconButton,
  QuantityStepper,
  Row,
  Text,
} from '@shared/components';
import { MIN_TOUCH_TARGET, RADII, SPACING } from '@shared/constants';
import { useColors, useFieldGroup } from '@shared/hooks';
import { parseAmount } from '@shared/utils';

import type { QuoteFormValues } from '../hooks/useQuoteForm';

interface QuoteLineFieldsProps {
  control: Control<QuoteFormValues>;
  index: number;
  /** Undefined for a custom line, whose label is typed. */
  catalogLabel: string | undefined;
  onRemove(): void;
}

const MAX_QUANTITY = 99_999;
const DIGIT_WIDTH = 9;
const MIN_DIGIT_COUNT = 4;
/** The padding of the price input, plus the remove button. */
const EMPTY_PRICE_GROUP_WIDTH = 68;

export const QuoteLineFields: React.FC<QuoteLineFieldsProps> = ({
  control,
  index,
  catalogLabel,
  onRemove,
}) => {
  const { t } = useTranslation(['quotes', 'common']);
  const colors = useColors();
  const { formatMoney } = useFormatters();
  const { field: quantity } = useController({ control, name: `lines.${index}.qty` });
  const {
    field: unitPrice,
    fieldState: { error },
  } = useController({
    control,
    name: `lines.${index}.unitPrice`,
    rules: { validate: text => parseAmount(text) !== null || t('common:rules.amount') },
  });
  const { inputRef, returnKeyProps } = useFieldGroup();
  useImperativeHandle(unitPrice.ref, () => inputRef.current);
  const priceGroupWidth =
    EMPTY_PRICE_GROUP_WIDTH + DIGIT_WIDTH * Math.max(MIN_DIGIT_COUNT, unitPrice.value?.length ?? 0);
  return (
    <View style={styles.line}>
      <Row style={styles.wrappingRow}>
        <FlexibleColumn minWidth={160}>
          {catalogLabel ? (
            <>
              <Text variant="titleSmall">{catalogLabel}</Text>
              <Text variant="label" color="textTertiary">
                {t('editor.fromCatalog')}
              </Text>
            </>
          ) : (
            <FormTextField
              isRequired
              control={control}
              name={`lines.${index}.label`}
              label={t('editor.lineLabel')}
              maxLength={200}
            />
          )}
        </FlexibleColumn>
        <Text variant="title" style={styles.total}>
          {formatMoney(Number(parseAmount(unitPrice.value ?? '')) * quantity.value)}
        </Text>
      </Row>
      <Row gap="xs" style={styles.wrappingRow}>
        <QuantityStepper
          value={quantity.value}
          maxValue={MAX_QUANTITY}
          onChange={quantity.onChange}
        />
        <Icon name="close" size={14} color="textTertiary" />
        <Row gap="xs" style={[styles.priceGroup, { flexBasis: priceGroupWidth }]}>
          <TextInput
            {...returnKeyProps}
            ref={inputRef}
            selectTextOnFocus
            aria-label={t('editor.unitPrice')}
            placeholder={t('editor.price')}
            placeholderTextColor={colors.textTertiary}
            inputMode="decimal"
            maxLength={15}
            maxFontSizeMultiplier={1.2}
            value={unitPrice.value}
            onChangeText={unitPrice.onChange}
            style={[
              styles.price,
              { color: colors.textPrimary, borderColor: error ? colors.error : colors.outline },
            ]}
          />
          <View style={styles.remove}>
            <IconButton
              icon="trash-can-outline"
              label={t('editor.removeLine')}
              onPress={onRemove}
            />
          </View>
        </Row>
      </Row>
      {error && (
        <Text role="alert" variant="caption" color="error">
          {error.message}
        </Text>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  line: { gap: SPACING.md, padding: SPACING.lg },
  wrappingRow: { flexWrap: 'wrap', rowGap: SPACING.sm },
  total: { marginLeft: 'auto' },
  priceGroup: { flexGrow: 1 },
  price: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.field,
    borderWidth: 1,
    fontSize: 16,
  },
  remove: { marginLeft: 'auto', marginRight: -SPACING.sm },
});
