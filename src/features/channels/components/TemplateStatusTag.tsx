import React from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@shared/components';

import { isSendable } from '../services/templateText';
import type { MessageTemplate } from '../services/templateText';

interface TemplateStatusTagProps {
  template: MessageTemplate;
}

export const TemplateStatusTag: React.FC<TemplateStatusTagProps> = ({ template }) => {
  const { t } = useTranslation('channels');
  const label = t(
    `templates.status.${template.layout.isUnsupported ? 'unsupported' : template.status}`,
  );
  return isSendable(template) ? (
    <Tag tone="success" icon="check" label={label} />
  ) : (
    <Tag tone={template.status === 'rejected' ? 'error' : 'neutral'} label={label} />
  );
};
