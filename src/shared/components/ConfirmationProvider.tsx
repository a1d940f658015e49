import React, { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { Dialog, Portal } from 'react-native-paper';

import { RADII, SPACING } from '../constants';
import { ConfirmationContext, useColors } from '../hooks';
import type { Confirmation } from '../hooks';
import { Button } from './Button';
import { ModalBackground } from './ModalBackground';
import { Text } from './Text';

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

export const ConfirmationProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { t } = useTranslation();
  const colors = useColors();
  const [pendingConfirmation, setPendingConfirmation] = useState<PendingConfirmation | null>(null);

  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    Keyboard.dismiss();
    return new Promise<boolean>(resolve => setPendingConfirmation({ ...confirmation, resolve }));
  }, []);

  const handleAnswer = (isConfirmed: boolean) => {
    pendingConfirmation?.resolve(isConfirmed);
    setPendingConfirmation(null);
  };

  return (
    <ConfirmationContext value={requestConfirmation}>
      <ModalBackground isCovered={pendingConfirmation !== null}>{children}</ModalBackground>
      {pendingConfirmation && (
        <Portal>
          <Dialog
            visible
            onDismiss={() => handleAnswer(false)}
            style={[styles.dialog, { backgroundColor: colors.surfaceRaised }]}>
            <View role="alertdialog" style={styles.content}>
              <ScrollView alwaysBounceVertical={false}>
                <Text role="heading" variant="titleLarge">
                  {pendingConfirmation.title}
                </Text>
                <Text color="textSecondary" style={styles.message}>
                  {pendingConfirmation.message}
                </Text>
              </ScrollView>
              <Button
                label={pendingConfirmation.confirmLabel}
                variant={pendingConfirmation.isDestructive ? 'destructive' : 'filled'}
                onPress={() => handleAnswer(true)}
              />
              <Button
                label={pendingConfirmation.cancelLabel ?? t('cancel')}
                variant="text"
                onPress={() => handleAnswer(false)}
              />
            </View>
          </Dialog>
        </Portal>
      )}
    </ConfirmationContext>
  );
};

const styles = StyleSheet.create({
  dialog: { maxHeight: '94%', borderRadius: RADII.sheet },
  content: {
    flexShrink: 1,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  message: { marginTop: SPACING.sm, marginBottom: SPACING.md },
});
