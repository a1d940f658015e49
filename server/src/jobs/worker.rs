use std::convert::Infallible;
use std::panic::AssertUnwindSafe;
use std::time::{Duration, Instant};

use actix_web::web::Data;
use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use jiff::SignedDuration;
use tokio::task::{AbortHandle, JoinSet};
use tokio_util::sync::CancellationToken;
use tracing::Instrument;
use uuid::Uuid;

use super::claiming::{JobClaimer, LEASE_DURATION, claim_oldest_jobs};
use super::queries::{self, ClaimedJob};
use super::{JobContext, JobOutcome};
use crate::state::AppState;

const SHARED_SLOT_COUNT: usize = 32;
/// For workspaces without a running job, while slow jobs occupy all shared slots.
const RESERVED_SLOT_COUNT: usize = 16;
const MAX_ATTEMPT_COUNT: i32 = 10;
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(10);
/// A new job wakes the worker at once; polling finds delayed jobs and expired leases.
const POLL_INTERVAL: Duration = Duration::from_millis(250);

/// Runs due jobs until `shutdown` is cancelled, then waits for the running ones.
pub async fn run_worker(state: Data<AppState>, shutdown: CancellationToken) {
    let mut claimer = JobClaimer::default();
    let mut tasks = JoinSet::new();
    let mut running_jobs: Vec<(AbortHandle, Uuid)> = Vec::new();
    while !shutdown.is_cancelled() {
        while tasks.try_join_next().is_some() {}
        running_jobs.retain(|(task, _)| !task.is_finished());
        let claim = if running_jobs.len() < SHARED_SLOT_COUNT {
            claimer.claim_jobs(&state, SHARED_SLOT_COUNT - running_jobs.len()).await
        } else {
            let workspace_ids: Vec<_> = running_jobs.iter().map(|(_, id)| *id).collect();
            let limit = SHARED_SLOT_COUNT + RESERVED_SLOT_COUNT - running_jobs.len();
            claim_oldest_jobs(&state, limit, &workspace_ids).await
        };
        match claim {
            Ok(jobs) => running_jobs.extend(jobs.into_iter().map(|job| {
                let workspace_id = job.workspace_id;
                (tasks.spawn(run_and_log_job(state.clone(), job)), workspace_id)
            })),
            Err(error) => tracing::error!("cannot claim jobs: {error}"),
        }
        let has_capacity = running_jobs.len() < SHARED_SLOT_COUNT;
        tokio::select! {
            () = state.jobs.wake_signal.notified(), if has_capacity => {}
            Some(_) = tasks.join_next(), if !has_capacity => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
    }
    tasks.join_all().await;
}

/// Runs `job`, then deletes, defers or reschedules its row. Returns the handler's error.
pub async fn run_job(state: &Data<AppState>, job: &ClaimedJob) -> anyhow::Result<()> {
    let started_at = Instant::now();
    let outcome = tokio::select! {
        outcome = call_handler(state, job) => outcome,
        never = renew_lease(state, job.id) => match never {},
    };
    let outcome_label = match &outcome {
        Ok(JobOutcome::Completed) => "completed",
        Ok(JobOutcome::DeferredUntil(_)) => "deferred",
        Err(_) => "error",
    };
    state.metrics.record_job(&job.kind, outcome_label, started_at.elapsed());

    let now = state.clock.now();
    let may_have_due_job = match &outcome {
        Ok(JobOutcome::Completed) => queries::delete_job(&state.pool, job).await?,
        Ok(JobOutcome::DeferredUntil(run_at)) => {
            queries::defer_job(&state.pool, job.id, *run_at).await?;
            *run_at <= now
        }
        Err(_) if job.attempt_count < MAX_ATTEMPT_COUNT => {
            queries::set_run_time(&state.pool, job.id, now + compute_backoff(job.attempt_count))
                .await?;
            false
        }
        Err(error) => {
            queries::insert_failed_job(&state.pool, job, &format!("{error:#}"), now).await?;
            queries::delete_job(&state.pool, job).await?
        }
    };
    if may_have_due_job {
        state.jobs.wake_worker();
    }
    outcome.map(drop)
}

async fn run_and_log_job(state: Data<AppState>, job: ClaimedJob) {
    let span = tracing::warn_span!("job", job.id, job.kind, job.attempt_count);
    if let Err(error) = run_job(&state, &job).instrument(span.clone()).await {
        tracing::warn!(parent: &span, "job failed: {error:#}");
    }
}

async fn call_handler(state: &Data<AppState>, job: &ClaimedJob) -> anyhow::Result<JobOutcome> {
    let handler = state.jobs.registry.handlers.get(job.kind.as_str());
    let handler = handler.with_context(|| format!("job kind {} is not registered", job.kind))?;
    let context = JobContext {
        state: state.clone(),
        is_last_attempt: job.attempt_count >= MAX_ATTEMPT_COUNT,
    };
    let execution = AssertUnwindSafe(handler(job.payload.clone(), context)).catch_unwind();
    execution.await.unwrap_or_else(|_| Err(anyhow!("the job handler panicked")))
}

async fn renew_lease(state: &AppState, job_id: i64) -> Infallible {
    loop {
        tokio::time::sleep(LEASE_RENEWAL_INTERVAL).await;
        let lease_expires_at = state.clock.now() + LEASE_DURATION;
        if let Err(error) = queries::set_run_time(&state.pool, job_id, lease_expires_at).await {
            tracing::warn!(job_id, "cannot renew the job lease: {error}");
        }
    }
}

/// Doubles from 1 s with each attempt, with ±25% jitter.
fn compute_backoff(attempt_count: i32) -> SignedDuration {
    SignedDuration::from_secs_f64(2f64.powi(attempt_count - 1) * rand::random_range(0.75..1.25))
}
