//! The bodies of `POST /{page_id}/messages`.

use serde_json::{Value, json};

use crate::attachments::model::AttachmentKind;
use crate::channels::model::Platform;
use crate::channels::outbound::OutboundRequest;
use crate::channels::queries::Destination;
use crate::channels::template_api::build_template_content;

pub fn build_message_body(request: &OutboundRequest) -> Value {
    let mut body = json!({
        "recipient": { "id": request.destination.recipient_id },
        "messaging_type": "RESPONSE",
        "message": build_content(request),
    });
    if request.message.template.is_some() {
        body["messaging_type"] = json!("UTILITY");
    } else if !request.is_window_open {
        // The send check lets only a person's reply reach this point.
        body["messaging_type"] = json!("MESSAGE_TAG");
        body["tag"] = json!("HUMAN_AGENT");
    }
    if request.destination.channel.platform == Platform::Messenger {
        body["message"]["metadata"] = json!(request.callback_data);
    }
    if let Some(quoted_id) = request.get_quoted_external_id() {
        body["reply_to"] = json!({ "mid": quoted_id });
    }
    body
}

pub fn build_reaction_body(
    destination: &Destination,
    external_id: &str,
    emoji: Option<&str>,
) -> Value {
    let mut body =
        build_action_body(destination, if emoji.is_some() { "react" } else { "unreact" });
    body["payload"] = json!({ "message_id": external_id });
    if let Some(emoji) = emoji {
        // `Platform::accepts_reaction` lets only a heart reach Instagram, which names it.
        let is_instagram = destination.channel.platform == Platform::Instagram;
        body["payload"]["reaction"] = json!(if is_instagram { "love" } else { emoji });
    }
    body
}

pub fn build_action_body(destination: &Destination, sender_action: &str) -> Value {
    json!({ "recipient": { "id": destination.recipient_id }, "sender_action": sender_action })
}

fn build_content(OutboundRequest { message, file_url, .. }: &OutboundRequest) -> Value {
    if let Some(template) = &message.template {
        return json!({ "template": build_template_content(template) });
    }
    if let Some((attachment, url)) = message.attachments.first().zip(file_url.as_ref()) {
        let attachment_type = match attachment.kind {
            // The sticker type takes only the stickers of Meta's own catalog.
            AttachmentKind::Image | AttachmentKind::Sticker => "image",
            AttachmentKind::Video => "video",
            AttachmentKind::Audio => "audio",
            _ => "file",
        };
        return json!({ "attachment": { "type": attachment_type, "payload": { "url": url } } });
    }
    let mut content = json!({ "text": message.text });
    if !message.buttons.is_empty() {
        let quick_replies = message.buttons.iter().map(|button| {
            json!({ "content_type": "text", "title": button.title, "payload": button.payload })
        });
        content["quick_replies"] = quick_replies.collect();
    }
    content
}
