//! Deletes finished jobs, and wakes the worker for the next job of their ordering keys.

use super::queries::{self, ClaimedJob, FinishedJob};
use crate::state::AppState;

pub async fn delete_job(state: &AppState, job: &ClaimedJob) -> sqlx::Result<()> {
    let finished_job = FinishedJob { id: job.id, ordering_key: job.ordering_key.clone() };
    if state
        .finished_jobs
        .try_commit(finished_job, |jobs| delete_batch(state, jobs))
        .await
        .is_some()
    {
        return Ok(());
    }
    let has_successor = queries::delete_job(&state.pool, job).await?;
    if has_successor {
        state.jobs.wake_worker();
    }
    Ok(())
}

async fn delete_batch(state: &AppState, jobs: Vec<FinishedJob>) -> sqlx::Result<Vec<(usize, ())>> {
    let deleted_jobs = queries::delete_unlocked_jobs(&state.pool, &jobs).await?;
    if deleted_jobs.has_successor {
        state.jobs.wake_worker();
    }
    let is_deleted = |index: &usize| deleted_jobs.ids.contains(&jobs[*index].id);
    Ok((0..jobs.len()).filter(is_deleted).map(|index| (index, ())).collect())
}
