import { spawn } from 'node:child_process';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { buildMockEnvironment } from '../mock-server';
import { SERVER_DIRECTORY } from './config';
import type { StackConfig } from './config';
import { runCommand, stopProcess, waitUntilReady } from './processes';
import type { StopFunction } from './processes';

export const SERVER_BINARY_PATH = path.resolve(
  SERVER_DIRECTORY,
  process.env.CARGO_TARGET_DIR ?? 'target',
  'debug/deskbell-server',
);

/** Fixed, so that sessions and channel tokens survive a restart. It protects only sample data. */
const DEVELOPMENT_SECRET_KEY = 'de'.repeat(32);

/** Queries are checked against `server/.sqlx`, so the build needs no migrated database. */
export function runCargo(cargoArguments: string[], env: NodeJS.ProcessEnv = {}): void {
  runCommand('cargo', cargoArguments, {
    cwd: SERVER_DIRECTORY,
    env: { SQLX_OFFLINE: process.env.SQLX_OFFLINE ?? 'true', ...env },
  });
}

export async function startServer(config: StackConfig): Promise<StopFunction> {
  const env = {
    RUST_LOG: 'warn',
    ...process.env,
    ...buildMockEnvironment(config),
    DATABASE_URL: config.databaseUrl,
    LISTEN_ADDRESS: `${config.host}:${config.ports.server}`,
    PUBLIC_URL: config.serverUrl,
    SECRET_KEY: DEVELOPMENT_SECRET_KEY,
    STORAGE_URL: pathToFileURL(config.storageDirectory).href,
  };
  const child = spawn(SERVER_BINARY_PATH, ['serve'], {
    env,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => child.kill('SIGINT'));
  await waitUntilReady(child, `${config.serverUrl}/health`);
  return () => stopProcess(child);
}

export function grantPlan(
  config: StackConfig,
  email: string,
  seatCount: number,
  dayCount = 365,
): void {
  runCommand(
    SERVER_BINARY_PATH,
    ['grant-plan', `--email=${email}`, `--seats=${seatCount}`, `--days=${dayCount}`],
    {
      env: { DATABASE_URL: config.databaseUrl, RUST_LOG: 'warn' },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
}
