import React from 'react';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import { PlanBanner } from '@features/planStatus';
import { ChannelErrorBanners } from '@features/channels';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface ThreadFooterProps extends React.PropsWithChildren {
  conversation: Conversation;
  bottomInset: number;
}

/** Holds the composer, which an expired plan replaces. */
export const ThreadFooter: React.FC<ThreadFooterProps> = ({
  conversation,
  bottomInset,
  children,
}) => {
  const colors = useColors();
  const { planStatus } = useWorkspace();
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
      {planStatus === 'expired' ? (
        <PlanBanner />
      ) : (
        <>
          <ChannelErrorBanners channelId={conversation.channelId} />
          {children}
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
  },
});
