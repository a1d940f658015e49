//! The one path by which a member, the assistant or a job sends a message to a customer.

use actix_web::http::StatusCode;
use uuid::Uuid;

use super::delivery::DeliverMessage;
use super::model::{Author, FailureCode, MessageContent, MessageOrigin, MessageStatus};
use super::queries::{NewMessage, insert_message};
use crate::assistant::pause::record_human_reply;
use crate::billing::plan::PlanStatus;
use crate::channels::model::ChannelStatus;
use crate::conversations::model::Conversation;
use crate::error::{ApiError, ApiResult};
use crate::transaction::Transaction;

pub enum Sender {
    /// A human reply, which switches the conversation's AI off.
    Member {
        user_id: Uuid,
        client_id: Option<String>,
    },
    Assistant,
    /// An automatic notice, such as an appointment reminder.
    Reminder,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum SendRefusal {
    PlanExpired,
    ChannelDisconnected,
    WindowClosed,
}

/// The send check. It runs when a message is queued, and again just before the platform call.
pub fn check_send_allowed(conversation: &Conversation) -> Result<(), SendRefusal> {
    if conversation.plan_status == PlanStatus::Expired {
        Err(SendRefusal::PlanExpired)
    } else if conversation.channel_status == ChannelStatus::Disconnected {
        Err(SendRefusal::ChannelDisconnected)
    } else if !conversation.reply_window.is_open {
        Err(SendRefusal::WindowClosed)
    } else {
        Ok(())
    }
}

/// Stores a message as `queued`, enqueues its delivery and returns its id. `conversation` comes
/// from `lock_conversation` in the same transaction.
pub async fn queue_outbound_message(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
    sender: Sender,
    content: MessageContent,
) -> ApiResult<Uuid> {
    check_send_allowed(conversation)?;
    let (author, origin, client_id) = match sender {
        Sender::Member { user_id, client_id } => {
            (Author::Member(user_id), MessageOrigin::App, client_id)
        }
        Sender::Assistant => (Author::Ai, MessageOrigin::Assistant, None),
        Sender::Reminder => (Author::Ai, MessageOrigin::Reminder, None),
    };
    let new_message = NewMessage {
        workspace_id: conversation.workspace_id,
        conversation_id: conversation.id,
        channel_id: conversation.channel_id,
        author,
        origin,
        content,
        external_id: None,
        client_id,
        status: MessageStatus::Queued,
        // A reply never sorts before the message that it answers.
        created_at: transaction.now.max(conversation.last_message_at),
    };
    let message_id = insert_message(transaction, new_message)
        .await?
        .expect("a null external_id cannot conflict");
    if origin == MessageOrigin::App {
        record_human_reply(transaction, conversation.id).await?;
    }
    transaction.enqueue_job(DeliverMessage::new(conversation, message_id)).await?;
    Ok(message_id)
}

impl From<SendRefusal> for ApiError {
    fn from(refusal: SendRefusal) -> Self {
        match refusal {
            SendRefusal::PlanExpired => Self::new(
                StatusCode::PAYMENT_REQUIRED,
                "plan_expired",
                "sending requires an active plan",
            ),
            SendRefusal::ChannelDisconnected => {
                Self::conflict("channel_disconnected", "the conversation's channel is disconnected")
            }
            SendRefusal::WindowClosed => {
                Self::conflict("window_closed", "the conversation's reply window is closed")
            }
        }
    }
}

impl From<SendRefusal> for FailureCode {
    fn from(refusal: SendRefusal) -> Self {
        match refusal {
            SendRefusal::PlanExpired => Self::PlanExpired,
            SendRefusal::ChannelDisconnected => Self::ChannelDisconnected,
            SendRefusal::WindowClosed => Self::WindowClosed,
        }
    }
}
