import React from 'react';
import { useTranslation } from 'react-i18next';

import type { useSendDestination } from '@core/conversations/useSendDestination';
import { SelectField } from '@shared/components';

interface SendDestinationFieldProps {
  destination: ReturnType<typeof useSendDestination>;
}

/** Empty unless the customer has several conversations. */
export const SendDestinationField: React.FC<SendDestinationFieldProps> = ({
  destination: { options, conversation, selectConversation },
}) => {
  const { t } = useTranslation();
  return (
    options.length > 1 && (
      <SelectField
        label={t('sendOn')}
        options={options}
        value={conversation?.id}
        onChange={selectConversation}
      />
    )
  );
};
