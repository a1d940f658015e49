use std::ops::{Deref, DerefMut};

use sqlx::{PgConnection, PgTransaction};

use crate::clock::Timestamp;
use crate::jobs::Job;
use crate::jobs::claiming::LEASE_DURATION;
use crate::jobs::queries::{ClaimedJob, insert_and_claim_jobs};
use crate::realtime::change::{Change, WorkspaceChange};
use crate::state::AppState;
use crate::workspaces::model::WorkspaceId;

/// A database transaction that publishes its changes and wakes the job worker after the commit.
/// It dereferences to a connection, so query functions accept it. Dropping it rolls it back.
pub struct Transaction<'a> {
    pub state: &'a AppState,
    /// The time at which the transaction began.
    pub now: Timestamp,
    inner: PgTransaction<'static>,
    changes: Vec<WorkspaceChange>,
    claimed_jobs: Vec<ClaimedJob>,
    has_unclaimed_due_job: bool,
}

impl<'a> Transaction<'a> {
    pub async fn begin(state: &'a AppState) -> sqlx::Result<Self> {
        let inner = state.pool.begin().await?;
        Ok(Self {
            state,
            now: state.clock.now(),
            inner,
            changes: Vec::new(),
            claimed_jobs: Vec::new(),
            has_unclaimed_due_job: false,
        })
    }

    pub async fn commit(self) -> sqlx::Result<()> {
        self.inner.commit().await?;
        self.state.realtime.publish_changes(self.changes);
        self.state.jobs.start_claimed_jobs(self.claimed_jobs);
        if self.has_unclaimed_due_job {
            self.state.jobs.wake_worker();
        }
        Ok(())
    }

    /// Sends `change` to the workspace's WebSocket sessions after the commit.
    pub fn publish_change(&mut self, workspace_id: WorkspaceId, change: Change) {
        self.changes.push(WorkspaceChange { workspace_id, change });
    }

    /// Makes the workspace's apps refetch the queries that have the OpenAPI tag `tag`.
    pub fn publish_resource_change(&mut self, workspace_id: WorkspaceId, tag: &str) {
        self.publish_change(workspace_id, Change::ResourceUpdated(tag.to_owned()));
    }

    pub async fn enqueue_job(&mut self, job: impl Job) -> sqlx::Result<()> {
        self.enqueue_job_at(job, self.now).await
    }

    pub async fn enqueue_job_at(&mut self, job: impl Job, run_at: Timestamp) -> sqlx::Result<()> {
        self.enqueue_jobs_at(&[job], run_at).await
    }

    pub async fn enqueue_jobs_at(
        &mut self,
        jobs: &[impl Job],
        run_at: Timestamp,
    ) -> sqlx::Result<()> {
        if jobs.is_empty() {
            return Ok(());
        }
        let due_count = if run_at <= self.now { jobs.len() } else { 0 };
        let lease_count = self.state.jobs.reserve_slots(due_count);
        let lease_expires_at = self.state.clock.now() + LEASE_DURATION;
        let claimed_jobs =
            insert_and_claim_jobs(self, jobs, run_at, lease_count, lease_expires_at).await?;
        self.has_unclaimed_due_job |= claimed_jobs.len() < due_count;
        self.claimed_jobs.extend(claimed_jobs);
        Ok(())
    }
}

impl Deref for Transaction<'_> {
    type Target = PgConnection;

    fn deref(&self) -> &PgConnection {
        &self.inner
    }
}

impl DerefMut for Transaction<'_> {
    fn deref_mut(&mut self) -> &mut PgConnection {
        &mut self.inner
    }
}
