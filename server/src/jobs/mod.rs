//! Background work: rows in PostgreSQL that any instance claims and runs in-process.

pub mod claiming;
mod deletion;
pub mod failed;
pub mod queries;
mod queue;
pub mod schedule;
pub mod worker;

use std::collections::HashMap;
use std::sync::Arc;

use actix_web::web::Data;
use futures_util::future::BoxFuture;
pub use queue::JobQueue;
use serde::Serialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::clock::Timestamp;
use crate::state::AppState;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.schedule_task("0 40 3 * * *", failed::delete_expired_failures);
}

/// A job's payload and handler. A job runs at least once, so `run` must be idempotent. An error
/// is retried with exponential backoff until the attempt limit.
///
/// Workers are shared fairly by the payload's `workspace_id` field. All jobs without that field
/// count as one workspace.
pub trait Job: Serialize + DeserializeOwned + Send + Sync + 'static {
    /// Stored with each row; renaming it orphans the rows that are queued.
    const KIND: &'static str;

    /// Jobs that return the same key run one at a time, in the order of enqueueing.
    fn build_ordering_key(&self) -> Option<String> {
        None
    }

    fn run(self, context: JobContext) -> impl Future<Output = anyhow::Result<JobOutcome>> + Send;
}

pub struct JobContext {
    pub state: Data<AppState>,
    /// An error from this attempt is not retried.
    pub is_last_attempt: bool,
}

pub enum JobOutcome {
    Completed,
    /// Run the job again at this time, without counting an attempt.
    DeferredUntil(Timestamp),
}

type JobHandler = fn(Value, JobContext) -> BoxFuture<'static, anyhow::Result<JobOutcome>>;
type TaskHandler =
    Arc<dyn Fn(Data<AppState>) -> BoxFuture<'static, anyhow::Result<()>> + Send + Sync>;

#[derive(Clone)]
struct ScheduledTask {
    name: &'static str,
    cron_expression: &'static str,
    handler: TaskHandler,
}

#[derive(Default)]
pub struct JobRegistry {
    handlers: HashMap<&'static str, JobHandler>,
    scheduled_tasks: Vec<ScheduledTask>,
}

impl JobRegistry {
    pub fn register_job<J: Job>(&mut self) {
        self.handlers.insert(J::KIND, |payload, context| {
            Box::pin(async move { serde_json::from_value::<J>(payload)?.run(context).await })
        });
    }

    /// Runs `task` on every instance, so it must be idempotent. `cron_expression` starts with the
    /// seconds and is in UTC.
    pub fn schedule_task<T, F>(&mut self, cron_expression: &'static str, task: T)
    where
        T: Fn(Data<AppState>) -> F + Send + Sync + 'static,
        F: Future<Output = anyhow::Result<()>> + Send + 'static,
    {
        self.scheduled_tasks.push(ScheduledTask {
            name: std::any::type_name::<T>(),
            cron_expression,
            handler: Arc::new(move |state| Box::pin(task(state))),
        });
    }
}
