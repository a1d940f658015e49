use uuid::Uuid;

use super::catalog_index::parse_owner_text;
use super::words::{ContentWord, list_content_words};
use crate::assistant::faq::FaqEntry;
use crate::assistant::interpretation::Intent;
use crate::assistant::language::lexicon::ConceptClass;
use crate::assistant::language::term::Lexeme;
use crate::assistant::language::tokens::split_tokens;

/// The share of a question's words that the sentence must contain.
const MIN_COVERAGE: f64 = 0.6;

pub struct FaqMatch {
    pub entry_id: Uuid,
    /// The entry answers these: "Can I pay by card?" asks for no payment link.
    pub intents: Vec<Intent>,
}

pub fn match_faq_entry(sentence: &[Lexeme], entries: &[FaqEntry]) -> Option<FaqMatch> {
    let score_entry = |entry: &FaqEntry| {
        let question = parse_owner_text(&split_tokens(&entry.question), "en");
        let faq_match = FaqMatch {
            entry_id: entry.id,
            intents: question.iter().flat_map(Lexeme::intents).collect(),
        };
        Some((score_question(&question, sentence)?, faq_match))
    };
    entries
        .iter()
        .filter_map(score_entry)
        .max_by_key(|(score, _)| *score)
        .map(|(_, faq_match)| faq_match)
}

/// Returns the number of shared words, or `None` if the sentence asks something else.
fn score_question(question: &[Lexeme], sentence: &[Lexeme]) -> Option<usize> {
    let list_texts = |lexemes: &[Lexeme]| {
        lexemes
            .iter()
            .flat_map(|lexeme| &lexeme.tokens)
            .map(|token| token.text.clone())
            .filter(|text| text.starts_with(char::is_alphanumeric))
            .collect::<Vec<_>>()
    };
    let question_texts = list_texts(question);
    if !question_texts.is_empty() && list_texts(sentence).ends_with(&question_texts) {
        return Some(usize::MAX);
    }

    let list_words = |lexemes: &[Lexeme]| {
        lexemes
            .iter()
            .flat_map(list_content_words)
            .filter(|word| !word.is_optional())
            .collect::<Vec<ContentWord>>()
    };
    let (question_words, sentence_words) = (list_words(question), list_words(sentence));
    let shared_words: Vec<_> = question_words
        .iter()
        .filter(|word| sentence_words.iter().any(|other| other.matches(word)))
        .collect();
    let has_shared_topic =
        shared_words.iter().any(|word| word.class() == Some(ConceptClass::Topic));
    // A shared service alone is not enough: "Does waxing hurt?" does not answer its price.
    let has_own_subject =
        shared_words.iter().any(|word| word.class() != Some(ConceptClass::Service));
    let is_covered = shared_words.len() as f64 >= question_words.len() as f64 * MIN_COVERAGE
        && 3 * shared_words.len() >= sentence_words.len();
    (has_shared_topic || (has_own_subject && is_covered)).then_some(shared_words.len())
}
