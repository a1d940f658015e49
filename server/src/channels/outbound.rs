//! Sends to a platform and classifies the failure.

use serde_json::Value;

use super::errors::classify_graph_error;
use super::model::Platform;
use super::payload::get_id;
use super::queries::Destination;
use super::{messenger, whatsapp};
use crate::messages::model::{FailureCode, Message};
use crate::state::AppState;

pub struct OutboundRequest<'a> {
    pub destination: &'a Destination,
    pub message: &'a Message,
    /// The signed URL from which the platform fetches the message's attachment.
    pub file_url: Option<String>,
    pub is_window_open: bool,
    /// Returned in status webhooks and echoes, where it identifies a send whose response was lost.
    pub callback_data: String,
}

impl OutboundRequest<'_> {
    pub fn get_quoted_external_id(&self) -> Option<&str> {
        self.message.reply_to.as_ref()?.external_id.as_deref()
    }
}

#[derive(Debug, PartialEq)]
pub enum SendError {
    TokenRejected,
    /// The platform did not accept the message, but may later.
    Retryable(FailureCode),
    Permanent(FailureCode),
    /// The message may have been sent, so repeating the call could duplicate it.
    OutcomeUnknown,
}

/// Returns the platform's id of the message.
pub async fn send_to_platform(
    state: &AppState,
    request: &OutboundRequest<'_>,
) -> Result<String, SendError> {
    let (body, id_pointer) = match request.destination.channel.platform {
        Platform::WhatsApp => (whatsapp::send::build_message_body(request), "/messages/0/id"),
        _ => (messenger::send::build_message_body(request), "/message_id"),
    };
    let response = post_body(state, request.destination, &body).await?;
    response.pointer(id_pointer).and_then(get_id).ok_or(SendError::OutcomeUnknown)
}

/// An `emoji` of `None` removes the business's reaction.
pub async fn send_reaction(
    state: &AppState,
    destination: &Destination,
    external_id: &str,
    emoji: Option<&str>,
) -> Result<(), SendError> {
    let body = match destination.channel.platform {
        Platform::WhatsApp => whatsapp::send::build_reaction_body(destination, external_id, emoji),
        _ => messenger::send::build_reaction_body(destination, external_id, emoji),
    };
    post_body(state, destination, &body).await.map(drop)
}

/// Marks the customer's messages up to `external_id` as read.
pub async fn send_read_receipt(
    state: &AppState,
    destination: &Destination,
    external_id: &str,
) -> Result<(), SendError> {
    let body = match destination.channel.platform {
        Platform::WhatsApp => whatsapp::send::build_read_receipt_body(external_id),
        _ => messenger::send::build_action_body(destination, "mark_seen"),
    };
    post_body(state, destination, &body).await.map(drop)
}

async fn post_body(
    state: &AppState,
    Destination { channel, .. }: &Destination,
    body: &Value,
) -> Result<Value, SendError> {
    if channel.encrypted_access_token.is_none() {
        return Err(SendError::Permanent(FailureCode::ChannelDisconnected));
    }
    let account = channel.decrypt_account(state).map_err(classify_graph_error)?;
    let path = format!("{}/messages", account.get_messaging_id());
    state.graph.post(&path, &account.access_token, body).await.map_err(classify_graph_error)
}
