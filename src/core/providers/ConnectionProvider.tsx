import React, { useMemo } from 'react';

import { ConnectionContext } from '@shared/hooks';

import { reconnectRealtime } from '../realtime/realtimeThunks';
import { useAppDispatch, useAppSelector } from '../storeHooks';

export const ConnectionProvider: React.FC<React.PropsWithChildren> = ({ children }) => {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(state => state.session.connectionStatus === 'offline');
  const queuedMessageCount = useAppSelector(
    state => state.outbox.filter(entry => !entry.errorCode).length,
  );
  const connection = useMemo(
    () => ({ isOffline, queuedMessageCount, reconnect: () => dispatch(reconnectRealtime()) }),
    [dispatch, isOffline, queuedMessageCount],
  );
  return <ConnectionContext value={connection}>{children}</ConnectionContext>;
};
