import React from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

export const LEAD_SCORE_STYLES = {
  hot: { icon: 'fire', tone: 'hot' },
  warm: { icon: 'white-balance-sunny', tone: 'warning' },
  cold: { icon: 'snowflake', tone: 'cold' },
} as const;

interface LeadScoreChipProps {
  score: keyof typeof LEAD_SCORE_STYLES;
}

export const LeadScoreChip: React.FC<LeadScoreChipProps> = ({ score }) => {
  const { t } = useTranslation();
  return <Tag label={t(`leadScore.${score}`)} {...LEAD_SCORE_STYLES[score]} />;
};
