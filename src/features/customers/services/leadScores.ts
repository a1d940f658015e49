import type { LeadScore } from '@core/api';

export const LEAD_SCORES: LeadScore[] = ['hot', 'warm', 'cold'];
