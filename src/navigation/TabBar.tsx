import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import React from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge, Icon, Text } from '@shared/components';
import type { IconName } from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors, useHaptics } from '@shared/hooks';

import { TabIndicator } from './TabIndicator';

const TAB_ICONS = {
  Inbox: { active: 'message-text', inactive: 'message-text-outline' },
  Customers: { active: 'account-multiple', inactive: 'account-multiple-outline' },
  Agenda: { active: 'calendar-blank', inactive: 'calendar-blank-outline' },
  Reports: { active: 'chart-box', inactive: 'chart-box-outline' },
  Settings: { active: 'cog', inactive: 'cog-outline' },
} as const satisfies Record<string, Record<string, IconName>>;

const MIN_REGULAR_WIDTH = 360;

export const TabBar: React.FC<BottomTabBarProps> = ({ state, descriptors, navigation, insets }) => {
  const { t } = useTranslation(['common', 'inbox']);
  const colors = useColors();
  const haptics = useHaptics();
  const { width } = useWindowDimensions();
  const paddingHorizontal = width < MIN_REGULAR_WIDTH ? SPACING.xs : SPACING.md;
  const tabWidth = (width - 2 * paddingHorizontal) / state.routes.length;

  const handleTabPress = (route: { key: string; name: string }) => {
    haptics.playSelection();
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderTopColor: colors.outlineVariant,
          paddingHorizontal,
          paddingBottom: Math.max(insets.bottom, SPACING.xs),
        },
      ]}>
      <TabIndicator
        centerX={paddingHorizontal + tabWidth * (state.index + 0.5)}
        tabWidth={tabWidth}
      />
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isActive = index === state.index;
        const color = isActive ? 'onPrimary' : 'textSecondary';
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={t(`tabs.${name}`)}
            aria-selected={isActive}
            aria-valuetext={
              badgeCount > 0 ? `${t('inbox:filters.unread')}: ${badgeCount}` : undefined
            }
            onPress={() => handleTabPress(route)}
            style={styles.tab}>
            <View>
              <Icon
                name={isActive ? TAB_ICONS[name].active : TAB_ICONS[name].inactive}
                size={24}
                color={color}
              />
              {badgeCount > 0 && !isActive && (
                <View style={styles.badge}>
                  <Badge count={badgeCount} />
                </View>
              )}
            </View>
            <Text variant="micro" color={color} allowFontScaling={false} numberOfLines={1}>
              {t(`tabs.${name}`)}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, height: 60, alignItems: 'center', gap: 1, paddingTop: 10 },
  badge: { position: 'absolute', top: -7, left: 16, width: 48, alignItems: 'flex-start' },
});
