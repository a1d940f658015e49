import React, { createContext, useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants';
import { useConnection, useErrorMessages } from '../hooks';
import { parseApiError } from '../utils';
import { Banner } from './Banner';
import { ContentPlaceholder } from './ContentPlaceholder';
import { ListSkeleton } from './ListSkeleton';
import { NoPermission } from './NoPermission';
import { OfflineBanner } from './OfflineBanner';
import { RefreshIndicator } from './RefreshIndicator';

export interface QueryState<Data> {
  data?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch(): unknown;
}

interface QueryBoundaryProps<Data> {
  query: QueryState<Data>;
  skeleton?: React.ReactElement;
  children(data: Data): React.ReactNode;
}

/** True inside a boundary, which already shows the offline banner. */
const NestedBoundaryContext = createContext(false);

/** Draws the loading, error, offline and no-permission states. A failure never hides cached data. */
export function QueryBoundary<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryBoundaryProps<Data>) {
  const { t } = useTranslation();
  const { isOffline } = useConnection();
  const isNested = useContext(NestedBoundaryContext);
  const { describeError } = useErrorMessages();
  const errorCode = query.error ? parseApiError(query.error).code : undefined;
  const retryAction = { label: t('tryAgain'), onPress: () => query.refetch() };

  if (errorCode === 'forbidden') {
    return <NoPermission />;
  }
  if (errorCode === 'not_found') {
    return (
      <ContentPlaceholder
        illustration="magnify-close"
        tone="neutral"
        title={t('notFound')}
        message={t('errors.not_found')}
      />
    );
  }
  if (query.data === undefined) {
    if (!errorCode || query.isFetching) {
      return skeleton;
    }
    return errorCode === 'offline' ? (
      <ContentPlaceholder
        illustration="wifi-off"
        tone="neutral"
        title={t('offline.title')}
        message={t('offline.uncached')}
        action={retryAction}
      />
    ) : (
      <ContentPlaceholder
        illustration="cloud-alert-outline"
        tone="error"
        title={t('loadFailed')}
        message={describeError(query.error)}
        action={retryAction}
      />
    );
  }

  return (
    <View style={styles.container}>
      {(isOffline ? !isNested : errorCode !== undefined) && (
        <View style={styles.banner}>
          {isOffline ? (
            <OfflineBanner />
          ) : (
            <Banner
              tone="error"
              icon="alert-circle"
              title={t('refreshFailed')}
              message={t('offline.cached')}
              action={retryAction}
            />
          )}
        </View>
      )}
      <NestedBoundaryContext value>{children(query.data)}</NestedBoundaryContext>
      {query.isFetching && !isOffline && <RefreshIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  banner: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
