//! The bodies of `POST /{phone_number_id}/messages`.

use serde_json::{Value, json};

use crate::attachments::model::{Attachment, AttachmentKind, Coordinates};
use crate::channels::outbound::OutboundRequest;
use crate::channels::queries::Destination;
use crate::channels::template_api::build_template_content;
use crate::messages::model::Message;
use crate::phone::normalize_phone;

const MAX_INTERACTIVE_BODY_LENGTH: usize = 1024;

pub fn build_message_body(request: &OutboundRequest) -> Value {
    let message = request.message;
    let (message_type, content) = if let Some(template) = &message.template {
        ("template", build_template_content(template))
    } else if let Some(attachment) = message.attachments.first() {
        match (&request.file_url, attachment.coordinates) {
            (Some(url), _) => build_media_content(attachment, url, &message.text),
            (None, Some(coordinates)) => {
                ("location", build_location_content(attachment, coordinates))
            }
            (None, None) => ("contacts", json!([build_contact_card(attachment)])),
        }
    } else {
        build_text_content(message)
    };
    let mut body = build_body(request.destination, message_type, content);
    body["biz_opaque_callback_data"] = json!(request.callback_data);
    if let Some(quoted_id) = request.get_quoted_external_id() {
        body["context"] = json!({ "message_id": quoted_id });
    }
    body
}

pub fn build_reaction_body(
    destination: &Destination,
    external_id: &str,
    emoji: Option<&str>,
) -> Value {
    let reaction = json!({ "message_id": external_id, "emoji": emoji.unwrap_or_default() });
    build_body(destination, "reaction", reaction)
}

pub fn build_read_receipt_body(external_id: &str) -> Value {
    json!({ "messaging_product": "whatsapp", "status": "read", "message_id": external_id })
}

fn build_body(destination: &Destination, message_type: &str, content: Value) -> Value {
    let mut body = json!({
        "messaging_product": "whatsapp",
        "recipient_type": "individual",
        "type": message_type,
        message_type: content,
    });
    match &destination.recipient_whatsapp_id {
        // Without the plus sign, Meta may prepend the business's country code.
        Some(whatsapp_id) => body["to"] = json!(format!("+{whatsapp_id}")),
        None => body["recipient"] = json!(destination.recipient_id),
    }
    body
}

fn build_media_content(attachment: &Attachment, url: &str, caption: &str) -> (&'static str, Value) {
    let mut content = json!({ "link": url });
    if !caption.is_empty() {
        content["caption"] = json!(caption);
    }
    let message_type = match attachment.kind {
        AttachmentKind::Image => "image",
        AttachmentKind::Video => "video",
        AttachmentKind::Audio => "audio",
        AttachmentKind::Sticker => "sticker",
        _ => {
            content["filename"] = json!(attachment.title);
            "document"
        }
    };
    (message_type, content)
}

fn build_location_content(location: &Attachment, coordinates: Coordinates) -> Value {
    json!({
        "latitude": coordinates.latitude.to_string(),
        "longitude": coordinates.longitude.to_string(),
        "name": location.title,
        "address": location.subtitle,
    })
}

fn build_contact_card(contact: &Attachment) -> Value {
    // Only the whole name is known, and the customer's address book stores the parts.
    let mut card =
        json!({ "name": { "formatted_name": contact.title, "first_name": contact.title } });
    if let Some(phone) = &contact.subtitle {
        card["phones"] = json!([{ "phone": phone }]);
        // With `wa_id`, the card has a button that opens a chat.
        if let Ok(e164) = normalize_phone(phone, None) {
            card["phones"][0]["wa_id"] = json!(e164.trim_start_matches('+'));
        }
    }
    if let Some(email) = &contact.email {
        card["emails"] = json!([{ "email": email }]);
    }
    card
}

fn build_text_content(message: &Message) -> (&'static str, Value) {
    // The text repeats the choices, so a message too long for buttons is complete without them.
    if message.buttons.is_empty() || message.text.chars().count() > MAX_INTERACTIVE_BODY_LENGTH {
        return ("text", json!({ "body": message.text }));
    }
    let buttons: Vec<_> = message
        .buttons
        .iter()
        .map(|button| {
            let reply = json!({ "id": button.payload, "title": button.title });
            json!({ "type": "reply", "reply": reply })
        })
        .collect();
    let content = json!({
        "type": "button",
        "body": { "text": message.text },
        "action": { "buttons": buttons },
    });
    ("interactive", content)
}
