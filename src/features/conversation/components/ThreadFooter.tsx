import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { PlanBanner } from '@features/billing';
import { Banner } from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';
import { getFirstName } from '@shared/utils';

import { useReplyWindow } from '../hooks/useReplyWindow';
import { Composer } from './Composer';

interface ThreadFooterProps {
  conversation: Conversation;
  bottomInset: number;
}

/** The composer, or the reason why nothing can be sent. */
export const ThreadFooter: React.FC<ThreadFooterProps> = ({ conversation, bottomInset }) => {
  const { t } = useTranslation('conversation');
  const colors = useColors();
  const { planStatus } = useWorkspace();
  const replyWindow = useReplyWindow(conversation);

  let content = <Composer conversation={conversation} />;
  if (planStatus === 'expired') {
    content = <PlanBanner />;
  } else if (!replyWindow.isOpen) {
    const values = {
      name: getFirstName(conversation.customer.name),
      platform: PLATFORMS[conversation.platform].name,
    };
    content = (
      <Banner
        tone="warning"
        icon="clock-alert-outline"
        title={t('window.closedTitle')}
        message={t('window.closedMessage', values)}
      />
    );
  }

  return (
    <View
      style={[
        styles.footer,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingBottom: bottomInset + SPACING.sm,
        },
      ]}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm, borderTopWidth: 1 },
});
