import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useGetReportQuery } from '@core/api';
import type { GetReportApiArg } from '@core/api';

/** Loads a report, and reloads it when the screen regains focus. */
export function useReport(scope: GetReportApiArg) {
  const navigation = useNavigation();
  const { currentData, error, isFetching, refetch } = useGetReportQuery(scope, {
    refetchOnMountOrArgChange: true,
  });
  const [isRefreshing, setIsRefreshing] = useState(false);

  useEffect(() => navigation.addListener('focus', refetch), [navigation, refetch]);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  };

  // `data` would show the previous scope's figures under the new filters.
  return { query: { data: currentData, error, isFetching, refetch }, isRefreshing, handleRefresh };
}
