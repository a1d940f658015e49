//! The rules for when the assistant may reply.

use actix_web::web::Data;
use jiff::SignedDuration;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::handoff::notify_department;
use crate::billing::plan::PlanStatus;
use crate::clock::Timestamp;
use crate::conversations::model::Conversation;
use crate::error::ApiResult;
use crate::messages::model::Message;
use crate::notifications::NotificationKind;
use crate::realtime::change::Change;
use crate::state::AppState;
use crate::transaction::Transaction;

const PAUSE_AFTER_HUMAN_REPLY: SignedDuration = SignedDuration::from_mins(30);

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(tag = "status", rename_all = "snake_case")]
pub enum AiState {
    On,
    /// Switched off for this conversation.
    Off,
    /// Switched on, but a person replied recently.
    #[serde(rename_all = "camelCase")]
    Paused {
        resumes_at: Timestamp,
    },
    WorkspaceOff,
    PlanExpired,
}

pub struct AiSwitches {
    pub plan_status: PlanStatus,
    pub is_workspace_enabled: bool,
    pub is_conversation_enabled: bool,
    pub last_human_reply_at: Option<Timestamp>,
}

pub fn compute_ai_state(switches: AiSwitches, now: Timestamp) -> AiState {
    if switches.plan_status == PlanStatus::Expired {
        return AiState::PlanExpired;
    }
    if !switches.is_workspace_enabled {
        return AiState::WorkspaceOff;
    }
    if !switches.is_conversation_enabled {
        return AiState::Off;
    }
    match switches.last_human_reply_at.map(|replied_at| replied_at + PAUSE_AFTER_HUMAN_REPLY) {
        Some(resumes_at) if now < resumes_at => AiState::Paused { resumes_at },
        _ => AiState::On,
    }
}

/// A human reply switches the conversation's AI off and resolves its handoff. An AI that a member
/// had switched off by hand does not resume by itself.
pub async fn record_human_reply(
    transaction: &mut Transaction<'_>,
    conversation_id: Uuid,
) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE conversations
         SET ai_enabled = false, last_human_reply_at = $2, is_urgent = false, handoff_reason = NULL,
             ai_resume_at = (SELECT $2::timestamptz + make_interval(mins => resume_after_min)
                             FROM ai_settings WHERE workspace_id = conversations.workspace_id
                               AND (ai_enabled OR is_urgent OR ai_resume_at IS NOT NULL))
         WHERE id = $1",
        conversation_id,
        transaction.now,
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

pub async fn resume_due_conversations(state: Data<AppState>) -> anyhow::Result<()> {
    let mut transaction = Transaction::begin(&state).await?;
    let conversations = sqlx::query!(
        "UPDATE conversations
         SET ai_resume_at = NULL,
             ai_enabled = (SELECT resume_after_min IS NOT NULL FROM ai_settings
                           WHERE workspace_id = conversations.workspace_id)
         WHERE id IN (SELECT id FROM conversations WHERE ai_resume_at <= $1
                      FOR NO KEY UPDATE SKIP LOCKED)
         RETURNING id, workspace_id",
        transaction.now,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for conversation in conversations {
        transaction.publish_change(
            conversation.workspace_id.into(),
            Change::ConversationUpdated(conversation.id),
        );
    }
    Ok(transaction.commit().await?)
}

pub(super) async fn pause_after_reply_burst(
    transaction: &mut Transaction<'_>,
    conversation: &Conversation,
) -> ApiResult<()> {
    sqlx::query!("UPDATE conversations SET ai_enabled = false WHERE id = $1", conversation.id)
        .execute(&mut **transaction)
        .await?;
    notify_department(transaction, conversation, NotificationKind::AiPaused, "").await
}

/// Returns whether a person replied after the AI message `message` was queued.
pub fn is_taken_over_since(conversation: &Conversation, message: &Message) -> bool {
    // The AI queues nothing during the pause, so a reply within that period came afterwards.
    conversation
        .last_human_reply_at
        .is_some_and(|replied_at| replied_at + PAUSE_AFTER_HUMAN_REPLY > message.created_at)
}
