//! Chooses which due jobs run next, so that one workspace's backlog does not delay the others.

use jiff::SignedDuration;
use uuid::Uuid;

use super::queries::{self, ClaimedJob};
use crate::state::AppState;

pub const LEASE_DURATION: SignedDuration = SignedDuration::from_secs(30);

/// Claims the oldest jobs first, and round-robin by workspace while there is a backlog.
#[derive(Default)]
pub struct JobClaimer {
    /// The workspace that was served last, if that claim reached its limit.
    backlog_cursor: Option<Uuid>,
}

impl JobClaimer {
    pub async fn claim_jobs(
        &mut self,
        state: &AppState,
        limit: usize,
    ) -> sqlx::Result<Vec<ClaimedJob>> {
        let now = state.clock.now();
        let jobs = match self.backlog_cursor {
            Some(cursor) => {
                queries::claim_jobs_after_workspace(
                    &state.pool,
                    now,
                    now + LEASE_DURATION,
                    limit as i64,
                    cursor,
                )
                .await?
            }
            None => claim_oldest_jobs(state, limit, &[]).await?,
        };
        // The ids up to the cursor come last, after the wraparound.
        let last_workspace_id = jobs
            .iter()
            .map(|job| job.workspace_id)
            .max_by_key(|id| (Some(*id) <= self.backlog_cursor, *id));
        self.backlog_cursor = last_workspace_id.filter(|_| jobs.len() == limit);
        Ok(jobs)
    }
}

pub async fn claim_oldest_jobs(
    state: &AppState,
    limit: usize,
    excluded_workspace_ids: &[Uuid],
) -> sqlx::Result<Vec<ClaimedJob>> {
    let now = state.clock.now();
    queries::claim_jobs(
        &state.pool,
        now,
        now + LEASE_DURATION,
        limit as i64,
        excluded_workspace_ids,
    )
    .await
}
