import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UpgradeOffer } from '@features/billing';
import {
  BottomSheet,
  Button,
  IconTile,
  MemberAvatar,
  Row,
  SheetScrollView,
  Text,
} from '@shared/components';

import { useSeatUsage } from '../hooks/useSeatUsage';

interface SeatLimitSheetProps {
  isVisible: boolean;
  onClose(): void;
}

const AVATAR_SIZE = 48;
const MAX_AVATAR_COUNT = 4;

export const SeatLimitSheet: React.FC<SeatLimitSheetProps> = ({ isVisible, onClose }) => {
  const { t } = useTranslation('team');
  const { activeMembers, planSeats } = useSeatUsage();
  return (
    <BottomSheet isVisible={isVisible} title={t('errors.seat_limit_reached')} onClose={onClose}>
      <SheetScrollView>
        <Row style={styles.avatars}>
          {activeMembers.slice(0, MAX_AVATAR_COUNT).map(member => (
            <MemberAvatar key={member.id} member={member} size={AVATAR_SIZE} />
          ))}
          <IconTile icon="lock-outline" tone="warning" size={AVATAR_SIZE} />
        </Row>
        <Text color="textSecondary" align="center">
          {t('seatLimit', { count: planSeats })}
        </Text>

        <UpgradeOffer onUpgraded={onClose} />
        <Button variant="text" label={t('notNow')} onPress={onClose} />
      </SheetScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  avatars: { justifyContent: 'center' },
});
