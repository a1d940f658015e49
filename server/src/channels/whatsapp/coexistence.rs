//! Reads the chats and contacts that a number imports from the WhatsApp Business app.

use anyhow::Context;
use serde_json::Value;

use super::content::parse_content;
use super::webhook::{ParseResult, parse_contact, parse_message, parse_timestamp, parse_username};
use crate::channels::inbound::{Contact, InboundEvent, InboundMessage};
use crate::channels::payload::{get_text, require_id};
use crate::messages::model::Direction;

pub fn parse_contact_sync(item: &Value) -> ParseResult {
    let entry = &item["contact"];
    let contact = parse_contact(&entry["user_id"], &entry["phone_number"]);
    let name = get_text(&entry["full_name"]).or(get_text(&entry["first_name"]));
    let handle = parse_username(&entry["username"]);
    Ok(contact
        .filter(|_| item["action"] != "remove")
        .map(|contact| InboundEvent::ContactSync(Contact { name, handle, ..contact })))
}

/// A media message has the type `media_placeholder` here, and is stored as a placeholder.
pub fn parse_history_message(thread: &Value, message: &Value) -> ParseResult {
    let is_revision_or_notice =
        matches!(message["type"].as_str(), Some("reaction" | "edit" | "revoke" | "system"));
    // A customer with a username can have no phone number, and then only the user id is set.
    let is_from_customer = match message.get("from") {
        Some(sender) => *sender == thread["id"],
        None => message["from_user_id"] == thread["context"]["user_id"],
    };
    let is_failed_send = !is_from_customer && message["history_context"]["status"] == "ERROR";
    if is_revision_or_notice || is_failed_send {
        return Ok(None);
    }
    let contact = parse_contact(&thread["context"]["user_id"], &thread["id"])
        .context("the thread has neither id nor context.user_id")?;
    let message = InboundMessage {
        external_id: require_id(message, "id")?,
        contact: Contact { handle: parse_username(&thread["context"]["username"]), ..contact },
        sent_at: parse_timestamp(message)?,
        content: parse_content(message),
    };
    Ok(Some(InboundEvent::History(
        message,
        if is_from_customer { Direction::In } else { Direction::Out },
    )))
}

/// The content of a `media_placeholder` follows in the shape of a new message or an echo.
pub fn parse_history_media(
    message: &Value,
    contacts: &[Value],
    direction: Direction,
) -> ParseResult {
    Ok(match parse_message(message, contacts, direction)? {
        Some(InboundEvent::Message(message) | InboundEvent::Echo(message)) => {
            Some(InboundEvent::History(message, direction))
        }
        _ => None,
    })
}
