import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { IconTile, MemberAvatar, SegmentedControl } from '@shared/components';

import type { ReportSectionProps } from '../figures.config';
import { AiMark } from './AiMark';
import { ReportCard } from './ReportCard';
import { TeamTable } from './TeamTable';
import type { TeamTableRow } from './TeamTable';

const GROUPINGS = ['people', 'departments'] as const;
const ICON_SIZE = 24;

export const TeamCard: React.FC<ReportSectionProps> = ({ report, onRecordsOpen }) => {
  const { t } = useTranslation('reports');
  const [grouping, setGrouping] = useState<(typeof GROUPINGS)[number]>('people');
  const assistantRow: TeamTableRow = {
    ...report.assistant,
    id: 'assistant',
    name: t('team.assistant'),
    icon: <AiMark size={ICON_SIZE} />,
    filter: { isAi: true },
  };
  const rows: TeamTableRow[] =
    grouping === 'people'
      ? report.members.map(member => ({
          ...member,
          icon: <MemberAvatar member={member} size={ICON_SIZE} />,
          filter: { isAi: false, memberId: member.id },
        }))
      : report.departments.map(department => ({
          ...department,
          icon: <IconTile icon="account-group-outline" tone="primary" size={ICON_SIZE} />,
          filter: { isAi: false, departmentId: department.id },
        }));

  return (
    <ReportCard
      title={t('team.title')}
      figures={['chats', 'reply', 'won']}
      trailing={
        <SegmentedControl
          segments={GROUPINGS.map(value => ({ value, label: t(`team.${value}`) }))}
          value={grouping}
          onChange={setGrouping}
          style={styles.groupings}
        />
      }>
      <TeamTable rows={[assistantRow, ...rows]} onRecordsOpen={onRecordsOpen} />
    </ReportCard>
  );
};

const styles = StyleSheet.create({ groupings: { flexGrow: 1, flexBasis: 220, maxWidth: 256 } });
