//! Short lists of names that people type: tags, lost reasons and an item's other names.

use std::collections::HashSet;

use validator::ValidationError;

use crate::http::validation::create_validation_error;

/// Trims `labels`, and drops the empty ones and those that repeat another in any letter case.
pub fn normalize_labels(labels: impl IntoIterator<Item = impl AsRef<str>>) -> Vec<String> {
    let mut seen_labels = HashSet::new();
    labels
        .into_iter()
        .map(|label| label.as_ref().trim().to_owned())
        .filter(|label| !label.is_empty() && seen_labels.insert(label.to_lowercase()))
        .collect()
}

pub fn validate_labels(
    labels: &[String],
    max_count: usize,
    max_length: usize,
) -> Result<(), ValidationError> {
    if labels.len() <= max_count && labels.iter().all(|label| label.chars().count() <= max_length) {
        return Ok(());
    }
    let description = format!("expected at most {max_count} entries of {max_length} characters");
    Err(create_validation_error("labels", description))
}
