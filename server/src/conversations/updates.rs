//! Changes to a conversation other than its messages.

use uuid::Uuid;

use super::model::{Conversation, UpdateConversationRequest};
use crate::accounts::access::{Member, require_access};
use crate::accounts::model::Role;
use crate::error::{ApiError, ApiResult};
use crate::realtime::change::Change;
use crate::team::queries::can_member_view_department;
use crate::transaction::Transaction;

pub async fn apply_conversation_update(
    transaction: &mut Transaction<'_>,
    member: &Member,
    conversation: &Conversation,
    request: &UpdateConversationRequest,
) -> ApiResult<()> {
    let assignee_id = request.assignee_id.unwrap_or(conversation.assignee_id);
    if assignee_id != conversation.assignee_id {
        check_assignment(transaction, member, conversation, assignee_id).await?;
    }
    sqlx::query!(
        "UPDATE conversations SET assignee_id = $2, ai_enabled = $3 WHERE id = $1",
        conversation.id,
        assignee_id,
        request.ai_enabled.unwrap_or(conversation.ai_enabled)
    )
    .execute(&mut **transaction)
    .await?;
    transaction.publish_change(member.workspace_id, Change::ConversationUpdated(conversation.id));
    Ok(())
}

pub async fn clear_unread_count(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
) -> sqlx::Result<()> {
    if conversation.unread_count > 0 {
        sqlx::query!("UPDATE conversations SET unread_count = 0 WHERE id = $1", conversation.id)
            .execute(&mut **transaction)
            .await?;
        transaction.publish_change(
            conversation.workspace_id,
            Change::ConversationUpdated(conversation.id),
        );
    }
    Ok(())
}

/// Ends business-initiated messages on all of the customer's conversations until the customer
/// writes again. Replies inside the window, such as a confirmation, remain allowed.
pub async fn record_opt_out(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE conversations SET is_opted_out = true WHERE id = $1", conversation.id)
        .execute(&mut **transaction)
        .await?;
    transaction
        .publish_change(conversation.workspace_id, Change::ConversationUpdated(conversation.id));
    Ok(())
}

/// Call after changing a customer field that `ConversationCustomer` shows.
pub async fn publish_customer_conversations(
    transaction: &mut Transaction<'_>,
    customer_id: Uuid,
) -> sqlx::Result<()> {
    let conversations = sqlx::query!(
        "UPDATE conversations SET version = version + 1 WHERE customer_id = $1
         RETURNING id, workspace_id",
        customer_id,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for conversation in conversations {
        transaction.publish_change(
            conversation.workspace_id.into(),
            Change::ConversationUpdated(conversation.id),
        );
    }
    Ok(())
}

/// An agent may claim an unassigned conversation or pass on their own.
async fn check_assignment(
    transaction: &mut Transaction<'_>,
    member: &Member,
    conversation: &Conversation,
    assignee_id: Option<Uuid>,
) -> ApiResult<()> {
    let is_own = conversation.assignee_id == Some(member.user_id);
    let is_claim = conversation.assignee_id.is_none() && assignee_id == Some(member.user_id);
    require_access(member.role != Role::Agent || is_own || is_claim, "the manager or owner role")?;

    if let Some(assignee_id) = assignee_id
        && !can_member_view_department(transaction, assignee_id, conversation.department_id).await?
    {
        return Err(ApiError::invalid_field(
            "assigneeId",
            "assignee_without_access",
            "is not an active member who can see the conversation",
        ));
    }
    Ok(())
}
