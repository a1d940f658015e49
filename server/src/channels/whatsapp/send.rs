use reqwest::Method;
use serde::Deserialize;
use serde_json::{Value, json};

use super::errors::classify_graph_error;
use crate::channels::graph::{GraphClient, send_graph_request};
use crate::channels::outbound::{OutboundRequest, SendError};
use crate::messages::model::FailureCode;

const MAX_INTERACTIVE_BODY_LENGTH: usize = 1024;

#[derive(Deserialize)]
struct SendResponse {
    messages: [SentMessage; 1],
}

#[derive(Deserialize)]
struct SentMessage {
    id: String,
}

pub async fn send_message(
    graph: &GraphClient,
    access_token: &str,
    request: &OutboundRequest<'_>,
) -> Result<String, SendError> {
    let path = format!("{}/messages", request.destination.account_id);
    let graph_request = graph
        .build_request(Method::POST, &path, access_token)
        .map_err(|_| SendError::Retryable(FailureCode::PlatformUnavailable))?;
    let SendResponse { messages: [sent_message] } =
        send_graph_request(graph_request.json(&build_body(request)))
            .await
            .map_err(classify_graph_error)?;
    Ok(sent_message.id)
}

fn build_body(OutboundRequest { destination, message, callback_data }: &OutboundRequest) -> Value {
    let mut body = json!({
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "biz_opaque_callback_data": callback_data,
    });
    match &destination.recipient_whatsapp_id {
        // Without the plus sign, Meta may prepend the business's country code.
        Some(whatsapp_id) => body["to"] = json!(format!("+{whatsapp_id}")),
        None => body["recipient"] = json!(destination.recipient_id),
    }
    // The text repeats the choices, so a message too long for buttons is complete without them.
    if message.buttons.is_empty() || message.text.chars().count() > MAX_INTERACTIVE_BODY_LENGTH {
        body["type"] = json!("text");
        body["text"] = json!({ "body": message.text });
    } else {
        let buttons: Vec<_> = message
            .buttons
            .iter()
            .map(|button| {
                let reply = json!({ "id": button.payload, "title": button.title });
                json!({ "type": "reply", "reply": reply })
            })
            .collect();
        body["type"] = json!("interactive");
        body["interactive"] = json!({
            "type": "button",
            "body": { "text": message.text },
            "action": { "buttons": buttons },
        });
    }
    body
}
