//! Cuts the part of a text that a search matched, and marks the matching words.

use serde::Serialize;
use unicode_normalization::char::is_combining_mark;
use utoipa::ToSchema;

use super::build_search_tokens;

/// Counted in runs, which alternate between words and the separators between them.
const LEADING_RUN_COUNT: usize = 12;
const MAX_EXCERPT_LENGTH: usize = 200;

#[derive(Debug, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExcerptSegment {
    pub text: String,
    pub is_match: bool,
}

/// Returns no segments if no word of `text` starts with one of `query_tokens`.
pub fn build_excerpt(text: &str, query_tokens: &[String]) -> Vec<ExcerptSegment> {
    let is_word_character =
        |character: &char| character.is_alphanumeric() || is_combining_mark(*character);
    let characters: Vec<_> = text
        .chars()
        .map(|character| if character.is_whitespace() { ' ' } else { character })
        .collect();
    let runs: Vec<_> = characters
        .chunk_by(|left, right| is_word_character(left) == is_word_character(right))
        .map(|run| {
            let text = String::from_iter(run.iter().take(MAX_EXCERPT_LENGTH));
            let is_match = build_search_tokens(&text, &[])
                .iter()
                .any(|token| query_tokens.iter().any(|prefix| token.starts_with(prefix)));
            ExcerptSegment { text, is_match }
        })
        .collect();
    let Some(match_index) = runs.iter().position(|run| run.is_match) else { return Vec::new() };

    let start_index = match_index.saturating_sub(LEADING_RUN_COUNT);
    let mut segments = Vec::from_iter(
        (start_index > 0).then(|| ExcerptSegment { text: "…".into(), is_match: false }),
    );
    let mut length = 0;
    for (index, run) in runs.into_iter().enumerate().skip(start_index) {
        if index > match_index && length > MAX_EXCERPT_LENGTH {
            break;
        }
        length += run.text.chars().count();
        match segments.last_mut() {
            Some(last) if !last.is_match && !run.is_match => last.text.push_str(&run.text),
            _ => segments.push(run),
        }
    }
    segments
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_excerpt(text: &str, token: &str) -> String {
        build_excerpt(text, &[token.to_owned()])
            .into_iter()
            .map(
                |segment| {
                    if segment.is_match { format!("[{}]", segment.text) } else { segment.text }
                },
            )
            .collect()
    }

    #[test]
    fn marks_word_in_its_original_spelling() {
        assert_eq!(format_excerpt("O ORÇAMENTO, por favor", "orcam"), "O [ORÇAMENTO], por favor");
    }

    #[test]
    fn starts_shortly_before_late_match() {
        assert_eq!(format_excerpt("1 2 3 4 5 6 7 8 invoice", "invoice"), "…3 4 5 6 7 8 [invoice]");
    }
}
