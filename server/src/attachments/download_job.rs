//! The job that copies an inbound message's media from the platform, where it expires.

use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use uuid::Uuid;

use super::files::{FileKey, NewFile, StoreFileError, claim_file, delete_files, store_file};
use super::model::Attachment;
use crate::channels::media::{MediaError, MediaSource, RECONNECTION_POLL_INTERVAL, open_media};
use crate::channels::queries::{ChannelAccess, find_destination, mark_token_rejected};
use crate::conversations::queries::lock_conversation_row;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::messages::status::{MessageKey, publish_message_update};
use crate::state::AppState;
use crate::transaction::Transaction;

const MAX_DOWNLOAD_MEGABYTES: u64 = 100;

#[derive(Serialize, Deserialize)]
pub struct DownloadMedia {
    pub key: MessageKey,
    pub attachment_index: i32,
    pub attachment: Attachment,
    pub source: MediaSource,
}

impl Job for DownloadMedia {
    const KIND: &'static str = "download_media";

    async fn run(
        self,
        JobContext { state, is_last_attempt }: JobContext,
    ) -> anyhow::Result<JobOutcome> {
        let destination =
            find_destination(&mut *state.pool.acquire().await?, self.key.conversation_id).await?;
        let Some(destination) = destination else { return Ok(JobOutcome::Completed) };
        let result = self.download_file(&state, &destination.channel).await;

        let mut transaction = Transaction::begin(&state).await?;
        let mut outcome = JobOutcome::Completed;
        match result {
            Ok(attachment) => self.save_attachment(&mut transaction, attachment).await?,
            Err(MediaError::TokenRejected)
                if destination.channel.encrypted_access_token.is_some() =>
            {
                mark_token_rejected(&mut transaction, &destination.channel).await?;
                outcome = JobOutcome::DeferredUntil(transaction.now + RECONNECTION_POLL_INTERVAL);
            }
            Err(error @ MediaError::Transient) if !is_last_attempt => return Err(error.into()),
            Err(_) => {
                let unavailable = Attachment { is_downloading: false, ..self.attachment.clone() };
                self.save_attachment(&mut transaction, unavailable).await?
            }
        }
        transaction.commit().await?;
        Ok(outcome)
    }
}

impl DownloadMedia {
    async fn download_file(
        &self,
        state: &AppState,
        channel: &ChannelAccess,
    ) -> Result<Attachment, MediaError> {
        let account = channel.decrypt_account(state)?;
        let download = open_media(&state.graph, &account.access_token, &self.source).await?;
        let new_file = NewFile {
            key: FileKey {
                workspace_id: self.key.workspace_id,
                conversation_id: self.key.conversation_id,
                id: Uuid::now_v7(),
            },
            kind: self.attachment.kind,
            name: self.attachment.title.clone(),
            mime_type: download
                .mime_type
                .split(';')
                .next()
                .unwrap_or_default()
                .trim()
                .to_lowercase(),
            duration_ms: None,
            max_megabytes: MAX_DOWNLOAD_MEGABYTES,
        };
        store_file(state, new_file, download.response.bytes_stream()).await.map_err(|error| {
            tracing::warn!(%self.key.message_id, "cannot store the media: {error:#}");
            if matches!(error, StoreFileError::TooLarge) {
                MediaError::Unavailable
            } else {
                MediaError::Transient
            }
        })
    }

    /// Discards the file if the message was unsent meanwhile, or an earlier attempt completed.
    async fn save_attachment(
        &self,
        transaction: &mut Transaction<'_>,
        attachment: Attachment,
    ) -> sqlx::Result<()> {
        let MessageKey { workspace_id, conversation_id, message_id } = self.key;
        lock_conversation_row(transaction, workspace_id, conversation_id).await?;
        let result = sqlx::query!(
            "UPDATE messages SET attachments = jsonb_set(attachments, ARRAY[$2::integer::text], $3)
             WHERE id = $1 AND attachments -> $2::integer -> 'isDownloading' = 'true'",
            message_id,
            self.attachment_index,
            Json(&attachment) as _,
        )
        .execute(&mut **transaction)
        .await?;
        match attachment.file {
            Some(file) if result.rows_affected() == 0 => {
                delete_files(transaction, &[file.id]).await?
            }
            Some(file) => drop(claim_file(transaction, conversation_id, file.id).await?),
            None => {}
        }
        publish_message_update(transaction, workspace_id, message_id).await
    }
}
