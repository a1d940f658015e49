import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AiSettings } from '@core/api';
import { Card, IconTile, ListItem, Row, Switch, Text } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors } from '@shared/hooks';

import { useExampleQuestions } from '../hooks/useExampleQuestions';
import { useSaveAiSettings } from '../hooks/useSaveAiSettings';
import { QuestionInput } from './QuestionInput';

export const AssistantCard: React.FC<{ settings: AiSettings }> = ({ settings }) => {
  const { t } = useTranslation('assistant');
  const colors = useColors();
  const navigation = useNavigation();
  const saveSettings = useSaveAiSettings();
  const [exampleQuestion] = useExampleQuestions();
  return (
    <Card>
      <ListItem
        title={t('settings.enabled')}
        subtitle={t('settings.enabledHint')}
        leading={<IconTile icon="creation" tone="ai" size={44} />}
        trailing={
          <Switch
            label={t('settings.enabled')}
            value={settings.enabled}
            onValueChange={enabled => saveSettings({ enabled })}
          />
        }
      />
      <View style={[styles.preview, { backgroundColor: colors.aiContainer }]}>
        <Row style={styles.heading}>
          <Text weight="600" color="ai">
            {t('preview.title')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('preview.private')}
          </Text>
        </Row>
        <QuestionInput
          fill="surface"
          exampleQuestion={exampleQuestion}
          onSend={firstMessage => navigation.navigate('AssistantPreview', { firstMessage })}
        />
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  preview: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
  heading: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
});
