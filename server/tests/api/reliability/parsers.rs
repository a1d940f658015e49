//! Property tests. The seed is fixed, so each run checks the same cases.

use deskbell_server::assistant::dates::{DateContext, TimePreference, extract_time_preference};
use deskbell_server::assistant::language::lexicon::{LEXICONS, Lexicon, get_lexicon_or_english};
use deskbell_server::assistant::language::tokens::split_tokens;
use deskbell_server::channels::inbound::InboundEvent;
use deskbell_server::channels::payload::parse_webhook;
use deskbell_server::money::validate_amount;
use deskbell_server::spreadsheets::cells::parse_price;
use deskbell_server::spreadsheets::model::ImportOptions;
use deskbell_server::spreadsheets::table::parse_table;
use jiff::ToSpan;
use jiff::civil::{Date, date, time};
use proptest::collection::vec;
use proptest::prelude::*;
use proptest::sample::{Index, select};
use proptest::test_runner::RngSeed;
use rust_decimal::Decimal;
use serde_json::{Value, json};

use crate::support::studio::build_whatsapp_webhook;

const DATE_LIKE_TEXT: &str = "(([0-9]{1,5}|[0-9]{1,2}[:./-][0-9]{1,2}([./-][0-9]{1,5})?|at|in|on|pm|am|next|last|after|half|past|quarter|to|days|weeks|hours|february|monday|tomorrow|halb|uhr|às|mañana|завтра|غدا|कल|\\PC{1,3}) ?){1,8}";

fn build_text_webhooks(text: &str) -> [Value; 2] {
    let whatsapp_message = json!({ "id": "m1", "from": "436605550142", "timestamp": "1900000000", "type": "text", "text": { "body": text } });
    let messenger_event = json!({ "sender": { "id": "7" }, "recipient": { "id": "4" }, "timestamp": 1_900_000_000_000_i64, "message": { "mid": "m1", "text": text } });
    [
        build_whatsapp_webhook("messages", json!([whatsapp_message])),
        json!({ "object": "page", "entry": [{ "id": "4", "messaging": [messenger_event] }] }),
    ]
}

/// Lists the JSON pointers of `value` and of everything in it.
fn list_pointers(value: &Value, pointer: String) -> Vec<String> {
    let keys: Vec<String> = match value {
        Value::Object(fields) => fields.keys().cloned().collect(),
        Value::Array(items) => (0..items.len()).map(|index| index.to_string()).collect(),
        _ => Vec::new(),
    };
    let nested_pointers = keys.iter().flat_map(|key| {
        list_pointers(value.pointer(&format!("/{key}")).unwrap(), format!("{pointer}/{key}"))
    });
    nested_pointers.chain([pointer.clone()]).collect()
}

fn parse_message_texts(webhook: &Value) -> Vec<String> {
    let events = parse_webhook(webhook.to_string().as_bytes()).events;
    events
        .into_iter()
        .filter_map(|addressed| match addressed.event {
            InboundEvent::Message(message) => Some(message.content.text),
            _ => None,
        })
        .collect()
}

fn generate_json() -> impl Strategy<Value = Value> {
    prop_oneof![
        select(vec![json!(null), json!(true), json!([]), json!({}), json!([null])]),
        any::<i64>().prop_map(Value::from),
        any::<f64>().prop_map(Value::from),
        "-?[0-9]{1,25}|.{0,20}".prop_map(Value::from),
    ]
}

fn generate_date() -> impl Strategy<Value = Date> {
    (0..4000).prop_map(|day_count: i32| date(2024, 1, 1) + day_count.days())
}

fn parse_time_preference(
    text: &str,
    lexicon: &Lexicon,
    today: Date,
    expects_time: bool,
) -> TimePreference {
    let context = DateContext { now: today.at(8, 0, 0, 0), is_month_first: false, expects_time };
    extract_time_preference(&mut lexicon.parse_lexemes(&split_tokens(text)), lexicon, &context)
}

fn build_import_options() -> ImportOptions {
    serde_json::from_value(json!({ "kind": "customers" })).unwrap()
}

proptest! {
    #![proptest_config(ProptestConfig {
        cases: 512,
        rng_seed: RngSeed::Fixed(20_300_304),
        failure_persistence: None,
        ..ProptestConfig::default()
    })]

    #[test]
    fn records_arbitrary_webhook_bytes_as_unparsed(body in vec(any::<u8>(), 0..200)) {
        let parsed = parse_webhook(&body);

        prop_assert_eq!((parsed.events.len(), parsed.unparsed_events.len()), (0, 1));
    }

    #[test]
    fn keeps_webhook_text_except_nul(text in r"a(.|\x00|\\|\\u0000|\\ud83d){0,30}z") {
        for webhook in build_text_webhooks(&text) {
            prop_assert_eq!(parse_message_texts(&webhook), [text.replace('\0', "\u{FFFD}")]);
        }
    }

    #[test]
    fn keeps_webhook_entry_after_corrupt_entry(index: Index, replacement in generate_json()) {
        let webhooks = build_text_webhooks("corrupt").into_iter().zip(build_text_webhooks("valid"));
        for (mut corrupt_webhook, mut webhook) in webhooks {
            let mut entry = corrupt_webhook["entry"][0].take();
            let pointers = list_pointers(&entry, String::new());
            *entry.pointer_mut(index.get::<String>(&pointers)).unwrap() = replacement.clone();
            webhook["entry"].as_array_mut().unwrap().insert(0, entry);

            prop_assert_eq!(parse_message_texts(&webhook).pop(), Some("valid".to_owned()));
        }
    }

    #[test]
    fn reads_written_date_and_time(
        today in generate_date(),
        day_count in 1..300,
        hour in 13..24_i8,
        minute in 0..60_i8,
        format in select(vec!["%Y-%m-%d", "%d.%m.%Y", "%-d/%-m/%Y", "%B %-d", "%-d %B"]),
    ) {
        let expected_date = today + i32::days(day_count);
        let text = format!("on {} at {hour}:{minute:02}", expected_date.strftime(format));

        let preference = parse_time_preference(&text, get_lexicon_or_english("en"), today, false);

        prop_assert_eq!(preference.date, Some(expected_date), "{}", text);
        prop_assert_eq!(preference.time, Some(time(hour, minute, 0, 0)), "{}", text);
    }

    #[test]
    fn reads_date_like_text_consistently_in_each_language(
        text in DATE_LIKE_TEXT,
        today in generate_date(),
        expects_time: bool,
    ) {
        for lexicon in LEXICONS.iter() {
            let preference = parse_time_preference(&text, lexicon, today, expects_time);

            prop_assert!(preference.time.is_some() || preference.alternative_time.is_none());
            prop_assert!(preference.date.is_some() || !preference.is_weekday_only);
        }
    }

    #[test]
    fn reads_amount_in_each_notation(
        cents in 0..100_000_000_i64,
        (grouping, point) in select(vec![("", "."), ("", ","), (",", "."), (".", ","), (" ", ",")]),
        (prefix, suffix) in select(vec![("", ""), ("€", ""), ("€ ", ""), ("", " €"), ("", " EUR")]),
    ) {
        let units = match (cents / 100_000, cents / 100 % 1000) {
            (0, remainder) => remainder.to_string(),
            (thousands, remainder) => format!("{thousands}{grouping}{remainder:03}"),
        };
        let cell = format!("{prefix}{units}{point}{:02}{suffix}", cents % 100);

        let amount = parse_price(&cell, "EUR", None).map(|price| price.amount);

        prop_assert_eq!(amount, Ok(Decimal::new(cents, 2)), "{}", cell);
    }

    #[test]
    fn accepts_only_storable_amounts(cell in "([0-9]{1,12}|[-+.,' €e]|from |\\PC){1,6}") {
        let price = parse_price(&cell, "EUR", None).ok();

        prop_assert!(price.is_none_or(|price| validate_amount(&price.amount).is_ok()));
    }

    #[test]
    fn reads_cells_that_csv_writer_wrote(
        rows in vec(vec("[0-9][a-zäя中,;|\t\n\" ]{0,12}[0-9]", 3), 1..10),
        delimiter in select(b",;\t|".to_vec()),
    ) {
        let mut writer = csv::WriterBuilder::new().delimiter(delimiter).from_writer(Vec::new());
        writer.write_record(["Name", "Phone", "Email"]).unwrap();
        rows.iter().for_each(|row| writer.write_record(row).unwrap());
        let text = String::from_utf8(writer.into_inner().unwrap()).unwrap();

        let table = parse_table(&text, &build_import_options()).unwrap();

        prop_assert_eq!(table.rows.into_iter().map(|row| row.cells).collect::<Vec<_>>(), rows);
    }

    #[test]
    fn reads_or_refuses_arbitrary_csv(text in "(Name|Phone|[,;\t\r\n\"'=\u{FEFF}]|.){0,40}") {
        match parse_table(&text, &build_import_options()) {
            Ok(table) => prop_assert!(table.rows.iter().all(|row| !row.cells.is_empty())),
            Err(error) => prop_assert!(error.status.is_client_error()),
        }
    }
}
