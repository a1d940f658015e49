import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useSendPaymentLinkMutation, useUpdatePaymentLinkMutation } from '@core/api';
import type { PaymentLink } from '@core/api';
import { useSendDestination } from '@core/conversations/useSendDestination';
import { useFormatters } from '@core/i18n/useFormatters';
import { useLinkActions } from '@core/services/useLinkActions';
import {
  ActionItem,
  Avatar,
  Button,
  Card,
  ListGroup,
  ListItem,
  Row,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@shared/components';
import { PLATFORMS, SPACING } from '@shared/constants';
import { useConfirmation, useToast } from '@shared/hooks';

import { MissingMethodBanner } from './MissingMethodBanner';
import { PaymentQrCode } from './PaymentQrCode';
import { PaymentStatusTag } from './PaymentStatusTag';

interface PaymentLinkDetailsProps {
  link: PaymentLink;
}

export const PaymentLinkDetails: React.FC<PaymentLinkDetailsProps> = ({ link }) => {
  const { t } = useTranslation('payments');
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const { formatDate, formatMoney } = useFormatters();
  const { showApiError, showSuccess } = useToast();
  const { copyText, openLink } = useLinkActions();
  const { id, customerId } = link;
  const { conversation } = useSendDestination(customerId);
  const [updateLink, { isLoading: isUpdating }] = useUpdatePaymentLinkMutation();
  const [sendLink, { isLoading: isSending }] = useSendPaymentLinkMutation();
  const isOpen = link.status === 'created';
  const amount = formatMoney(link.amount);

  const changeStatus = async (status: 'paid' | 'expired') => {
    const isConfirmed = await requestConfirmation({
      title: t(`change.${status}.title`, { amount }),
      message: t(`change.${status}.message`),
      confirmLabel: t(`change.${status}.confirm`),
      isDestructive: status === 'expired',
    });
    if (isConfirmed) {
      await updateLink({ id, updatePaymentLinkRequest: { status } })
        .unwrap()
        .then(() => showSuccess(t(`change.${status}.done`)), showApiError);
    }
  };
  const handleSend = () =>
    sendLink({ id, sendPaymentLinkRequest: { conversationId: conversation?.id } })
      .unwrap()
      .then(() => showSuccess(t('sentToast')), showApiError);

  return (
    <>
      <ScreenScrollView>
        {isOpen && <MissingMethodBanner />}
        <Card isPadded>
          <View style={styles.summary}>
            <Text variant="label" color="textSecondary" align="center">
              {[link.reference, link.isDeposit && t('deposit'), link.description]
                .filter(Boolean)
                .join(' · ')}
            </Text>
            <Text variant="display">{amount}</Text>
            <Row>
              <PaymentStatusTag status={link.status} />
              <Text variant="label" color="textTertiary">
                {t(`dates.${link.status}`, { date: formatDate(link.paidAt ?? link.expiresAt) })}
              </Text>
            </Row>
          </View>
          {isOpen && <PaymentQrCode link={link} />}
        </Card>
        <ListGroup>
          <ListItem
            title={link.customerName}
            leading={<Avatar customerId={customerId} name={link.customerName} size={32} />}
            onPress={() => navigation.navigate('Customer', { customerId })}
          />
          {isOpen && conversation && (
            <ActionItem
              icon="send-outline"
              title={t('actions.send', { platform: PLATFORMS[conversation.platform].name })}
              isLoading={isSending}
              onPress={handleSend}
            />
          )}
          {isOpen && (
            <ActionItem
              icon="link-variant"
              title={t('actions.copy')}
              onPress={() => copyText(link.url)}
            />
          )}
          <ActionItem
            icon="open-in-new"
            title={t('actions.open')}
            onPress={() => openLink(link.url)}
          />
          {isOpen && (
            <ActionItem
              icon="link-variant-off"
              tone="error"
              title={t('actions.withdraw')}
              onPress={() => changeStatus('expired')}
            />
          )}
          {link.status === 'expired' && (
            <ActionItem
              icon="plus"
              title={t('actions.createNew')}
              onPress={() =>
                navigation.navigate('PaymentLinkEditor', {
                  customerId,
                  quoteId: link.quoteId ?? undefined,
                })
              }
            />
          )}
        </ListGroup>
      </ScreenScrollView>
      {link.status !== 'paid' && (
        <ScreenFooter>
          <Button
            icon="check"
            label={t('actions.markPaid')}
            isLoading={isUpdating}
            onPress={() => changeStatus('paid')}
          />
        </ScreenFooter>
      )}
    </>
  );
};

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACING.xs } });
