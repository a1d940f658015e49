/** `npm run dev`: the server, the mock server and Metro, with a sample workspace. */
import { spawn } from 'node:child_process';
import { parseArgs } from 'node:util';

import { seedSampleStudio } from './seed';
import { SAMPLE_PASSWORD } from './seed/accounts';
import { SAMPLE_MEMBERS } from './seed/team';
import { startBackend } from './stack/backend';
import { buildDevelopmentConfig } from './stack/config';
import type { StackConfig } from './stack/config';
import { createDatabaseIfMissing, dropDatabase } from './stack/database';
import {
  assertPortIsFree,
  EXPO_CLI_PATH,
  runScript,
  stopProcess,
  waitUntilReady,
} from './stack/processes';
import { runCargo } from './stack/server';

function printSummary(config: StackConfig): void {
  const logins = SAMPLE_MEMBERS.map(({ email, role }) => `  ${role.padEnd(16)} ${email}`);
  console.log(`
Deskbell is running. Press Ctrl-C to stop it.

  App preview      ${config.previewUrl}
  Customer page    ${config.mockServerUrl}
  API              ${config.serverUrl}

Test logins, each with the password ${SAMPLE_PASSWORD}:
${logins.join('\n')}
`);
}

runScript(async () => {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, reset: { type: 'boolean' } },
  });
  const config = { ...buildDevelopmentConfig(), ...(flags.lan && { host: '0.0.0.0' }) };

  await Promise.all(Object.values(config.ports).map(assertPortIsFree));
  if (flags.reset) {
    await dropDatabase(config.databaseUrl);
  }
  await createDatabaseIfMissing(config.databaseUrl);
  console.log('Building the server. The first build takes a few minutes.');
  runCargo(['build', '--locked']);
  const stopBackend = await startBackend(config);

  const metroArguments = [
    'start',
    '--dev-client',
    flags.lan ? '--lan' : '--localhost',
    `--port=${config.ports.metro}`,
  ];
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, ...metroArguments], {
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  process.once('exit', () => metro.kill());
  const stopAll = async () => {
    await Promise.all([stopProcess(metro), stopBackend()]);
    process.exit(0);
  };
  process.on('SIGINT', stopAll).on('SIGTERM', stopAll);

  await seedSampleStudio(config);
  await waitUntilReady(metro, `${config.previewUrl}/status`);
  printSummary(config);
});
