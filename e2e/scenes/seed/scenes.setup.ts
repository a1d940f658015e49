import { writeFile } from 'node:fs/promises';

import { test as setup } from '@playwright/test';

import { SCENE_DATA_PATH } from '../openScene';
import { seedScenes } from './seedScenes';

setup('seed the workspaces of the scenes', async () => {
  await writeFile(SCENE_DATA_PATH, JSON.stringify(await seedScenes()));
});
