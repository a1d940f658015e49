import moment from 'moment-timezone';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useDateTimePicker } from '@features/appointments';
import {
  Chip,
  Icon,
  MemberAvatar,
  PressableSurface,
  Row,
  SegmentedControl,
  Text,
} from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { getFirstName } from '@shared/utils';

import type { AgendaView, useAgenda } from '../hooks/useAgenda';
import { GUTTER_WIDTH } from './TimeGrid';
import { WeekStrip } from './WeekStrip';

interface AgendaHeaderProps {
  agenda: ReturnType<typeof useAgenda>;
}

const VIEWS: AgendaView[] = ['day', 'week'];

function formatTitle(date: string, view: AgendaView): string {
  const day = moment.utc(date);
  if (view === 'day') {
    return day.format(day.isSame(Date.now(), 'year') ? 'MMMM' : 'MMM YYYY');
  }
  return `${day.startOf('isoWeek').format('D')}–${day.endOf('isoWeek').format('D MMM')}`;
}

export const AgendaHeader: React.FC<AgendaHeaderProps> = ({ agenda }) => {
  const { t } = useTranslation('agenda');
  const { view, date, setDate } = agenda;
  const { picker, openPicker } = useDateTimePicker({
    mode: 'date',
    title: t('goToDate'),
    value: date,
    onConfirm: setDate,
  });
  return (
    <>
      <Row style={styles.titleRow}>
        <PressableSurface
          aria-label={`${t('goToDate')}: ${formatTitle(date, view)}`}
          onPress={openPicker}
          style={styles.titleButton}>
          <Text
            variant="headline"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}>
            {formatTitle(date, view)}
          </Text>
          <Icon name="chevron-down" />
        </PressableSurface>
        <SegmentedControl
          segments={VIEWS.map(value => ({ value, label: t(`views.${value}`) }))}
          value={view}
          onChange={agenda.setView}
        />
      </Row>
      {agenda.hasMemberChips && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.members}>
          {agenda.members.map(member => (
            <Chip
              key={member.id}
              label={getFirstName(member.name)}
              leading={<MemberAvatar member={member} />}
              isSelected={member.id === agenda.ownerId}
              onPress={() => agenda.setOwnerId(member.id)}
            />
          ))}
        </ScrollView>
      )}
      <WeekStrip date={date} leftInset={view === 'week' ? GUTTER_WIDTH : 0} onSelect={setDate} />
      {picker}
    </>
  );
};

const styles = StyleSheet.create({
  titleRow: {
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleButton: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 2,
    minHeight: MIN_TOUCH_TARGET,
  },
  title: { flexShrink: 1, textTransform: 'capitalize' },
  members: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: 6 },
});
