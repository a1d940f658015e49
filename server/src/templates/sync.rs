//! Keeps `message_templates` equal to the platform's list.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::model::MessageTemplate;
use super::queries::replace_templates;
use super::submissions::list_starter_submissions;
use crate::channels::graph::GraphError;
use crate::channels::inbound::TemplateUpdate;
use crate::channels::queries::{ChannelAccess, find_channel_access};
use crate::channels::template_api::{fetch_templates, submit_template};
use crate::error::ApiResult;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Copies a channel's templates, and submits the starter templates that it lacks.
#[derive(Serialize, Deserialize)]
pub struct SyncTemplates {
    pub channel_id: Uuid,
}

impl Job for SyncTemplates {
    const KIND: &'static str = "sync_templates";

    fn build_ordering_key(&self) -> Option<String> {
        Some(format!("templates:{}", self.channel_id))
    }

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let channel =
            find_channel_access(&mut *state.pool.acquire().await?, self.channel_id).await?;
        let Some(channel) = channel else { return Ok(JobOutcome::Completed) };
        let account = channel.decrypt_account(&state)?;
        let Some(owner_id) = account.get_template_owner_id() else {
            return Ok(JobOutcome::Completed);
        };

        let templates = copy_templates(&state, &channel).await?;
        let mut submissions = list_starter_submissions(channel.platform);
        submissions.retain(|submission| {
            !templates.iter().any(|template| {
                template.name == submission.name && template.language == submission.language
            })
        });
        for submission in &submissions {
            match submit_template(&state.graph, owner_id, &account.access_token, submission).await {
                // The next token check submits it again.
                Err(error @ GraphError::Rejected { .. }) if !error.is_token_rejection() => {
                    tracing::warn!(
                        submission.name,
                        submission.language,
                        "cannot submit the template: {error}"
                    )
                }
                result => result?,
            }
        }
        if !submissions.is_empty() {
            copy_templates(&state, &channel).await?;
        }
        Ok(JobOutcome::Completed)
    }
}

pub async fn copy_templates(
    state: &AppState,
    channel: &ChannelAccess,
) -> ApiResult<Vec<MessageTemplate>> {
    let account = channel.decrypt_account(state)?;
    let Some(owner_id) = account.get_template_owner_id() else { return Ok(Vec::new()) };
    let templates = fetch_templates(&state.graph, owner_id, &account.access_token).await?;
    let mut transaction = Transaction::begin(state).await?;
    replace_templates(&mut transaction, channel.workspace_id, channel.id, &templates).await?;
    transaction.publish_resource_change(channel.workspace_id, "templates");
    transaction.commit().await?;
    Ok(templates)
}

/// A template that was created in Meta's own tools is unknown here, and causes a full sync.
pub async fn apply_template_update(
    transaction: &mut Transaction<'_>,
    channel: &ChannelAccess,
    update: &TemplateUpdate,
) -> sqlx::Result<()> {
    let result = sqlx::query!(
        "UPDATE message_templates SET status = coalesce($4, status), category = coalesce($5, category)
         WHERE channel_id = $1 AND name = $2 AND language = $3",
        channel.id,
        update.name,
        update.language,
        update.status as _,
        update.category,
    ).execute(&mut **transaction).await?;
    if result.rows_affected() == 0 {
        return transaction.enqueue_job(SyncTemplates { channel_id: channel.id }).await;
    }
    transaction.publish_resource_change(channel.workspace_id, "templates");
    Ok(())
}
