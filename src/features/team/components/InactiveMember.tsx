import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';

import { useReactivateMemberMutation, useRemoveMemberMutation } from '@core/api';
import type { User } from '@core/api';
import { Banner, Button, FormBody } from '@shared/components';
import { useConfirmation, useToast } from '@shared/hooks';

import { MemberCard } from './MemberCard';

interface InactiveMemberProps {
  member: User;
}

export const InactiveMember: React.FC<InactiveMemberProps> = ({ member }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { showApiError } = useToast();
  const [reactivateMember, { isLoading }] = useReactivateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();

  const handleRemove = async () => {
    if (
      await requestConfirmation({
        title: t('removal.title', { name: member.name }),
        message: t('removal.message'),
        confirmLabel: t('removal.confirm'),
        isDestructive: true,
      })
    ) {
      await removeMember({ id: member.id }).unwrap().then(navigation.goBack, showApiError);
    }
  };

  return (
    <FormBody
      submitLabel={t('member.reactivate')}
      isSubmitting={isLoading}
      onSubmit={() =>
        reactivateMember({ id: member.id }).unwrap().then(navigation.goBack, showApiError)
      }>
      <MemberCard member={member} />
      <Banner
        tone="warning"
        icon="account-off-outline"
        title={t('deactivated')}
        message={t('member.inactiveMessage')}
      />
      <Button variant="destructiveText" label={t('removal.action')} onPress={handleRemove} />
    </FormBody>
  );
};
