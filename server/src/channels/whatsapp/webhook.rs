use anyhow::{Context, bail};
use serde_json::Value;

use super::coexistence::{parse_contact_sync, parse_history_media, parse_history_message};
use super::content::parse_content;
use crate::channels::errors::map_error_code;
use crate::channels::inbound::{
    AccountEvent, AddressedEvent, Contact, InboundEvent, InboundMessage, MessageChange,
    ParsedWebhook, Revision, StatusUpdate,
};
use crate::channels::model::Platform;
use crate::channels::payload::{get_id, get_items, get_text, require_id, require_integer};
use crate::channels::template_api::parse_template_update;
use crate::clock::Timestamp;
use crate::messages::model::{Direction, MessageStatus};

pub(super) type ParseResult = anyhow::Result<Option<InboundEvent>>;
type MessageParser = fn(&Value, &[Value], Direction) -> ParseResult;

/// Fields that are not named here, `standby` among them, need no action.
pub fn parse_entry(parsed: &mut ParsedWebhook, entry: &Value) {
    let Some(changes) = entry["changes"].as_array() else {
        return parsed.record_unparsed(entry, "changes is not an array");
    };
    for change in changes {
        let value = &change["value"];
        let result = match change["field"].as_str().unwrap_or_default() {
            "messages" | "smb_message_echoes" | "smb_app_state_sync" | "user_id_update" => {
                parse_channel_events(parsed, value, parse_message)
            }
            "history" => parse_channel_events(parsed, value, parse_history_media),
            "message_template_status_update" | "template_category_update" => {
                parse_template_update(parsed, Platform::WhatsApp, entry, value)
            }
            "account_update" => parse_account_update(parsed, entry, value),
            _ => Ok(()),
        };
        if let Err(error) = result {
            parsed.record_unparsed(change, error);
        }
    }
}

fn parse_channel_events(
    parsed: &mut ParsedWebhook,
    value: &Value,
    parse_message: MessageParser,
) -> anyhow::Result<()> {
    let account_id = require_id(&value["metadata"], "phone_number_id")?;
    let contacts = get_items(&value["contacts"]);
    let mut parse_events = |events: &Value, parse_event: &dyn Fn(&Value) -> ParseResult| {
        for event in get_items(events) {
            parsed.record_result(Platform::WhatsApp, &account_id, event, parse_event(event));
        }
    };
    parse_events(&value["messages"], &|message| parse_message(message, contacts, Direction::In));
    parse_events(&value["message_echoes"], &|echo| parse_message(echo, contacts, Direction::Out));
    parse_events(&value["statuses"], &parse_status);
    parse_events(&value["user_id_update"], &parse_user_id_update);
    parse_events(&value["state_sync"], &parse_contact_sync);
    for thread in get_items(&value["history"]).iter().flat_map(|chunk| get_items(&chunk["threads"]))
    {
        parse_events(&thread["messages"], &|message| parse_history_message(thread, message));
    }
    Ok(())
}

pub(super) fn parse_message(
    message: &Value,
    contacts: &[Value],
    direction: Direction,
) -> ParseResult {
    let external_id = require_id(message, "id")?;
    let sent_at = parse_timestamp(message)?;
    // A conversation has one customer, and a reply to it would not reach the group.
    if message["group_id"].is_string() {
        return Ok(None);
    }
    if message["type"] == "system" {
        return Ok(parse_system_message(message));
    }
    if let Some((external_id, change)) = parse_change(message, direction) {
        return Ok(Some(InboundEvent::Revision(Revision {
            external_id,
            occurred_at: sent_at,
            change,
        })));
    }
    let (contact, create_event): (_, fn(_) -> _) = match direction {
        Direction::In => {
            (parse_contact(&message["from_user_id"], &message["from"]), InboundEvent::Message)
        }
        Direction::Out => {
            (parse_contact(&message["to_user_id"], &message["to"]), InboundEvent::Echo)
        }
    };
    let contact = add_profile(contact.context("the message has no customer id")?, contacts);
    Ok(Some(create_event(InboundMessage {
        external_id,
        contact,
        sent_at,
        content: parse_content(message),
    })))
}

fn parse_change(message: &Value, direction: Direction) -> Option<(String, MessageChange)> {
    let message_type = message["type"].as_str()?;
    let body = &message[message_type];
    let (target_key, change) = match (message_type, direction) {
        ("reaction", Direction::In) => {
            ("message_id", MessageChange::CustomerReaction(get_text(&body["emoji"])))
        }
        ("reaction", Direction::Out) => {
            ("message_id", MessageChange::BusinessReaction(get_text(&body["emoji"])))
        }
        ("edit", _) => {
            ("original_message_id", MessageChange::Edit(parse_content(&body["message"]).text))
        }
        ("revoke", _) => ("original_message_id", MessageChange::Unsend),
        _ => return None,
    };
    Some((get_id(&body[target_key])?, change))
}

pub(super) fn parse_contact(user_id: &Value, whatsapp_id: &Value) -> Option<Contact> {
    let whatsapp_id = get_id(whatsapp_id).map(|id| id.trim_start_matches('+').to_owned());
    Some(Contact {
        external_id: get_id(user_id).or(whatsapp_id.clone())?,
        whatsapp_id,
        ..Contact::default()
    })
}

/// Completes `contact` from its entry in `contacts`, which can have the id that the message lacks.
fn add_profile(contact: Contact, contacts: &[Value]) -> Contact {
    let entry = contacts.iter().find(|entry| {
        entry["user_id"] == contact.external_id
            || contact.whatsapp_id.as_ref().is_some_and(|id| entry["wa_id"] == *id)
    });
    let Some(entry) = entry else { return contact };
    Contact {
        external_id: get_id(&entry["user_id"]).unwrap_or(contact.external_id),
        whatsapp_id: contact.whatsapp_id.or(get_id(&entry["wa_id"])),
        name: get_text(&entry["profile"]["name"]),
        handle: parse_username(&entry["profile"]["username"]),
    }
}

pub(super) fn parse_username(username: &Value) -> Option<String> {
    get_id(username).map(|username| username.trim_start_matches('@').to_owned())
}

pub(super) fn parse_timestamp(message: &Value) -> anyhow::Result<Timestamp> {
    Ok(jiff::Timestamp::from_second(require_integer(message, "timestamp")?)?.into())
}

/// A notice without a new id, such as a changed security code, needs no action.
fn parse_system_message(message: &Value) -> Option<InboundEvent> {
    let system = &message["system"];
    let new_whatsapp_id = system.get("wa_id").unwrap_or(&system["new_wa_id"]);
    let previous_user_id = system.get("previous_user_id").unwrap_or(&message["from_user_id"]);
    Some(InboundEvent::IdentityChange {
        previous: parse_contact(previous_user_id, &message["from"])?,
        current: parse_contact(&system["user_id"], new_whatsapp_id)?,
    })
}

fn parse_user_id_update(update: &Value) -> ParseResult {
    let user_id = &update["user_id"];
    Ok(Some(InboundEvent::IdentityChange {
        previous: parse_contact(&user_id["previous"], &Value::Null)
            .context("user_id.previous is missing")?,
        current: parse_contact(&user_id["current"], &update["wa_id"])
            .context("user_id.current is missing")?,
    }))
}

fn parse_status(payload: &Value) -> ParseResult {
    let status = match payload["status"].as_str() {
        Some("sent") => MessageStatus::Sent,
        Some("delivered") => MessageStatus::Delivered,
        Some("read" | "played") => MessageStatus::Read,
        Some("failed") => MessageStatus::Failed,
        other => bail!("unknown status {other:?}"),
    };
    let error_code = payload["errors"][0]["code"].as_i64().unwrap_or_default();
    Ok(Some(InboundEvent::Status(StatusUpdate {
        external_id: require_id(payload, "id")?,
        callback_data: get_text(&payload["biz_opaque_callback_data"]),
        status,
        failure_code: (status == MessageStatus::Failed).then(|| map_error_code(error_code, None)),
    })))
}

fn parse_account_update(
    parsed: &mut ParsedWebhook,
    entry: &Value,
    value: &Value,
) -> anyhow::Result<()> {
    if matches!(value["event"].as_str(), Some("PARTNER_REMOVED" | "ACCOUNT_OFFBOARDED")) {
        // With `waba_info`, the entry's id is that of the partner's business.
        let account_id =
            require_id(&value["waba_info"], "waba_id").or_else(|_| require_id(entry, "id"))?;
        parsed.account_events.push(AddressedEvent {
            platform: Platform::WhatsApp,
            account_id,
            event: AccountEvent::AccessRevoked,
        });
    }
    Ok(())
}
