use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "handoff_reason", rename_all = "snake_case")]
pub enum HandoffReason {
    UnknownItem,
    UnansweredQuestion,
    UnreadableMessage,
    VoiceNote,
    BookingRequest,
    PaymentRequest,
    /// The customer says that a link is paid, but it is not marked so.
    PaymentClaim,
    PersonRequested,
    Complaint,
    RefundOrDiscount,
    Health,
    Misunderstood,
    Keyword,
}

impl HandoffReason {
    /// A handoff rule also switches the conversation's AI off.
    pub fn is_rule(self) -> bool {
        matches!(
            self,
            Self::PersonRequested
                | Self::Complaint
                | Self::RefundOrDiscount
                | Self::Health
                | Self::Misunderstood
                | Self::Keyword
        )
    }
}

/// A fact that an AI message used.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ReplySource {
    CatalogItem { id: Uuid, name: String },
    Catalog,
    FaqEntry { id: Uuid, name: String },
    BusinessHours,
    Address,
}
