import { readFileSync } from 'node:fs';

import type { Conversation, Message } from '../../src/core/api/generated';
import { runQuery } from '../stack/database';
import { listAllItems } from './StaffClient';
import type { FaultStack } from './stack';
import type { WorkloadResult } from './workload';

/** The failures that the faults may cause. The app shows both to staff. */
const EXPECTED_FAILURE_CODES = ['delivery_unconfirmed', 'ai_reply_cancelled'];

interface MessageRow {
  id: string;
  sequence: number;
  conversation_id: string;
  direction: string;
  external_id: string | null;
  client_id: string | null;
  status: string;
  failure_code: string | null;
}

function findKeysNotStoredOnce(expectedKeys: string[], storedKeys: (string | null)[]): string[] {
  const counts = new Map<string | null, number>();
  storedKeys.forEach(key => counts.set(key, (counts.get(key) ?? 0) + 1));
  return expectedKeys.filter(key => counts.get(key) !== 1);
}

/** Returns the entries whose rank is below that of the previous entry of their group. */
function findOrderViolations(entries: [group: string, rank: number | undefined][]) {
  const lastRanks = new Map<string, number>();
  return entries.filter(([group, rank = -1]) => {
    const previousRank = lastRanks.get(group) ?? 0;
    lastRanks.set(group, rank);
    return rank < previousRank;
  });
}

/** Returns the conversations and messages of which a client lacks the server's version. */
export async function findStaleClientRecords({ owner, clients }: FaultStack): Promise<object[]> {
  const staleRecords: object[] = [];
  const conversations = await listAllItems<Conversation>(owner, '/conversations');
  for (const client of clients) {
    staleRecords.push(
      ...conversations.filter(
        ({ id, version }) => client.conversations.get(id)?.version !== version,
      ),
    );
    for (const conversationId of client.openConversationIds) {
      const messages = await listAllItems<Message>(
        owner,
        `/conversations/${conversationId}/messages`,
      );
      staleRecords.push(
        ...messages.filter(({ id, version }) => client.messages.get(id)?.version !== version),
      );
    }
  }
  return staleRecords;
}

/** Returns the records that violate each invariant. */
export async function findViolations(
  stack: FaultStack,
  { inboundMessages, appointmentIds }: WorkloadResult,
): Promise<Record<string, unknown[]>> {
  const { cluster, clients, services } = stack;
  const rows = await runQuery<MessageRow>(
    cluster.url,
    `SELECT id, sequence::int, conversation_id, direction, external_id, client_id, status, failure_code
     FROM messages ORDER BY created_at, sequence`,
  );
  const appointments = await runQuery<{ id: string }>(cluster.url, 'SELECT id FROM appointments');
  const outboundRows = rows.filter(row => row.direction === 'out');
  const sentIds = services.acceptedSends.map(send => send.messageId);
  const sequencesById = new Map(rows.map(row => [row.id, row.sequence]));
  const sequencesByClientId = new Map(rows.map(row => [row.client_id, row.sequence]));
  const inboundIndexes = new Map<string | null, number>(
    inboundMessages.map(({ id }, index) => [id, index]),
  );
  const log = readFileSync(stack.logPath, 'utf8');

  return {
    'each acknowledged customer message is stored once': findKeysNotStoredOnce(
      inboundMessages.map(({ id }) => id),
      rows.map(row => row.external_id),
    ),
    'each acknowledged staff message is stored once': findKeysNotStoredOnce(
      clients.flatMap(client => client.acknowledgedMessages.map(({ clientId }) => clientId)),
      rows.map(row => row.client_id),
    ),
    'no staff message is refused': clients.flatMap(client => client.rejectionCodes),
    'no message is sent twice': findKeysNotStoredOnce(sentIds, sentIds),
    'each outbound message is sent or marked as failed': outboundRows.filter(row =>
      row.status === 'failed'
        ? !EXPECTED_FAILURE_CODES.includes(row.failure_code ?? '')
        : row.status === 'queued' || !sentIds.includes(row.id),
    ),
    'threads list customer messages in the order of writing': findOrderViolations(
      rows
        .filter(row => row.direction === 'in')
        .map(row => [row.conversation_id, inboundIndexes.get(row.external_id)]),
    ),
    'staff messages are stored in the order of writing': clients.flatMap(client =>
      findOrderViolations(
        client.acknowledgedMessages.map(message => [
          message.conversationId,
          sequencesByClientId.get(message.clientId),
        ]),
      ),
    ),
    'messages reach each customer in the stored order': findOrderViolations(
      services.acceptedSends.map(send => [send.recipient, sequencesById.get(send.messageId)]),
    ),
    'each acknowledged booking is stored': findKeysNotStoredOnce(
      appointmentIds,
      appointments.map(({ id }) => id),
    ),
    'no appointments overlap': await runQuery(
      cluster.url,
      `WITH active AS (SELECT * FROM appointments WHERE status IN ('booked', 'rescheduled'))
       SELECT a.id FROM active a JOIN active b USING (owner_id)
       WHERE a.id < b.id AND (a.start_at, a.end_at) OVERLAPS (b.start_at, b.end_at)`,
    ),
    'no job reaches the attempt limit': await runQuery(
      cluster.url,
      'SELECT kind, error FROM failed_jobs',
    ),
    'clients have the current version of each record': await findStaleClientRecords(stack),
    'clients have no message that the server lacks': clients.flatMap(client =>
      [...client.messages.keys()].filter(id => !sequencesById.has(id)),
    ),
    'the log has no secret, message text or panic': [
      ...stack.secrets,
      'haircut',
      'panicked',
    ].filter(text => log.includes(text)),
  };
}
