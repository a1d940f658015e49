import path from 'node:path';

import { DEFAULT_PORTS } from './ports';

export const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
export const SERVER_DIRECTORY = path.join(REPOSITORY_ROOT, 'server');
export const DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/deskbell';

/** Lets the end-to-end tests run beside `npm run dev`. */
const E2E_PORT_OFFSET = 10;

export interface StackConfig {
  databaseUrl: string;
  storageDirectory: string;
  /** The address on which the services listen. */
  host: string;
  ports: typeof DEFAULT_PORTS;
  serverUrl: string;
  mockServerUrl: string;
  previewUrl: string;
}

/** A failure that the developer can fix; it is printed as one line, without a stack trace. */
export class SetupError extends Error {}

function buildConfig(databaseUrl: string, extraPortOffset: number): StackConfig {
  const offset = Number(process.env.DESKBELL_PORT_OFFSET ?? 0) + extraPortOffset;
  const ports = Object.fromEntries(
    Object.entries(DEFAULT_PORTS).map(([name, port]) => [name, port + offset]),
  ) as typeof DEFAULT_PORTS;
  return {
    databaseUrl,
    storageDirectory: path.join(REPOSITORY_ROOT, '.dev', new URL(databaseUrl).pathname),
    host: '127.0.0.1',
    ports,
    serverUrl: `http://127.0.0.1:${ports.server}`,
    mockServerUrl: `http://127.0.0.1:${ports.mockServer}`,
    previewUrl: `http://localhost:${ports.metro}`,
  };
}

export function buildDevelopmentConfig(): StackConfig {
  return buildConfig(DATABASE_URL, 0);
}

export function buildE2eConfig(): StackConfig {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname += '_e2e';
  return buildConfig(databaseUrl.href, E2E_PORT_OFFSET);
}
