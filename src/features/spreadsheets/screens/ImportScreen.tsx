import React from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, Button, ScreenContainer } from '@shared/components';
import { useDiscardGuard } from '@shared/hooks';
import type { ScreenProps } from '@shared/types/navigation';

import { ImportProgress } from '../components/ImportProgress';
import { ImportReview } from '../components/ImportReview';
import { ImportSource } from '../components/ImportSource';
import { useImport } from '../hooks/useImport';

export const ImportScreen: React.FC<ScreenProps<'Import'>> = ({ navigation, route }) => {
  const { t } = useTranslation('spreadsheets');
  const { kind } = route.params;
  const {
    pastedText,
    setPastedText,
    review,
    startedImportId,
    isBusy,
    errorMessage,
    chooseFile,
    submitText,
    changeOptions,
    startImport,
    restart,
  } = useImport(kind);
  useDiscardGuard({
    isDirty: !startedImportId && (pastedText !== '' || review !== undefined),
    isSubmitting: false,
  });

  const renderStep = () => {
    if (startedImportId) {
      return (
        <ImportProgress importId={startedImportId} onDone={navigation.goBack} onRestart={restart} />
      );
    }
    if (review) {
      return (
        <ImportReview
          {...review}
          isBusy={isBusy}
          errorMessage={errorMessage}
          onOptionsChange={changeOptions}
          onStart={startImport}
        />
      );
    }
    return (
      <ImportSource
        kind={kind}
        text={pastedText}
        isBusy={isBusy}
        errorMessage={errorMessage}
        onChangeText={setPastedText}
        onChooseFile={chooseFile}
        onSubmitText={submitText}
      />
    );
  };

  return (
    <ScreenContainer
      header={
        <AppBar
          title={t(`${kind}.import`)}
          trailing={
            review &&
            !startedImportId && <Button variant="text" label={t('restart')} onPress={restart} />
          }
        />
      }>
      {renderStep()}
    </ScreenContainer>
  );
};
