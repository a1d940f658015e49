import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon, PressableSurface, Row, Text } from '@shared/components';
import type { IconName } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useCustomerConversation } from '../hooks/useCustomerConversation';

interface CustomerActionsProps {
  customerId: string;
}

export const CustomerActions: React.FC<CustomerActionsProps> = ({ customerId }) => {
  const { t } = useTranslation('customers');
  const colors = useColors();
  const navigation = useNavigation();
  const { openConversation, conversationSheet } = useCustomerConversation(customerId);

  const renderAction = (icon: IconName, label: string, onPress: () => void, isPrimary = false) => {
    const color = isPrimary ? 'onPrimary' : 'primaryText';
    return (
      <PressableSurface
        onPress={onPress}
        style={[
          styles.action,
          { backgroundColor: isPrimary ? colors.primary : colors.primaryContainer },
        ]}>
        <Icon name={icon} size={20} color={color} />
        <Text
          variant="caption"
          weight="600"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </PressableSurface>
    );
  };

  return (
    <Row>
      {renderAction('message-text', t('actions.message'), openConversation, true)}
      {renderAction('calendar-plus', t('actions.book'), () =>
        navigation.navigate('AppointmentEditor', { customerId }),
      )}
      {renderAction('file-document-outline', t('actions.quote'), () =>
        navigation.navigate('QuoteEditor', { customerId }),
      )}
      {renderAction('credit-card-outline', t('actions.paymentLink'), () =>
        navigation.navigate('PaymentLinkEditor', { customerId }),
      )}
      {conversationSheet}
    </Row>
  );
};

const styles = StyleSheet.create({
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: 56,
    borderRadius: RADII.banner,
  },
});
