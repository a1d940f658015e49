use std::pin::pin;
use std::time::Duration;

use actix_web::web::Data;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use tokio::sync::watch;
use uuid::Uuid;

use super::catalog_rows::store_catalog_rows;
use super::customer_rows::store_customer_rows;
use super::model::ImportOptions;
use super::plan::{ImportPlan, ImportRows, plan_import};
use crate::database::acquire_advisory_lock;
use crate::error::ApiResult;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::{Workspace, WorkspaceId};
use crate::workspaces::queries::get_workspace;

const BATCH_SIZE: usize = 1000;
/// Parsing phone numbers takes most of an import's time.
const PARSING_SHARE_PCT: usize = 70;
const PROGRESS_INTERVAL: Duration = Duration::from_millis(400);
const RETENTION: SignedDuration = SignedDuration::from_hours(24);

/// Stores all valid rows in one transaction. After a failure, the user decides whether to retry.
#[derive(Serialize, Deserialize)]
pub struct RunImport {
    pub workspace_id: WorkspaceId,
    pub import_id: Uuid,
    pub user_id: Uuid,
    pub options: ImportOptions,
}

impl Job for RunImport {
    const KIND: &'static str = "run_import";

    async fn run(self, context: JobContext) -> anyhow::Result<JobOutcome> {
        if let Err(error) = self.store_rows(&context.state).await {
            tracing::error!(import_id = %self.import_id, "the import failed: {error:?}");
            sqlx::query!(
                "UPDATE imports SET status = 'failed', content = ''
                 WHERE id = $1 AND status = 'running'",
                self.import_id
            )
            .execute(&context.state.pool)
            .await?;
        }
        Ok(JobOutcome::Completed)
    }
}

impl RunImport {
    async fn store_rows(&self, state: &AppState) -> ApiResult<()> {
        let mut transaction = Transaction::begin(state).await?;
        acquire_advisory_lock(&mut transaction, &format!("import:{}", self.workspace_id.as_uuid()))
            .await?;
        let workspace =
            get_workspace(&mut transaction, self.workspace_id, state.clock.now()).await?;
        let ImportPlan { preview, rows } =
            self.plan_with_progress(&mut transaction, &workspace).await?;
        match rows {
            ImportRows::Customers(rows) => {
                for (batch_index, batch) in rows.chunks(BATCH_SIZE).enumerate() {
                    self.report_progress(state, compute_progress_pct(batch_index, rows.len()))
                        .await?;
                    store_customer_rows(&mut transaction, workspace.id, self.user_id, batch)
                        .await?;
                }
                transaction.publish_resource_change(workspace.id, "customers");
            }
            ImportRows::Catalog(rows) => {
                for (batch_index, batch) in rows.chunks(BATCH_SIZE).enumerate() {
                    self.report_progress(state, compute_progress_pct(batch_index, rows.len()))
                        .await?;
                    store_catalog_rows(&mut transaction, &workspace, batch).await?;
                }
                transaction.publish_resource_change(workspace.id, "catalog");
            }
        }
        sqlx::query!(
            "UPDATE imports
             SET status = 'completed', content = '', progress_pct = 100, created_count = $2,
                 matched_count = $3, error_count = $4
             WHERE id = $1",
            self.import_id,
            preview.created_count as i32,
            preview.matched_count as i32,
            preview.error_count as i32,
        )
        .execute(&mut *transaction)
        .await?;
        Ok(transaction.commit().await?)
    }

    async fn plan_with_progress(
        &self,
        transaction: &mut Transaction<'_>,
        workspace: &Workspace,
    ) -> ApiResult<ImportPlan> {
        let state = transaction.state;
        let (sender, parsed_pct) = watch::channel(0);
        let mut plan_future =
            pin!(plan_import(transaction, workspace, self.import_id, self.options.clone(), sender));
        loop {
            if let Ok(result) = tokio::time::timeout(PROGRESS_INTERVAL, &mut plan_future).await {
                return result;
            }
            let progress_pct = *parsed_pct.borrow() * PARSING_SHARE_PCT / 100;
            self.report_progress(state, progress_pct).await?;
        }
    }

    /// Uses another connection, so that the app sees the progress before the commit.
    async fn report_progress(&self, state: &AppState, progress_pct: usize) -> sqlx::Result<()> {
        sqlx::query!(
            "UPDATE imports SET progress_pct = $2 WHERE id = $1",
            self.import_id,
            progress_pct as i32
        )
        .execute(&state.pool)
        .await?;
        Ok(())
    }
}

fn compute_progress_pct(batch_index: usize, row_count: usize) -> usize {
    PARSING_SHARE_PCT + (100 - PARSING_SHARE_PCT) * batch_index * BATCH_SIZE / row_count
}

pub async fn delete_old_imports(state: Data<AppState>) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM imports WHERE created_at < $1", state.clock.now() - RETENTION)
        .execute(&state.pool)
        .await?;
    Ok(())
}
