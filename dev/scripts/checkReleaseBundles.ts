/** Bundles the release entry point for both phones and fails if development code is included. */
import { mkdirSync, readFileSync } from 'node:fs';

import { SetupError } from '../stack/config';
import { EXPO_CLI_PATH, runCommand, runScript } from '../stack/processes';

interface SourceMap {
  sources?: string[];
  sections?: { map: SourceMap }[];
}

function listSources(map: SourceMap): string[] {
  return map.sources ?? map.sections?.flatMap(section => listSources(section.map)) ?? [];
}

runScript(async () => {
  mkdirSync('build', { recursive: true });
  for (const platform of ['ios', 'android']) {
    runCommand(
      process.execPath,
      [
        EXPO_CLI_PATH,
        'export:embed',
        '--platform',
        platform,
        '--dev',
        'false',
        '--entry-file',
        'index.js',
        '--bundle-output',
        `build/${platform}.js`,
        '--sourcemap-output',
        `build/${platform}.map`,
        '--assets-dest',
        `build/${platform}-assets`,
      ],
      { env: { EXPO_PUBLIC_SERVER_URL: 'https://deskbell.example' } },
    );

    const sources = listSources(JSON.parse(readFileSync(`build/${platform}.map`, 'utf8')));
    if (!sources.includes('/App.tsx')) {
      throw new SetupError(
        `build/${platform}.map does not list /App.tsx, so its paths cannot be checked.`,
      );
    }
    const forbiddenSources = sources.filter(
      source => source.startsWith('/dev/') || source.includes('/react-native-web/'),
    );
    if (forbiddenSources.length > 0) {
      throw new SetupError(
        `The ${platform} release bundle contains ${forbiddenSources.join(', ')}.`,
      );
    }
    console.log(`The ${platform} release bundle has ${sources.length} modules, none from dev/.`);
  }
});
