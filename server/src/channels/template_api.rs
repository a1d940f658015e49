//! Meta's JSON for message templates, which WhatsApp and Messenger share.

use serde::de::IgnoredAny;
use serde_json::{Value, json};
use uuid::Uuid;

use super::graph::{GraphClient, GraphError};
use super::inbound::{AccountEvent, AddressedEvent, ParsedWebhook, TemplateUpdate};
use super::model::Platform;
use super::payload::{get_id, get_items, get_text, require_id};
use crate::templates::model::{
    MessageTemplate, TemplateLayout, TemplateMessage, TemplateParameter, TemplateStatus,
};
use crate::templates::submissions::TemplateSubmission;

/// At 100 templates a page, this covers Meta's limit of 6,000 per account.
const MAX_PAGE_COUNT: usize = 60;

pub async fn fetch_templates(
    graph: &GraphClient,
    owner_id: &str,
    access_token: &str,
) -> Result<Vec<MessageTemplate>, GraphError> {
    let path = format!("{owner_id}/message_templates");
    let mut templates = Vec::new();
    let mut cursor: Option<String> = None;
    for _ in 0..MAX_PAGE_COUNT {
        let mut query = vec![("limit", "100")];
        query.extend(cursor.as_deref().map(|cursor| ("after", cursor)));
        let page: Value = graph.get(&path, access_token, &query).await?;
        templates.extend(get_items(&page["data"]).iter().filter_map(parse_template));
        cursor = page["paging"].get("next").and(get_text(&page["paging"]["cursors"]["after"]));
        if cursor.is_none() {
            break;
        }
    }
    Ok(templates)
}

pub async fn submit_template(
    graph: &GraphClient,
    owner_id: &str,
    access_token: &str,
    submission: &TemplateSubmission,
) -> Result<(), GraphError> {
    let examples: Value = submission
        .examples
        .iter()
        .map(|(name, example)| json!({ "param_name": name, "example": example }))
        .collect();
    let mut components = vec![json!({
        "type": "BODY",
        "text": submission.body,
        "example": { "body_text_named_params": examples },
    })];
    if !submission.buttons.is_empty() {
        let buttons: Value = submission
            .buttons
            .iter()
            .map(|text| json!({ "type": "QUICK_REPLY", "text": text }))
            .collect();
        components.push(json!({ "type": "BUTTONS", "buttons": buttons }));
    }
    let mut body = json!({
        "name": submission.name,
        "language": submission.language,
        "category": submission.category,
        "parameter_format": "NAMED",
        "components": components,
    });
    if let Some(seconds) = submission.time_to_live_seconds {
        body["message_send_ttl_seconds"] = json!(seconds);
    }
    graph
        .post::<IgnoredAny>(&format!("{owner_id}/message_templates"), access_token, &body)
        .await
        .map(drop)
}

/// Builds the `template` object of a send.
pub fn build_template_content(template: &TemplateMessage) -> Value {
    let text_components = [("header", &template.header), ("body", &template.body)]
        .into_iter()
        .filter(|(_, parameters)| !parameters.is_empty())
        .map(|(component_type, parameters)| {
            let parameters: Value = parameters.iter().map(build_parameter).collect();
            json!({ "type": component_type, "parameters": parameters })
        });
    let button_components = template.button_payloads.iter().enumerate().map(|(index, payload)| {
        json!({
            "type": "button",
            "sub_type": "quick_reply",
            "index": index.to_string(),
            "parameters": [{ "type": "payload", "payload": payload }],
        })
    });
    json!({
        "name": template.name,
        "language": { "code": template.language },
        "components": text_components.chain(button_components).collect::<Value>(),
    })
}

pub fn parse_template_update(
    parsed: &mut ParsedWebhook,
    platform: Platform,
    entry: &Value,
    value: &Value,
) -> anyhow::Result<()> {
    let update = TemplateUpdate {
        name: require_id(value, "message_template_name")?,
        language: require_id(value, "message_template_language")?.replace('-', "_"),
        // A flagged or locked template can still be sent.
        status: value["event"]
            .as_str()
            .filter(|event| !["FLAGGED", "LOCKED"].contains(event))
            .map(parse_status),
        category: get_text(&value["new_category"]),
    };
    parsed.account_events.push(AddressedEvent {
        platform,
        account_id: require_id(entry, "id")?,
        event: AccountEvent::TemplateUpdate(update),
    });
    Ok(())
}

fn build_parameter(TemplateParameter { name, value }: &TemplateParameter) -> Value {
    let mut parameter = json!({ "type": "text", "text": value });
    if name.parse::<u32>().is_err() {
        parameter["parameter_name"] = json!(name);
    }
    parameter
}

fn parse_status(status: &str) -> TemplateStatus {
    match status {
        "APPROVED" | "REINSTATED" => TemplateStatus::Approved,
        "PENDING" | "IN_APPEAL" | "UNARCHIVED" => TemplateStatus::Pending,
        "REJECTED" => TemplateStatus::Rejected,
        _ => TemplateStatus::Disabled,
    }
}

fn parse_template(template: &Value) -> Option<MessageTemplate> {
    Some(MessageTemplate {
        id: Uuid::now_v7(),
        name: get_id(&template["name"])?,
        language: get_id(&template["language"])?,
        status: parse_status(template["status"].as_str()?),
        category: get_text(&template["category"]).unwrap_or_default(),
        layout: parse_layout(get_items(&template["components"])),
    })
}

fn parse_layout(components: &[Value]) -> TemplateLayout {
    let mut layout = TemplateLayout::default();
    for component in components {
        match (component["type"].as_str(), get_text(&component["text"])) {
            (Some("HEADER"), Some(text)) => layout.header = text,
            (Some("BODY"), Some(text)) => layout.body = text,
            (Some("FOOTER"), Some(text)) => layout.footer = text,
            (Some("BUTTONS"), _) => {
                for button in get_items(&component["buttons"]) {
                    match button["type"].as_str() {
                        Some("QUICK_REPLY") => layout.buttons.extend(get_text(&button["text"])),
                        Some("PHONE_NUMBER") => {}
                        Some("URL")
                            if button["url"].as_str().is_some_and(|url| !url.contains("{{")) => {}
                        _ => layout.is_unsupported = true,
                    }
                }
            }
            _ => layout.is_unsupported = true,
        }
    }
    layout
}
