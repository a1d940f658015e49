//! The columns from which a `Conversation` is built.

use sqlx::types::Json;
use uuid::Uuid;

use super::model::{Conversation, ConversationCustomer, ConversationStatus};
use super::reply_window::compute_reply_window;
use crate::assistant::model::HandoffReason;
use crate::assistant::pause::{AiSwitches, compute_ai_state};
use crate::attachments::model::Attachment;
use crate::billing::plan::{PlanStatus, compute_plan_status};
use crate::channels::model::{ChannelStatus, Platform};
use crate::clock::Timestamp;
use crate::customers::lead_score::LeadScore;
use crate::messages::model::{Author, AuthorKind, MessageContext, MessageStatus};
use crate::workspaces::model::WorkspaceId;

/// The SQL type `conversation_details`. SQLx cannot tell which fields of a type are nullable, so
/// queries read it with `query_as_unchecked!`.
pub struct ConversationRow {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub channel_id: Uuid,
    pub department_id: Uuid,
    pub assignee_id: Option<Uuid>,
    pub status: ConversationStatus,
    pub ai_enabled: bool,
    pub is_urgent: bool,
    pub handoff_reason: Option<HandoffReason>,
    pub handoff_at: Option<Timestamp>,
    pub unread_count: i32,
    pub last_message_at: Timestamp,
    pub last_inbound_at: Option<Timestamp>,
    pub last_human_reply_at: Option<Timestamp>,
    pub first_inbound_at: Option<Timestamp>,
    pub first_response_at: Option<Timestamp>,
    pub last_interaction_at: Option<Timestamp>,
    pub version: i64,
    pub last_message_text: Option<String>,
    pub last_author_kind: Option<AuthorKind>,
    pub last_author_id: Option<Uuid>,
    pub last_message_status: Option<MessageStatus>,
    pub last_attachment: Option<Json<Box<Attachment>>>,
    pub last_context: Option<Json<Box<MessageContext>>>,
    pub is_last_message_deleted: Option<bool>,
    pub name: String,
    pub phone: Option<String>,
    pub avatar_url: Option<String>,
    pub language: String,
    pub lead_score: LeadScore,
    pub is_opted_out: bool,
    pub platform: Platform,
    pub channel_status: ChannelStatus,
    pub plan_status: PlanStatus,
    pub plan_renews_at: Option<Timestamp>,
    pub plan_expires_at: Option<Timestamp>,
    pub is_workspace_ai_enabled: bool,
}

impl ConversationRow {
    pub fn into_conversation(self, workspace_id: WorkspaceId, now: Timestamp) -> Conversation {
        let plan_status =
            compute_plan_status(self.plan_status, self.plan_renews_at, self.plan_expires_at, now);
        let switches = AiSwitches {
            plan_status,
            is_workspace_enabled: self.is_workspace_ai_enabled,
            is_conversation_enabled: self.ai_enabled,
            last_human_reply_at: self.last_human_reply_at,
        };
        Conversation {
            id: self.id,
            workspace_id,
            customer_id: self.customer_id,
            customer: ConversationCustomer {
                name: self.name,
                phone: self.phone,
                avatar_url: self.avatar_url,
                language: self.language,
                lead_score: self.lead_score,
            },
            channel_id: self.channel_id,
            platform: self.platform,
            department_id: self.department_id,
            assignee_id: self.assignee_id,
            status: self.status,
            ai_enabled: self.ai_enabled,
            ai_state: compute_ai_state(switches, now),
            is_urgent: self.is_urgent,
            handoff_reason: self.handoff_reason,
            handoff_at: self.handoff_at,
            unread_count: self.unread_count,
            last_message_at: self.last_message_at,
            last_message_text: self.last_message_text.unwrap_or_default(),
            last_message_author: self
                .last_author_kind
                .map(|kind| Author::from_columns(kind, self.last_author_id)),
            last_message_status: self.last_message_status,
            last_message_attachment: self.last_attachment.map(|attachment| attachment.0),
            last_message_context: self.last_context.map(|context| context.0),
            is_last_message_deleted: self.is_last_message_deleted.unwrap_or_default(),
            is_opted_out: self.is_opted_out,
            last_inbound_at: self.last_inbound_at,
            first_inbound_at: self.first_inbound_at,
            first_response_at: self.first_response_at,
            reply_window: compute_reply_window(
                self.platform,
                self.last_inbound_at.max(self.last_interaction_at),
                now,
            ),
            version: self.version,
            search_match: None,
            plan_status,
            channel_status: self.channel_status,
            last_human_reply_at: self.last_human_reply_at,
        }
    }
}
