use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::reply_window::ReplyWindow;
use crate::assistant::model::HandoffReason;
use crate::assistant::pause::AiState;
use crate::attachments::model::Attachment;
use crate::billing::plan::PlanStatus;
use crate::channels::model::{ChannelStatus, Platform};
use crate::clock::Timestamp;
use crate::customers::lead_score::LeadScore;
use crate::messages::model::{Author, MessageContext, MessageStatus};
use crate::search::conversations::SearchMatch;
use crate::workspaces::model::WorkspaceId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "conversation_status", rename_all = "lowercase")]
pub enum ConversationStatus {
    Open,
    Closed,
}

/// The same for every member who may see it, so that one payload serves all WebSocket sessions.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Conversation {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub customer_id: Uuid,
    pub customer: ConversationCustomer,
    pub channel_id: Uuid,
    pub platform: Platform,
    pub department_id: Uuid,
    pub assignee_id: Option<Uuid>,
    pub status: ConversationStatus,
    pub ai_enabled: bool,
    pub ai_state: AiState,
    /// The assistant asked for a person; cleared by a human reply.
    pub is_urgent: bool,
    pub handoff_reason: Option<HandoffReason>,
    pub handoff_at: Option<Timestamp>,
    pub unread_count: i32,
    pub last_message_at: Timestamp,
    pub last_message_text: String,
    #[schema(value_type = Option<String>)]
    pub last_message_author: Option<Author>,
    pub last_message_status: Option<MessageStatus>,
    pub last_message_attachment: Option<Box<Attachment>>,
    pub last_message_context: Option<Box<MessageContext>>,
    pub is_last_message_deleted: bool,
    pub last_inbound_at: Option<Timestamp>,
    pub first_inbound_at: Option<Timestamp>,
    pub first_response_at: Option<Timestamp>,
    pub reply_window: ReplyWindow,
    /// The customer asked for no business-initiated messages and has not written since.
    pub is_opted_out: bool,
    /// Increases with each change. A client discards a copy with a lower version.
    pub version: i64,
    /// Only in search results, and there only if a message matched.
    #[serde(skip_serializing_if = "Option::is_none")]
    pub search_match: Option<Box<SearchMatch>>,
    #[serde(skip)]
    pub plan_status: PlanStatus,
    #[serde(skip)]
    pub channel_status: ChannelStatus,
    #[serde(skip)]
    pub last_human_reply_at: Option<Timestamp>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ConversationCustomer {
    pub name: String,
    pub phone: Option<String>,
    /// An API path; the request needs the bearer token.
    pub avatar_url: Option<String>,
    /// The last detected language, else the workspace default.
    pub language: String,
    pub lead_score: LeadScore,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateConversationRequest {
    /// Null unassigns the conversation.
    #[serde(default, with = "double_option")]
    pub assignee_id: Option<Option<Uuid>>,
    pub ai_enabled: Option<bool>,
    /// An assignee who cannot see the new department is unassigned.
    pub department_id: Option<Uuid>,
    /// Closing also clears the unread count and the urgent flag.
    pub status: Option<ConversationStatus>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct OpenConversationRequest {
    pub customer_id: Uuid,
    /// The WhatsApp channel to write from.
    pub channel_id: Option<Uuid>,
}
