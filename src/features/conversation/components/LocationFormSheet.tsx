import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateLocationMutation,
  useDeleteLocationMutation,
  useReplaceLocationMutation,
} from '@core/api';
import type { SavedLocation } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { Button, FormSheet, FormTextField } from '@shared/components';
import { useConfirmedDeletion, useFormSubmit } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

interface LocationFormSheetProps extends SheetProps {
  location: SavedLocation | undefined;
  /** The first location starts as the business's own. */
  isFirst: boolean;
}

export const LocationFormSheet: React.FC<LocationFormSheetProps> = ({
  location,
  isFirst,
  ...sheetProps
}) => {
  const { t } = useTranslation(['conversation', 'common']);
  const workspace = useWorkspace();
  const [createLocation] = useCreateLocationMutation();
  const [replaceLocation] = useReplaceLocationMutation();
  const [deleteLocation] = useDeleteLocationMutation();
  const confirmDeletion = useConfirmedDeletion(t('locations.deleteTitle'), t('deletedForTeam'));
  const { name, address } = location ?? (isFirst ? workspace : { name: '', address: '' });
  const form = useForm({ defaultValues: { name, address, mapLink: location?.mapLink ?? '' } });

  const handleSave = useFormSubmit(form, async locationRequest => {
    await (
      location
        ? replaceLocation({ id: location.id, locationRequest })
        : createLocation({ locationRequest })
    ).unwrap();
    sheetProps.onClose();
  });

  return (
    <FormSheet
      {...sheetProps}
      title={location ? t('locations.editTitle') : t('locations.add')}
      isDirty={form.formState.isDirty}
      footer={
        <Button
          label={t('common:save')}
          isLoading={form.formState.isSubmitting}
          onPress={handleSave}
        />
      }>
      <FormTextField
        isRequired
        control={form.control}
        name="name"
        label={t('locations.name')}
        autoCapitalize="words"
        maxLength={100}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('locations.address')}
        autoComplete="street-address"
        maxLength={300}
      />
      <FormTextField
        control={form.control}
        name="mapLink"
        label={t('locations.mapLink')}
        hint={t('locations.mapLinkHint')}
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={handleSave}
      />
      {location && (
        <Button
          variant="destructiveText"
          label={t('common:delete')}
          onPress={() =>
            confirmDeletion(() =>
              deleteLocation({ id: location.id }).unwrap().then(sheetProps.onClose),
            )
          }
        />
      )}
    </FormSheet>
  );
};
