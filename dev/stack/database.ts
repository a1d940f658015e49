import { Client, escapeIdentifier } from 'pg';
import type { QueryResultRow } from 'pg';

import { SetupError } from './config';

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  text: string,
  values: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:PORT/deskbell.`,
    );
  });
  try {
    return (await client.query<Row>(text, values)).rows;
  } finally {
    await client.end();
  }
}

function splitDatabaseUrl(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  return { databaseName, maintenanceUrl: url.href };
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = splitDatabaseUrl(databaseUrl);
  const rows = await runQuery(maintenanceUrl, 'SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rows.length === 0) {
    await runQuery(
      maintenanceUrl,
      `CREATE DATABASE ${escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const { databaseName, maintenanceUrl } = splitDatabaseUrl(databaseUrl);
  await runQuery(
    maintenanceUrl,
    `DROP DATABASE IF EXISTS ${escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
