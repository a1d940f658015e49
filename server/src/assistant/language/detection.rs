//! Combines Lingua's character statistics with the lexicons. Lingua alone is unreliable on what
//! customers write first: it reads "hello" as Italian.

use std::ops::RangeInclusive;
use std::sync::LazyLock;

use lingua::{LanguageDetector, LanguageDetectorBuilder};

use super::lexicon::{LEXICONS, Lexicon, find_lexicon};
use super::tokens::Token;

/// Scores are natural logarithms of odds.
const KNOWN_WORD_SCORE: f64 = 1.5;
const INFLECTED_WORD_WEIGHT: f64 = 0.6;
const PREVIOUS_LANGUAGE_SCORE: f64 = 0.3;
/// Lets known words outweigh the statistics, as for Hindi in Latin letters.
const MIN_PROBABILITY: f64 = 0.01;
const MAX_WORD_COUNT: usize = 40;
/// A message of only unknown Latin words is left to the statistics at these lengths. One word is too
/// little evidence, and a longer message in a supported language would contain a known word.
const UNKNOWN_WORD_COUNTS: RangeInclusive<usize> = 2..=5;

static DETECTOR: LazyLock<LanguageDetector> =
    LazyLock::new(|| LanguageDetectorBuilder::from_all_languages().build());

/// Returns `None` when `words` give no reason to leave `previous_language`.
pub fn detect_language(words: &[&Token], previous_language: &str) -> Option<&'static str> {
    let words = select_primary_script_words(words);
    // A word or two that the previous language also has, such as a loanword, are no evidence.
    let is_known_word = |word: &&Token| {
        find_lexicon(previous_language)
            .is_some_and(|lexicon| count_known_words(lexicon, &[word]) > 0.0)
    };
    if words.len() <= 2 && words.iter().all(is_known_word) {
        return None;
    }

    let mut scores: Vec<_> = LEXICONS
        .iter()
        .map(|lexicon| (lexicon.language, count_known_words(lexicon, &words)))
        .collect();
    let best_count = scores.iter().map(|(_, count)| *count).fold(0.0, f64::max);
    let top_candidates: Vec<_> = scores
        .iter()
        .filter(|(_, count)| *count == best_count)
        .map(|(language, _)| *language)
        .collect();

    let is_fully_known = best_count == words.len() as f64;
    let is_unknown_latin = best_count == 0.0 && !words.iter().any(|word| has_other_script(word));
    // The statistics are slow, and cannot make up for a larger difference in known words.
    let max_statistics_score = PREVIOUS_LANGUAGE_SCORE - MIN_PROBABILITY.ln();
    let close_candidate_count = scores
        .iter()
        .filter(|(_, count)| (best_count - count) * KNOWN_WORD_SCORE <= max_statistics_score)
        .count();
    match top_candidates[..] {
        [language] if is_fully_known || close_candidate_count == 1 => return Some(language),
        _ if is_unknown_latin && !UNKNOWN_WORD_COUNTS.contains(&words.len()) => return None,
        _ => {}
    }

    let text = words.iter().map(|word| word.original.as_str()).collect::<Vec<_>>().join(" ");
    let probabilities = DETECTOR.compute_language_confidence_values(text);
    if best_count == 0.0 && probabilities.iter().all(|(_, probability)| *probability == 0.0) {
        return None;
    }
    for (language, score) in &mut scores {
        let probability = probabilities
            .iter()
            .find(|(candidate, _)| candidate.iso_code_639_1().to_string() == *language)
            .map_or(0.0, |(_, probability)| *probability);
        *score = *score * KNOWN_WORD_SCORE + probability.max(MIN_PROBABILITY).ln();
        if *language == previous_language {
            *score += PREVIOUS_LANGUAGE_SCORE;
        }
    }
    scores
        .into_iter()
        .max_by(|left, right| left.1.total_cmp(&right.1))
        .map(|(language, _)| language)
}

/// Latin words beside another script are usually names, so the other script decides.
fn select_primary_script_words<'a>(words: &[&'a Token]) -> Vec<&'a Token> {
    let is_other_script = words.iter().any(|word| has_other_script(word));
    words
        .iter()
        .copied()
        .filter(|word| {
            word.text.starts_with(char::is_alphabetic) && has_other_script(word) == is_other_script
        })
        .take(MAX_WORD_COUNT)
        .collect()
}

fn has_other_script(word: &Token) -> bool {
    const LAST_LATIN_LETTER: char = '\u{024F}';
    word.text
        .starts_with(|character: char| character.is_alphabetic() && character > LAST_LATIN_LETTER)
}

fn count_known_words(lexicon: &Lexicon, words: &[&Token]) -> f64 {
    let score_word = |word: &&Token| {
        if lexicon.contains_word(&word.text) {
            1.0
        } else if word.text.chars().count() > 4 && lexicon.contains_inflected_word(&word.text) {
            INFLECTED_WORD_WEIGHT
        } else {
            0.0
        }
    };
    words.iter().map(score_word).sum()
}
