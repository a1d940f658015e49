import React from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  Button,
  Card,
  HelperText,
  IconTile,
  ListGroup,
  ListItem,
  QueryBoundary,
  ScreenContainer,
  ScreenScrollView,
  SectionHeader,
  Switch,
} from '@shared/components';

import { BatteryBanner } from '../components/BatteryBanner';
import { NotificationPermissionBanner } from '../components/NotificationPermissionBanner';
import { useNotificationSettings } from '../hooks/useNotificationSettings';

const CATEGORIES = [
  { name: 'messages', icon: 'message-text-outline', tone: 'primary' },
  { name: 'handoffs', icon: 'hand-back-right-outline', tone: 'error' },
  { name: 'mentions', icon: 'at', tone: 'accent' },
  { name: 'appointments', icon: 'calendar-blank-outline', tone: 'cold' },
  { name: 'reminders', icon: 'alarm', tone: 'hot' },
  { name: 'sales', icon: 'cash-multiple', tone: 'success' },
] as const;

export const NotificationSettingsScreen: React.FC = () => {
  const { t } = useTranslation('notifications');
  const { settingsQuery, updateSettings, sendTest, isSendingTest, isTestSent } =
    useNotificationSettings();
  return (
    <ScreenContainer header={<AppBar title={t('title')} />}>
      <QueryBoundary query={settingsQuery}>
        {({ pushEnabled, mutedCategories }) => (
          <ScreenScrollView>
            <NotificationPermissionBanner />
            <Card>
              <ListItem
                title={t('allow')}
                subtitle={pushEnabled ? undefined : t('offHint')}
                leading={<IconTile icon="bell-outline" tone="warning" />}
                trailing={
                  <Switch
                    label={t('allow')}
                    value={pushEnabled}
                    onValueChange={isEnabled => updateSettings({ pushEnabled: isEnabled })}
                  />
                }
              />
            </Card>
            {pushEnabled && (
              <>
                <BatteryBanner />
                <SectionHeader title={t('notifyAbout')} />
                <ListGroup>
                  {CATEGORIES.map(({ name, icon, tone }) => (
                    <ListItem
                      key={name}
                      title={t(`categories.${name}.title`)}
                      subtitle={t(`categories.${name}.hint`)}
                      leading={<IconTile icon={icon} tone={tone} />}
                      trailing={
                        <Switch
                          label={t(`categories.${name}.title`)}
                          value={!mutedCategories.includes(name)}
                          onValueChange={isEnabled =>
                            updateSettings({
                              mutedCategories: isEnabled
                                ? mutedCategories.filter(other => other !== name)
                                : [...mutedCategories, name],
                            })
                          }
                        />
                      }
                    />
                  ))}
                </ListGroup>
                <HelperText>{t('escalationHint')}</HelperText>
                <Button
                  variant="tonal"
                  icon={isTestSent ? 'check' : 'bell-ring-outline'}
                  label={t('sendTest')}
                  isLoading={isSendingTest}
                  onPress={sendTest}
                />
              </>
            )}
          </ScreenScrollView>
        )}
      </QueryBoundary>
    </ScreenContainer>
  );
};
