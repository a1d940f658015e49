use std::time::Duration;

use anyhow::Context;
use sqlx::migrate::Migrator;
use sqlx::postgres::{PgConnectOptions, PgPoolOptions};
use sqlx::{Connection, PgConnection, PgPool};

pub static MIGRATOR: Migrator = sqlx::migrate!();

const ACQUIRE_TIMEOUT: Duration = Duration::from_secs(10);
/// A connection that was used more recently is acquired without the round trip of a ping.
const MIN_IDLE_TIME_FOR_PING: Duration = Duration::from_secs(1);
/// Exceeds the number of queries, so that each connection prepares and plans a query only once.
const STATEMENT_CACHE_CAPACITY: usize = 512;

/// Connects to `database_url` and applies pending migrations.
pub async fn open_database(database_url: &str, pool_size: u32) -> anyhow::Result<PgPool> {
    let options: PgConnectOptions = database_url.parse().context("cannot parse DATABASE_URL")?;
    let pool = PgPoolOptions::new()
        .max_connections(pool_size)
        .acquire_timeout(ACQUIRE_TIMEOUT)
        .test_before_acquire(false)
        .before_acquire(|connection, metadata| {
            Box::pin(async move {
                if metadata.idle_for >= MIN_IDLE_TIME_FOR_PING {
                    connection.ping().await?;
                }
                Ok(true)
            })
        })
        .connect_with(options.statement_cache_capacity(STATEMENT_CACHE_CAPACITY))
        .await
        .context("cannot connect to the database at DATABASE_URL")?;
    MIGRATOR.run(&pool).await.context("cannot apply the migrations")?;
    Ok(pool)
}

/// Blocks other transactions that request the same `key` until the current one ends.
pub async fn acquire_advisory_lock(connection: &mut PgConnection, key: &str) -> sqlx::Result<()> {
    sqlx::query!("SELECT FROM pg_advisory_xact_lock(hashtextextended($1, 0))", key)
        .execute(connection)
        .await?;
    Ok(())
}

/// Returns whether `error` is a violation of the constraint or unique index `constraint_name`.
pub fn violates_constraint(error: &sqlx::Error, constraint_name: &str) -> bool {
    error.as_database_error().and_then(|error| error.constraint()) == Some(constraint_name)
}

/// Collects one value of each of `rows`, as an array parameter for `unnest`.
pub fn collect_column<'a, Row, Value>(
    rows: &'a [Row],
    get_value: impl Fn(&'a Row) -> Value,
) -> Vec<Value> {
    rows.iter().map(get_value).collect()
}
