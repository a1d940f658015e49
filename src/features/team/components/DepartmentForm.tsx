import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  useCreateDepartmentMutation,
  useDeleteDepartmentMutation,
  useUpdateDepartmentMutation,
} from '@core/api';
import type { Channel, Department, User } from '@core/api';
import {
  Button,
  Card,
  CheckboxGroup,
  FormBody,
  FormSwitchItem,
  FormTextField,
  HelperText,
  ListGroup,
  MemberAvatar,
  PlatformIcon,
  SectionHeader,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useConfirmation, useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

import { PERMISSION_NAMES } from '../permissions.config';

interface DepartmentFormProps {
  department: Department | undefined;
  members: User[];
  channels: Channel[];
}

const NO_PERMISSIONS = {
  viewAllConversations: false,
  editCatalog: false,
  viewReports: false,
  editPipeline: false,
};

export const DepartmentForm: React.FC<DepartmentFormProps> = ({
  department,
  members,
  channels,
}) => {
  const { t } = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const [createDepartment] = useCreateDepartmentMutation();
  const [updateDepartment] = useUpdateDepartmentMutation();
  const [deleteDepartment] = useDeleteDepartmentMutation();
  const id = department?.id;
  const form = useForm({
    defaultValues: {
      name: department?.name ?? '',
      permissions: department?.permissions ?? NO_PERMISSIONS,
      memberIds: members
        .filter(member => id && member.departmentIds.includes(id))
        .map(member => member.id),
      channelIds: channels
        .filter(channel => id && channel.defaultDepartmentId === id)
        .map(channel => channel.id),
    },
  });
  const { control } = form;
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, departmentRequest =>
    (id ? updateDepartment({ id, departmentRequest }) : createDepartment({ departmentRequest }))
      .unwrap()
      .then(() => navigation.goBack()),
  );

  const handleDelete = async () => {
    if (
      id &&
      (await requestConfirmation({
        title: t('departments.deleteTitle'),
        message: t('departments.deleteMessage'),
        confirmLabel: t('common:delete'),
        isDestructive: true,
      }))
    ) {
      form.reset(form.getValues());
      await deleteDepartment({ id }).unwrap().then(navigation.goBack, showApiError);
    }
  };

  const memberOptions = members
    .filter(member => member.active)
    .map(member => ({
      value: member.id,
      label: member.name,
      leading: <MemberAvatar member={member} size={32} />,
    }));
  const channelOptions = channels
    .filter(channel => channel.status !== 'disconnected')
    .map(channel => ({
      value: channel.id,
      label: channel.displayName,
      description:
        channel.defaultDepartmentId && channel.defaultDepartmentId !== id
          ? t('departments.routedElsewhere')
          : undefined,
      leading: <PlatformIcon platform={channel.platform} size={32} />,
    }));

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSubmit}>
      <Card isPadded>
        <FormTextField
          isRequired
          control={control}
          name="name"
          label={t('departments.name')}
          autoCapitalize="words"
          maxLength={60}
        />
      </Card>
      {department?.isDefault && <HelperText>{t('departments.defaultHint')}</HelperText>}
      <SectionHeader title={t('departments.permissions')} />
      <ListGroup dividerInset={SPACING.lg}>
        {PERMISSION_NAMES.map(name => (
          <FormSwitchItem
            key={name}
            control={control}
            name={`permissions.${name}`}
            title={t(`permissions.${name}.title`)}
            subtitle={t(`permissions.${name}.hint`)}
          />
        ))}
      </ListGroup>
      <SectionHeader title={t('members')} />
      <Controller
        control={control}
        name="memberIds"
        render={({ field }) => (
          <CheckboxGroup options={memberOptions} values={field.value} onChange={field.onChange} />
        )}
      />
      {channelOptions.length > 0 && !department?.isDefault && (
        <>
          <SectionHeader title={t('departments.channels')} />
          <Controller
            control={control}
            name="channelIds"
            render={({ field }) => (
              <CheckboxGroup
                options={channelOptions}
                values={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </>
      )}
      {department && !department.isDefault && (
        <Button variant="destructiveText" label={t('departments.delete')} onPress={handleDelete} />
      )}
    </FormBody>
  );
};
