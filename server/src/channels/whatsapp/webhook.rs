use anyhow::Context;
use serde::Deserialize;
use serde_json::value::RawValue;

use super::errors::map_error_code;
use crate::channels::inbound::{
    Contact, InboundEvent, InboundMessage, ParsedWebhook, StatusUpdate, UnparsedEvent,
};
use crate::messages::model::MessageStatus;

#[derive(Deserialize)]
struct Webhook {
    entry: Vec<Entry>,
}

#[derive(Deserialize)]
struct Entry {
    changes: Vec<FieldChange>,
}

#[derive(Deserialize)]
struct FieldChange {
    field: String,
    value: Box<RawValue>,
}

/// Events stay raw here, so that one malformed event does not fail its batch.
#[derive(Deserialize)]
struct MessagesValue {
    metadata: Metadata,
    #[serde(default)]
    contacts: Vec<ContactPayload>,
    #[serde(default)]
    messages: Vec<Box<RawValue>>,
    #[serde(default)]
    statuses: Vec<Box<RawValue>>,
}

#[derive(Deserialize)]
struct Metadata {
    phone_number_id: String,
}

#[derive(Deserialize)]
struct ContactPayload {
    wa_id: Option<String>,
    user_id: Option<String>,
    #[serde(default)]
    profile: Profile,
}

#[derive(Clone, Default, Deserialize)]
struct Profile {
    name: Option<String>,
    username: Option<String>,
}

#[derive(Deserialize)]
struct MessagePayload {
    id: String,
    from: Option<String>,
    from_user_id: Option<String>,
    timestamp: String,
    text: Option<Text>,
    interactive: Option<Interactive>,
}

#[derive(Deserialize)]
struct Text {
    body: String,
}

#[derive(Deserialize)]
struct Interactive {
    #[serde(alias = "list_reply")]
    button_reply: Option<ButtonReply>,
}

#[derive(Deserialize)]
struct ButtonReply {
    id: String,
    title: String,
}

#[derive(Deserialize)]
struct StatusPayload {
    id: String,
    status: String,
    biz_opaque_callback_data: Option<String>,
    #[serde(default)]
    errors: Vec<StatusError>,
}

#[derive(Deserialize)]
struct StatusError {
    code: i64,
}

pub fn parse_webhook(body: &[u8]) -> ParsedWebhook {
    let mut parsed = ParsedWebhook::default();
    let entries = match serde_json::from_slice::<Webhook>(body) {
        Ok(webhook) => webhook.entry,
        Err(error) => {
            record_unparsed(&mut parsed, body, error);
            return parsed;
        }
    };
    for change in entries
        .into_iter()
        .flat_map(|entry| entry.changes)
        .filter(|change| change.field == "messages")
    {
        match serde_json::from_str(change.value.get()) {
            Ok(value) => parse_events(&mut parsed, value),
            Err(error) => record_unparsed(&mut parsed, change.value.get().as_bytes(), error),
        }
    }
    parsed
}

fn parse_events(parsed: &mut ParsedWebhook, value: MessagesValue) {
    let messages = value.messages.iter().map(|raw| (raw, parse_message(raw, &value.contacts)));
    let statuses = value.statuses.iter().map(|raw| (raw, parse_status(raw)));
    for (raw, result) in messages.chain(statuses) {
        match result {
            Ok(event) => parsed.events.push((value.metadata.phone_number_id.clone(), event)),
            Err(error) => record_unparsed(parsed, raw.get().as_bytes(), error),
        }
    }
}

fn parse_message(raw: &RawValue, contacts: &[ContactPayload]) -> anyhow::Result<InboundEvent> {
    let message: MessagePayload = serde_json::from_str(raw.get())?;
    let external_id = message
        .from_user_id
        .or(message.from.clone())
        .context("message has neither from nor from_user_id")?;
    let contact = contacts.iter().find(|contact| {
        contact.user_id.as_ref() == Some(&external_id)
            || (contact.wa_id.is_some() && contact.wa_id == message.from)
    });
    let profile = contact.map(|contact| contact.profile.clone()).unwrap_or_default();
    let (text, button_payload) = match message.interactive.and_then(|content| content.button_reply)
    {
        Some(reply) => (Some(reply.title), Some(reply.id)),
        None => (message.text.map(|text| text.body), None),
    };
    Ok(InboundEvent::Message(InboundMessage {
        external_id: message.id,
        sender: Contact {
            external_id,
            whatsapp_id: message.from,
            name: profile.name,
            handle: profile.username,
        },
        sent_at: jiff::Timestamp::from_second(message.timestamp.parse()?)?.into(),
        is_unsupported: text.is_none(),
        text: text.unwrap_or_default().replace('\0', "\u{FFFD}"),
        button_payload,
    }))
}

fn parse_status(raw: &RawValue) -> anyhow::Result<InboundEvent> {
    let payload: StatusPayload = serde_json::from_str(raw.get())?;
    let status = match payload.status.as_str() {
        "sent" => MessageStatus::Sent,
        "delivered" => MessageStatus::Delivered,
        "read" | "played" => MessageStatus::Read,
        "failed" => MessageStatus::Failed,
        other => anyhow::bail!("unknown status {other:?}"),
    };
    let error_code = payload.errors.first().map_or(0, |error| error.code);
    Ok(InboundEvent::Status(StatusUpdate {
        external_id: payload.id,
        callback_data: payload.biz_opaque_callback_data,
        status,
        failure_code: (status == MessageStatus::Failed).then(|| map_error_code(error_code)),
    }))
}

fn record_unparsed(parsed: &mut ParsedWebhook, payload: &[u8], error: impl ToString) {
    parsed
        .unparsed_events
        .push(UnparsedEvent { payload: payload.to_vec(), error: error.to_string() });
}
