import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useUpdateMemberMutation } from '@core/api';
import type { User } from '@core/api';
import { FormBody, IconTile, ListGroup, ListItem } from '@shared/components';
import { useDiscardGuard, useFormSubmit } from '@shared/hooks';

import { useTransferOwnership } from '../hooks/useTransferOwnership';
import { AccessFields } from './AccessFields';
import { MemberCard } from './MemberCard';

interface MemberFormProps {
  member: User;
}

export const MemberForm: React.FC<MemberFormProps> = ({ member }) => {
  const { t } = useTranslation(['team', 'schedule', 'common']);
  const navigation = useNavigation();
  const { confirmTransfer } = useTransferOwnership();
  const [updateMember] = useUpdateMemberMutation();
  const form = useForm({
    defaultValues: { access: { role: member.role, departmentIds: member.departmentIds } },
  });
  const { field } = useController({ control: form.control, name: 'access' });
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, ({ access }) =>
    updateMember({
      id: member.id,
      updateMemberRequest: { ...access, role: access.role === 'owner' ? undefined : access.role },
    })
      .unwrap()
      .then(() => navigation.goBack()),
  );

  const handleTransfer = async () => {
    if (await confirmTransfer(member)) {
      navigation.goBack();
    }
  };

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSubmit}>
      <MemberCard member={member} />
      <AccessFields
        value={field.value}
        noDepartmentHint={t('member.noDepartmentHint')}
        onChange={field.onChange}
      />
      <ListGroup>
        <ListItem
          title={t('schedule:hours.title')}
          subtitle={t('schedule:hours.memberHint')}
          leading={<IconTile icon="clock-outline" tone="primary" />}
          onPress={() => navigation.navigate('WorkingHours', { userId: member.id })}
        />
      </ListGroup>
      {member.role !== 'owner' && (
        <ListGroup>
          <ListItem
            title={t('transfer.action')}
            leading={<IconTile icon="crown-outline" tone="warning" />}
            hasChevron={false}
            onPress={handleTransfer}
          />
          <ListItem
            title={t('deactivation.action')}
            titleColor="error"
            leading={<IconTile icon="account-off-outline" tone="error" />}
            onPress={() => navigation.navigate('DeactivateMember', { userId: member.id })}
          />
        </ListGroup>
      )}
    </FormBody>
  );
};
