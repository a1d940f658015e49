import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useListChannelsQuery, useUpdateDowngradeSelectionMutation } from '@core/api';
import type { DowngradeSelection } from '@core/api';
import { useMembers } from '@core/session/sessionHooks';
import {
  Banner,
  CheckboxGroup,
  FormBody,
  HelperText,
  MemberAvatar,
  PlatformIcon,
  SectionHeader,
} from '@shared/components';
import { useDiscardGuard, useFormSubmit, useToast } from '@shared/hooks';

interface DowngradeFormProps {
  seats: number;
  selection: DowngradeSelection;
}

export const DowngradeForm: React.FC<DowngradeFormProps> = ({ seats, selection }) => {
  const { t } = useTranslation(['billing', 'common']);
  const navigation = useNavigation();
  const { showFailure } = useToast();
  const members = useMembers().filter(member => member.active && member.role !== 'owner');
  const channels =
    useListChannelsQuery().data?.items.filter(channel => channel.status !== 'disconnected') ?? [];
  const [updateSelection] = useUpdateDowngradeSelectionMutation();
  const form = useForm({
    defaultValues: {
      retainedUserIds: selection.retainedUserIds,
      retainedChannelIds: selection.retainedChannelIds,
    },
  });
  useDiscardGuard(form.formState);
  const handleSubmit = useFormSubmit(form, downgradeSelection =>
    updateSelection({ downgradeSelection })
      .unwrap()
      .then(() => navigation.goBack()),
  );

  const handleMembersChange = (ids: string[]) => {
    const selectedIds = members.map(member => member.id).filter(id => ids.includes(id));
    return selectedIds.length < seats
      ? form.setValue('retainedUserIds', selectedIds, { shouldDirty: true })
      : showFailure(t('downgrade.limit'));
  };
  const handleChannelsChange = (ids: string[]) => {
    const selectedChannels = channels.filter(channel => ids.includes(channel.id));
    const isWithinLimit = selectedChannels.every(
      ({ platform }) =>
        selectedChannels.filter(other => other.platform === platform).length <= seats,
    );
    return isWithinLimit
      ? form.setValue(
          'retainedChannelIds',
          selectedChannels.map(channel => channel.id),
          { shouldDirty: true },
        )
      : showFailure(t('downgrade.limit'));
  };

  return (
    <FormBody
      submitLabel={t('common:save')}
      isSubmitting={form.formState.isSubmitting}
      onSubmit={handleSubmit}>
      <Banner
        tone="primary"
        icon="information-outline"
        title={t('downgrade.summary', { count: seats })}
        message={t('downgrade.introduction')}
      />
      {seats > 1 && members.length > 0 && (
        <>
          <SectionHeader title={t('downgrade.members', { count: seats - 1 })} />
          <CheckboxGroup
            values={form.watch('retainedUserIds')}
            onChange={handleMembersChange}
            options={members.map(member => ({
              value: member.id,
              label: member.name,
              leading: <MemberAvatar member={member} size={32} />,
            }))}
          />
        </>
      )}
      {channels.length > 0 && (
        <>
          <SectionHeader title={t('channels', { count: seats })} />
          <CheckboxGroup
            values={form.watch('retainedChannelIds')}
            onChange={handleChannelsChange}
            options={channels.map(channel => ({
              value: channel.id,
              label: channel.displayName,
              leading: <PlatformIcon platform={channel.platform} size={32} />,
            }))}
          />
        </>
      )}
      <HelperText>{t('downgrade.fallback')}</HelperText>
    </FormBody>
  );
};
