import React from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MIN_TOUCH_TARGET, SPACING } from '../constants';
import { useColors, useHaptics } from '../hooks';
import { Badge } from './Badge';
import { PressableSurface } from './PressableSurface';
import { Text } from './Text';

interface FilterTabsProps<Value> {
  tabs: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function FilterTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: FilterTabsProps<Value>) {
  const colors = useColors();
  const haptics = useHaptics();

  const handlePress = (nextValue: Value) => {
    haptics.playSelection();
    onChange(nextValue);
  };

  return (
    <ScrollView
      horizontal
      role="tablist"
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.tabs}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <PressableSurface
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => handlePress(tab.value)}
            style={styles.tab}>
            <Text weight="600" color={isSelected ? 'primaryText' : 'textSecondary'}>
              {tab.label}
            </Text>
            {tab.count !== undefined && (
              <Badge count={tab.count} tone={isSelected ? 'primary' : 'neutral'} />
            )}
            {isSelected && <View style={[styles.indicator, { backgroundColor: colors.primary }]} />}
          </PressableSurface>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  tabs: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    paddingHorizontal: 6,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
  },
});
