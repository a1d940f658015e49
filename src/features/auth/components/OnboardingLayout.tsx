import React from 'react';
import { StyleSheet, View } from 'react-native';

import {
  AppBar,
  ProgressSegments,
  ScreenContainer,
  ScreenFooter,
  ScreenScrollView,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';

interface OnboardingLayoutProps extends React.PropsWithChildren {
  stepNumber: number;
  title: string;
  introduction: string;
  backButton?: React.ReactNode;
  footer: React.ReactNode;
}

const STEP_COUNT = 2;

export const OnboardingLayout: React.FC<OnboardingLayoutProps> = ({
  stepNumber,
  title,
  introduction,
  backButton,
  footer,
  children,
}) => (
  <ScreenContainer
    header={
      <AppBar
        leading={backButton}
        title={
          <ProgressSegments
            filledCount={stepNumber}
            totalCount={STEP_COUNT}
            style={styles.progress}
          />
        }
      />
    }>
    <ScreenScrollView>
      <View style={styles.heading}>
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text color="textSecondary">{introduction}</Text>
      </View>
      {children}
    </ScreenScrollView>
    <ScreenFooter>{footer}</ScreenFooter>
  </ScreenContainer>
);

const styles = StyleSheet.create({
  progress: { width: 104 },
  heading: { gap: SPACING.sm, padding: SPACING.xs, paddingTop: SPACING.md },
});
