//! Reads webhook JSON. Meta omits fields and varies their types, so a parser takes each field by
//! itself: an unexpected optional field then costs only that field, never the message.

use anyhow::Context;
use serde_json::Value;

use super::inbound::ParsedWebhook;
use super::model::Platform;
use super::{messenger, whatsapp};

/// An id is indexed, and an index entry is limited to about 2,700 bytes.
const MAX_ID_BYTES: usize = 1024;
const UNICODE_ESCAPE_LENGTH: usize = r"\uXXXX".len();

pub fn parse_webhook(body: &[u8]) -> ParsedWebhook {
    let mut parsed = ParsedWebhook::default();
    let text = String::from_utf8_lossy(body);
    let webhook: Value = match serde_json::from_str(&replace_invalid_escapes(&text)) {
        Ok(webhook) => webhook,
        Err(error) => {
            parsed.record_unparsed(text, error);
            return parsed;
        }
    };
    let Some(entries) = webhook["entry"].as_array() else {
        parsed.record_unparsed(text, "entry is not an array");
        return parsed;
    };
    for entry in entries {
        match webhook["object"].as_str() {
            Some("whatsapp_business_account") => whatsapp::webhook::parse_entry(&mut parsed, entry),
            Some("page") => {
                messenger::webhook::parse_entry(&mut parsed, Platform::Messenger, entry)
            }
            Some("instagram") => {
                messenger::webhook::parse_entry(&mut parsed, Platform::Instagram, entry)
            }
            object => parsed.record_unparsed(entry, format!("unknown object {object:?}")),
        }
    }
    parsed
}

/// Returns the items of an array, and none for any other value.
pub fn get_items(value: &Value) -> &[Value] {
    value.as_array().map_or(&[], Vec::as_slice)
}

/// Returns a string that is not blank, or a number as text.
pub fn get_text(value: &Value) -> Option<String> {
    match value {
        Value::String(text) if !text.trim().is_empty() => Some(text.clone()),
        Value::Number(number) => Some(number.to_string()),
        _ => None,
    }
}

/// Returns an HTTP or HTTPS URL. The app opens these, so no other scheme is kept.
pub fn get_web_url(value: &Value) -> Option<String> {
    get_text(value).filter(|url| url.starts_with("https://") || url.starts_with("http://"))
}

pub fn get_id(value: &Value) -> Option<String> {
    get_text(value).filter(|id| id.len() <= MAX_ID_BYTES)
}

pub fn require_id(object: &Value, key: &str) -> anyhow::Result<String> {
    get_id(&object[key]).with_context(|| format!("{key} is not an id"))
}

pub fn require_integer(object: &Value, key: &str) -> anyhow::Result<i64> {
    get_text(&object[key])
        .and_then(|text| text.parse().ok())
        .filter(|number| *number >= 0)
        .with_context(|| format!("{key} is not a non-negative integer"))
}

/// Replaces the escapes of NUL, which PostgreSQL cannot store, and of lone surrogates, which are
/// not Unicode characters, with that of U+FFFD.
fn replace_invalid_escapes(json: &str) -> String {
    let mut output = String::with_capacity(json.len());
    let mut remainder = json;
    while let Some(index) = remainder.find('\\') {
        let (literal, escape) = remainder.split_at(index);
        output.push_str(literal);
        let next_unit = escape.get(UNICODE_ESCAPE_LENGTH..).and_then(parse_code_unit);
        let (length, is_valid) = match (parse_code_unit(escape), next_unit) {
            (Some(0xD800..=0xDBFF), Some(0xDC00..=0xDFFF)) => (2 * UNICODE_ESCAPE_LENGTH, true),
            (Some(0 | 0xD800..=0xDFFF), _) => (UNICODE_ESCAPE_LENGTH, false),
            _ if escape.starts_with(r"\\") => (2, true),
            _ => (1, true),
        };
        output.push_str(if is_valid { &escape[..length] } else { r"\ufffd" });
        remainder = &escape[length..];
    }
    output + remainder
}

fn parse_code_unit(escape: &str) -> Option<u16> {
    u16::from_str_radix(escape.strip_prefix(r"\u")?.get(..4)?, 16).ok()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn replaces_nul_and_lone_surrogates() {
        assert_eq!(replace_invalid_escapes(r"a\u0000\ud83d \ude00"), r"a\ufffd\ufffd \ufffd");
    }

    #[test]
    fn keeps_surrogate_pair_and_escaped_backslash() {
        let json = r"\ud83d\ude00 \\u0000 \n\u00e4";

        assert_eq!(replace_invalid_escapes(json), json);
    }
}
