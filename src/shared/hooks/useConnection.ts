import { createContext } from 'react';

import { useRequiredContext } from './useRequiredContext';

interface Connection {
  isOffline: boolean;
  queuedMessageCount: number;
  reconnect(): void;
}

export const ConnectionContext = createContext<Connection | null>(null);

export function useConnection(): Connection {
  return useRequiredContext(ConnectionContext, 'ConnectionContext');
}
