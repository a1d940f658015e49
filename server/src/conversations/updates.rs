//! Changes to a conversation other than its messages.

use uuid::Uuid;

use super::model::{Conversation, ConversationStatus, UpdateConversationRequest};
use crate::accounts::access::{Member, require_access};
use crate::accounts::model::Role;
use crate::billing::plan::PlanStatus;
use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};
use crate::messages::read_receipt::SendReadReceipt;
use crate::realtime::change::Change;
use crate::team::queries::{can_member_view_department, list_departments};
use crate::transaction::Transaction;

pub async fn apply_conversation_update(
    transaction: &mut Transaction<'_>,
    member: &Member,
    conversation: &Conversation,
    request: &UpdateConversationRequest,
) -> ApiResult<()> {
    let department_id = request.department_id.unwrap_or(conversation.department_id);
    let mut assignee_id = request.assignee_id.unwrap_or(conversation.assignee_id);
    if assignee_id != conversation.assignee_id {
        check_assignment(transaction, member, conversation, assignee_id, department_id).await?;
    }
    if department_id != conversation.department_id {
        check_transfer(transaction, member, conversation, department_id).await?;
        if let Some(user_id) = assignee_id
            && !can_member_view_department(transaction, user_id, department_id).await?
        {
            assignee_id = None;
        }
        transaction.publish_change(member.workspace_id, Change::ConversationsRemoved);
    }
    sqlx::query!(
        "UPDATE conversations
         SET assignee_id = $2, ai_enabled = $3, department_id = $4, status = $5,
             ai_resume_at = CASE WHEN NOT $3 THEN ai_resume_at END
         WHERE id = $1",
        conversation.id,
        assignee_id,
        request.ai_enabled.unwrap_or(conversation.ai_enabled),
        department_id,
        request.status.unwrap_or(conversation.status),
    )
    .execute(&mut **transaction)
    .await?;
    if request.status == Some(ConversationStatus::Closed) {
        sqlx::query!(
            "UPDATE conversations
             SET unread_count = 0, is_urgent = false, handoff_reason = NULL, handoff_at = NULL
             WHERE id = $1",
            conversation.id,
        )
        .execute(&mut **transaction)
        .await?;
    }
    transaction.publish_change(member.workspace_id, Change::ConversationUpdated(conversation.id));
    Ok(())
}

/// Marking as read also tells the customer's platform, unless the plan has expired.
pub async fn set_unread(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
    is_unread: bool,
) -> sqlx::Result<()> {
    if is_unread == (conversation.unread_count > 0) {
        return Ok(());
    }
    sqlx::query!(
        "UPDATE conversations SET unread_count = $2 WHERE id = $1",
        conversation.id,
        i32::from(is_unread)
    )
    .execute(&mut **transaction)
    .await?;
    transaction
        .publish_change(conversation.workspace_id, Change::ConversationUpdated(conversation.id));
    if !is_unread && conversation.plan_status != PlanStatus::Expired {
        transaction.enqueue_job(SendReadReceipt { conversation_id: conversation.id }).await?;
    }
    Ok(())
}

/// Records a reaction or a referral, which restarts the window on Messenger and Instagram.
pub async fn record_interaction(
    transaction: &mut Transaction<'_>,
    conversation_id: Uuid,
    occurred_at: Timestamp,
) -> sqlx::Result<()> {
    let workspace_id = sqlx::query_scalar!(
        "UPDATE conversations SET last_interaction_at = greatest(last_interaction_at, $2)
         WHERE id = $1 AND (SELECT platform FROM channels WHERE id = channel_id) <> 'whatsapp'
         RETURNING workspace_id",
        conversation_id,
        occurred_at.min(transaction.now),
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if let Some(workspace_id) = workspace_id {
        transaction
            .publish_change(workspace_id.into(), Change::ConversationUpdated(conversation_id));
    }
    Ok(())
}

/// Ends business-initiated messages on all of the customer's conversations until the customer
/// writes again. Replies inside the window, such as a confirmation, remain allowed.
pub async fn set_opt_out(
    transaction: &mut Transaction<'_>,
    customer_id: Uuid,
    is_opted_out: bool,
) -> sqlx::Result<()> {
    sqlx::query!("UPDATE customers SET is_opted_out = $2 WHERE id = $1", customer_id, is_opted_out)
        .execute(&mut **transaction)
        .await?;
    publish_customer_conversations(transaction, customer_id).await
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
    department_id: Uuid,
) -> ApiResult<()> {
    let is_assignee = conversation.assignee_id == Some(member.user_id);
    let is_claim = conversation.assignee_id.is_none() && assignee_id == Some(member.user_id);
    require_access(
        member.role != Role::Agent || is_assignee || is_claim,
        "the manager or owner role",
    )?;

    if let Some(assignee_id) = assignee_id
        && !can_member_view_department(transaction, assignee_id, department_id).await?
    {
        return Err(ApiError::invalid_field(
            "assigneeId",
            "assignee_without_access",
            "is not an active member who can see the conversation",
        ));
    }
    Ok(())
}

/// An agent may move a conversation unless it is assigned to a colleague.
async fn check_transfer(
    transaction: &mut Transaction<'_>,
    member: &Member,
    conversation: &Conversation,
    department_id: Uuid,
) -> ApiResult<()> {
    let is_available = conversation.assignee_id.is_none_or(|user_id| user_id == member.user_id);
    require_access(member.role != Role::Agent || is_available, "the manager or owner role")?;
    let departments = list_departments(transaction, member.workspace_id).await?;
    if departments.iter().all(|department| department.id != department_id) {
        return Err(ApiError::invalid_field(
            "departmentId",
            "invalid",
            "is not a department of the workspace",
        ));
    }
    Ok(())
}
