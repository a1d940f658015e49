use super::model::{Author, MessageContent, MessageOrigin, MessageStatus};
use super::queries::{NewMessage, insert_message};
use crate::assistant::reply_job::ReplyToCustomer;
use crate::channels::inbound::InboundMessage;
use crate::channels::model::Channel;
use crate::conversations::queries::lock_or_create_conversation;
use crate::customers::identity::resolve_identity;
use crate::transaction::Transaction;

/// Stores a customer's message and enqueues the assistant. A redelivered message changes nothing.
pub async fn store_inbound_message(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    message: InboundMessage,
) -> sqlx::Result<()> {
    let workspace_id = channel.workspace_id;
    let identity = resolve_identity(transaction, channel, &message.sender).await?;
    let conversation_id = lock_or_create_conversation(transaction, channel, &identity).await?;
    let created_at = message.sent_at.min(transaction.now);

    let new_message = NewMessage {
        workspace_id,
        conversation_id,
        channel_id: channel.id,
        author: Author::Customer,
        origin: MessageOrigin::Platform,
        content: MessageContent {
            text: message.text,
            button_payload: message.button_payload,
            is_unsupported: message.is_unsupported,
            ..MessageContent::default()
        },
        external_id: Some(message.external_id),
        client_id: None,
        status: MessageStatus::Delivered,
        created_at,
    };
    if insert_message(transaction, new_message).await?.is_none() {
        return Ok(());
    }

    transaction.enqueue_job(ReplyToCustomer { workspace_id, conversation_id }).await
}
