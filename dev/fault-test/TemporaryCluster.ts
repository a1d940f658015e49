import { execFile, execFileSync, spawnSync } from 'node:child_process';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

const readOutput = (command: string, ...commandArguments: string[]) =>
  execFileSync(command, commandArguments, { encoding: 'utf8' }).trim();

/** A PostgreSQL cluster in a temporary directory, which is deleted when the process exits. */
export class TemporaryCluster {
  readonly url: string;
  private readonly binaryDirectory = readOutput('pg_config', '--bindir');
  private readonly dataDirectory = mkdtempSync(path.join(tmpdir(), 'deskbell-cluster-'));
  /** PostgreSQL refuses to run as root. */
  private readonly owner =
    process.getuid?.() === 0
      ? {
          uid: Number(readOutput('id', '-u', 'postgres')),
          gid: Number(readOutput('id', '-g', 'postgres')),
        }
      : undefined;
  private readonly processOptions = { ...this.owner, cwd: this.dataDirectory };

  constructor(private readonly port: number) {
    this.url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  }

  async start(): Promise<void> {
    process.once('exit', () => {
      spawnSync(
        path.join(this.binaryDirectory, 'pg_ctl'),
        ['-D', this.dataDirectory, '--mode=immediate', 'stop'],
        this.processOptions,
      );
      rmSync(this.dataDirectory, { recursive: true });
    });
    if (this.owner) {
      chownSync(this.dataDirectory, this.owner.uid, this.owner.gid);
    }
    await this.runTool(
      'initdb',
      '--username=postgres',
      '--auth=trust',
      '--encoding=UTF8',
      '--no-locale',
      '--no-sync',
    );
    await this.startServer();
  }

  /** Stops the server without a checkpoint, so that it starts with crash recovery. */
  async crashAndRestart(): Promise<void> {
    await this.runTool('pg_ctl', '--mode=immediate', 'stop');
    await this.startServer();
  }

  private startServer() {
    const options = `-p ${this.port} -h 127.0.0.1 -k ${this.dataDirectory}`;
    return this.runTool('pg_ctl', '--log=server.log', '-o', options, 'start');
  }

  private runTool(name: string, ...toolArguments: string[]) {
    return promisify(execFile)(
      path.join(this.binaryDirectory, name),
      ['-D', this.dataDirectory, ...toolArguments],
      this.processOptions,
    );
  }
}
