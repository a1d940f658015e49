import React from 'react';
import { useTranslation } from 'react-i18next';

import { useGetAiSettingsQuery } from '@core/api';
import { useIsOwner } from '@core/session/sessionHooks';
import {
  AppBar,
  NoPermission,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
} from '@shared/components';

import { AnsweringSection } from '../components/AnsweringSection';
import { AssistantCard } from '../components/AssistantCard';
import { HandoffSection } from '../components/HandoffSection';
import { KnowledgeSection } from '../components/KnowledgeSection';
import { ResumeSection } from '../components/ResumeSection';

export const AiSettingsScreen: React.FC = () => {
  const { t } = useTranslation('assistant');
  const isOwner = useIsOwner();
  const settingsQuery = useGetAiSettingsQuery();
  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      {isOwner ? (
        <QueryBoundary query={settingsQuery}>
          {settings => (
            <ScreenScrollView>
              <AssistantCard settings={settings} />
              <AnsweringSection settings={settings} />
              <KnowledgeSection />
              <HandoffSection settings={settings} />
              <ResumeSection settings={settings} />
            </ScreenScrollView>
          )}
        </QueryBoundary>
      ) : (
        <NoPermission />
      )}
    </ScreenContainer>
  );
};
