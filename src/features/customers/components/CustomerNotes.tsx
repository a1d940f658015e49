import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CustomerNote } from '@core/api';
import { useCustomerNotePagesInfiniteQuery } from '@core/api/pagedEndpoints';
import { useFormatters } from '@core/i18n/useFormatters';
import { useAccount, useMembers } from '@core/session/sessionHooks';
import { Button, IconButton, MemberAvatar, Row, Text } from '@shared/components';
import { MIN_TOUCH_TARGET, SPACING } from '@shared/constants';
import { useSheetState } from '@shared/hooks';

import { NoteSheet } from './NoteSheet';
import { PagedSection } from './PagedSection';

interface CustomerNotesProps {
  customerId: string;
}

export const CustomerNotes: React.FC<CustomerNotesProps> = ({ customerId }) => {
  const { t } = useTranslation('customers');
  const { user } = useAccount();
  const members = useMembers();
  const { formatTimeOrDate } = useFormatters();
  const notesQuery = useCustomerNotePagesInfiniteQuery(customerId);
  const noteSheet = useSheetState<CustomerNote>();
  const renderNote = (note: CustomerNote) => {
    const author = members.find(({ id }) => id === note.authorId);
    return (
      <View key={note.id} style={styles.note}>
        <Row style={styles.byline}>
          <MemberAvatar member={author} />
          <Text
            variant="label"
            color="textTertiary"
            style={
              styles.author
            }>{`${author?.name ?? ''} · ${formatTimeOrDate(note.createdAt)}`}</Text>
          {(note.authorId === user.id || user.role !== 'agent') && (
            <IconButton
              icon="pencil-outline"
              label={t('notes.edit')}
              onPress={() => noteSheet.openSheet(note)}
            />
          )}
        </Row>
        <Text selectable>{note.text}</Text>
      </View>
    );
  };
  return (
    <>
      <Button variant="tonal" icon="plus" label={t('notes.add')} onPress={noteSheet.openSheet} />
      <PagedSection
        query={notesQuery}
        emptyMessage={t('notes.empty')}
        dividerInset={SPACING.lg}
        renderRow={renderNote}
      />
      <NoteSheet
        key={noteSheet.key}
        {...noteSheet.sheetProps}
        customerId={customerId}
        note={noteSheet.subject}
      />
    </>
  );
};

const styles = StyleSheet.create({
  note: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  byline: { minHeight: MIN_TOUCH_TARGET, marginRight: -SPACING.md },
  author: { flex: 1 },
});
