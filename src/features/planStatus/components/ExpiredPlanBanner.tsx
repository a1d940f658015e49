import React from 'react';
import { StyleSheet, View } from 'react-native';

import { useWorkspace } from '@core/session/sessionHooks';
import { SPACING } from '@shared/constants';

import { PlanBanner } from './PlanBanner';

/** Explains at the top of a screen that its data is read-only; empty while there is a plan. */
export const ExpiredPlanBanner: React.FC = () =>
  useWorkspace().planStatus === 'expired' && (
    <View style={styles.container}>
      <PlanBanner />
    </View>
  );

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
