use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::assistant::model::ReplySource;
use crate::attachments::model::Attachment;
use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};
use crate::http::validation::trim_string;
use crate::templates::model::{TemplateMessage, TemplateValues};
use crate::templates::starter::TemplateFallback;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "message_direction", rename_all = "lowercase")]
pub enum Direction {
    In,
    Out,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "author_kind", rename_all = "lowercase")]
pub enum AuthorKind {
    Customer,
    Ai,
    Member,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize)]
#[serde(rename_all = "lowercase")]
pub enum Author {
    Customer,
    Ai,
    #[serde(untagged)]
    Member(Uuid),
}

impl Author {
    pub fn from_columns(kind: AuthorKind, user_id: Option<Uuid>) -> Self {
        match (kind, user_id) {
            (_, Some(user_id)) => Self::Member(user_id),
            (AuthorKind::Ai, None) => Self::Ai,
            (_, None) => Self::Customer,
        }
    }

    pub fn to_columns(self) -> (AuthorKind, Option<Uuid>) {
        match self {
            Self::Customer => (AuthorKind::Customer, None),
            Self::Ai => (AuthorKind::Ai, None),
            Self::Member(user_id) => (AuthorKind::Member, Some(user_id)),
        }
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "message_origin", rename_all = "snake_case")]
pub enum MessageOrigin {
    /// Written by the customer.
    Platform,
    /// Written by a member in Deskbell.
    App,
    Assistant,
    /// An automatic notice, which is neither a human reply nor a response.
    Reminder,
    /// Written by the business in one of Meta's own apps.
    PlatformApp,
    /// Imported from the WhatsApp Business app, in either direction.
    History,
    /// An internal note, which never reaches a platform or a model.
    Note,
}

/// Declared in the order in which a delivery progresses; `Failed` can only follow the first two.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "message_status", rename_all = "lowercase")]
pub enum MessageStatus {
    Queued,
    Sent,
    Failed,
    Delivered,
    Read,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "text", rename_all = "snake_case")]
pub enum FailureCode {
    AccountRestricted,
    /// An AI reply became stale or a person took over. It cannot be retried.
    AiReplyCancelled,
    AttachmentRejected,
    ChannelDisconnected,
    ChannelPermissionMissing,
    /// The platform may or may not have sent the message.
    DeliveryUnconfirmed,
    /// The author lost access to the conversation before the send.
    Forbidden,
    MessageRejected,
    OptedOut,
    PlanExpired,
    PlatformUnavailable,
    RateLimited,
    RecipientUnreachable,
    TemplateRejected,
    ThreadControlledByOtherApp,
    WindowClosed,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ContextKind {
    StoryReply,
    StoryMention,
    Ad,
    /// An m.me or ig.me link.
    Link,
    Forwarded,
}

/// Where a customer's message came from. Of a story, only the URL may be stored.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
pub struct MessageContext {
    pub kind: ContextKind,
    pub title: Option<String>,
    pub url: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuotedMessage {
    pub id: Uuid,
    pub direction: Direction,
    pub text: String,
    pub attachment: Option<Attachment>,
    #[serde(skip)]
    pub external_id: Option<String>,
}

/// A choice that the customer can tap. The reply carries `payload`.
#[derive(Clone, Debug, PartialEq, Serialize, Deserialize, ToSchema)]
pub struct ReplyButton {
    /// At most 20 characters.
    pub title: String,
    pub payload: String,
}

/// A record that the app shows below the message text, with its current status.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "id", rename_all = "snake_case")]
pub enum MessageCard {
    Appointment(Uuid),
    PaymentLink(Uuid),
    Quote(Uuid),
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Message {
    pub id: Uuid,
    pub conversation_id: Uuid,
    pub direction: Direction,
    /// `customer`, `ai` or a user id.
    #[schema(value_type = String)]
    pub author: Author,
    pub origin: MessageOrigin,
    pub text: String,
    pub attachments: Vec<Attachment>,
    pub buttons: Vec<ReplyButton>,
    pub card: Option<MessageCard>,
    /// The facts that an AI message used.
    pub sources: Vec<ReplySource>,
    pub context: Option<MessageContext>,
    /// The message that this one quotes.
    pub reply_to: Option<QuotedMessage>,
    pub customer_reaction: Option<String>,
    pub business_reaction: Option<String>,
    pub edited_at: Option<Timestamp>,
    /// The author unsent the message, and its content is erased.
    pub is_deleted: bool,
    #[serde(skip)]
    pub template: Option<TemplateMessage>,
    /// The platform delivered no content that Deskbell can show.
    pub is_unsupported: bool,
    pub external_id: Option<String>,
    pub client_id: Option<String>,
    pub status: MessageStatus,
    pub failure_code: Option<FailureCode>,
    /// Messages sort by `createdAt`, then by `sequence`.
    pub created_at: Timestamp,
    pub sequence: i64,
    /// Increases with each change. A client discards a copy with a lower version.
    pub version: i64,
}

#[derive(Default)]
pub struct MessageContent {
    pub text: String,
    pub buttons: Vec<ReplyButton>,
    pub button_payload: Option<String>,
    pub card: Option<MessageCard>,
    pub sources: Vec<ReplySource>,
    /// Sent in place of `text` and `buttons` if the window is closed and the template is approved.
    pub template_fallback: Option<TemplateFallback>,
    /// A template that is sent whatever the window; `text` is its rendered form.
    pub template: Option<TemplateMessage>,
    pub attachments: Vec<Attachment>,
    pub context: Option<MessageContext>,
    pub reply_to_id: Option<Uuid>,
    pub is_unsupported: bool,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageRequest {
    /// Chosen by the client. Repeating it returns the first message and sends nothing.
    #[validate(length(min = 1, max = 100))]
    pub client_id: String,
    /// Required without an attachment or `template`. It is split at the platform's limit.
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 10_000))]
    pub text: String,
    /// The `file.id` of an attachment that was uploaded to this conversation.
    pub file_id: Option<Uuid>,
    /// Sent as an image on Messenger and Instagram.
    pub sticker_id: Option<Uuid>,
    /// Sent as text with a map link on Messenger and Instagram.
    pub location_id: Option<Uuid>,
    /// Sent as text on Messenger and Instagram.
    #[validate(nested)]
    pub contact: Option<ContactCard>,
    /// Replaces `text` and the attachment.
    pub template: Option<TemplateSelection>,
    /// The message to quote.
    pub reply_to_id: Option<Uuid>,
    /// Stores an internal note instead of sending.
    #[serde(default)]
    pub is_note: bool,
    /// The members whom a note notifies.
    #[serde(default)]
    #[validate(length(max = 50))]
    pub mentioned_user_ids: Vec<Uuid>,
}

impl SendMessageRequest {
    pub fn require_single_attachment(&self) -> ApiResult<()> {
        let id_count = [self.file_id, self.sticker_id, self.location_id].iter().flatten().count();
        if id_count + usize::from(self.contact.is_some()) <= 1 {
            return Ok(());
        }
        let description = "expected at most one of fileId, stickerId, locationId and contact";
        Err(ApiError::invalid_field("fileId", "invalid", description))
    }
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ContactCard {
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 200))]
    pub name: String,
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 40))]
    pub phone: String,
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 254))]
    pub email: String,
}

#[derive(Deserialize, ToSchema)]
pub struct TemplateSelection {
    pub id: Uuid,
    #[serde(default)]
    pub values: TemplateValues,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct ReactionRequest {
    /// Null removes the reaction. Instagram accepts only a red heart.
    #[validate(length(min = 1, max = 16))]
    pub emoji: Option<String>,
}
