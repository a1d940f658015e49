import React, { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AppBar,
  Banner,
  Chip,
  ContentPlaceholder,
  HelperText,
  IconButton,
  Row,
  ScreenContainer,
  Text,
} from '@shared/components';
import { SPACING } from '@shared/constants';
import { useColors, useErrorMessages } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { PreviewExchange } from '../components/PreviewExchange';
import { QuestionInput } from '../components/QuestionInput';
import { useAssistantPreview } from '../hooks/useAssistantPreview';
import { useExampleQuestions } from '../hooks/useExampleQuestions';

export const AssistantPreviewScreen: React.FC<ScreenProps<'AssistantPreview'>> = ({ route }) => {
  const { t } = useTranslation(['assistant', 'common']);
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const { describeError } = useErrorMessages();
  const exampleQuestions = useExampleQuestions();
  const preview = useAssistantPreview(route.params?.firstMessage);
  const scrollView = useRef<React.ComponentRef<typeof ScrollView>>(null);
  const isEmpty = preview.exchanges.length === 0;

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t('preview.title')}
          trailing={
            !isEmpty && (
              <IconButton
                icon="restart"
                label={t('preview.restart')}
                onPress={preview.clearMessages}
              />
            )
          }
        />
      }>
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={styles.body}>
        <ScrollView
          ref={scrollView}
          keyboardShouldPersistTaps="handled"
          onLayout={() => scrollView.current?.scrollToEnd()}
          onContentSizeChange={() => scrollView.current?.scrollToEnd()}
          contentContainerStyle={styles.thread}>
          {isEmpty && (
            <>
              <ContentPlaceholder
                illustration="creation"
                tone="ai"
                title={t('preview.emptyTitle')}
                message={t('preview.emptyMessage')}
              />
              <Row style={styles.examples}>
                {exampleQuestions.map(text => (
                  <Chip key={text} label={text} onPress={() => preview.sendMessage(text)} />
                ))}
              </Row>
            </>
          )}
          {preview.exchanges.map((exchange, index) => (
            <PreviewExchange
              key={index}
              {...exchange}
              onButtonPress={
                index === preview.exchanges.length - 1 ? preview.sendMessage : undefined
              }
            />
          ))}
          {preview.isReplying && (
            <Text variant="label" color="ai" align="right">
              {t('preview.replying')}
            </Text>
          )}
          {preview.error && (
            <Banner
              tone="error"
              icon="alert-circle"
              title={describeError(preview.error)}
              action={{ label: t('common:retry'), onPress: preview.retryRequest }}
            />
          )}
        </ScrollView>
        <View
          style={[
            styles.footer,
            { backgroundColor: colors.surface, paddingBottom: bottom + SPACING.sm },
          ]}>
          {preview.isFull ? (
            <HelperText>{t('preview.limit')}</HelperText>
          ) : (
            <QuestionInput fill="surfaceVariant" onSend={preview.sendMessage} />
          )}
        </View>
      </KeyboardAvoidingView>
    </ScreenContainer>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1 },
  thread: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.md },
  examples: { flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.md },
  footer: { paddingHorizontal: SPACING.md, paddingTop: SPACING.sm },
});
