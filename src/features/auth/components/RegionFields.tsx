import React, { useMemo } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import type { Control, Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { CreateWorkspaceRequest } from '@core/api';
import { SelectField } from '@shared/components';
import { CUSTOMER_LANGUAGE_OPTIONS } from '@shared/constants';

import {
  listCountryOptions,
  listCurrencyOptions,
  listTimeZoneOptions,
} from '../services/regionOptions';

interface RegionFieldsProps<Values extends CreateWorkspaceRequest> {
  control: Control<Values>;
  names: (keyof typeof ICONS & Path<Values>)[];
}

const ICONS = {
  country: 'flag-outline',
  currency: 'cash-multiple',
  timeZone: 'earth',
  defaultLang: 'translate',
} as const;

export function RegionFields<Values extends CreateWorkspaceRequest>({
  control,
  names,
}: RegionFieldsProps<Values>) {
  const { t } = useTranslation('auth');
  const timeZone = String(useWatch({ control, name: 'timeZone' as Path<Values> }));
  const optionsByName = useMemo(
    () => ({
      country: listCountryOptions(),
      currency: listCurrencyOptions(),
      timeZone: listTimeZoneOptions(timeZone),
      defaultLang: CUSTOMER_LANGUAGE_OPTIONS,
    }),
    [timeZone],
  );

  return names.map((name: keyof typeof ICONS) => (
    <Controller
      key={name}
      control={control}
      name={name as Path<Values>}
      render={({ field, fieldState }) => (
        <SelectField<string>
          label={t(`workspace.${name}`)}
          icon={ICONS[name]}
          options={optionsByName[name]}
          value={String(field.value ?? '')}
          errorMessage={fieldState.error?.message}
          onChange={field.onChange}
        />
      )}
    />
  ));
}
