import { startMockServer } from '../mock-server';
import type { StackConfig } from './config';
import { startPreviewProxy } from './previewProxy';
import type { StopFunction } from './processes';
import { startServer } from './server';

/** Starts the built server with its mock services and the preview proxy. */
export async function startBackend(config: StackConfig): Promise<StopFunction> {
  const stopFunctions = [
    await startMockServer(config),
    await startPreviewProxy(config),
    await startServer(config),
  ];
  return async () => {
    await Promise.all(stopFunctions.map(stopService => stopService()));
  };
}
