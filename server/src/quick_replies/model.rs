use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::http::validation::create_validation_error;
use crate::localization::LocalizedText;
use crate::workspaces::model::WorkspaceId;

pub const MAX_QUICK_REPLY_COUNT: usize = 200;
const MAX_SHORTCUT_LENGTH: usize = 30;
const MAX_TEXT_LENGTH: usize = 2000;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuickReply {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    /// In lower case, without the leading slash.
    pub shortcut: String,
    /// `{name}` stands for the customer's first name.
    pub text: LocalizedText,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct CreateQuickReplyRequest {
    #[validate(custom(function = validate_shortcut))]
    pub shortcut: String,
    #[validate(custom(function = validate_text))]
    pub text: LocalizedText,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdateQuickReplyRequest {
    #[validate(custom(function = validate_shortcut))]
    pub shortcut: Option<String>,
    #[validate(custom(function = validate_text))]
    pub text: Option<LocalizedText>,
}

pub fn normalize_shortcut(shortcut: &str) -> String {
    shortcut.trim().trim_start_matches('/').to_lowercase()
}

fn validate_shortcut(shortcut: &str) -> Result<(), ValidationError> {
    let shortcut = normalize_shortcut(shortcut);
    if (1..=MAX_SHORTCUT_LENGTH).contains(&shortcut.chars().count())
        && !shortcut.contains(char::is_whitespace)
    {
        return Ok(());
    }
    Err(create_validation_error(
        "shortcut",
        format!("expected 1 to {MAX_SHORTCUT_LENGTH} characters without white space"),
    ))
}

fn validate_text(text: &LocalizedText) -> Result<(), ValidationError> {
    if text.is_empty() {
        return Err(create_validation_error(
            "required",
            "expected a text in at least one language",
        ));
    }
    text.validate_translations(MAX_TEXT_LENGTH)
}
