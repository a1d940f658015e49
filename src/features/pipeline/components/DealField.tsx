import React from 'react';
import { useController } from 'react-hook-form';
import type { Control, FieldValues, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { Deal } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { SelectField } from '@shared/components';

interface DealFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  deals: Deal[];
  /** Names the option whose value is null. */
  emptyLabel: string;
  hint?: string;
}

/** Chooses one of a customer's open deals. */
export function DealField<Values extends FieldValues>({
  control,
  name,
  deals,
  emptyLabel,
  hint,
}: DealFieldProps<Values>) {
  const { t } = useTranslation('pipeline');
  const { formatMoney } = useFormatters();
  const { field, fieldState } = useController({ control, name });
  const options = deals
    .filter(deal => deal.status === 'open' || deal.id === field.value)
    .map(deal => ({
      value: deal.id,
      label: `${deal.title} · ${formatMoney(deal.value, { isCompact: true })}`,
    }));
  return (
    <SelectField<string | null>
      label={t('deal.label')}
      hint={hint}
      options={[...options, { value: null, label: emptyLabel }]}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
