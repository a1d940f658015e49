//! Finds the counts that ask for several appointments: "two people", "3 haircuts".

use super::catalog_index::CatalogIndex;
use crate::assistant::interpretation::Intent;
use crate::assistant::language::lexicon::{ConceptClass, classify_concept};
use crate::assistant::language::term::{Lexeme, Marker, Term};

/// A larger number before a service is more likely a time: "tomorrow 10 haircut".
const MAX_SERVICE_COUNT: i16 = 6;

/// Runs before the time is read, which would take the count in "3pm 6 people" for minutes.
pub fn mark_person_counts(lexemes: &mut [Lexeme]) {
    mark_counts(lexemes, |_, noun| noun.has_marker(Marker::People));
}

/// Runs after the time is read, so that "at 3 haircut" has no count. A number that is part of a
/// catalog name, as in the package "5 massages", is no count either.
pub fn mark_service_counts(lexemes: &mut [Lexeme], catalog_index: &CatalogIndex) {
    let is_catalog_name = |count: i16, concept: &str| {
        catalog_index
            .names
            .iter()
            .filter(|name| name.numbers.contains(&count))
            .flat_map(|name| &name.words)
            .any(|word| word.concept.is_some_and(|(name_concept, _)| name_concept == concept))
    };
    mark_counts(lexemes, |count, noun| {
        count <= MAX_SERVICE_COUNT
            && noun
                .concepts()
                .any(|concept| is_countable(concept) && !is_catalog_name(count, concept))
    });
}

fn is_countable(concept: &str) -> bool {
    concept == "kids"
        || matches!(classify_concept(concept), ConceptClass::Service | ConceptClass::Audience)
}

fn mark_counts(lexemes: &mut [Lexeme], is_counted: impl Fn(i16, &Lexeme) -> bool) {
    for index in 1..lexemes.len() {
        if read_count(&lexemes[index - 1]).is_some_and(|count| is_counted(count, &lexemes[index])) {
            lexemes[index - 1].terms = vec![Term::Intent(Intent::MultipleBookings)];
        }
    }
}

/// Digits that were read as a date or a time have become fillers, and are no count.
fn read_count(lexeme: &Lexeme) -> Option<i16> {
    let is_unconsumed = lexeme.terms.is_empty() || lexeme.find_value(Term::Number).is_some();
    lexeme.number().filter(|count| is_unconsumed && *count > 1)
}
