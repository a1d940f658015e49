import React, { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useListTemplatesQuery } from '@core/api';
import { useWorkspace } from '@core/session/sessionHooks';
import {
  AppBar,
  Card,
  HelperText,
  IconButton,
  QueryBoundary,
  Row,
  ScreenContainer,
  ScreenScrollView,
  Text,
} from '@shared/components';
import type { ScreenProps } from '@shared/types/navigation';

import { NoTemplates } from '../components/NoTemplates';
import { TemplateLanguageChip } from '../components/TemplateLanguageChip';
import { TemplatePreview } from '../components/TemplatePreview';
import { TemplateStatusTag } from '../components/TemplateStatusTag';
import { useTemplateLabels } from '../hooks/useTemplateLabels';
import { useTemplateSync } from '../hooks/useTemplateSync';
import { getTemplateLanguage } from '../services/templateText';

export const ChannelTemplatesScreen: React.FC<ScreenProps<'ChannelTemplates'>> = ({ route }) => {
  const { t } = useTranslation('channels');
  const { channelId } = route.params;
  const { getTemplateTitle } = useTemplateLabels();
  const { syncTemplates, isSyncing } = useTemplateSync(channelId);
  const templatesQuery = useListTemplatesQuery({ id: channelId });
  const [language, setLanguage] = useState(useWorkspace().defaultLang);

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('templates.title')}
          trailing={
            <IconButton
              icon="refresh"
              label={t('templates.sync')}
              isDisabled={isSyncing}
              onPress={syncTemplates}
            />
          }
        />
      }>
      <QueryBoundary query={templatesQuery}>
        {({ items }) =>
          items.length === 0 ? (
            <NoTemplates channelId={channelId} />
          ) : (
            <ScreenScrollView>
              <HelperText>{t('templates.introduction')}</HelperText>
              <TemplateLanguageChip templates={items} value={language} onChange={setLanguage} />
              {items
                .filter(template => getTemplateLanguage(template) === language)
                .map(template => (
                  <Card key={template.id} isPadded>
                    <Row>
                      <Text variant="titleSmall" style={styles.title}>
                        {getTemplateTitle(template.name)}
                      </Text>
                      <TemplateStatusTag template={template} />
                    </Row>
                    <TemplatePreview template={template} />
                  </Card>
                ))}
            </ScreenScrollView>
          )
        }
      </QueryBoundary>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({ title: { flex: 1 } });
