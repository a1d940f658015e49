//! The JSON frames of `GET /ws`.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationErrors};

use crate::conversations::model::Conversation;
use crate::error::ErrorBody;
use crate::messages::model::{Message, SendMessageRequest};
use crate::notifications::model::Notification;

#[derive(Serialize, ToSchema)]
#[serde(tag = "type")]
pub enum ServerEvent {
    #[serde(rename = "message:new")]
    MessageNew { message: Message },
    #[serde(rename = "message:status")]
    MessageStatus { message: Message },
    /// Answers `message:send`; `message.id` is the server id.
    #[serde(rename = "message:ack", rename_all = "camelCase")]
    MessageAck { client_id: String, message: Message },
    /// Answers a `message:send` that stored nothing. The client resends if `isRetryable`.
    #[serde(rename = "message:error", rename_all = "camelCase")]
    MessageError { client_id: String, error: ErrorBody, is_retryable: bool },
    #[serde(rename = "conversation:update")]
    ConversationUpdate { conversation: Conversation },
    #[serde(rename = "appointment:update", rename_all = "camelCase")]
    AppointmentUpdate { appointment_id: Uuid },
    #[serde(rename = "notification:new")]
    NotificationNew { notification: Notification },
    /// The client refetches the queries that have the OpenAPI tag `tag`.
    #[serde(rename = "resource:update")]
    ResourceUpdate { tag: String },
    /// Events were missed or the member's access changed; the client runs a catch-up sync.
    #[serde(rename = "sync:required")]
    SyncRequired,
    /// Sent periodically, since a JavaScript client cannot observe protocol pings.
    #[serde(rename = "heartbeat")]
    Heartbeat,
}

impl ServerEvent {
    pub fn to_json(&self) -> String {
        serde_json::to_string(self).expect("an event serializes to JSON")
    }
}

#[derive(Deserialize, ToSchema)]
#[serde(tag = "type")]
pub enum ClientCommand {
    #[serde(rename = "message:send")]
    MessageSend(SendMessageCommand),
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SendMessageCommand {
    pub conversation_id: Uuid,
    #[serde(flatten)]
    pub request: SendMessageRequest,
}

impl Validate for ClientCommand {
    fn validate(&self) -> Result<(), ValidationErrors> {
        match self {
            Self::MessageSend(command) => command.request.validate(),
        }
    }
}

/// The frame types in each direction. OpenAPI has no other notation for a WebSocket.
#[derive(ToSchema)]
pub struct WebSocketFrames {
    pub event: ServerEvent,
    pub command: ClientCommand,
}
