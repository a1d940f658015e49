import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { useGetPaymentCodesQuery } from '@core/api';
import type { PaymentLink } from '@core/api';
import { SegmentedControl, Text } from '@shared/components';
import { RADII } from '@shared/constants';
import { useColors } from '@shared/hooks';

interface PaymentQrCodeProps {
  link: PaymentLink;
}

const MAX_CODE_SIZE = 208;
const CODE_KINDS = ['page', 'epc', 'pix'] as const;

/** The code that a customer scans from this phone to pay in person. */
export const PaymentQrCode: React.FC<PaymentQrCodeProps> = ({ link }) => {
  const { t } = useTranslation('payments');
  const colors = useColors();
  const size = Math.min(MAX_CODE_SIZE, useWindowDimensions().height * 0.3);
  const codes = { page: link.url, ...useGetPaymentCodesQuery({ id: link.id }).data };
  const [kind, setKind] = useState<(typeof CODE_KINDS)[number]>('page');
  const segments = CODE_KINDS.filter(value => codes[value]).map(value => ({
    value,
    label: t(`codes.${value}`),
  }));
  return (
    <>
      {segments.length > 1 && (
        <SegmentedControl segments={segments} value={kind} onChange={setKind} />
      )}
      <View
        accessible
        role="img"
        aria-label={t('codes.label')}
        style={[styles.code, { borderColor: colors.outlineVariant }]}>
        <QRCode value={codes[kind] ?? link.url} size={size} quietZone={20} ecl="M" />
      </View>
      <Text variant="label" color="textTertiary" align="center">
        {kind === 'page' ? t('codes.cameraHint') : t('codes.bankHint')}
      </Text>
    </>
  );
};

const styles = StyleSheet.create({
  code: { alignSelf: 'center', borderRadius: RADII.field, borderWidth: 1, overflow: 'hidden' },
});
