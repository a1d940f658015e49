import React, { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useCreateInviteMutation, useListDepartmentsQuery } from '@core/api';
import { AppBar, Card, FormBody, FormTextField, ScreenContainer } from '@shared/components';
import { EMAIL_INPUT_PROPS } from '@shared/constants';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';
import { parseApiError } from '@shared/utils';

import { AccessFields } from '../components/AccessFields';
import type { Access } from '../components/AccessFields';
import { SeatLimitSheet } from '../components/SeatLimitSheet';

export const InviteMemberScreen: React.FC<ScreenProps<'InviteMember'>> = ({ navigation }) => {
  const { t } = useTranslation('team');
  const departments = useListDepartmentsQuery().data?.items ?? [];
  const [createInvite] = useCreateInviteMutation();
  const [isLimitVisible, setIsLimitVisible] = useState(false);
  const form = useForm<{ email: string; access: Access }>({
    defaultValues: {
      email: '',
      access: {
        role: 'agent',
        departmentIds: departments.filter(({ isDefault }) => isDefault).map(({ id }) => id),
      },
    },
  });
  const { field } = useController({ control: form.control, name: 'access' });
  useDiscardGuard(form.formState);

  const handleSubmit = useFormSubmit(form, async ({ email, access }) => {
    const { error } = await createInvite({ createInviteRequest: { email, ...access } });
    if (!error) {
      navigation.goBack();
    } else if (parseApiError(error).code === 'seat_limit_reached') {
      setIsLimitVisible(true);
    } else {
      throw error;
    }
  });

  return (
    <ScreenContainer header={<AppBar title={t('invite.title')} />}>
      <FormBody
        submitLabel={t('invite.send')}
        isSubmitting={form.formState.isSubmitting}
        onSubmit={handleSubmit}>
        <Card isPadded>
          <FormTextField
            {...EMAIL_INPUT_PROPS}
            isRequired
            control={form.control}
            name="email"
            label={t('invite.email')}
            hint={t('invite.hint')}
            icon="email-outline"
            autoComplete="off"
          />
        </Card>
        <AccessFields
          value={field.value}
          noDepartmentHint={t('invite.noDepartmentHint')}
          onChange={field.onChange}
        />
      </FormBody>
      <SeatLimitSheet isVisible={isLimitVisible} onClose={() => setIsLimitVisible(false)} />
    </ScreenContainer>
  );
};
