import React from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@shared/types/navigation';

import { InactiveMember } from '../components/InactiveMember';
import { MemberForm } from '../components/MemberForm';
import { MemberScreenFrame } from '../components/MemberScreenFrame';

export const MemberScreen: React.FC<ScreenProps<'Member'>> = ({ route }) => {
  const { t } = useTranslation('team');
  return (
    <MemberScreenFrame title={t('member.title')} userId={route.params.userId}>
      {member =>
        member.active ? <MemberForm member={member} /> : <InactiveMember member={member} />
      }
    </MemberScreenFrame>
  );
};
