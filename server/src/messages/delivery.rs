//! The job that hands a queued message to its platform, at most once.

use anyhow::bail;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use uuid::Uuid;

use super::model::FailureCode;
use super::send_start::{PendingSend, StartedSend, load_pending_sends, start_send};
use super::sent_batch::{AcceptedSend, try_record_in_batch};
use super::status::{MessageKey, fail_message, format_callback_data, record_accepted_send};
use crate::attachments::signed_url::build_signed_url;
use crate::channels::outbound::{OutboundRequest, SendError, send_to_platform};
use crate::channels::queries::{Destination, mark_token_rejected};
use crate::conversations::queries::lock_conversation_row;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify_recipients,
};
use crate::state::AppState;
use crate::transaction::Transaction;

/// How long a send with an unknown outcome waits for a webhook that confirms it.
const RECONCILIATION_TIMEOUT: SignedDuration = SignedDuration::from_secs(30);
const RECONCILIATION_POLL_INTERVAL: SignedDuration = SignedDuration::from_secs(1);
/// How often a held message checks whether its channel was reconnected.
const CHANNEL_POLL_INTERVAL: SignedDuration = SignedDuration::from_secs(5);

#[derive(Serialize, Deserialize)]
pub struct DeliverMessage(pub MessageKey);

impl Job for DeliverMessage {
    const KIND: &'static str = "deliver_message";

    fn build_ordering_key(&self) -> Option<String> {
        Some(format!("deliver:{}", self.0.conversation_id))
    }

    async fn run(self, context: JobContext) -> anyhow::Result<JobOutcome> {
        let (key, state) = (self.0, &context.state);
        let Some(StartedSend { send, retry_count }) = start_send(state, key).await? else {
            return defer_or_fail_message(state, key).await;
        };
        let PendingSend { conversation, message, destination, .. } = send;
        let request = OutboundRequest {
            destination: &destination,
            message: &message,
            file_url: message
                .attachments
                .first()
                .and_then(|attachment| build_signed_url(&context.state, attachment)),
            is_window_open: conversation.reply_window.is_open,
            callback_data: format_callback_data(message.id, retry_count),
        };
        let result = send_to_platform(&context.state, &request).await;
        if let Ok(external_id) = &result
            && try_record_in_batch(state, AcceptedSend { key, external_id: external_id.clone() })
                .await
        {
            return Ok(JobOutcome::Completed);
        }
        record_send_result(&context, key, &destination, result).await
    }
}

/// Handles a message whose send did not start.
async fn defer_or_fail_message(state: &AppState, key: MessageKey) -> anyhow::Result<JobOutcome> {
    let mut transaction = Transaction::begin(state).await?;
    let now = transaction.now;
    lock_conversation_row(&mut transaction, key.workspace_id, key.conversation_id).await?;
    let queued_message = sqlx::query!(
        "SELECT send_started_at FROM messages WHERE id = $1 AND status = 'queued'",
        key.message_id
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let send =
        load_pending_sends(&mut transaction, key.workspace_id, &[key.message_id], now).await?.pop();
    let (Some(message), Some(send)) = (queued_message, send) else {
        return Ok(JobOutcome::Completed);
    };
    let deadline = message.send_started_at.map(|started_at| started_at + RECONCILIATION_TIMEOUT);
    let failure_code = match (deadline, send.refusal) {
        (Some(deadline), _) if now < deadline => {
            return Ok(JobOutcome::DeferredUntil(deadline.min(now + RECONCILIATION_POLL_INTERVAL)));
        }
        (Some(_), _) => FailureCode::DeliveryUnconfirmed,
        (None, Some(failure_code)) => failure_code,
        (None, None) if send.can_start() => {
            bail!("another transaction had locked message {}", key.message_id)
        }
        (None, None) => return Ok(JobOutcome::DeferredUntil(now + CHANNEL_POLL_INTERVAL)),
    };
    fail_message(&mut transaction, key, failure_code).await?;
    if failure_code == FailureCode::AiReplyCancelled {
        notify_cancelled_reply(&mut transaction, key).await?;
    }
    transaction.commit().await?;
    Ok(JobOutcome::Completed)
}

async fn notify_cancelled_reply(
    transaction: &mut Transaction<'_>,
    key: MessageKey,
) -> sqlx::Result<()> {
    let notification = NewNotification {
        workspace_id: key.workspace_id,
        kind: NotificationKind::AiReplyCancelled,
        target: NotificationTarget::Conversation(key.conversation_id),
        recipients: Recipients::Conversation(key.conversation_id),
        actor_id: None,
        detail: "",
    };
    notify_recipients(transaction, notification).await
}

async fn record_send_result(
    context: &JobContext,
    key: MessageKey,
    destination: &Destination,
    result: Result<String, SendError>,
) -> anyhow::Result<JobOutcome> {
    let mut transaction = Transaction::begin(&context.state).await?;
    let now = transaction.now;
    let mut outcome = JobOutcome::Completed;
    match result {
        Ok(external_id) => {
            record_accepted_send(&mut transaction, key, destination.channel.id, &external_id)
                .await?
        }
        Err(SendError::OutcomeUnknown) => {
            outcome = JobOutcome::DeferredUntil(now + RECONCILIATION_POLL_INTERVAL)
        }
        Err(SendError::TokenRejected) => {
            mark_token_rejected(&mut transaction, &destination.channel).await?;
            clear_send_start(&mut transaction, key.message_id).await?;
            outcome = JobOutcome::DeferredUntil(now + CHANNEL_POLL_INTERVAL);
        }
        Err(SendError::Retryable(failure_code)) if !context.is_last_attempt => {
            clear_send_start(&mut transaction, key.message_id).await?;
            transaction.commit().await?;
            bail!("the platform refused message {} with {failure_code:?}", key.message_id);
        }
        Err(SendError::Retryable(failure_code) | SendError::Permanent(failure_code)) => {
            fail_message(&mut transaction, key, failure_code).await?
        }
    }
    transaction.commit().await?;
    Ok(outcome)
}

async fn clear_send_start(connection: &mut PgConnection, message_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("UPDATE messages SET send_started_at = NULL WHERE id = $1", message_id)
        .execute(connection)
        .await?;
    Ok(())
}
