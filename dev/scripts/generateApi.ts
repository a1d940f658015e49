/** Writes `server/openapi.json` from the handlers, then the app's API client from that file. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { SERVER_DIRECTORY } from '../stack/config';
import { runCommand, runScript } from '../stack/processes';
import { runCargo, SERVER_BINARY_PATH } from '../stack/server';

runScript(async () => {
  runCargo(['build', '--locked']);
  writeFileSync(
    path.join(SERVER_DIRECTORY, 'openapi.json'),
    execFileSync(SERVER_BINARY_PATH, ['export-openapi'], { maxBuffer: Infinity }),
  );
  runCommand('npx', ['rtk-query-codegen-openapi', 'openapi-config.json']);
  runCommand('npx', ['prettier', '--write', 'src/core/api/generated.ts']);
});
