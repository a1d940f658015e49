import { DATABASE_URL } from '../stack/config';
import { createDatabaseIfMissing } from '../stack/database';
import { runScript } from '../stack/processes';
import { runCargo } from '../stack/server';

runScript(async () => {
  await createDatabaseIfMissing(DATABASE_URL);
  runCargo(['test', '--locked', ...process.argv.slice(2)], { DATABASE_URL });
});
