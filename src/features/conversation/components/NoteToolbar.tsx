import React from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { User } from '@core/api';
import { useAccount } from '@core/session/sessionHooks';
import { Chip, Icon, IconButton, MemberAvatar, Row, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { matchesSearch } from '@shared/utils';

import { completeMention, formatMention, getUnfinishedMention } from '../services/mentions';

interface NoteToolbarProps {
  text: string;
  /** The members who can see the conversation. */
  members: User[];
  onTextChange(text: string): void;
  onClose(): void;
}

/** Says that the composer holds a note, and offers members while a mention is being typed. */
export const NoteToolbar: React.FC<NoteToolbarProps> = ({
  text,
  members,
  onTextChange,
  onClose,
}) => {
  const { t } = useTranslation('conversation');
  const userId = useAccount().user.id;
  const search = getUnfinishedMention(text);
  const suggestions = members.filter(
    member => search !== undefined && member.id !== userId && matchesSearch(member.name, search),
  );
  return (
    <Row style={styles.toolbar}>
      <Icon name="lock-outline" size={16} color="warning" />
      {suggestions.length > 0 ? (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.suggestions}>
          {suggestions.map(member => (
            <Chip
              key={member.id}
              label={member.name}
              leading={<MemberAvatar member={member} />}
              onPress={() => onTextChange(completeMention(text, formatMention(member, members)))}
            />
          ))}
        </ScrollView>
      ) : (
        <Text variant="label" weight="600" color="warning" style={styles.label}>
          {t('note.hint')}
        </Text>
      )}
      <IconButton icon="close" label={t('note.leave')} onPress={onClose} />
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: { marginVertical: -SPACING.xs, paddingLeft: SPACING.xs },
  suggestions: { gap: SPACING.sm, paddingVertical: 6 },
  label: { flex: 1 },
});
