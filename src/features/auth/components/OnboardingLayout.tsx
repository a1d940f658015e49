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
  /** Omitted on a screen that is not a step of setting up a workspace. */
  stepNumber?: number;
  title: string;
  introduction?: string;
  headerAction?: React.ReactNode;
  backButton?: React.ReactNode;
  footer: React.ReactNode;
}

export const ONBOARDING_STEP_COUNT = 3;

export const OnboardingLayout: React.FC<OnboardingLayoutProps> = ({
  stepNumber,
  title,
  introduction,
  backButton,
  headerAction,
  footer,
  children,
}) => (
  <ScreenContainer
    header={
      <AppBar
        leading={backButton}
        trailing={headerAction}
        title={
          stepNumber === undefined ? (
            ''
          ) : (
            <ProgressSegments
              filledCount={stepNumber}
              totalCount={ONBOARDING_STEP_COUNT}
              style={styles.progress}
            />
          )
        }
      />
    }>
    <ScreenScrollView>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {title}
        </Text>
        {introduction ? <Text color="textSecondary">{introduction}</Text> : null}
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
