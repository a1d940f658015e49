//! Text for customers: the Fluent messages in `locales/` and the business's own translations.

use std::collections::BTreeMap;

use fluent_templates::fluent_bundle::FluentValue;
use fluent_templates::{LanguageIdentifier, Loader};
use serde::{Deserialize, Serialize};
use sqlx::types::Json;
use utoipa::ToSchema;
use validator::ValidationError;

use crate::http::validation::create_validation_error;

const MAX_TRANSLATION_COUNT: usize = 30;

fluent_templates::static_loader! {
    static MESSAGES = {
        locales: "./locales",
        fallback_language: "en",
        // Isolation marks would become part of the URLs and numbers that customers copy.
        customise: |bundle| bundle.set_use_isolating(false),
    };
}

/// Formats the Fluent message `message_id` in `language`, or in English if it has no translation.
pub fn translate(
    language: &str,
    message_id: &str,
    arguments: &[(&'static str, FluentValue)],
) -> String {
    let arguments = arguments.iter().map(|(name, value)| ((*name).into(), value.clone())).collect();
    MESSAGES.lookup_with_args(&language.parse().unwrap_or_default(), message_id, &arguments)
}

/// Accepts a lower-case ISO 639 code such as `en`.
pub fn validate_language(language: &str) -> Result<(), ValidationError> {
    let is_valid = language.len() <= 3
        && language
            .parse::<LanguageIdentifier>()
            .is_ok_and(|tag| tag.language.as_str() == language);
    if is_valid {
        return Ok(());
    }
    Err(create_validation_error("language", "expected a lower-case ISO 639 code such as `en`"))
}

/// A text in several languages, keyed by language code.
#[derive(Clone, Debug, Default, PartialEq, Serialize, Deserialize, ToSchema)]
#[serde(from = "BTreeMap<String, String>")]
pub struct LocalizedText(BTreeMap<String, String>);

impl LocalizedText {
    /// Returns the text in `language`, else in `default_language`, else in any language.
    pub fn get_text(&self, language: &str, default_language: &str) -> &str {
        let text = self.0.get(language).or_else(|| self.0.get(default_language));
        text.or_else(|| self.0.values().next()).map_or("", String::as_str)
    }

    /// Iterates over `(language, text)` pairs.
    pub fn iter(&self) -> impl Iterator<Item = (&str, &str)> {
        self.0.iter().map(|(language, text)| (language.as_str(), text.as_str()))
    }

    pub fn is_empty(&self) -> bool {
        self.0.is_empty()
    }

    pub fn validate_translations(&self, max_length: usize) -> Result<(), ValidationError> {
        if self.0.len() > MAX_TRANSLATION_COUNT {
            let description = format!("expected at most {MAX_TRANSLATION_COUNT} languages");
            return Err(create_validation_error("length", description));
        }
        if self.0.values().any(|text| text.chars().count() > max_length) {
            let description = format!("expected at most {max_length} characters per language");
            return Err(create_validation_error("length", description));
        }
        self.0.keys().try_for_each(|language| validate_language(language))
    }
}

/// Trims each translation and drops the empty ones.
impl From<BTreeMap<String, String>> for LocalizedText {
    fn from(translations: BTreeMap<String, String>) -> Self {
        let trimmed =
            translations.into_iter().map(|(language, text)| (language, text.trim().to_owned()));
        Self(trimmed.filter(|(_, text)| !text.is_empty()).collect())
    }
}

/// Lets `query_as!` fill a field from a column annotated as `Json<LocalizedText>`.
impl From<Json<LocalizedText>> for LocalizedText {
    fn from(json: Json<LocalizedText>) -> Self {
        json.0
    }
}
