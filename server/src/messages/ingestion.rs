//! Stores the messages that a platform delivers.

use uuid::Uuid;

use super::model::{Author, Direction, MessageContent, MessageOrigin, MessageStatus};
use super::queries::{NewMessage, find_message_key, insert_message};
use super::status::{MessageKey, publish_message_update};
use crate::assistant::reply_job::ReplyToCustomer;
use crate::attachments::download_job::DownloadMedia;
use crate::channels::inbound::{Contact, InboundContent, InboundMessage};
use crate::channels::model::{Channel, Platform};
use crate::channels::profile::FetchProfile;
use crate::conversations::queries::lock_or_create_conversation;
use crate::customers::identity::resolve_identity;
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify,
};
use crate::search::build_search_tokens;
use crate::transaction::Transaction;
use sqlx::types::Json;

/// Stores a customer's message, notifies the team and enqueues the assistant. A redelivered
/// message changes nothing.
pub async fn store_inbound_message(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    message: InboundMessage,
) -> sqlx::Result<()> {
    let workspace_id = channel.workspace_id;
    let conversation_id = lock_contact_conversation(transaction, channel, &message.contact).await?;
    let inserted_id = insert_platform_message(
        transaction,
        channel,
        conversation_id,
        &message,
        Author::Customer,
        MessageOrigin::Platform,
    )
    .await?;
    if inserted_id.is_none() && !replace_placeholder(transaction, channel, &message).await? {
        return Ok(());
    }
    let notification = NewNotification {
        workspace_id,
        kind: NotificationKind::NewMessage,
        target: NotificationTarget::Conversation(conversation_id),
        recipients: Recipients::Conversation(conversation_id),
        actor_id: None,
        detail: &message.content.text,
    };
    notify(transaction, notification).await?;
    transaction.enqueue_job(ReplyToCustomer { workspace_id, conversation_id }).await
}

/// Stores an imported message, which is read already and opens no window.
pub async fn store_history_message(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    message: InboundMessage,
    direction: Direction,
) -> sqlx::Result<()> {
    let conversation_id = lock_contact_conversation(transaction, channel, &message.contact).await?;
    let author = match direction {
        Direction::In => Author::Customer,
        Direction::Out => get_owner_author(transaction, channel).await?,
    };
    let inserted_id = insert_platform_message(
        transaction,
        channel,
        conversation_id,
        &message,
        author,
        MessageOrigin::History,
    )
    .await?;
    if inserted_id.is_none() {
        replace_placeholder(transaction, channel, &message).await?;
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

/// One query serves a returning contact whose ids are unchanged.
pub(super) async fn lock_contact_conversation(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    contact: &Contact,
) -> sqlx::Result<Uuid> {
    let existing_id = sqlx::query_scalar!(
        "SELECT id FROM conversations
         WHERE channel_id = $1 AND (first_inbound_at IS NOT NULL OR NOT $8) AND identity_id = (
             SELECT id FROM customer_identities
             WHERE workspace_id = $2 AND platform = $3 AND scope = $4 AND external_id = $5
               AND ($6::text IS NULL OR whatsapp_id = $6) AND ($7::text IS NULL OR handle = $7))
         FOR NO KEY UPDATE",
        channel.id,
        channel.workspace_id.as_uuid(),
        channel.platform,
        channel.external_id,
        contact.external_id,
        contact.whatsapp_id,
        contact.handle,
        contact.name.is_some(),
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if let Some(conversation_id) = existing_id {
        return Ok(conversation_id);
    }
    let identity = resolve_identity(transaction, channel, contact).await?;
    let conversation_id = lock_or_create_conversation(transaction, channel, &identity).await?;
    if channel.platform != Platform::WhatsApp {
        transaction.enqueue_job(FetchProfile { conversation_id }).await?;
    }
    Ok(conversation_id)
}

/// Returns `None` if the channel already has the message.
pub(super) async fn insert_platform_message(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    conversation_id: Uuid,
    message: &InboundMessage,
    author: Author,
    origin: MessageOrigin,
) -> sqlx::Result<Option<Uuid>> {
    let (workspace_id, content) = (channel.workspace_id, &message.content);
    let quoted_key = match &content.quoted_external_id {
        Some(external_id) => find_message_key(transaction, channel.id, external_id).await?,
        None => None,
    };
    let new_message = NewMessage {
        workspace_id,
        conversation_id,
        channel_id: channel.id,
        author,
        origin,
        content: MessageContent {
            text: content.text.clone(),
            attachments: content.list_attachments(),
            button_payload: content.button_payload.clone(),
            context: content.context.clone(),
            reply_to_id: quoted_key
                .filter(|key| key.conversation_id == conversation_id)
                .map(|key| key.message_id),
            is_unsupported: content.is_unsupported(),
            ..MessageContent::default()
        },
        external_id: Some(message.external_id.clone()),
        client_id: None,
        status: if origin == MessageOrigin::PlatformApp {
            MessageStatus::Sent
        } else {
            MessageStatus::Delivered
        },
        // A timestamp in the future is clamped to the present.
        created_at: message.sent_at.min(transaction.now),
    };
    let message_id = insert_message(transaction, new_message).await?;
    if let Some(message_id) = message_id {
        enqueue_downloads(
            transaction,
            MessageKey { workspace_id, conversation_id, message_id },
            content,
        )
        .await?;
    }
    Ok(message_id)
}

/// WhatsApp can deliver the content of a placeholder later, under the same id. The new `sequence`
/// makes the assistant read the message again.
async fn replace_placeholder(
    transaction: &mut Transaction<'_>,
    channel: &Channel,
    InboundMessage { external_id, content, .. }: &InboundMessage,
) -> sqlx::Result<bool> {
    if content.is_unsupported() {
        return Ok(false);
    }
    let attachments = content.list_attachments();
    let key = sqlx::query_as!(
        MessageKey,
        "UPDATE messages
         SET is_unsupported = false, text = $3, attachments = $4, button_payload = $5,
             search_vector = array_to_tsvector($6::text[]), sequence = DEFAULT
         WHERE channel_id = $1 AND external_id = $2 AND is_unsupported
         RETURNING workspace_id, conversation_id, id AS message_id",
        channel.id,
        external_id,
        content.text,
        Json(&attachments) as _,
        content.button_payload,
        &build_search_tokens(&content.text, &attachments),
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let Some(key) = key else { return Ok(false) };
    enqueue_downloads(transaction, key, content).await?;
    publish_message_update(transaction, key.workspace_id, key.message_id).await?;
    Ok(true)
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
