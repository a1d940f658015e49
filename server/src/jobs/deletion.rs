//! Deletes finished jobs, and wakes the worker for the next job of their ordering keys.

use super::queries::{self, ClaimedJob};
use crate::state::AppState;

pub async fn delete_job(state: &AppState, job: &ClaimedJob) -> sqlx::Result<()> {
    if state.completed_job_ids.try_commit(job.id, |job_ids| delete_batch(state, job_ids)).await {
        return Ok(());
    }
    let has_successor = queries::delete_job(&state.pool, job).await?;
    if has_successor {
        state.jobs.wake_worker();
    }
    Ok(())
}

async fn delete_batch(state: &AppState, job_ids: Vec<i64>) -> sqlx::Result<Vec<usize>> {
    let deleted_jobs = queries::delete_unlocked_jobs(&state.pool, &job_ids).await?;
    if deleted_jobs.iter().any(|job| job.has_successor) {
        state.jobs.wake_worker();
    }
    Ok(deleted_jobs.iter().filter_map(|job| job_ids.iter().position(|id| *id == job.id)).collect())
}
