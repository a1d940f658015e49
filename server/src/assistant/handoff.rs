use super::model::HandoffReason;
use crate::conversations::model::Conversation;
use crate::realtime::change::Change;
use crate::transaction::Transaction;

/// Marks the conversation unassigned-urgent, which pins it to the top of the inbox.
pub async fn hand_off_conversation(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
    reason: HandoffReason,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversations
         SET is_urgent = true, assignee_id = NULL, handoff_reason = $2, handoff_at = $3
         WHERE id = $1",
        conversation.id,
        reason,
        transaction.now,
    )
    .execute(&mut **transaction)
    .await?;
    transaction
        .publish_change(conversation.workspace_id, Change::ConversationUpdated(conversation.id));
    Ok(())
}
