import type { ConversationCustomer, QuickReply } from '@core/api';
import { getFirstName, getLocalizedText } from '@shared/utils';

export const NAME_PLACEHOLDER = '{name}';

/** Returns the reply in the customer's language, with their first name filled in. */
export function renderQuickReply(
  { text }: Pick<QuickReply, 'text'>,
  customer: Pick<ConversationCustomer, 'name' | 'language'>,
  defaultLanguage: string,
): string {
  const template = getLocalizedText(text, customer.language, defaultLanguage);
  // A customer without a profile name is named after their number or id.
  const isNameProvisional = /\d{3}/.test(customer.name);
  return isNameProvisional
    ? template.replace(/^\{name\},? ?|,? ?\{name\}/g, '')
    : template.split(NAME_PLACEHOLDER).join(getFirstName(customer.name));
}
