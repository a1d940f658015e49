//! Finds the catalog items that a sentence names.

use uuid::Uuid;

use super::catalog_index::{CatalogIndex, IndexedName};
use super::words::{ContentWord, list_content_words};
use crate::assistant::interpretation::ItemMention;
use crate::assistant::language::lexicon::ConceptClass;
use crate::assistant::language::term::{FunctionWord, Lexeme};

const MAX_MENTION_COUNT: usize = 6;

#[derive(Default)]
pub struct CatalogMatch {
    pub mentions: Vec<ItemMention>,
    pub unmatched_word_count: usize,
    /// The unmatched words that are not in the glossary either.
    pub unrecognized_word_count: usize,
    /// Words that evidently name a service which the catalog lacks.
    pub unknown_service: Option<String>,
    /// Any other words that name something.
    pub unknown_subject: Option<String>,
    /// The sentence is about another kind of business or about an FAQ topic.
    pub is_other_subject: bool,
    pub has_topic: bool,
}

struct SentenceWord {
    word: ContentWord,
    lexeme_index: usize,
    /// Words joined only by linkers share a phrase: "haircut for my dog".
    phrase_index: usize,
    mention_index: Option<usize>,
}

/// How well a name explains a sentence; fields compare in order.
#[derive(Clone, Copy, PartialEq, Eq, PartialOrd, Ord)]
struct MatchScore {
    required_word_count: usize,
    optional_word_count: usize,
    is_complete: bool,
    is_offered: bool,
}

/// `offered_ids` are the items from which the assistant asked the customer to choose.
pub fn match_catalog(
    sentence: &[Lexeme],
    index: &CatalogIndex,
    offered_ids: &[Uuid],
) -> CatalogMatch {
    let mut words = list_sentence_words(sentence);
    let numbers: Vec<_> = sentence.iter().filter_map(Lexeme::number).collect();
    let mut mentions = Vec::new();
    while mentions.len() < MAX_MENTION_COUNT
        && let Some(mention) =
            take_best_match(&mut words, &numbers, index, offered_ids, mentions.len())
    {
        mentions.push(mention);
    }

    let unmatched_words: Vec<_> = words
        .iter()
        .filter(|word| word.mention_index.is_none() && !word.word.is_optional())
        .collect();
    let find_class =
        |class| unmatched_words.iter().copied().find(|word| word.word.class() == Some(class));
    let find_modified_mention = |modifier: &SentenceWord| {
        words
            .iter()
            .filter(|word| word.phrase_index == modifier.phrase_index)
            .find_map(|word| word.mention_index)
    };
    for mention_index in unmatched_words.iter().filter_map(|word| find_modified_mention(word)) {
        mentions[mention_index].is_uncertain = true;
    }

    let other_business = find_class(ConceptClass::OtherBusiness);
    if other_business.is_some() {
        mentions.clear();
    }
    mentions.dedup();
    let unknown_service = unmatched_words.iter().copied().find(|word| {
        word.word.class() == Some(ConceptClass::Service) && find_modified_mention(word).is_none()
    });
    let describe_phrase = |word: &SentenceWord| format_phrase(sentence, &words, word.phrase_index);
    let has_topic = find_class(ConceptClass::Topic).is_some();
    CatalogMatch {
        mentions,
        unmatched_word_count: unmatched_words.len(),
        unrecognized_word_count: unmatched_words
            .iter()
            .filter(|word| word.word.concept.is_none())
            .count(),
        unknown_service: other_business.or(unknown_service).map(describe_phrase),
        unknown_subject: unmatched_words
            .first()
            .copied()
            .map(describe_phrase)
            .filter(|_| !has_topic),
        is_other_subject: other_business.is_some() || has_topic,
        has_topic,
    }
}

fn list_sentence_words(sentence: &[Lexeme]) -> Vec<SentenceWord> {
    let mut words = Vec::new();
    let mut phrase_index = 0;
    for (lexeme_index, lexeme) in sentence.iter().enumerate() {
        if lexeme.is_content() {
            words.extend(list_content_words(lexeme).into_iter().map(|word| SentenceWord {
                word,
                lexeme_index,
                phrase_index,
                mention_index: None,
            }));
        } else if !lexeme.has_function(FunctionWord::Linker) {
            phrase_index += 1;
        }
    }
    words
}

/// Assigns the words of the best-scoring names to `mention_index`, and returns those names' items.
fn take_best_match(
    words: &mut [SentenceWord],
    numbers: &[i16],
    index: &CatalogIndex,
    offered_ids: &[Uuid],
    mention_index: usize,
) -> Option<ItemMention> {
    let free_words: Vec<_> =
        words.iter().filter(|word| word.mention_index.is_none()).map(|word| &word.word).collect();
    if free_words.is_empty() && (offered_ids.is_empty() || mention_index > 0) {
        return None;
    }
    let scored_names: Vec<_> = index
        .names
        .iter()
        .filter_map(|name| {
            Some((
                score_name(
                    name,
                    &free_words,
                    numbers,
                    mention_index == 0 && offered_ids.contains(&name.item_id),
                )?,
                name,
            ))
        })
        .collect();
    let (best_score, best_name) =
        scored_names.iter().rev().copied().max_by_key(|(score, _)| *score)?;

    // Names that tie on other words are a second service, not a second reading of this one.
    let matched_words: Vec<_> =
        free_words.iter().copied().filter(|word| contains_word(best_name, word)).collect();
    let mut candidate_ids: Vec<_> = scored_names
        .iter()
        .filter(|(score, name)| {
            *score == best_score && matched_words.iter().all(|word| contains_word(name, word))
        })
        .map(|(_, name)| name.item_id)
        .collect();
    candidate_ids.dedup();
    // "Colour" alone is probably not the price of "Cut and colour".
    let is_uncertain = !best_score.is_offered
        && best_name.words.iter().any(|name_word| {
            name_word.class() == Some(ConceptClass::Service)
                && !matched_words.iter().any(|word| word.matches(name_word))
        });
    for word in words
        .iter_mut()
        .filter(|word| word.mention_index.is_none() && contains_word(best_name, &word.word))
    {
        word.mention_index = Some(mention_index);
    }
    Some(ItemMention { candidate_ids, is_uncertain })
}

fn score_name(
    name: &IndexedName,
    words: &[&ContentWord],
    numbers: &[i16],
    is_offered: bool,
) -> Option<MatchScore> {
    let is_mentioned = |name_word: &&ContentWord| words.iter().any(|word| word.matches(name_word));
    let number_count = name.numbers.iter().filter(|number| numbers.contains(number)).count();
    if number_count == 0 && !name.words.iter().any(|word| is_mentioned(&word)) {
        return None;
    }
    let (mentioned, omitted): (Vec<_>, Vec<_>) = name.words.iter().partition(is_mentioned);
    let has_class =
        |words: &[&ContentWord], class| words.iter().any(|word| word.class() == Some(class));
    if has_class(&omitted, ConceptClass::Audience)
        && !has_class(&mentioned, ConceptClass::Audience)
        && has_class(words, ConceptClass::Audience)
    {
        return None;
    }

    let required_word_count = mentioned.iter().filter(|word| !word.is_optional()).count();
    let omitted_count =
        omitted.iter().filter(|word| word.class() != Some(ConceptClass::Generic)).count();
    let has_distinctive_word = mentioned.iter().any(|word| word.concept.is_none())
        && !has_class(&omitted, ConceptClass::Service)
        && required_word_count >= omitted_count;
    let is_named =
        omitted.is_empty() || has_class(&mentioned, ConceptClass::Service) || has_distinctive_word;
    (is_named || is_offered).then_some(MatchScore {
        required_word_count,
        optional_word_count: mentioned.len() - required_word_count + number_count,
        is_offered,
        is_complete: omitted_count == 0,
    })
}

fn contains_word(name: &IndexedName, word: &ContentWord) -> bool {
    name.words.iter().any(|name_word| name_word.matches(word))
}

fn format_phrase(sentence: &[Lexeme], words: &[SentenceWord], phrase_index: usize) -> String {
    let indexes: Vec<_> = words
        .iter()
        .filter(|word| word.phrase_index == phrase_index)
        .map(|word| word.lexeme_index)
        .collect();
    sentence[indexes[0]..=indexes[indexes.len() - 1]]
        .iter()
        .flat_map(|lexeme| &lexeme.tokens)
        .map(|token| token.original.as_str())
        .collect::<Vec<_>>()
        .join(" ")
}
