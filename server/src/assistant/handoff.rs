use actix_web::get;
use actix_web::web::{Data, Json, Path};
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::knowledge::Knowledge;
use super::model::HandoffReason;
use super::queries::Dialogue;
use crate::accounts::access::Member;
use crate::clock::Timestamp;
use crate::conversations::model::Conversation;
use crate::conversations::visibility::get_visible_conversation;
use crate::error::{ApiError, ApiResult};
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify_recipients,
};
use crate::realtime::change::Change;
use crate::state::AppState;
use crate::transaction::Transaction;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HandoffSummary {
    reason: HandoffReason,
    /// The customer's words; empty for a voice note or a file.
    question: String,
    /// The services under discussion; may be empty.
    service_names: String,
    created_at: Timestamp,
}

/// Marks the conversation unassigned-urgent, which pins it in the inbox, and tells its department.
pub async fn hand_off_conversation(
    transaction: &mut Transaction<'_>,
    knowledge: &Knowledge,
    conversation: &Conversation,
    dialogue: &Dialogue,
    reason: HandoffReason,
) -> ApiResult<()> {
    sqlx::query!(
        "UPDATE conversations
         SET is_urgent = true, assignee_id = NULL, handoff_reason = $2, ai_enabled = $4,
             handoff_at = CASE WHEN is_urgent THEN handoff_at ELSE $3 END
         WHERE id = $1",
        conversation.id,
        reason,
        transaction.now,
        !reason.is_rule(),
    )
    .execute(&mut **transaction)
    .await?;
    let question = sqlx::query_scalar!(
        r#"INSERT INTO handoffs (id, workspace_id, conversation_id, reason, first_sequence,
                                 last_sequence, service_names, created_at)
           VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
           RETURNING get_handoff_question(handoffs) AS "question!""#,
        Uuid::now_v7(),
        conversation.workspace_id.as_uuid(),
        conversation.id,
        reason,
        dialogue.request_sequence,
        dialogue.processed_sequence,
        knowledge.format_item_names(
            &knowledge.list_items(&dialogue.state.item_ids),
            &knowledge.workspace.default_lang
        ),
        transaction.now,
    )
    .fetch_one(&mut **transaction)
    .await?;
    transaction.publish_resource_change(conversation.workspace_id, "handoffs");
    notify_department(transaction, conversation, NotificationKind::Handoff, &question).await
}

pub(super) async fn notify_department(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
    kind: NotificationKind,
    detail: &str,
) -> ApiResult<()> {
    let &Conversation { id, workspace_id, .. } = conversation;
    transaction.publish_change(workspace_id, Change::ConversationUpdated(id));
    let notification = NewNotification {
        workspace_id,
        kind,
        target: NotificationTarget::Conversation(id),
        recipients: Recipients::Conversation(id),
        actor_id: None,
        detail,
    };
    Ok(notify_recipients(transaction, notification).await?)
}

/// Summarizes the conversation's latest handoff.
#[utoipa::path(tag = "handoffs", responses((status = OK, body = HandoffSummary)))]
#[get("/conversations/{id}/handoff")]
pub async fn get_handoff_summary(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<HandoffSummary>> {
    let mut connection = state.pool.acquire().await?;
    let conversation =
        get_visible_conversation(&mut connection, &member, *id, state.clock.now()).await?;
    let summary = sqlx::query_as!(
        HandoffSummary,
        r#"SELECT reason, get_handoff_question(handoffs) AS "question!", service_names, created_at
           FROM handoffs WHERE conversation_id = $1 ORDER BY id DESC LIMIT 1"#,
        conversation.id,
    )
    .fetch_optional(&mut *connection)
    .await?;
    summary.map(Json).ok_or_else(|| ApiError::not_found("handoff"))
}
