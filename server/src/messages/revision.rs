//! Edits, unsends and reactions.

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::model::Message;
use super::queries::{find_message, find_message_key};
use super::status::publish_message_update;
use crate::attachments::files::delete_files;
use crate::channels::inbound::{MessageChange, Revision};
use crate::clock::Timestamp;
use crate::conversations::queries::lock_conversation_row;
use crate::conversations::updates::record_interaction;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::search::build_search_tokens;
use crate::transaction::Transaction;

/// Webhooks arrive out of order, so a revision of an unknown message is tried once more.
const RETRY_DELAY: SignedDuration = SignedDuration::from_secs(30);

#[derive(Serialize, Deserialize)]
pub struct RetryRevision {
    channel_id: Uuid,
    revision: Revision,
}

impl Job for RetryRevision {
    const KIND: &'static str = "retry_revision";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let mut transaction = Transaction::begin(&state).await?;
        revise_message(&mut transaction, self.channel_id, &self.revision).await?;
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}

pub async fn apply_revision(
    transaction: &mut Transaction<'_>,
    channel_id: Uuid,
    revision: Revision,
) -> sqlx::Result<()> {
    if revise_message(transaction, channel_id, &revision).await? {
        return Ok(());
    }
    transaction
        .enqueue_job_at(RetryRevision { channel_id, revision }, transaction.now + RETRY_DELAY)
        .await
}

/// Returns false if the channel does not have the message.
async fn revise_message(
    transaction: &mut Transaction<'_>,
    channel_id: Uuid,
    revision: &Revision,
) -> sqlx::Result<bool> {
    let Some(key) = find_message_key(transaction, channel_id, &revision.external_id).await? else {
        return Ok(false);
    };
    lock_conversation_row(transaction, key.workspace_id, key.conversation_id).await?;
    let message = find_message(transaction, key.workspace_id, key.message_id).await?;
    let Some(message) = message.filter(|message| !message.is_deleted) else { return Ok(true) };
    match &revision.change {
        MessageChange::Edit(text) => {
            edit_text(transaction, &message, text, revision.occurred_at).await?
        }
        MessageChange::Unsend => erase_content(transaction, &message).await?,
        MessageChange::CustomerReaction(emoji) => {
            sqlx::query!(
                "UPDATE messages SET customer_reaction = $2, reacted_at = $3
                 WHERE id = $1 AND (reacted_at IS NULL OR reacted_at <= $3)",
                message.id,
                emoji.as_deref(),
                revision.occurred_at,
            )
            .execute(&mut **transaction)
            .await?;
            if emoji.is_some() {
                record_interaction(transaction, key.conversation_id, revision.occurred_at).await?;
            }
        }
        MessageChange::BusinessReaction(emoji) => {
            sqlx::query!(
                "UPDATE messages SET business_reaction = $2 WHERE id = $1",
                message.id,
                emoji.as_deref()
            )
            .execute(&mut **transaction)
            .await?;
        }
    }
    publish_message_update(transaction, key.workspace_id, key.message_id).await?;
    Ok(true)
}

async fn edit_text(
    transaction: &mut Transaction<'_>,
    message: &Message,
    text: &str,
    edited_at: Timestamp,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE messages SET text = $2, search_vector = array_to_tsvector($3::text[]), edited_at = $4
         WHERE id = $1 AND (edited_at IS NULL OR edited_at <= $4)",
        message.id,
        text,
        &build_search_tokens(text, &message.attachments),
        edited_at,
    ).execute(&mut **transaction).await?;
    Ok(())
}

async fn erase_content(transaction: &mut Transaction<'_>, message: &Message) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE messages
         SET is_deleted = true, is_unsupported = false, text = '', search_vector = '',
             attachments = '[]', context = NULL, button_payload = NULL, reply_to_id = NULL,
             customer_reaction = NULL, business_reaction = NULL, edited_at = NULL
         WHERE id = $1",
        message.id,
    )
    .execute(&mut **transaction)
    .await?;
    // The apps hold a copy of the text in each message that quotes it.
    let quoting_messages = sqlx::query!(
        "UPDATE messages SET reply_to_id = NULL WHERE conversation_id = $1 AND reply_to_id = $2
         RETURNING id, workspace_id",
        message.conversation_id,
        message.id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for quoting_message in quoting_messages {
        publish_message_update(
            transaction,
            quoting_message.workspace_id.into(),
            quoting_message.id,
        )
        .await?;
    }
    let file_ids: Vec<_> = message
        .attachments
        .iter()
        .filter_map(|attachment| Some(attachment.file.as_ref()?.id))
        .collect();
    delete_files(transaction, &file_ids).await
}
