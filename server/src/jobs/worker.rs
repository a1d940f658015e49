use std::convert::Infallible;
use std::panic::AssertUnwindSafe;
use std::time::{Duration, Instant};

use actix_web::web::Data;
use anyhow::{Context, anyhow};
use futures_util::FutureExt;
use jiff::SignedDuration;
use tokio::task::{AbortHandle, JoinSet};
use tokio::time::MissedTickBehavior;
use tokio_util::sync::CancellationToken;
use tracing::Instrument;
use uuid::Uuid;

use super::claiming::{JobClaimer, LEASE_DURATION, claim_oldest_jobs};
use super::deletion::delete_job;
use super::queries::{self, ClaimedJob};
use super::{JobContext, JobOutcome};
use crate::state::AppState;

const SHARED_SLOT_COUNT: usize = 64;
/// For workspaces without a running job, while slow jobs occupy all shared slots.
const RESERVED_SLOT_COUNT: usize = 16;
const MAX_ATTEMPT_COUNT: i32 = 10;
const LEASE_RENEWAL_INTERVAL: Duration = Duration::from_secs(10);
/// A new job wakes the worker at once; polling finds delayed jobs and expired leases.
const POLL_INTERVAL: Duration = Duration::from_millis(250);

/// Runs due jobs until `shutdown` is cancelled, then waits for the running ones.
pub async fn run_worker(state: Data<AppState>, shutdown: CancellationToken) {
    let queue = &state.jobs;
    let mut claimer = JobClaimer::default();
    let mut tasks = JoinSet::new();
    let mut running_jobs: Vec<(AbortHandle, Uuid)> = Vec::new();
    let mut poll_timer = tokio::time::interval(POLL_INTERVAL);
    poll_timer.set_missed_tick_behavior(MissedTickBehavior::Delay);
    let mut may_have_due_job = true;
    while !shutdown.is_cancelled() {
        while tasks.try_join_next().is_some() {}
        running_jobs.retain(|(task, _)| !task.is_finished());
        let mut jobs = queue.take_claimed_jobs();
        if may_have_due_job {
            let workspace_ids: Vec<_> = running_jobs.iter().map(|(_, id)| *id).collect();
            match claim_due_jobs(&state, &mut claimer, &workspace_ids).await {
                Ok(due_jobs) => jobs.extend(due_jobs),
                Err(error) => tracing::error!("cannot claim jobs: {error}"),
            }
        }
        for job in jobs {
            let workspace_id = job.workspace_id;
            running_jobs.push((tasks.spawn(run_and_log_job(state.clone(), job)), workspace_id));
        }
        let free_slot_count = SHARED_SLOT_COUNT.saturating_sub(running_jobs.len());
        queue.set_free_slot_count(free_slot_count);
        may_have_due_job = tokio::select! {
            () = queue.start_signal.notified() => free_slot_count == 0,
            () = queue.wake_signal.notified(), if free_slot_count > 0 => true,
            Some(_) = tasks.join_next() => free_slot_count == 0,
            _ = poll_timer.tick() => true,
        };
    }
    queue.set_free_slot_count(0);
    loop {
        for job in queue.take_claimed_jobs() {
            tasks.spawn(run_and_log_job(state.clone(), job));
        }
        if tasks.join_next().await.is_none() {
            break;
        }
    }
}

/// `running_workspace_ids` has one entry for each running job.
async fn claim_due_jobs(
    state: &AppState,
    claimer: &mut JobClaimer,
    running_workspace_ids: &[Uuid],
) -> sqlx::Result<Vec<ClaimedJob>> {
    let running_count = running_workspace_ids.len();
    if running_count < SHARED_SLOT_COUNT {
        claimer.claim_jobs(state, SHARED_SLOT_COUNT - running_count).await
    } else {
        let limit = (SHARED_SLOT_COUNT + RESERVED_SLOT_COUNT).saturating_sub(running_count);
        claim_oldest_jobs(state, limit, running_workspace_ids).await
    }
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
    match &outcome {
        Ok(JobOutcome::Completed) => delete_job(state, job).await?,
        Ok(JobOutcome::DeferredUntil(run_at)) => {
            queries::defer_job(&state.pool, job.id, *run_at).await?;
            if *run_at <= now {
                state.jobs.wake_worker();
            }
        }
        Err(_) if job.attempt_count < MAX_ATTEMPT_COUNT => {
            queries::set_run_time(&state.pool, job.id, now + compute_backoff(job.attempt_count))
                .await?;
        }
        Err(error) => {
            queries::insert_failed_job(&state.pool, job, &format!("{error:#}"), now).await?;
            delete_job(state, job).await?;
        }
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
