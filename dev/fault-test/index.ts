/** Runs a workload while parts of the system fail. `docs/operations.md` describes it. */
import { rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { SetupError } from '../stack/config';
import { runQuery } from '../stack/database';
import { runScript, waitUntil } from '../stack/processes';
import { runCargo, SERVER_BINARY_PATH } from '../stack/server';
import { findStaleClientRecords, findViolations } from './invariants';
import { startFaultStack } from './stack';
import type { FaultStack } from './stack';
import { SeededRandom } from './support';
import { runWorkload } from './workload';

const MIN_WEBHOOK_COUNT = 100;
const DRAIN_TIMEOUT_MS = 600_000;
const POLL_INTERVAL_MS = 1000;
const MAX_CLIENT_POLL_COUNT = 10;

async function waitUntilIdle(stack: FaultStack): Promise<void> {
  await waitUntil(
    'the outboxes and the job queue are empty',
    async () => {
      await sleep(POLL_INTERVAL_MS);
      const query =
        "SELECT FROM jobs WHERE kind IN ('reply_to_customers', 'deliver_message') LIMIT 1";
      return (
        stack.clients.every(({ outbox }) => outbox.length === 0) &&
        (await runQuery(stack.cluster.url, query)).length === 0
      );
    },
    DRAIN_TIMEOUT_MS,
  );
  await Promise.all(stack.services.statusDeliveries);
  for (let pollCount = 0; pollCount < MAX_CLIENT_POLL_COUNT; pollCount += 1) {
    if ((await findStaleClientRecords(stack)).length === 0) {
      return;
    }
    await sleep(POLL_INTERVAL_MS);
  }
}

async function printTotals({ cluster }: FaultStack): Promise<void> {
  console.table(
    await runQuery(
      cluster.url,
      `SELECT concat_ws(' ', author_kind, 'messages', status, failure_code) AS records, count(*)::int
     FROM messages GROUP BY 1
     UNION ALL
     SELECT CASE WHEN booked_by_id IS NULL THEN 'ai' ELSE 'member' END || ' bookings', count(*)::int
     FROM appointments GROUP BY 1 ORDER BY 1`,
    ),
  );
}

runScript(async () => {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '10000' },
      seed: { type: 'string', default: '1' },
      binary: { type: 'string' },
    },
  });
  const count = Number(values.count);
  if (!Number.isInteger(count) || count < MIN_WEBHOOK_COUNT) {
    throw new SetupError(
      `--count must be an integer of at least ${MIN_WEBHOOK_COUNT}, not ${values.count}.`,
    );
  }
  if (!values.binary) {
    runCargo(['build']);
  }

  const stack = await startFaultStack(
    path.resolve(values.binary ?? SERVER_BINARY_PATH),
    values.seed,
  );
  console.log(`The server log, which a failed run keeps, is ${stack.logPath}`);
  const workload = await runWorkload(stack, count, new SeededRandom(values.seed));
  stack.services.hasFaults = false;
  await waitUntilIdle(stack);

  await printTotals(stack);
  const results = Object.entries(await findViolations(stack, workload));
  for (const [invariant, violations] of results) {
    console.log(
      violations.length === 0
        ? `PASS ${invariant}`
        : `FAIL ${invariant}: ${violations.length} violations, such as ${JSON.stringify(violations[0])}`,
    );
  }
  const hasPassed = results.every(([, violations]) => violations.length === 0);
  if (hasPassed) {
    rmSync(stack.outputDirectory, { recursive: true });
  }
  // The exit handlers stop the instances and delete the cluster.
  process.exit(hasPassed ? 0 : 1);
});

process.once('SIGINT', () => process.exit(1)).once('SIGTERM', () => process.exit(1));
