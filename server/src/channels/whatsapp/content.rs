//! Reads the content of a WhatsApp message.

use serde_json::Value;

use crate::attachments::model::{Attachment, AttachmentKind, Coordinates};
use crate::channels::inbound::{InboundAttachment, InboundContent};
use crate::channels::media::MediaSource;
use crate::channels::payload::{get_id, get_items, get_text, get_web_url};
use crate::messages::model::{ContextKind, MessageContext};

/// The result for an unknown type has neither text nor attachments.
pub fn parse_content(message: &Value) -> InboundContent {
    let message_type = message["type"].as_str().unwrap_or("text");
    let body = &message[message_type];
    let choice =
        [&body["button_reply"], &body["list_reply"]].into_iter().find(|reply| reply.is_object());
    let (text, button_payload) = match (message_type, choice) {
        ("interactive", Some(choice)) => (get_text(&choice["title"]), get_text(&choice["id"])),
        ("interactive", None) => (format_flow_reply(&body["nfm_reply"]), None),
        ("button", _) => (get_text(&body["text"]), get_text(&body["payload"])),
        ("text", _) => (get_text(&body["body"]), None),
        ("order", _) => (Some(format_order(body)), None),
        _ => (get_text(&body["caption"]), None),
    };
    InboundContent {
        text: text.unwrap_or_default(),
        attachments: parse_attachments(message_type, body).unwrap_or_default(),
        button_payload,
        context: parse_context(message),
        quoted_external_id: get_id(&message["context"]["id"]),
    }
}

fn parse_attachments(message_type: &str, body: &Value) -> Option<Vec<InboundAttachment>> {
    let kind = match message_type {
        "image" => AttachmentKind::Image,
        "video" => AttachmentKind::Video,
        "audio" => AttachmentKind::Audio,
        "document" => AttachmentKind::Document,
        "sticker" => AttachmentKind::Sticker,
        "contacts" => return Some(get_items(body).iter().map(parse_contact_card).collect()),
        "location" => {
            let coordinates = Coordinates {
                latitude: body["latitude"].as_f64()?,
                longitude: body["longitude"].as_f64()?,
            };
            let (name, address) = (get_text(&body["name"]), get_text(&body["address"]));
            return Some(vec![Attachment::from_location(coordinates, name, address).into()]);
        }
        _ => return None,
    };
    let source = MediaSource::WhatsAppId(get_id(&body["id"])?);
    Some(vec![InboundAttachment::from_media(kind, source, get_text(&body["filename"]))])
}

fn parse_contact_card(card: &Value) -> InboundAttachment {
    InboundAttachment::from(Attachment {
        kind: AttachmentKind::Contact,
        title: get_text(&card["name"]["formatted_name"]),
        subtitle: get_text(&card["phones"][0]["phone"]),
        email: get_text(&card["emails"][0]["email"]),
        ..Attachment::default()
    })
}

fn parse_context(message: &Value) -> Option<MessageContext> {
    let (referral, context) = (&message["referral"], &message["context"]);
    if referral.is_object() {
        return Some(MessageContext {
            kind: ContextKind::Ad,
            title: get_text(&referral["headline"]),
            url: get_web_url(&referral["source_url"]),
        });
    }
    let is_forwarded = context["forwarded"] == true || context["frequently_forwarded"] == true;
    is_forwarded.then_some(MessageContext { kind: ContextKind::Forwarded, title: None, url: None })
}

fn format_order(order: &Value) -> String {
    let item_lines = get_items(&order["product_items"]).iter().map(|item| {
        let [quantity, product, price, currency] =
            ["quantity", "product_retailer_id", "item_price", "currency"]
                .map(|key| get_text(&item[key]).unwrap_or_default());
        format!("{quantity} × {product} ({price} {currency})")
    });
    get_text(&order["text"]).into_iter().chain(item_lines).collect::<Vec<_>>().join("\n")
}

/// Lists the answers of a submitted Flow, one `field: value` per line.
fn format_flow_reply(reply: &Value) -> Option<String> {
    let answers: serde_json::Map<String, Value> =
        serde_json::from_str(reply["response_json"].as_str()?).unwrap_or_default();
    let lines: Vec<_> = answers
        .iter()
        .filter(|(field, _)| *field != "flow_token")
        .map(|(field, value)| format!("{field}: {}", get_text(value).unwrap_or(value.to_string())))
        .collect();
    if lines.is_empty() {
        get_text(&reply["body"])
    } else {
        Some(lines.join("\n").replace('\0', "\u{FFFD}"))
    }
}
