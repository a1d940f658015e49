import { EXPO_CLI_PATH, runCommand, runScript } from '../stack/processes';
import { runCargo } from '../stack/server';

runScript(async () => {
  runCargo(['build', '--locked']);
  runCommand(process.execPath, [
    EXPO_CLI_PATH,
    'export',
    '--platform=web',
    '--no-minify',
    '--output-dir=build/preview',
  ]);
});
