import React, { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { RADII, SHADOWS, SPACING } from '../constants';
import { useColors } from '../hooks';

const SLOW_REQUEST_THRESHOLD_MS = 700;

/** A small spinner above cached content. It appears only when the refresh is slow. */
export const RefreshIndicator: React.FC = () => {
  const { t } = useTranslation();
  const colors = useColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), SLOW_REQUEST_THRESHOLD_MS);
    return () => clearTimeout(timer);
  }, []);

  return isVisible ? (
    <ActivityIndicator
      aria-label={t('loading')}
      size={16}
      style={[styles.indicator, { backgroundColor: colors.surfaceRaised }]}
    />
  ) : null;
};

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    top: SPACING.sm,
    alignSelf: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.full,
    boxShadow: SHADOWS.popover,
    pointerEvents: 'none',
  },
});
