use actix_web::http::StatusCode;
use serde_json::Value;
use uuid::Uuid;

use super::protocol::{ClientCommand, ServerEvent};
use crate::accounts::access::load_member;
use crate::error::ApiResult;
use crate::http::validation::parse_json_value;
use crate::messages::member_reply::send_member_message;
use crate::messages::model::Message;
use crate::state::AppState;

/// Executes the `ClientCommand` in `frame` and returns its acknowledgement or error.
pub async fn execute_command(state: &AppState, session_id: Uuid, frame: &str) -> ServerEvent {
    let value: Value = serde_json::from_str(frame).unwrap_or_default();
    let client_id = value["clientId"].as_str().unwrap_or_default().to_owned();
    match send_message(state, session_id, value).await {
        Ok(message) => ServerEvent::MessageAck { client_id, message },
        Err(error) => {
            if error.status.is_server_error() {
                tracing::error!("message:send failed: {error:?}");
            }
            let is_retryable =
                error.status.is_server_error() || error.status == StatusCode::UNAUTHORIZED;
            ServerEvent::MessageError { client_id, error: error.body, is_retryable }
        }
    }
}

async fn send_message(state: &AppState, session_id: Uuid, command: Value) -> ApiResult<Message> {
    let ClientCommand::MessageSend(command) = parse_json_value(command)?;
    let member = load_member(state, session_id).await?;
    send_member_message(state, &member, command.conversation_id, command.request).await
}
