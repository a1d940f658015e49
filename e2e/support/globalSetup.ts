import { seedSampleStudio } from '../../dev/seed';
import { startBackend } from '../../dev/stack/backend';
import { buildE2eConfig } from '../../dev/stack/config';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/stack/database';
import { assertPortIsFree } from '../../dev/stack/processes';

export default async function startE2eBackend() {
  const config = buildE2eConfig();
  await Promise.all(Object.values(config.ports).map(assertPortIsFree));
  await dropDatabase(config.databaseUrl);
  await createDatabaseIfMissing(config.databaseUrl);
  const stopBackend = await startBackend(config);
  await seedSampleStudio(config);
  return stopBackend;
}
