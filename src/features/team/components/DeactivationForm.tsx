import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeactivateMemberMutation } from '@core/api';
import type { MemberWorkload, User } from '@core/api';
import { useAccount, useMembers } from '@core/session/sessionHooks';
import {
  Card,
  FormBody,
  HelperText,
  IconTile,
  ListGroup,
  ListItem,
  MemberAvatar,
  SectionHeader,
  SelectField,
} from '@shared/components';
import { useErrorMessages, useToast } from '@shared/hooks';
import { parseApiError } from '@shared/utils';

import { MemberCard } from './MemberCard';

interface DeactivationFormProps {
  member: User;
  workload: MemberWorkload;
}

const WORKLOAD_ROWS = [
  { name: 'conversationCount', icon: 'message-text-outline', tone: 'primary' },
  { name: 'openDealCount', icon: 'handshake-outline', tone: 'success' },
  { name: 'futureAppointmentCount', icon: 'calendar-blank-outline', tone: 'cold' },
] as const;

export const DeactivationForm: React.FC<DeactivationFormProps> = ({ member, workload }) => {
  const { t } = useTranslation('team');
  const navigation = useNavigation();
  const { showApiError } = useToast();
  const { describeError } = useErrorMessages();
  const successors = useMembers().filter(({ id, active }) => active && id !== member.id);
  const [successorId, setSuccessorId] = useState(useAccount().user.id);
  const [overlapMessage, setOverlapMessage] = useState<string>();
  const [deactivateMember, { isLoading }] = useDeactivateMemberMutation();

  const handleSubmit = async () => {
    const { error } = await deactivateMember({
      id: member.id,
      deactivateMemberRequest: { successorId, skipOverlaps: overlapMessage !== undefined },
    });
    if (!error) {
      navigation.navigate('Team', undefined, { pop: true });
    } else if (parseApiError(error).code === 'handover_overlap') {
      setOverlapMessage(describeError(error));
    } else {
      showApiError(error);
    }
  };

  return (
    <FormBody
      isDestructive
      submitLabel={overlapMessage ? t('deactivation.anyway') : t('deactivation.action')}
      isSubmitting={isLoading}
      onSubmit={handleSubmit}>
      <MemberCard member={member} />
      <HelperText>{t('deactivation.introduction')}</HelperText>
      {workload.openDealCount + workload.futureAppointmentCount > 0 && (
        <Card isPadded>
          <SelectField
            label={t('deactivation.successor')}
            icon="account-arrow-right-outline"
            value={successorId}
            errorMessage={overlapMessage}
            options={successors.map(successor => ({
              value: successor.id,
              label: successor.name,
              leading: <MemberAvatar member={successor} size={32} />,
            }))}
            onChange={id => {
              setSuccessorId(id);
              setOverlapMessage(undefined);
            }}
          />
        </Card>
      )}
      <SectionHeader title={t('deactivation.workload')} />
      <ListGroup>
        {WORKLOAD_ROWS.map(({ name, icon, tone }) => (
          <ListItem
            key={name}
            title={t(`deactivation.${name}`)}
            value={String(workload[name])}
            leading={<IconTile icon={icon} tone={tone} />}
          />
        ))}
      </ListGroup>
    </FormBody>
  );
};
