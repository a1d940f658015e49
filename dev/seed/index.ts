import type { StackConfig } from '../stack/config';
import { runQuery } from '../stack/database';
import { seedAgenda } from './agenda';
import { seedCatalog } from './catalog';
import { seedConversations } from './conversations';
import { seedCustomers } from './customers';
import { seedFaq } from './faq';
import { seedHistory } from './history';
import { seedQuickReplies } from './quickReplies';
import { seedSales } from './sales';
import { SAMPLE_MEMBERS, seedTeam } from './team';

/** Creates Studio Lumen, a hair and beauty studio in Vienna, unless the database already has it. */
export async function seedSampleStudio(config: StackConfig): Promise<void> {
  const existingOwners = await runQuery(config.databaseUrl, 'SELECT FROM users WHERE email = $1', [
    SAMPLE_MEMBERS[0].email,
  ]);
  if (existingOwners.length > 0) {
    return;
  }
  console.log('Creating the sample workspace.');
  const team = await seedTeam(config);
  await seedCatalog(team);
  await seedFaq(team);
  await seedQuickReplies(team);
  await seedConversations(config, team);
  await seedCustomers(team);
  await seedSales(team);
  await seedAgenda(config, team);
  await seedHistory(config, team);
}
