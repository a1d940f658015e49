import React from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '@core/api';
import {
  Banner,
  Button,
  Card,
  IconTile,
  Row,
  ScreenFooter,
  ScreenScrollView,
  SectionHeader,
  Text,
  TextField,
} from '@shared/components';

interface ImportSourceProps {
  kind: ImportKind;
  text: string;
  isBusy: boolean;
  errorMessage: string | undefined;
  onChangeText(text: string): void;
  onChooseFile(): void;
  onSubmitText(): void;
}

export const ImportSource: React.FC<ImportSourceProps> = ({
  kind,
  text,
  isBusy,
  errorMessage,
  onChangeText,
  onChooseFile,
  onSubmitText,
}) => {
  const { t } = useTranslation('spreadsheets');
  const hasText = text.trim() !== '';
  return (
    <>
      <ScreenScrollView>
        {errorMessage && (
          <Banner
            tone="error"
            icon="alert-circle"
            title={t('source.failed')}
            message={errorMessage}
          />
        )}
        <Card isPadded>
          <Row gap="md">
            <IconTile icon="file-table-outline" tone="success" size={40} />
            <Text variant="title">{t('source.fileTitle')}</Text>
          </Row>
          <Text variant="bodySmall" color="textSecondary">
            {t(`${kind}.columns`)}
          </Text>
          <Button
            variant={hasText ? 'tonal' : 'filled'}
            icon="folder-open-outline"
            label={t('source.chooseFile')}
            isLoading={isBusy && !hasText}
            onPress={onChooseFile}
          />
        </Card>
        <SectionHeader title={t('source.pasteTitle')} />
        <Card isPadded>
          <TextField
            multiline
            numberOfLines={6}
            label={t('source.rows')}
            placeholder={t(`${kind}.example`)}
            autoCapitalize="none"
            autoCorrect={false}
            value={text}
            onChangeText={onChangeText}
          />
        </Card>
      </ScreenScrollView>
      {hasText && (
        <ScreenFooter>
          <Button label={t('source.preview')} isLoading={isBusy} onPress={onSubmitText} />
        </ScreenFooter>
      )}
    </>
  );
};
