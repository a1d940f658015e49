import React from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from 'react-native-paper';

import { api, useGetImportQuery } from '@core/api';
import {
  Button,
  ContentPlaceholder,
  QueryBoundary,
  ScreenFooter,
  ScreenScrollView,
} from '@shared/components';
import { RADII } from '@shared/constants';

import { ImportCounts } from './ImportCounts';

interface ImportProgressProps {
  importId: string;
  onDone(): void;
  onRestart(): void;
}

const POLLING_INTERVAL_MS = 500;

export const ImportProgress: React.FC<ImportProgressProps> = ({
  importId: id,
  onDone,
  onRestart,
}) => {
  const { t } = useTranslation(['spreadsheets', 'common']);
  const status = api.endpoints.getImport.useQueryState({ id }).data?.status ?? 'running';
  const importQuery = useGetImportQuery(
    { id },
    { pollingInterval: status === 'running' ? POLLING_INTERVAL_MS : 0 },
  );
  return (
    <QueryBoundary query={importQuery}>
      {state => (
        <>
          <ScreenScrollView contentContainerStyle={styles.content}>
            <View>
              {status === 'running' && (
                <>
                  <ContentPlaceholder
                    illustration="tray-arrow-down"
                    title={t('progress.running', { percentage: state.progressPct })}
                    message={t('progress.runningHint')}
                  />
                  <View style={styles.bar}>
                    <ProgressBar
                      progress={state.progressPct / 100}
                      indeterminate={state.progressPct === 0}
                      style={styles.bar}
                    />
                  </View>
                </>
              )}
              {status === 'completed' && (
                <>
                  <ContentPlaceholder
                    illustration="check"
                    tone="success"
                    title={t('progress.completed')}
                    message={t('progress.completedHint')}
                  />
                  <ImportCounts {...state} />
                </>
              )}
              {status === 'failed' && (
                <ContentPlaceholder
                  illustration="alert-circle-outline"
                  tone="error"
                  title={t('progress.failed')}
                  message={t('progress.failedHint')}
                  action={{ label: t('common:tryAgain'), onPress: onRestart }}
                />
              )}
            </View>
          </ScreenScrollView>
          {status === 'completed' && (
            <ScreenFooter>
              <Button label={t('common:done')} onPress={onDone} />
            </ScreenFooter>
          )}
        </>
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
  bar: { height: 8, borderRadius: RADII.full },
});
