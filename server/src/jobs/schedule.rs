use actix_web::web::Data;
use tokio_cron_scheduler::{Job, JobScheduler};

use crate::state::AppState;

/// Starts the tasks registered with `JobRegistry::schedule_task`.
pub async fn start_scheduler(state: &Data<AppState>) -> anyhow::Result<JobScheduler> {
    let scheduler = JobScheduler::new().await?;
    for task in state.jobs.registry.scheduled_tasks.clone() {
        let state = state.clone();
        let job = Job::new_async(task.cron_expression, move |_, _| {
            let execution = (task.handler)(state.clone());
            Box::pin(async move {
                if let Err(error) = execution.await {
                    tracing::error!(task = task.name, "scheduled task failed: {error:#}");
                }
            })
        })?;
        scheduler.add(job).await?;
    }
    scheduler.start().await?;
    Ok(scheduler)
}
