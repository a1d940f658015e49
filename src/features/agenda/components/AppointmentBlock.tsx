import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@core/i18n/useFormatters';
import { isActiveAppointment, useAppointmentLabels } from '@features/appointments';
import { Icon, PressableSurface, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, RADII, TONES } from '@shared/constants';
import { useColors } from '@shared/hooks';
import { getFirstName, selectToneForId } from '@shared/utils';

import type { GridBlock } from '../services/gridLayout';

interface AppointmentBlockProps {
  block: GridBlock;
  top: number;
  height: number;
  /** In the week view a block is narrow, and its day column takes the tap. */
  isCompact: boolean;
}

const INDENT_WIDTH = 18;
const MIN_HEIGHT = 18;
const THREE_LINE_HEIGHT = 54;

export const AppointmentBlock: React.FC<AppointmentBlockProps> = ({
  block: { appointment, indentLevel },
  top,
  height,
  isCompact,
}) => {
  const { t } = useTranslation('agenda');
  const colors = useColors();
  const navigation = useNavigation();
  const { formatTime } = useFormatters();
  const { serviceName, timeRange } = useAppointmentLabels(appointment);
  const { customerName, status } = appointment;
  const { content, container } =
    TONES[
      isActiveAppointment(appointment)
        ? selectToneForId(appointment.catalogItemId ?? '')
        : 'neutral'
    ];
  const blockHeight = Math.max(MIN_HEIGHT, height - 2);
  const frame = [
    styles.block,
    {
      top: top + 1,
      height: blockHeight,
      marginLeft: indentLevel * INDENT_WIDTH,
      backgroundColor: colors[container],
      borderLeftColor: colors[content],
    },
  ];
  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

  if (isCompact) {
    return (
      <View style={[frame, styles.compactBlock]}>
        <Text {...lineProps} variant="micro" ellipsizeMode="clip">
          {getFirstName(customerName)}
        </Text>
        {height > 32 && (
          <Text {...lineProps} variant="micro" weight="400" color={content} ellipsizeMode="clip">
            {formatTime(appointment.start)}
          </Text>
        )}
      </View>
    );
  }
  const verticalSlop = Math.max(0, (MIN_TOUCH_TARGET - blockHeight) / 2);
  return (
    <PressableSurface
      aria-label={[customerName, serviceName, timeRange, t(`status.${status}`)].join(', ')}
      hitSlop={{ top: verticalSlop, bottom: verticalSlop }}
      onPress={() => navigation.navigate('Appointment', { appointmentId: appointment.id })}
      style={frame}>
      <Text
        {...lineProps}
        variant="caption"
        weight="700"
        style={status === 'noshow' && styles.struckThrough}>
        {customerName}
      </Text>
      <Text {...lineProps} variant="micro" weight="500" color={content}>
        {serviceName}
      </Text>
      {height >= THREE_LINE_HEIGHT && (
        <Text {...lineProps} variant="micro" weight="400" color="textSecondary">
          {timeRange}
        </Text>
      )}
      <Row style={[styles.marks, { backgroundColor: colors[container] }]}>
        {appointment.bookedBy === 'ai' && <Icon name="creation" size={13} color="ai" />}
        {appointment.confirmedAt && status !== 'done' ? (
          <Icon name="check-circle" size={13} color={content} />
        ) : null}
        {status === 'done' && <Icon name="check-all" size={13} color={content} />}
      </Row>
    </PressableSurface>
  );
};

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    left: 2,
    right: 2,
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingTop: 3,
    borderLeftWidth: 3,
    borderRadius: RADII.appointmentBlock,
  },
  compactBlock: { left: 1, right: 1, paddingHorizontal: 0, paddingLeft: 3 },
  struckThrough: { textDecorationLine: 'line-through' },
  marks: { position: 'absolute', right: 4, bottom: 3, gap: 1 },
});
