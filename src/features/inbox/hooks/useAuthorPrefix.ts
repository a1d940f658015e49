import { useTranslation } from 'react-i18next';

import { useAccount, useMember } from '@core/session/sessionHooks';
import { getFirstName } from '@shared/utils';

/** "You: " or "Marco: " for a member's message; empty for the customer's and the AI's. */
export function useAuthorPrefix(author: string | null | undefined): string {
  const { t } = useTranslation('inbox');
  const member = useMember(author);
  const name = author === useAccount().user.id ? t('you') : member && getFirstName(member.name);
  return name ? `${name}: ` : '';
}
