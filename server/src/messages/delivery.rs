//! The job that hands a queued message to its platform, at most once.

use anyhow::{Context, bail};
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::model::{Author, FailureCode, Message, MessageOrigin, MessageStatus};
use super::outbound::check_send;
use super::queries::find_message;
use super::status::{MessageKey, fail_message, format_callback_data, record_accepted_send};
use crate::assistant::pause::is_taken_over_since;
use crate::attachments::signed_url::build_signed_url;
use crate::channels::model::ChannelStatus;
use crate::channels::outbound::{OutboundRequest, SendError, send_to_platform};
use crate::channels::queries::{Destination, find_destination, mark_token_rejected};
use crate::clock::Timestamp;
use crate::conversations::model::Conversation;
use crate::conversations::queries::lock_conversation;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify,
};
use crate::team::queries::can_member_view_department;
use crate::transaction::Transaction;

/// How long a send with an unknown outcome waits for a webhook that confirms it.
const RECONCILIATION_TIMEOUT: SignedDuration = SignedDuration::from_secs(30);
const RECONCILIATION_POLL_INTERVAL: SignedDuration = SignedDuration::from_secs(1);
const AI_REPLY_TIMEOUT: SignedDuration = SignedDuration::from_mins(2);
/// How often a held message checks whether its channel was reconnected.
const CHANNEL_POLL_INTERVAL: SignedDuration = SignedDuration::from_secs(5);

#[derive(Serialize, Deserialize)]
pub struct DeliverMessage(MessageKey);

impl DeliverMessage {
    pub fn new(conversation: &Conversation, message_id: Uuid) -> Self {
        Self(MessageKey {
            workspace_id: conversation.workspace_id,
            conversation_id: conversation.id,
            message_id,
        })
    }
}

impl Job for DeliverMessage {
    const KIND: &'static str = "deliver_message";

    fn ordering_key(&self) -> Option<String> {
        Some(format!("deliver:{}", self.0.conversation_id))
    }

    async fn run(self, context: JobContext) -> anyhow::Result<JobOutcome> {
        let key = self.0;
        let mut transaction = Transaction::begin(&context.state).await?;
        let now = transaction.now;
        let conversation =
            lock_conversation(&mut transaction, key.workspace_id, key.conversation_id).await?;
        let message = find_message(&mut transaction, key.workspace_id, key.message_id).await?;
        let queued_message = message.filter(|message| message.status == MessageStatus::Queued);
        let (Some(conversation), Some(message)) = (conversation, queued_message) else {
            return Ok(JobOutcome::Completed);
        };

        let attempt = sqlx::query!(
            "SELECT send_started_at, retry_count FROM messages WHERE id = $1",
            message.id
        )
        .fetch_one(&mut *transaction)
        .await?;
        let failure_code =
            match attempt.send_started_at.map(|started_at| started_at + RECONCILIATION_TIMEOUT) {
                Some(deadline) if now < deadline => {
                    return Ok(JobOutcome::DeferredUntil(
                        deadline.min(now + RECONCILIATION_POLL_INTERVAL),
                    ));
                }
                Some(_) => Some(FailureCode::DeliveryUnconfirmed),
                None => find_refusal(&mut transaction, &conversation, &message).await?,
            };
        if let Some(failure_code) = failure_code {
            fail_message(&mut transaction, key, failure_code).await?;
            if failure_code == FailureCode::AiReplyCancelled {
                notify_cancelled_reply(&mut transaction, key).await?;
            }
            transaction.commit().await?;
            return Ok(JobOutcome::Completed);
        }
        if conversation.channel_status == ChannelStatus::Error {
            return Ok(JobOutcome::DeferredUntil(now + CHANNEL_POLL_INTERVAL));
        }

        let destination = find_destination(&mut transaction, conversation.id)
            .await?
            .context("a locked conversation has no destination")?;
        set_send_start(&mut transaction, message.id, Some(now)).await?;
        transaction.commit().await?;

        let callback_data = format_callback_data(message.id, attempt.retry_count);
        let request = OutboundRequest {
            destination: &destination,
            message: &message,
            file_url: message
                .attachments
                .first()
                .and_then(|attachment| build_signed_url(&context.state, attachment)),
            is_window_open: conversation.reply_window.is_open,
            callback_data,
        };
        let result = send_to_platform(&context.state, &request).await;
        record_send_result(&context, key, &destination, result).await
    }
}

async fn find_refusal(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
    message: &Message,
) -> sqlx::Result<Option<FailureCode>> {
    if let Err(refusal) = check_send(conversation, message.origin, message.template.is_some()) {
        return Ok(Some(refusal.into()));
    }
    if let Author::Member(user_id) = message.author
        && !can_member_view_department(transaction, user_id, conversation.department_id).await?
    {
        return Ok(Some(FailureCode::Forbidden));
    }
    if message.origin != MessageOrigin::Assistant {
        return Ok(None);
    }
    let is_obsolete = transaction.now > message.created_at + AI_REPLY_TIMEOUT
        || is_taken_over_since(transaction, message).await?;
    Ok(is_obsolete.then_some(FailureCode::AiReplyCancelled))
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
    notify(transaction, notification).await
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
            set_send_start(&mut transaction, key.message_id, None).await?;
            outcome = JobOutcome::DeferredUntil(now + CHANNEL_POLL_INTERVAL);
        }
        Err(SendError::Retryable(failure_code)) if !context.is_last_attempt => {
            set_send_start(&mut transaction, key.message_id, None).await?;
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

async fn set_send_start(
    transaction: &mut Transaction<'_>,
    message_id: Uuid,
    started_at: Option<Timestamp>,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE messages SET send_started_at = $2 WHERE id = $1", message_id, started_at)
        .execute(&mut **transaction)
        .await?;
    Ok(())
}
