import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

import { waitUntilReady } from '../stack/processes';

interface InstanceOptions {
  binaryPath: string;
  port: number;
  environment: Record<string, string>;
  logDescriptor: number;
}

export class ServerInstance {
  readonly url: string;
  private child: ChildProcess | undefined;

  constructor(private readonly options: InstanceOptions) {
    this.url = `http://127.0.0.1:${options.port}`;
    process.once('exit', () => this.child?.kill('SIGKILL'));
  }

  async start(): Promise<void> {
    const { binaryPath, port, environment, logDescriptor } = this.options;
    this.child = spawn(binaryPath, ['serve'], {
      env: { ...environment, LISTEN_ADDRESS: `127.0.0.1:${port}` },
      stdio: ['ignore', logDescriptor, logDescriptor],
    });
    await waitUntilReady(this.child, `${this.url}/health`);
  }

  async restart(signal: 'SIGKILL' | 'SIGTERM'): Promise<void> {
    const { child } = this;
    assert(child && child.kill(signal), `the instance at ${this.url} has exited by itself`);
    const [exitCode] = await once(child, 'exit');
    assert(signal === 'SIGKILL' || exitCode === 0, `the exit code after SIGTERM is ${exitCode}`);
    await this.start();
  }
}
