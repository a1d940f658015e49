//! Sends one message to a platform and classifies the failure.

use super::queries::Destination;
use super::whatsapp;
use crate::messages::model::{FailureCode, Message};
use crate::state::AppState;

pub struct OutboundRequest<'a> {
    pub destination: &'a Destination,
    pub message: &'a Message,
    /// Returned in status webhooks, where it identifies a send whose response was lost.
    pub callback_data: String,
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
    let Destination { channel_id, encrypted_access_token, .. } = request.destination;
    let encrypted_token = encrypted_access_token
        .as_deref()
        .ok_or(SendError::Permanent(FailureCode::ChannelDisconnected))?;
    let access_token =
        state.config.secret_key.decrypt(encrypted_token, channel_id.as_bytes()).map_err(
            |error| {
                tracing::error!(%channel_id, "cannot decrypt the access token: {error}");
                SendError::TokenRejected
            },
        )?;
    whatsapp::send::send_message(&state.graph, &access_token, request).await
}
