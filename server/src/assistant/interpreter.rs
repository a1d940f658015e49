//! The built-in interpreter, which needs no model and no network.

use super::catalog_matching::match_catalog_items;
use super::lexicon::{LEXICONS, Term};
use super::model::Interpretation;
use crate::catalog::model::CatalogItem;

/// Reads `texts` in the language that explains most of their words; `known_language` breaks ties.
pub fn interpret_messages<'a>(
    texts: &[&str],
    catalog: &'a [CatalogItem],
    known_language: &str,
) -> Interpretation<'a> {
    let text = texts.join("\n");
    let mut readings: Vec<_> =
        LEXICONS.iter().map(|lexicon| (lexicon.language, lexicon.parse_terms(&text))).collect();
    readings
        .sort_by_key(|(language, terms)| (count_unknown_terms(terms), *language != known_language));
    let (language, terms) = &readings[0];
    let is_language_certain = count_unknown_terms(terms) < count_unknown_terms(&readings[1].1);

    let subjects = terms
        .split(|term| matches!(term, Term::Intent(_) | Term::StopWord))
        .filter(|subject| !subject.is_empty());
    let (unknown_subjects, item_mentions): (Vec<_>, Vec<_>) =
        subjects.map(|subject| match_catalog_items(subject, catalog)).partition(Vec::is_empty);
    Interpretation {
        language: is_language_certain.then_some(language),
        intents: terms
            .iter()
            .filter_map(|term| if let Term::Intent(intent) = term { Some(*intent) } else { None })
            .collect(),
        item_mentions,
        has_unknown_subject: !unknown_subjects.is_empty(),
        has_unreadable_message: texts.iter().any(|text| text.is_empty()),
    }
}

fn count_unknown_terms(terms: &[Term]) -> usize {
    terms.iter().filter(|term| matches!(term, Term::Unknown(_))).count()
}
