import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Customer } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useLinkActions } from '@core/services/useLinkActions';
import { Icon, PressableSurface, Row, Text } from '@shared/components';
import type { IconName } from '@shared/components';
import { CUSTOMER_LANGUAGES, FONT_SCALE, PLATFORMS } from '@shared/constants';
import type { ColorToken } from '@shared/constants';

import { CustomerAvatar } from './CustomerAvatar';

interface CustomerProfileProps {
  customer: Customer;
}

const MAX_HEADLINE_LENGTH = 24;

export const CustomerProfile: React.FC<CustomerProfileProps> = ({ customer }) => {
  const { t } = useTranslation('customers');
  const { formatMoney } = useFormatters();
  const { openLink } = useLinkActions();
  const { email, formattedPhone, handles, visitCount, totalSpent } = customer;
  const otherPlatforms = Object.entries(PLATFORMS).filter(
    ([platform]) => platform in handles && !(platform === 'whatsapp' && formattedPhone),
  );
  const detailTexts = [
    CUSTOMER_LANGUAGES[customer.language] ?? customer.language,
    visitCount > 0 && t('visitCount', { count: visitCount }),
    Number(totalSpent) > 0 &&
      t('spentAmount', { amount: formatMoney(totalSpent, { isCompact: true }) }),
  ];
  const renderContact = (text: string, { icon, color }: { icon: IconName; color?: ColorToken }) => (
    <Row key={icon} gap="xs" style={styles.shrinking}>
      <Icon name={icon} size={16} color={color} />
      <Text variant="label" color="textSecondary" numberOfLines={1} style={styles.shrinking}>
        {text}
      </Text>
    </Row>
  );
  return (
    <Row gap="md">
      <CustomerAvatar hidesPlatform customer={customer} size={68} />
      <View style={styles.titles}>
        <Text
          role="heading"
          variant={customer.name.length > MAX_HEADLINE_LENGTH ? 'titleLarge' : 'headline'}
          numberOfLines={4}
          maxFontSizeMultiplier={FONT_SCALE.MAX_COMPACT}>
          {customer.name}
        </Text>
        <Row style={styles.contacts}>
          {formattedPhone && (
            <PressableSurface
              role="link"
              aria-label={t('call', { phone: formattedPhone })}
              hitSlop={13}
              onPress={() => openLink(`tel:${customer.phone}`)}>
              {renderContact(
                formattedPhone,
                'whatsapp' in handles ? PLATFORMS.whatsapp : { icon: 'phone-outline' },
              )}
            </PressableSurface>
          )}
          {otherPlatforms.map(([platform, appearance]) =>
            renderContact(handles[platform] || appearance.name, appearance),
          )}
          {email && (
            <PressableSurface
              role="link"
              hitSlop={{ bottom: 26 }}
              onPress={() => openLink(`mailto:${email}`)}
              style={styles.shrinking}>
              {renderContact(email, { icon: 'email-outline' })}
            </PressableSurface>
          )}
        </Row>
        <Text variant="label" color="textSecondary">
          {detailTexts.filter(Boolean).join(' · ')}
        </Text>
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({
  titles: { flex: 1, gap: 1 },
  contacts: { flexWrap: 'wrap', rowGap: 1 },
  shrinking: { flexShrink: 1 },
});
