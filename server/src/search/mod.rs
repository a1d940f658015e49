//! Finds conversations by customer and by message text.

pub mod conversations;
mod excerpt;
mod queries;

use crate::attachments::model::Attachment;
use crate::text::tokenize_text;

/// PostgreSQL refuses very long lexemes.
const MAX_TOKEN_LENGTH: usize = 64;
const ARABIC_ARTICLE: &str = "ال";

/// Returns the lexemes of a message's `search_vector`.
pub fn build_search_tokens(text: &str, attachments: &[Attachment]) -> Vec<String> {
    let titles = attachments.iter().filter_map(|attachment| attachment.title.as_deref());
    let mut tokens: Vec<_> = titles.chain([text]).flat_map(split_tokens).collect();
    let stems: Vec<_> = tokens
        .iter()
        .filter_map(|token| token.strip_prefix(ARABIC_ARTICLE))
        .filter(|stem| !stem.is_empty())
        .map(str::to_owned)
        .collect();
    tokens.extend(stems);
    tokens
}

fn split_tokens(text: &str) -> Vec<String> {
    tokenize_text(text).iter().map(|token| token.chars().take(MAX_TOKEN_LENGTH).collect()).collect()
}
