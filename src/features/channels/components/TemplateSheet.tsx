import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useListTemplatesQuery } from '@core/api';
import type { Conversation } from '@core/api';
import { BottomSheet, QueryBoundary } from '@shared/components';
import type { SheetProps } from '@shared/hooks';

import { NoTemplates } from './NoTemplates';
import { TemplateForm } from './TemplateForm';
import type { TemplateContent } from './TemplateForm';
import { WindowClosedBanner } from './WindowClosedBanner';

interface TemplateSheetProps extends SheetProps {
  conversation: Conversation;
  isWindowOpen: boolean;
  /** Returns whether the outbox accepted the message. */
  onSend(content: TemplateContent): boolean;
}

export const TemplateSheet: React.FC<TemplateSheetProps> = ({
  conversation,
  isWindowOpen,
  onSend,
  ...sheetProps
}) => {
  const { t } = useTranslation('channels');
  const { channelId, customer } = conversation;
  const templatesQuery = useListTemplatesQuery(
    { id: channelId },
    { skip: isWindowOpen && !sheetProps.isVisible },
  );
  const templates = templatesQuery.data?.items ?? [];
  return (
    <BottomSheet {...sheetProps} title={t('templates.sheetTitle')}>
      {templates.length > 0 ? (
        <TemplateForm
          templates={templates}
          customer={customer}
          header={!isWindowOpen && <WindowClosedBanner conversation={conversation} />}
          onSubmit={content => onSend(content) && sheetProps.onClose()}
        />
      ) : (
        <View style={styles.placeholder}>
          <QueryBoundary query={templatesQuery}>
            {() => <NoTemplates channelId={channelId} />}
          </QueryBoundary>
        </View>
      )}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({ placeholder: { height: 360, overflow: 'hidden' } });
