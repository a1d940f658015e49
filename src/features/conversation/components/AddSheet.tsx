import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Conversation } from '@core/api';
import { useServices } from '@core/services/ServicesContext';
import type { PickedFile } from '@core/services/types';
import {
  BottomSheet,
  IconTile,
  OptionSheet,
  PressableSurface,
  SheetScrollView,
  Text,
} from '@shared/components';
import type { IconName } from '@shared/components';
import { SPACING } from '@shared/constants';
import type { Tone } from '@shared/constants';
import { useSheetState, useToast } from '@shared/hooks';
import type { SheetProps } from '@shared/hooks';

import { ATTACHMENT_ICONS } from '../hooks/useAttachmentLabels';
import type { SendSheetProps } from '../hooks/useSendMessage';
import { ContactSheet } from './ContactSheet';
import { LocationSheet } from './LocationSheet';
import { StickerSheet } from './StickerSheet';

interface AddSheetProps extends SheetProps, Pick<SendSheetProps, 'onSend'> {
  conversation: Conversation;
  isWindowOpen: boolean;
  onQuickReply(): void;
  onNote(): void;
  onFile(file: PickedFile): void;
}

const FILE_SOURCES = [
  { value: 'takePhoto', icon: 'camera-outline' },
  { value: 'pickImageOrVideo', icon: 'image-multiple-outline' },
  { value: 'pickDocument', icon: 'file-outline' },
] as const;

const SEND_SHEETS = [
  { kind: 'location', tone: 'success', Sheet: LocationSheet },
  { kind: 'contact', tone: 'primary', Sheet: ContactSheet },
  { kind: 'sticker', tone: 'accent', Sheet: StickerSheet },
] as const;

export const AddSheet: React.FC<AddSheetProps> = ({
  conversation,
  isWindowOpen,
  onQuickReply,
  onNote,
  onFile,
  onSend,
  ...sheetProps
}) => {
  const { t } = useTranslation('conversation');
  const navigation = useNavigation();
  const { files } = useServices();
  const { showFailure } = useToast();
  const sourceSheet = useSheetState();
  const sendSheet = useSheetState<React.FC<SendSheetProps>>();
  const SendSheet = sendSheet.subject;
  const target = { customerId: conversation.customerId, conversationId: conversation.id };

  const handleSourceSelect = (source: (typeof FILE_SOURCES)[number]['value']) =>
    files[source]().then(
      file => file && onFile(file),
      () => showFailure(source === 'takePhoto' ? t('add.cameraFailed') : t('add.pickerFailed')),
    );

  const renderAction = (label: string, icon: IconName, tone: Tone, onPress: () => void) => (
    <PressableSurface
      key={label}
      onPress={() => {
        sheetProps.onClose();
        onPress();
      }}
      style={styles.action}>
      <IconTile icon={icon} tone={tone} size={56} />
      <Text variant="label" weight="600" align="center" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </PressableSurface>
  );

  return (
    <>
      <BottomSheet {...sheetProps} title={t('add.title')}>
        <SheetScrollView>
          <View style={styles.grid}>
            {renderAction(t('add.quote'), 'file-document-outline', 'primary', () =>
              navigation.navigate('QuoteEditor', target),
            )}
            {isWindowOpen &&
              renderAction(t('add.paymentLink'), 'credit-card-outline', 'success', () =>
                navigation.navigate('PaymentLinkEditor', target),
              )}
            {renderAction(t('add.appointment'), 'calendar-plus', 'accent', () =>
              navigation.navigate('AppointmentEditor', target),
            )}
            {isWindowOpen &&
              renderAction(t('add.quickReply'), 'lightning-bolt-outline', 'hot', onQuickReply)}
            {isWindowOpen &&
              renderAction(t('add.file'), 'image-outline', 'cold', sourceSheet.openSheet)}
            {renderAction(t('add.note'), 'lock-outline', 'warning', onNote)}
            {isWindowOpen &&
              SEND_SHEETS.map(({ kind, tone, Sheet }) =>
                renderAction(t(`attachments.${kind}`), ATTACHMENT_ICONS[kind], tone, () =>
                  sendSheet.openSheet(Sheet),
                ),
              )}
          </View>
        </SheetScrollView>
      </BottomSheet>
      {SendSheet && (
        <SendSheet
          key={sendSheet.key}
          {...sendSheet.sheetProps}
          platform={conversation.platform}
          onSend={onSend}
        />
      )}
      <OptionSheet
        {...sourceSheet.sheetProps}
        title={t('add.file')}
        options={FILE_SOURCES.map(({ value, icon }) => ({
          value,
          label: t(`add.${value}`),
          leading: <IconTile icon={icon} tone="cold" />,
        }))}
        onSelect={handleSourceSelect}
      />
    </>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  action: { width: '33.3%', alignItems: 'center', gap: SPACING.sm, paddingVertical: SPACING.md },
});
