//! The platform-independent form of a webhook's events.

use crate::clock::Timestamp;
use crate::messages::model::{FailureCode, MessageStatus};

#[derive(Default)]
pub struct ParsedWebhook {
    /// Each event with the `external_id` of the channel that received it.
    pub events: Vec<(String, InboundEvent)>,
    pub unparsed_events: Vec<UnparsedEvent>,
}

pub struct UnparsedEvent {
    pub payload: Vec<u8>,
    pub error: String,
}

pub enum InboundEvent {
    Message(InboundMessage),
    Status(StatusUpdate),
}

pub struct InboundMessage {
    pub external_id: String,
    pub sender: Contact,
    pub sent_at: Timestamp,
    pub text: String,
    pub button_payload: Option<String>,
    /// The platform delivered no content that Deskbell can show.
    pub is_unsupported: bool,
}

/// A customer as one platform identifies them.
pub struct Contact {
    pub external_id: String,
    pub whatsapp_id: Option<String>,
    pub name: Option<String>,
    pub handle: Option<String>,
}

pub struct StatusUpdate {
    pub external_id: String,
    /// What the send passed as `OutboundRequest::callback_data`.
    pub callback_data: Option<String>,
    pub status: MessageStatus,
    pub failure_code: Option<FailureCode>,
}
