use uuid::Uuid;

use super::model::{Author, MessageContent, MessageOrigin, MessageStatus};
use super::queries::{NewMessage, insert_message};
use crate::assistant::reply_job::ReplyToCustomer;
use crate::channels::inbound::InboundMessage;
use crate::channels::model::Channel;
use crate::clock::Timestamp;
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
    let created_at = compute_sort_time(transaction, conversation_id, message.sent_at).await?;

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

    sqlx::query!(
        "UPDATE conversations
         SET status = 'open', unread_count = unread_count + 1,
             first_inbound_at = least(first_inbound_at, $2),
             last_inbound_at = greatest(last_inbound_at, $2)
         WHERE id = $1",
        conversation_id,
        created_at,
    )
    .execute(&mut **transaction)
    .await?;
    transaction.enqueue_job(ReplyToCustomer { workspace_id, conversation_id }).await
}

/// WhatsApp's timestamps have whole seconds and ours have milliseconds. Within one second,
/// messages therefore sort by arrival. A timestamp in the future is clamped to the present.
async fn compute_sort_time(
    transaction: &mut Transaction<'_>,
    conversation_id: Uuid,
    sent_at: Timestamp,
) -> sqlx::Result<Timestamp> {
    let sent_at = sent_at.min(transaction.now);
    let latest_in_same_second = sqlx::query_scalar!(
        "SELECT max(created_at) FROM messages
         WHERE conversation_id = $1 AND $2 = date_trunc('second', $2::timestamptz)
           AND created_at >= $2 AND created_at < $2 + interval '1 second'",
        conversation_id,
        sent_at,
    )
    .fetch_one(&mut **transaction)
    .await?;
    Ok(latest_in_same_second.unwrap_or(sent_at))
}
