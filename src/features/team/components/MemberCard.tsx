import React from 'react';

import type { User } from '@core/api';
import { Card, ListItem, MemberAvatar } from '@shared/components';

interface MemberCardProps {
  member: User;
}

export const MemberCard: React.FC<MemberCardProps> = ({ member }) => (
  <Card>
    <ListItem
      title={member.name}
      subtitle={member.email}
      leading={<MemberAvatar member={member} size={46} />}
    />
  </Card>
);
