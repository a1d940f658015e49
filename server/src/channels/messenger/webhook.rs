use serde_json::Value;

use super::content::{parse_message_content, parse_postback_content};
use crate::channels::inbound::{
    Contact, InboundEvent, InboundMessage, MessageChange, ParsedWebhook, Revision, StatusUpdate,
};
use crate::channels::model::Platform;
use crate::channels::payload::{get_id, get_items, get_text, require_id, require_integer};
use crate::channels::template_api::parse_template_update;
use crate::clock::Timestamp;
use crate::messages::model::MessageStatus;
use crate::messages::status::parse_callback_data;

/// `standby` is skipped: another app controls those threads, and they must not be answered.
pub fn parse_entry(parsed: &mut ParsedWebhook, platform: Platform, entry: &Value) {
    let account_id = match require_id(entry, "id") {
        Ok(account_id) => account_id,
        Err(error) => return parsed.record_unparsed(entry, error),
    };
    for event in get_items(&entry["messaging"]) {
        parsed.record_result(platform, &account_id, event, parse_event(event));
    }
    for change in get_items(&entry["changes"]) {
        if change["field"] == "message_template_status_update"
            && let Err(error) = parse_template_update(parsed, platform, entry, &change["value"])
        {
            parsed.record_unparsed(change, error);
        }
    }
}

/// Thread handovers, opt-ins and policy notices need no action.
fn parse_event(event: &Value) -> anyhow::Result<Option<InboundEvent>> {
    anyhow::ensure!(event.is_object(), "the event is not an object");
    let parsed_event = if let Some(message) = event.get("message") {
        parse_message(event, message)?
    } else if let Some(postback) = event.get("postback") {
        parse_postback(event, postback)?
    } else if let Some(reaction) = event.get("reaction") {
        let emoji = get_text(&reaction["emoji"]).filter(|_| reaction["action"] != "unreact");
        parse_revision(event, reaction, MessageChange::CustomerReaction(emoji))?
    } else if let Some(text) = get_text(&event["message_edit"]["text"]) {
        parse_revision(event, &event["message_edit"], MessageChange::Edit(text))?
    } else if let Some(delivery) = event.get("delivery") {
        parse_receipt(event, delivery, MessageStatus::Delivered)?
    } else if let Some(read) = event.get("read") {
        parse_receipt(event, read, MessageStatus::Read)?
    } else if event.get("referral").is_some() {
        InboundEvent::Referral {
            contact_id: require_id(&event["sender"], "id")?,
            occurred_at: parse_time(event, "timestamp")?,
        }
    } else {
        return Ok(None);
    };
    Ok(Some(parsed_event))
}

fn parse_message(event: &Value, message: &Value) -> anyhow::Result<InboundEvent> {
    if message["is_deleted"] == true {
        return parse_revision(event, message, MessageChange::Unsend);
    }
    let external_id = require_id(message, "mid")?;
    let is_echo = message["is_echo"] == true;
    let callback_data =
        get_text(&message["metadata"]).filter(|metadata| parse_callback_data(metadata).is_some());
    if is_echo && callback_data.is_some() {
        return Ok(InboundEvent::Status(StatusUpdate {
            external_id,
            callback_data,
            status: MessageStatus::Sent,
            failure_code: None,
        }));
    }
    let message = InboundMessage {
        external_id,
        contact: parse_contact(&event[if is_echo { "recipient" } else { "sender" }])?,
        sent_at: parse_time(event, "timestamp")?,
        content: parse_message_content(message),
    };
    Ok(if is_echo { InboundEvent::Echo(message) } else { InboundEvent::Message(message) })
}

fn parse_postback(event: &Value, postback: &Value) -> anyhow::Result<InboundEvent> {
    let contact = parse_contact(&event["sender"])?;
    let sent_at = parse_time(event, "timestamp")?;
    // Without a `mid`, the sender and the time identify a redelivery.
    let external_id = get_id(&postback["mid"])
        .unwrap_or_else(|| format!("postback:{}:{sent_at}", contact.external_id));
    Ok(InboundEvent::Message(InboundMessage {
        external_id,
        contact,
        sent_at,
        content: parse_postback_content(postback),
    }))
}

fn parse_revision(
    event: &Value,
    target: &Value,
    change: MessageChange,
) -> anyhow::Result<InboundEvent> {
    Ok(InboundEvent::Revision(Revision {
        external_id: require_id(target, "mid")?,
        occurred_at: parse_time(event, "timestamp")?,
        change,
    }))
}

/// Instagram names the message; Messenger gives a watermark.
fn parse_receipt(
    event: &Value,
    receipt: &Value,
    status: MessageStatus,
) -> anyhow::Result<InboundEvent> {
    Ok(match get_id(&receipt["mid"]) {
        Some(external_id) => InboundEvent::Status(StatusUpdate {
            external_id,
            callback_data: None,
            status,
            failure_code: None,
        }),
        None => InboundEvent::Watermark {
            contact_id: require_id(&event["sender"], "id")?,
            status,
            sent_until: parse_time(receipt, "watermark")?,
        },
    })
}

fn parse_contact(participant: &Value) -> anyhow::Result<Contact> {
    Ok(Contact { external_id: require_id(participant, "id")?, ..Contact::default() })
}

fn parse_time(object: &Value, key: &str) -> anyhow::Result<Timestamp> {
    Ok(jiff::Timestamp::from_millisecond(require_integer(object, key)?)?.into())
}
