import { spawnSync } from 'node:child_process';
import type { ChildProcess, SpawnSyncOptions } from 'node:child_process';
import { once } from 'node:events';
import type { Server } from 'node:http';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

import { REPOSITORY_ROOT, SetupError } from './config';

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

export type StopFunction = () => Promise<void>;

/** Runs a command to completion, showing its output. */
export function runCommand(
  command: string,
  commandArguments: string[],
  options: SpawnSyncOptions = {},
): void {
  const { error, status } = spawnSync(command, commandArguments, {
    cwd: REPOSITORY_ROOT,
    stdio: 'inherit',
    ...options,
    env: { ...process.env, ...options.env },
  });
  if (error) {
    throw new SetupError(
      `Cannot run ${command} (${error.message}): install it as the README describes.`,
    );
  }
  if (status !== 0) {
    throw new SetupError(`${command} ${commandArguments.join(' ')} exited with status ${status}.`);
  }
}

/** The entry point of each script: reports a failure and sets the exit status. */
export function runScript(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (child.exitCode === null && child.signalCode === null) {
    child.kill('SIGINT');
    await once(child, 'exit');
  }
}

export async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port, '127.0.0.1');
  await once(server, 'listening').catch(() => {
    throw new SetupError(
      `Port ${port} is in use: stop the program that uses it, or set DESKBELL_PORT_OFFSET=100.`,
    );
  });
  await once(server.close(), 'close');
}

export async function startHttpServer(
  server: Server,
  port: number,
  host: string,
): Promise<StopFunction> {
  await once(server.listen(port, host), 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
  };
}

/** Polls `readValue` until it returns a truthy value. */
export async function waitUntil<Value>(
  description: string,
  readValue: () => Promise<Value | false | undefined>,
  timeoutMs = 60_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  while (Date.now() < deadline) {
    const value = await readValue();
    if (value) {
      return value;
    }
    await sleep(50);
  }
  throw new Error(`Timed out after ${timeoutMs} ms waiting until ${description}`);
}

/** Waits until `url`, served by the process `child`, answers. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  await waitUntil(`${url} answers`, async () => {
    if (child.exitCode !== null) {
      throw new SetupError(
        `The process that serves ${url} exited with status ${child.exitCode}; its output is above.`,
      );
    }
    return (await fetch(url).catch(() => undefined))?.ok;
  });
}
