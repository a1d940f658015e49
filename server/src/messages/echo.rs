//! Tells the echo of Deskbell's own send from a reply that a person typed in one of Meta's apps.

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};

use super::ingestion::{get_owner_author, insert_platform_messages};
use super::model::MessageOrigin;
use super::queries::find_message_key;
use super::status::{MessageKey, lock_external_id, record_accepted_send};
use crate::assistant::pause::record_human_reply;
use crate::channels::inbound::InboundMessage;
use crate::channels::model::{Channel, Platform};
use crate::channels::queries::find_receiving_channel;
use crate::conversations::contact_lookup::lock_contact_conversation;
use crate::conversations::response_time::record_responses;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::transaction::Transaction;

const CLASSIFICATION_DELAY: SignedDuration = SignedDuration::from_secs(1);
/// How long after a send with an unknown outcome an echo with the same content confirms it.
const CONTENT_MATCH_PERIOD: SignedDuration = SignedDuration::from_mins(2);

/// Classifies an echo that arrived while a send of its conversation was in flight.
#[derive(Serialize, Deserialize)]
pub struct ClassifyEcho {
    platform: Platform,
    account_id: String,
    echo: InboundMessage,
}

impl Job for ClassifyEcho {
    const KIND: &'static str = "classify_echo";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let mut transaction = Transaction::begin(&state).await?;
        if let Some(channel) =
            find_receiving_channel(&mut transaction, self.platform, &self.account_id).await?
        {
            apply_echo(&mut transaction, &channel, self.echo).await?;
        }
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}

pub async fn apply_echo(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    echo: InboundMessage,
) -> sqlx::Result<()> {
    lock_external_id(transaction, &echo.external_id).await?;
    if find_message_key(transaction, channel.id, &echo.external_id).await?.is_some() {
        return Ok(());
    }
    let conversation_key = lock_contact_conversation(transaction, channel, &echo.contact).await?;
    let conversation_id = conversation_key.conversation_id;
    // WhatsApp echoes only what was typed in its Business app.
    if channel.platform != Platform::WhatsApp {
        let unconfirmed_sends = sqlx::query!(
            r#"SELECT id, status = 'queued' AS "is_in_flight!",
                      text = $2 AND (attachments = '[]') = $3 AS "has_same_content!"
               FROM messages
               WHERE conversation_id = $1 AND external_id IS NULL AND send_started_at > $4
                 AND (status = 'queued' OR failure_code = 'delivery_unconfirmed')
               ORDER BY sequence"#,
            conversation_id,
            echo.content.text,
            echo.content.attachments.is_empty(),
            echo.sent_at.min(transaction.now) - CONTENT_MATCH_PERIOD,
        )
        .fetch_all(&mut **transaction)
        .await?;
        if let Some(send) = unconfirmed_sends.iter().find(|send| send.has_same_content) {
            let key = MessageKey {
                workspace_id: channel.workspace_id,
                conversation_id,
                message_id: send.id,
            };
            return record_accepted_send(transaction, key, channel.id, &echo.external_id).await;
        }
        if unconfirmed_sends.iter().any(|send| send.is_in_flight) {
            let job = ClassifyEcho {
                platform: channel.platform,
                account_id: channel.external_id.clone(),
                echo,
            };
            return transaction.enqueue_job_at(job, transaction.now + CLASSIFICATION_DELAY).await;
        }
    }
    let author = get_owner_author(transaction, channel).await?;
    let keys = insert_platform_messages(
        transaction,
        &[(conversation_key, &echo)],
        author,
        MessageOrigin::PlatformApp,
    )
    .await?;
    if let Some(key) = keys[0] {
        record_human_reply(transaction, conversation_id).await?;
        record_responses(transaction, &[key.message_id]).await?;
    }
    Ok(())
}
