import React from 'react';
import { useTranslation } from 'react-i18next';
import { Share, StyleSheet } from 'react-native';

import { useResendInviteMutation, useRevokeInviteMutation } from '@core/api';
import type { Invite } from '@core/api';
import { useFormatters } from '@core/i18n/useFormatters';
import { useServices } from '@core/services/ServicesContext';
import { useWorkspace } from '@core/session/sessionHooks';
import { BottomSheet, Button, IconButton, Row, SheetScrollView, Text } from '@shared/components';
import { RADII, SPACING } from '@shared/constants';
import { useColors, useToast } from '@shared/hooks';

interface InviteSheetProps {
  invite: Invite;
  isVisible: boolean;
  onClose(): void;
}

export const InviteSheet: React.FC<InviteSheetProps> = ({
  invite: { id, email, code, expiresAt, isExpired },
  isVisible,
  onClose,
}) => {
  const { t } = useTranslation('team');
  const colors = useColors();
  const { name } = useWorkspace();
  const { copyText } = useServices();
  const { formatDate } = useFormatters();
  const { showApiError, showSuccess } = useToast();
  const [resendInvite, { isLoading: isResending }] = useResendInviteMutation();
  const [revokeInvite, { isLoading: isRevoking }] = useRevokeInviteMutation();
  const handleCopy = () => copyText(code).then(() => showSuccess(t('invite.copied')));

  return (
    <BottomSheet
      isVisible={isVisible}
      title={email}
      subtitle={
        isExpired ? t('invite.expired') : t('invite.validUntil', { date: formatDate(expiresAt) })
      }
      onClose={onClose}>
      <SheetScrollView>
        {!isExpired && (
          <>
            <Row style={[styles.codeBox, { backgroundColor: colors.surfaceVariant }]}>
              <Text selectable variant="headline" maxFontSizeMultiplier={1.2} style={styles.code}>
                {code}
              </Text>
              <IconButton icon="content-copy" label={t('invite.copy')} onPress={handleCopy} />
            </Row>
            <Button
              icon="export-variant"
              label={t('invite.share')}
              onPress={() =>
                Share.share({ message: t('invite.shareMessage', { name, code }) }).catch(handleCopy)
              }
            />
          </>
        )}
        <Button
          variant={isExpired ? 'filled' : 'tonal'}
          label={t('invite.resend')}
          isLoading={isResending}
          onPress={() =>
            resendInvite({ id })
              .unwrap()
              .then(() => showSuccess(t('invite.resent')), showApiError)
          }
        />
        <Button
          variant="destructiveText"
          label={t('invite.revoke')}
          isLoading={isRevoking}
          onPress={() => revokeInvite({ id }).unwrap().then(onClose, showApiError)}
        />
      </SheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  codeBox: { padding: SPACING.sm, paddingLeft: SPACING.lg, borderRadius: RADII.field },
  code: { flex: 1, letterSpacing: 0.5 },
});
