import type {
  Account,
  CatalogItem,
  Channel,
  Department,
  Stage,
  Workspace,
} from '../../../src/core/api/generated';
import type { StackConfig } from '../../stack/config';
import { runQuery } from '../../stack/database';
import type { SampleTeam } from '../team';
import { generateEnquiries } from './enquiries';
import { buildRows } from './rows';

/** Derives from the messages in `$1` what the server records when they arrive. */
const DERIVE_FROM_MESSAGES = `
  WITH history AS (
    SELECT messages.*, seeded.department_id, seeded.handoff_reason,
           created_at - lag(created_at) OVER thread AS response_time,
           row_number() OVER thread AS message_number,
           lead(id) OVER thread IS NULL AS is_last,
           max(created_at) FILTER (WHERE origin = 'platform') OVER thread AS inbound_at,
           max(created_at) FILTER (WHERE origin = 'app') OVER thread AS human_reply_at
    FROM json_to_recordset($1) AS seeded (id uuid, department_id uuid, handoff_reason handoff_reason)
    JOIN messages USING (id)
    WINDOW thread AS (PARTITION BY conversation_id ORDER BY created_at, sequence)
  ), inserted_samples AS (
    INSERT INTO response_samples (workspace_id, conversation_id, message_sequence, author_id, origin,
                                  department_id, responded_at, response_time_seconds, is_first_response)
    SELECT workspace_id, conversation_id, sequence, author_id, origin, department_id, created_at,
           extract(epoch FROM response_time), message_number = 2
    FROM history WHERE direction = 'out'
  ), inserted_handoffs AS (
    INSERT INTO handoffs (id, workspace_id, conversation_id, reason, first_sequence, last_sequence,
                          service_names, is_dismissed, created_at)
    SELECT id, workspace_id, conversation_id, handoff_reason, sequence, sequence, '', true, created_at
    FROM history WHERE handoff_reason IS NOT NULL
  ), updated_conversations AS (
    UPDATE conversations
    SET last_message_id = history.id, last_message_at = history.created_at,
        last_message = (SELECT build_message_preview(messages) FROM messages WHERE id = history.id),
        last_inbound_at = inbound_at, last_human_reply_at = human_reply_at
    FROM history WHERE is_last AND conversation_id = conversations.id
    RETURNING customer_id, inbound_at
  )
  UPDATE customers SET last_inbound_at = inbound_at FROM updated_conversations WHERE id = customer_id`;

/** Inserts the keys of `rows` that are columns of the table. Other columns get their defaults. */
async function insertRows(databaseUrl: string, tableName: string, rows: object[]) {
  const columnRows = await runQuery<{ name: string }>(
    databaseUrl,
    `SELECT quote_ident(attname) AS name FROM pg_attribute
     WHERE attrelid = $1::regclass AND attname = ANY($2)`,
    [tableName, Object.keys(rows[0] ?? {})],
  );
  const columns = columnRows.map(column => column.name).join(', ');
  await runQuery(
    databaseUrl,
    `INSERT INTO ${tableName} (${columns})
     SELECT ${columns} FROM json_populate_recordset(NULL::${tableName}, $1)`,
    [JSON.stringify(rows)],
  );
}

/** Adds three months of closed conversations, deals and appointments, which the API cannot backdate. */
export async function seedHistory({ databaseUrl }: StackConfig, team: SampleTeam): Promise<void> {
  const { api } = team.lena;
  const { workspace } = await api.get<Account & { workspace: Workspace }>('/me');
  const studio = {
    workspace,
    team,
    channels: await api.listItems<Channel>('/channels'),
    departments: await api.listItems<Department>('/departments'),
    stages: await api.listItems<Stage>('/stages'),
  };
  const catalog = await api.listItems<CatalogItem>('/catalog-items');
  const tables = buildRows(studio, generateEnquiries(catalog, workspace.timeZone));
  for (const [tableName, rows] of Object.entries(tables)) {
    await insertRows(databaseUrl, tableName, rows);
  }
  await runQuery(databaseUrl, DERIVE_FROM_MESSAGES, [JSON.stringify(tables.messages)]);
  await runQuery(
    databaseUrl,
    'UPDATE customers SET lead_score = compute_lead_score(customers, now()) WHERE workspace_id = $1',
    [workspace.id],
  );
}
