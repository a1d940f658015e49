//! Sending and retrying on behalf of a member, for both HTTP and the WebSocket.

use uuid::Uuid;

use super::delivery::DeliverMessage;
use super::model::{Author, Message, MessageContent, MessageStatus, SendMessageRequest};
use super::outbound::{Sender, check_send, queue_outbound_message};
use super::queries::{find_id_by_client_id, find_message};
use super::status::publish_message_update;
use crate::accounts::access::Member;
use crate::conversations::visibility::lock_visible_conversation;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::Transaction;

pub async fn send_member_message(
    state: &AppState,
    member: &Member,
    conversation_id: Uuid,
    request: SendMessageRequest,
) -> ApiResult<Message> {
    let mut transaction = Transaction::begin(state).await?;
    let conversation = lock_visible_conversation(&mut transaction, member, conversation_id).await?;
    let message_id =
        match find_id_by_client_id(&mut transaction, conversation_id, &request.client_id).await? {
            Some(existing_id) => existing_id,
            None => {
                let sender =
                    Sender::Member { user_id: member.user_id, client_id: Some(request.client_id) };
                let content = MessageContent { text: request.text, ..MessageContent::default() };
                queue_outbound_message(&mut transaction, &conversation, sender, content).await?
            }
        };
    let message = get_message(&mut transaction, member, message_id).await?;
    transaction.commit().await?;
    Ok(message)
}

/// Requeues a person's failed message. A message that is not failed is returned unchanged.
pub async fn retry_failed_message(
    state: &AppState,
    member: &Member,
    message_id: Uuid,
) -> ApiResult<Message> {
    let mut transaction = Transaction::begin(state).await?;
    let message = get_message(&mut transaction, member, message_id).await?;
    let conversation =
        lock_visible_conversation(&mut transaction, member, message.conversation_id).await?;
    if !matches!(message.author, Author::Member(_)) {
        return Err(ApiError::conflict(
            "message_not_retryable",
            "only a member's message can be retried",
        ));
    }
    if get_message(&mut transaction, member, message_id).await?.status == MessageStatus::Failed {
        check_send(&conversation, message.origin, message.template.is_some())?;
        sqlx::query!(
            "UPDATE messages
             SET status = 'queued', failure_code = NULL, send_started_at = NULL,
                 external_id = NULL, retry_count = retry_count + 1
             WHERE id = $1",
            message_id,
        )
        .execute(&mut *transaction)
        .await?;
        publish_message_update(&mut transaction, member.workspace_id, message_id).await?;
        transaction.enqueue_job(DeliverMessage::new(&conversation, message_id)).await?;
    }
    let message = get_message(&mut transaction, member, message_id).await?;
    transaction.commit().await?;
    Ok(message)
}

async fn get_message(
    transaction: &mut Transaction<'_>,
    member: &Member,
    message_id: Uuid,
) -> ApiResult<Message> {
    find_message(transaction, member.workspace_id, message_id)
        .await?
        .ok_or_else(|| ApiError::not_found("message"))
}
