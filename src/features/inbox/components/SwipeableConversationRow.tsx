import React, { memo, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { useRecyclingState } from '@shopify/flash-list';

import type { Conversation } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { canReassign, useConversationActions } from '@features/conversation';
import type { ConversationAction } from '@features/conversation';
import { Icon, PressableSurface, Text } from '@shared/components';
import { SPACING, TONES } from '@shared/constants';
import type { Tone } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { ConversationRow } from './ConversationRow';

interface SwipeableConversationRowProps {
  conversation: Conversation;
  onAssign(conversationId: string): void;
}

type SwipeAction = ConversationAction & { tone: Tone };

const ACTION_WIDTH = 84;

export const SwipeableConversationRow: React.FC<SwipeableConversationRowProps> = memo(
  ({ conversation, onAssign }) => {
    const { t } = useTranslation('conversation');
    const colors = useColors();
    const { user } = useAccount();
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The buttons exist only during a swipe, which keeps them from screen readers and other rows.
    const [isSwiped, setIsSwiped] = useRecyclingState(false, [conversation.id]);
    const { statusAction, unreadAction } = useConversationActions(conversation);
    useEffect(() => swipeableRef.current?.reset(), [conversation.id]);

    const leadingActions: SwipeAction[] = [{ ...unreadAction, tone: 'primary' }];
    const trailingActions: SwipeAction[] = statusAction
      ? [{ ...statusAction, tone: 'success' }]
      : [];
    if (statusAction && canReassign(user, conversation)) {
      trailingActions.unshift({
        icon: 'account-arrow-right-outline',
        label: t('assign'),
        tone: 'primary',
        onPress: () => onAssign(conversation.id),
      });
    }

    const renderActions = (actions: SwipeAction[]) => (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isSwiped &&
          actions.map(({ icon, label, tone, onPress }) => (
            <PressableSurface
              key={label}
              onPress={() => {
                swipeableRef.current?.close();
                onPress();
              }}
              style={[styles.action, { backgroundColor: colors[TONES[tone].container] }]}>
              <Icon name={icon} color={TONES[tone].content} />
              <Text
                variant="caption"
                weight="600"
                color={TONES[tone].content}
                align="center"
                maxFontSizeMultiplier={1.2}>
                {label}
              </Text>
            </PressableSurface>
          ))}
      </View>
    );

    return (
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        childrenContainerStyle={{ backgroundColor: colors.surface }}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        renderLeftActions={() => renderActions(leadingActions)}
        renderRightActions={() => renderActions(trailingActions)}>
        <ConversationRow
          conversation={conversation}
          actions={[...leadingActions, ...trailingActions]}
          isDisabled={isSwiped}
        />
      </Swipeable>
    );
  },
);

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
});
