import React from 'react';
import { useTranslation } from 'react-i18next';

import { useListStagesQuery } from '@core/api';
import type { Deal } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useMember } from '@core/session/sessionHooks';
import { IconTile, ListItem, Tag } from '@shared/components';
import { getFirstName } from '@shared/utils';

interface DealRowProps {
  deal: Deal;
  showsCustomer?: boolean;
  onPress(deal: Deal): void;
}

const STATUS_TONES = { open: 'neutral', won: 'success', lost: 'error' } as const;

export const DealRow: React.FC<DealRowProps> = ({ deal, showsCustomer, onPress }) => {
  const { t } = useTranslation('pipeline');
  const { formatDate, formatMoney } = useFormatters();
  const owner = useMember(deal.ownerId);
  const stage = useListStagesQuery().data?.items.find(({ id }) => id === deal.stageId);
  const details = [
    showsCustomer ? deal.customerName : t('deal.label'),
    deal.lostReason ?? getFirstName(owner?.name ?? ''),
    formatDate(deal.closedAt ?? deal.createdAt),
  ];
  return (
    <ListItem
      title={`${deal.title} · ${formatMoney(deal.value, { isCompact: true })}`}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<IconTile icon="handshake-outline" tone="hot" />}
      trailing={
        <Tag
          label={deal.status === 'open' && stage ? stage.name : t(`statuses.${deal.status}`)}
          tone={STATUS_TONES[deal.status]}
        />
      }
      onPress={() => onPress(deal)}
    />
  );
};
