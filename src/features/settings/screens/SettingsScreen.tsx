import React from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantSettingsItem, SetupChecklist } from '@features/assistant';
import { CatalogSettingsItem } from '@features/catalog';
import { ChannelsSettingsItem } from '@features/channels';
import { QuickRepliesSettingsItem } from '@features/quickReplies';
import { useIsOwner } from '@core/session/sessionHooks';
import { ScheduleSettingsSection } from '@features/schedule';
import {
  LargeHeader,
  ListGroup,
  OfflineBanner,
  ScreenContainer,
  ScreenScrollView,
  SectionHeader,
} from '@shared/components';
import { useCollapsingHeader, useConnection } from '@shared/hooks';

import { AccountSection } from '../components/AccountSection';
import { SalesSection } from '../components/SalesSection';
import { WorkspaceCard } from '../components/WorkspaceCard';
import { WorkspaceSection } from '../components/WorkspaceSection';

export const SettingsScreen: React.FC = () => {
  const { t } = useTranslation('settings');
  const isOwner = useIsOwner();
  const { isOffline } = useConnection();
  const { isCollapsed, handleScroll } = useCollapsingHeader();

  return (
    <ScreenContainer header={<LargeHeader title={t('title')} isCollapsed={isCollapsed} />}>
      <ScreenScrollView onScroll={handleScroll}>
        {isOffline && <OfflineBanner />}
        <WorkspaceCard />
        {isOwner && <SetupChecklist isReminder />}
        <SectionHeader title={t('frontDesk')} />
        <ListGroup>
          {isOwner && <ChannelsSettingsItem />}
          {isOwner && <AssistantSettingsItem />}
          <CatalogSettingsItem />
          <QuickRepliesSettingsItem />
        </ListGroup>
        <ScheduleSettingsSection />
        <SalesSection />
        <WorkspaceSection />
        <AccountSection />
      </ScreenScrollView>
    </ScreenContainer>
  );
};
