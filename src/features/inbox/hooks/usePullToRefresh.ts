import { useState } from 'react';

import { runCatchUpSync } from '@core/realtime/realtimeThunks';
import { useAppDispatch } from '@core/storeHooks';
import { useToast } from '@shared/hooks';

export function usePullToRefresh() {
  const dispatch = useAppDispatch();
  const { showApiError } = useToast();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const handleRefresh = async () => {
    setIsRefreshing(true);
    await dispatch(runCatchUpSync()).catch(showApiError);
    setIsRefreshing(false);
  };

  return { isRefreshing, handleRefresh };
}
