use std::collections::BTreeMap;

use super::model::{
    MessageTemplate, TemplateMessage, TemplateParameter, TemplateStatus, TemplateValues,
};
use crate::error::{ApiError, ApiResult};
use crate::messages::model::{MessageContent, ReplyButton};

const MAX_HEADER_LENGTH: usize = 60;
const MAX_BODY_LENGTH: usize = 1024;

/// Fills `template`. A missing or empty value is refused here, before any platform call.
pub fn render_template(
    template: &MessageTemplate,
    values: &TemplateValues,
    button_payloads: &[String],
) -> ApiResult<MessageContent> {
    let layout = &template.layout;
    if template.status != TemplateStatus::Approved || layout.is_unsupported {
        return Err(ApiError::conflict(
            "template_unavailable",
            "the template is not approved or not supported",
        ));
    }
    let (header_text, header) =
        fill_component("header", &layout.header, &values.header, MAX_HEADER_LENGTH)?;
    let (body_text, body) = fill_component("body", &layout.body, &values.body, MAX_BODY_LENGTH)?;
    let buttons: Vec<_> = layout
        .buttons
        .iter()
        .zip(button_payloads)
        .map(|(title, payload)| ReplyButton { title: title.clone(), payload: payload.clone() })
        .collect();
    Ok(MessageContent {
        text: format!("{header_text}\n{body_text}\n{}", layout.footer).trim().to_owned(),
        template: Some(TemplateMessage {
            name: template.name.clone(),
            language: template.language.clone(),
            header,
            body,
            button_payloads: buttons.iter().map(|button| button.payload.clone()).collect(),
        }),
        buttons,
        ..MessageContent::default()
    })
}

/// Returns the filled text and its distinct parameters, positional ones in numeric order.
fn fill_component(
    component: &str,
    text: &str,
    values: &BTreeMap<String, String>,
    max_length: usize,
) -> ApiResult<(String, Vec<TemplateParameter>)> {
    let mut filled_text = String::new();
    let mut parameters: Vec<TemplateParameter> = Vec::new();
    let mut remainder = text;
    while let Some((literal, tail)) = remainder.split_once("{{")
        && let Some((name, tail)) = tail.split_once("}}")
    {
        // The platforms refuse line breaks, tabs and runs of spaces in a value.
        let words: Vec<_> =
            values.get(name).into_iter().flat_map(|value| value.split_ascii_whitespace()).collect();
        let value = words.join(" ");
        if value.is_empty() {
            return Err(ApiError::invalid_field(
                &format!("template.values.{component}.{name}"),
                "required",
                "is required",
            ));
        }
        filled_text.extend([literal, &value]);
        if parameters.iter().all(|parameter| parameter.name != name) {
            parameters.push(TemplateParameter { name: name.to_owned(), value });
        }
        remainder = tail;
    }
    filled_text.push_str(remainder);
    if filled_text.chars().count() > max_length {
        return Err(ApiError::invalid_field(
            &format!("template.values.{component}"),
            "length",
            format!("exceeds {max_length} characters when filled"),
        ));
    }
    parameters.sort_by_key(|parameter| parameter.name.parse::<u32>().ok());
    Ok((filled_text, parameters))
}
