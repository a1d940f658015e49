//! Jobs that reached the attempt limit.

use actix_web::web::Data;
use jiff::SignedDuration;
use serde::Serialize;
use sqlx::PgPool;

use crate::clock::Timestamp;
use crate::state::AppState;

const RETENTION: SignedDuration = SignedDuration::from_hours(30 * 24);

/// Omits the payload and the ordering key, which can hold message text and tokens.
#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
pub struct FailedJob {
    pub id: i64,
    pub kind: String,
    pub failed_at: Timestamp,
    pub error: String,
}

pub async fn list_failed_jobs(pool: &PgPool) -> sqlx::Result<Vec<FailedJob>> {
    sqlx::query_as!(FailedJob, "SELECT id, kind, failed_at, error FROM failed_jobs ORDER BY id")
        .fetch_all(pool)
        .await
}

/// Moves the failed jobs that match `id` and `kind` back to the queue, in their original order,
/// and returns their number. `None` matches every job.
pub async fn retry_failed_jobs(
    pool: &PgPool,
    id: Option<i64>,
    kind: Option<&str>,
    now: Timestamp,
) -> sqlx::Result<u64> {
    let mut jobs = list_failed_jobs(pool).await?;
    jobs.retain(|job| id.is_none_or(|id| id == job.id) && kind.is_none_or(|kind| kind == job.kind));
    let mut retried_count = 0;
    // One transaction per job, since `enqueue_jobs` holds an advisory lock until the commit.
    for job in jobs {
        retried_count += sqlx::query!(
            "WITH job AS (DELETE FROM failed_jobs WHERE id = $1 RETURNING kind, payload, ordering_key)
             SELECT FROM job
             LEFT JOIN enqueue_jobs(kind, ARRAY[payload], ARRAY[ordering_key], $2) ON true",
            job.id,
            now
        )
        .execute(pool)
        .await?
        .rows_affected();
    }
    Ok(retried_count)
}

/// Deletes the failed jobs and unparsed webhook events that are older than `RETENTION`.
pub async fn delete_expired_failures(state: Data<AppState>) -> anyhow::Result<()> {
    let cutoff = state.clock.now() - RETENTION;
    sqlx::query!("DELETE FROM failed_jobs WHERE failed_at < $1", cutoff)
        .execute(&state.pool)
        .await?;
    sqlx::query!("DELETE FROM unparsed_webhook_events WHERE received_at < $1", cutoff)
        .execute(&state.pool)
        .await?;
    Ok(())
}
