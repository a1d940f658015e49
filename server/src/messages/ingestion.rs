//! Stores the messages that a platform delivers.

use sqlx::types::Json;
use uuid::Uuid;

use super::insertion::{NewMessage, insert_messages};
use super::model::{Author, Direction, MessageContent, MessageOrigin, MessageStatus};
use super::queries::find_message_key;
use super::status::{MessageKey, publish_message_update};
use crate::assistant::reply_job::enqueue_replies;
use crate::attachments::download_job::DownloadMedia;
use crate::channels::inbound::{InboundContent, InboundMessage};
use crate::channels::model::Channel;
use crate::conversations::contact_lookup::{ConversationKey, lock_contact_conversation};
use crate::notifications::new_messages::notify_new_messages;
use crate::search::build_search_tokens;
use crate::transaction::Transaction;

/// Stores customers' messages, notifies the teams and enqueues the assistant. A redelivered message
/// changes nothing. Each message has its own conversation, whose lock the caller holds.
pub async fn store_inbound_messages(
    transaction: &mut Transaction<'_>,
    messages: &[(ConversationKey, &InboundMessage)],
) -> sqlx::Result<()> {
    let inserted_keys =
        insert_platform_messages(transaction, messages, Author::Customer, MessageOrigin::Platform)
            .await?;
    let mut new_keys = Vec::new();
    for (&(key, message), inserted_key) in messages.iter().zip(inserted_keys) {
        new_keys.extend(match inserted_key {
            Some(_) => inserted_key,
            None => replace_placeholder(transaction, key.channel_id, message).await?,
        });
    }
    notify_new_messages(transaction, &new_keys).await?;
    enqueue_replies(transaction, &new_keys).await
}

/// Stores an imported message, which is read already and opens no window.
pub async fn store_history_message(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    message: InboundMessage,
    direction: Direction,
) -> sqlx::Result<()> {
    let key = lock_contact_conversation(transaction, channel, &message.contact).await?;
    let author = match direction {
        Direction::In => Author::Customer,
        Direction::Out => get_owner_author(transaction, channel).await?,
    };
    let inserted_keys =
        insert_platform_messages(transaction, &[(key, &message)], author, MessageOrigin::History)
            .await?;
    if inserted_keys[0].is_none() {
        replace_placeholder(transaction, channel.id, &message).await?;
    }
    Ok(())
}

/// The platforms do not say who typed a message in their apps, so it is attributed to the owner.
pub(super) async fn get_owner_author(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
) -> sqlx::Result<Author> {
    sqlx::query_scalar!(
        "SELECT id FROM users WHERE workspace_id = $1 AND role = 'owner'",
        channel.workspace_id.as_uuid()
    )
    .fetch_one(&mut **transaction)
    .await
    .map(Author::Member)
}

/// Returns each message's key, or `None` if its channel already has the message.
pub(super) async fn insert_platform_messages(
    transaction: &mut Transaction<'_>,
    messages: &[(ConversationKey, &InboundMessage)],
    author: Author,
    origin: MessageOrigin,
) -> sqlx::Result<Vec<Option<MessageKey>>> {
    let mut new_messages = Vec::new();
    for &(key, message) in messages {
        new_messages.push(NewMessage {
            workspace_id: key.workspace_id,
            conversation_id: key.conversation_id,
            channel_id: key.channel_id,
            author,
            origin,
            content: resolve_content(transaction, key, &message.content).await?,
            external_id: Some(message.external_id.clone()),
            client_id: None,
            status: if origin == MessageOrigin::PlatformApp {
                MessageStatus::Sent
            } else {
                MessageStatus::Delivered
            },
            // A timestamp in the future is clamped to the present.
            created_at: message.sent_at.min(transaction.now),
        });
    }
    let keys = insert_messages(transaction, new_messages).await?;
    for ((_, message), key) in messages.iter().zip(&keys) {
        if let Some(key) = *key {
            enqueue_downloads(transaction, key, &message.content).await?;
        }
    }
    Ok(keys)
}

async fn resolve_content(
    transaction: &mut Transaction<'_>,
    conversation: ConversationKey,
    content: &InboundContent,
) -> sqlx::Result<MessageContent> {
    let quoted_key = match &content.quoted_external_id {
        Some(external_id) => {
            find_message_key(transaction, conversation.channel_id, external_id).await?
        }
        None => None,
    };
    Ok(MessageContent {
        text: content.text.clone(),
        attachments: content.list_attachments(),
        button_payload: content.button_payload.clone(),
        context: content.context.clone(),
        reply_to_id: quoted_key
            .filter(|key| key.conversation_id == conversation.conversation_id)
            .map(|key| key.message_id),
        is_unsupported: content.is_unsupported(),
        ..MessageContent::default()
    })
}

/// WhatsApp can deliver the content of a placeholder later, under the same id. The new `sequence`
/// makes the assistant read the message again.
async fn replace_placeholder(
    transaction: &mut Transaction<'_>,
    channel_id: Uuid,
    InboundMessage { external_id, content, .. }: &InboundMessage,
) -> sqlx::Result<Option<MessageKey>> {
    if content.is_unsupported() {
        return Ok(None);
    }
    let attachments = content.list_attachments();
    let key = sqlx::query_as!(
        MessageKey,
        "WITH replaced AS (
             UPDATE messages
             SET is_unsupported = false, text = $3, attachments = $4, button_payload = $5,
                 search_vector = array_to_tsvector($6::text[]), sequence = DEFAULT
             WHERE channel_id = $1 AND external_id = $2 AND is_unsupported
             RETURNING workspace_id, conversation_id, id AS message_id, origin, sequence
         ), conversation AS (
             UPDATE conversations SET last_inbound_sequence = sequence
             FROM replaced WHERE id = conversation_id AND origin = 'platform'
         )
         SELECT workspace_id, conversation_id, message_id FROM replaced",
        channel_id,
        external_id,
        content.text,
        Json(&attachments) as _,
        content.button_payload,
        &build_search_tokens(&content.text, &attachments),
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let Some(key) = key else { return Ok(None) };
    enqueue_downloads(transaction, key, content).await?;
    publish_message_update(transaction, key.workspace_id, key.message_id).await?;
    Ok(Some(key))
}

async fn enqueue_downloads(
    transaction: &mut Transaction<'_>,
    key: MessageKey,
    content: &InboundContent,
) -> sqlx::Result<()> {
    for (inbound, attachment_index) in content.attachments.iter().zip(0..) {
        if let Some(source) = inbound.source.clone() {
            transaction
                .enqueue_job(DownloadMedia {
                    key,
                    attachment_index,
                    attachment: inbound.attachment.clone(),
                    source,
                })
                .await?;
        }
    }
    Ok(())
}
