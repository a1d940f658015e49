//! Internal notes, which only the team sees.

use uuid::Uuid;

use super::insertion::{NewMessage, insert_message};
use super::model::{Author, MessageContent, MessageOrigin, MessageStatus, SendMessageRequest};
use crate::accounts::access::Member;
use crate::conversations::model::Conversation;
use crate::error::ApiResult;
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify_recipients,
};
use crate::transaction::Transaction;

/// A mentioned member who cannot see the conversation is not notified.
pub async fn add_internal_note(
    transaction: &mut Transaction<'_>,
    member: &Member,
    conversation: &Conversation,
    request: SendMessageRequest,
    content: MessageContent,
) -> ApiResult<Uuid> {
    let note = NewMessage {
        workspace_id: member.workspace_id,
        conversation_id: conversation.id,
        channel_id: conversation.channel_id,
        author: Author::Member(member.user_id),
        origin: MessageOrigin::Note,
        content,
        external_id: None,
        client_id: Some(request.client_id),
        status: MessageStatus::Sent,
        created_at: transaction.now.max(conversation.last_message_at),
    };
    let note_id =
        insert_message(transaction, note).await?.expect("a null external_id cannot conflict");
    let notification = NewNotification {
        workspace_id: member.workspace_id,
        kind: NotificationKind::Mention,
        target: NotificationTarget::Conversation(conversation.id),
        recipients: Recipients::Users(request.mentioned_user_ids),
        actor_id: Some(member.user_id),
        detail: &request.text,
    };
    notify_recipients(transaction, notification).await?;
    Ok(note_id)
}
