//! Decides which of a sentence's keywords are requests, given how much else of it is understood.

use super::TurnContext;
use super::catalog_matching::{CatalogMatch, match_catalog};
use super::faq_matching::{FaqMatch, match_faq_entry};
use crate::assistant::interpretation::Intent::{self, *};
use crate::assistant::interpretation::{Interpretation, Unresolved};
use crate::assistant::language::term::Lexeme;
use crate::assistant::language::tokens::TokenKind;

/// Above this share of unknown words, a sentence is about something else than its keywords suggest.
const MAX_UNKNOWN_WORD_RATIO: f64 = 0.34;
/// From this length on, a sentence with an ambiguous keyword may have one unknown word.
const LONG_SENTENCE_WORD_COUNT: usize = 8;

struct Sentence {
    catalog_match: CatalogMatch,
    intents: Vec<Intent>,
    word_count: usize,
    is_question: bool,
    /// The thanks come before any service: "thanks for the haircut", not "a haircut, thanks".
    is_compliment: bool,
}

/// Adds the meaning of one sentence to `interpretation`.
pub fn interpret_sentence(
    lexemes: &[Lexeme],
    context: &TurnContext,
    interpretation: &mut Interpretation,
) {
    let words = lexemes
        .iter()
        .filter(|lexeme| matches!(lexeme.kind(), TokenKind::Word | TokenKind::Numeric));
    let sentence = Sentence {
        catalog_match: match_catalog(
            lexemes,
            &context.knowledge.catalog_index,
            context.state.offered_item_ids(),
        ),
        intents: lexemes.iter().flat_map(Lexeme::intents).collect(),
        word_count: words.map(|lexeme| lexeme.tokens.len()).sum(),
        is_compliment: lexemes
            .iter()
            .take_while(|lexeme| !lexeme.is_content())
            .any(|lexeme| lexeme.has_intent(Thanks))
            && context.state.question.is_none()
            && interpretation.preference.is_empty(),
        is_question: lexemes.last().is_some_and(|lexeme| lexeme.tokens[0].is_question_mark()),
    };
    match match_faq_entry(lexemes, &context.knowledge.faq_entries) {
        Some(faq_match) => sentence.add_faq_question(faq_match, interpretation),
        None => sentence.add_request(interpretation),
    }
}

impl Sentence {
    fn add_faq_question(mut self, faq_match: FaqMatch, interpretation: &mut Interpretation) {
        let mentions = self.catalog_match.mentions;
        self.intents.retain(|intent| !faq_match.intents.contains(intent));
        if mentions.is_empty() {
            self.intents.retain(|intent| !intent.is_buying_intent());
        }
        if self.intents.iter().any(|intent| intent.is_buying_intent()) {
            interpretation.item_mentions.extend(mentions);
        }
        interpretation.faq_ids.push(faq_match.entry_id);
        interpretation.intents.extend(self.intents);
    }

    fn add_request(self, interpretation: &mut Interpretation) {
        let intents: Vec<_> = self
            .intents
            .iter()
            .copied()
            .filter(|intent| self.is_intent_applicable(*intent))
            .collect();
        let is_request = |intent: &Intent| {
            !matches!(intent, Greeting | Affirm | Negate | Hesitation | Thanks | Earlier | Later)
        };
        let has_request = self.has_item() || intents.iter().any(is_request);
        let has_unknown_word = self.catalog_match.unmatched_word_count > 0;
        // "Who will be there?" has only known words, and still is no request.
        let is_uninterpreted = intents.is_empty()
            && self.word_count > 2
            && interpretation.preference.is_empty()
            && interpretation.member_id.is_none()
            && interpretation.answer.is_none();
        let is_open_question =
            !has_request && self.is_question && (has_unknown_word || is_uninterpreted);

        if let Some(subject) = self.find_unknown_item() {
            interpretation.unresolved = Some(Unresolved::Item(subject.clone()));
        } else if self.catalog_match.has_topic || is_open_question {
            interpretation.unresolved.take_if(|unresolved| *unresolved == Unresolved::Statement);
            interpretation.unresolved.get_or_insert(Unresolved::Question);
        } else if !has_request && has_unknown_word {
            interpretation.unresolved.get_or_insert(Unresolved::Statement);
        }
        if self.has_item() {
            interpretation.item_mentions.extend(self.catalog_match.mentions);
        }
        interpretation.intents.extend(intents);
    }

    fn asks_about_item(&self) -> bool {
        self.intents
            .iter()
            .any(|intent| intent.is_buying_intent() || matches!(intent, Duration | Description))
    }

    fn asks_for_change(&self) -> bool {
        self.intents.iter().any(|intent| matches!(intent, Reschedule | Cancel))
    }

    fn is_mostly_known(&self) -> bool {
        self.catalog_match.unmatched_word_count as f64
            <= self.word_count as f64 * MAX_UNKNOWN_WORD_RATIO
    }

    /// "Does waxing hurt?" and "thanks for the haircut" ask for no price.
    fn has_item(&self) -> bool {
        let is_other_question = self.is_question && self.catalog_match.unrecognized_word_count > 0;
        let has_other_purpose = self.word_count > 2 && (is_other_question || (self.is_compliment));
        let is_bare_item_name = !has_other_purpose
            && self.is_mostly_known()
            && self.catalog_match.unmatched_word_count <= 1;
        !self.catalog_match.mentions.is_empty()
            && (self.asks_about_item() || self.asks_for_change() || is_bare_item_name)
    }

    fn find_unknown_item(&self) -> Option<&String> {
        let CatalogMatch { unknown_service, unknown_subject, unrecognized_word_count, .. } =
            &self.catalog_match;
        let is_requested =
            !self.asks_for_change() && (self.asks_about_item() || *unrecognized_word_count == 0);
        let asks_other_price = !self.has_item() && self.intents.contains(&Price);
        unknown_service
            .as_ref()
            .filter(|_| is_requested)
            .or(unknown_subject.as_ref().filter(|_| asks_other_price))
    }

    /// "Book a flight" is no booking request, and "is delivery free?" asks for no free time.
    fn is_intent_applicable(&self, intent: Intent) -> bool {
        let is_about_business = self.find_unknown_item().is_none()
            && self.is_mostly_known()
            && !self.catalog_match.is_other_subject;
        let is_fully_known = self.catalog_match.unmatched_word_count
            <= usize::from(self.word_count >= LONG_SENTENCE_WORD_COUNT);
        self.has_item()
            || match intent {
                Availability | Services => is_about_business && is_fully_known,
                Booking | Duration | Description | Hours | Payment => is_about_business,
                Address => !self.catalog_match.is_other_subject,
                _ => true,
            }
    }
}
