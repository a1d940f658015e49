use std::convert::Infallible;
use std::panic::AssertUnwindSafe;
use std::time::Duration;

use actix_web::web::Data;
use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use jiff::SignedDuration;
use tokio::task::JoinSet;
use tokio_util::sync::CancellationToken;

use super::queries::{self, ClaimedJob};
use super::{JobContext, JobOutcome};
use crate::state::AppState;

const MAX_CONCURRENT_JOBS: usize = 32;
const MAX_ATTEMPT_COUNT: i32 = 10;
const LEASE_DURATION: SignedDuration = SignedDuration::from_secs(30);
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(10);
/// A new job wakes the worker at once; polling finds delayed jobs and expired leases.
const POLL_INTERVAL: Duration = Duration::from_millis(250);

/// Runs due jobs until `shutdown` is cancelled, then waits for the running ones.
pub async fn run_worker(state: Data<AppState>, shutdown: CancellationToken) {
    let mut running_jobs = JoinSet::new();
    while !shutdown.is_cancelled() {
        while running_jobs.try_join_next().is_some() {}
        match claim_due_jobs(&state, MAX_CONCURRENT_JOBS - running_jobs.len()).await {
            Ok(jobs) => {
                for job in jobs {
                    running_jobs.spawn(run_and_log_job(state.clone(), job));
                }
            }
            Err(error) => tracing::error!("cannot claim jobs: {error}"),
        }
        let has_capacity = running_jobs.len() < MAX_CONCURRENT_JOBS;
        tokio::select! {
            () = state.jobs.wake_signal.notified(), if has_capacity => {}
            Some(_) = running_jobs.join_next() => {}
            () = tokio::time::sleep(POLL_INTERVAL) => {}
        }
    }
    running_jobs.join_all().await;
}

pub async fn claim_due_jobs(state: &AppState, limit: usize) -> sqlx::Result<Vec<ClaimedJob>> {
    let now = state.clock.now();
    queries::claim_jobs(&state.pool, now, now + LEASE_DURATION, limit as i64).await
}

/// Runs `job`, then deletes, defers or reschedules its row. Returns the handler's error.
pub async fn run_job(state: &Data<AppState>, job: &ClaimedJob) -> anyhow::Result<()> {
    let outcome = tokio::select! {
        outcome = call_handler(state, job) => outcome,
        never = renew_lease(state, job.id) => match never {},
    };
    let now = state.clock.now();
    match &outcome {
        Ok(JobOutcome::Completed) => queries::delete_job(&state.pool, job).await?,
        Ok(JobOutcome::DeferredUntil(run_at)) => {
            queries::defer_job(&state.pool, job.id, *run_at).await?
        }
        Err(_) if job.attempt_count < MAX_ATTEMPT_COUNT => {
            queries::set_run_time(&state.pool, job.id, now + compute_backoff(job.attempt_count))
                .await?;
        }
        Err(error) => {
            queries::insert_failed_job(&state.pool, job, &format!("{error:#}"), now).await?;
            queries::delete_job(&state.pool, job).await?;
        }
    }
    outcome.map(drop)
}

async fn run_and_log_job(state: Data<AppState>, job: ClaimedJob) {
    if let Err(error) = run_job(&state, &job).await {
        tracing::warn!(job.id, job.kind, job.attempt_count, "job failed: {error:#}");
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
