use std::cmp::Reverse;
use std::collections::{BTreeSet, HashMap, HashSet};
use std::ops::Bound::{Included, Unbounded};
use std::sync::{Arc, LazyLock};

use super::locale_files::{COMMON_FILE, FILES_BY_LANGUAGE, Grammar, LocaleFile, split_phrases};
use super::term::{Lexeme, Term};
use super::tokens::{Token, TokenKind, split_tokens};
use crate::assistant::interpretation::Intent;

/// Shorter words are too often one edit away from another word.
const MIN_CORRECTABLE_LENGTH: usize = 6;
const MIN_TRANSPOSABLE_LENGTH: usize = 4;
const MIN_STEM_LENGTH: usize = 2;
const MAX_STEM_LENGTH: usize = 24;

pub static LEXICONS: LazyLock<Vec<Lexicon>> = LazyLock::new(|| {
    FILES_BY_LANGUAGE.iter().map(|(language, files)| Lexicon::new(language, files)).collect()
});

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ConceptClass {
    /// Names a service by itself.
    Service,
    /// "Session", "treatment": neither needed for a match nor an obstacle to one.
    Generic,
    /// "Men", "women": chooses between items, but does not contradict an item that names none.
    Audience,
    /// "Gel", "kids": changes a service, but is none.
    Modifier,
    /// "Dog", "flight": unless the catalog has it, the request is for another kind of business.
    OtherBusiness,
    /// "Parking": the subject of an FAQ entry.
    Topic,
}

pub fn classify_concept(concept: &str) -> ConceptClass {
    let classes = &COMMON_FILE.concept_classes;
    [
        (&classes.generic, ConceptClass::Generic),
        (&classes.audience, ConceptClass::Audience),
        (&classes.modifier, ConceptClass::Modifier),
        (&classes.other_business, ConceptClass::OtherBusiness),
        (&classes.topic, ConceptClass::Topic),
    ]
    .into_iter()
    .find(|(members, _)| members.iter().any(|member| member == concept))
    .map_or(ConceptClass::Service, |(_, class)| class)
}

pub fn find_lexicon(language: &str) -> Option<&'static Lexicon> {
    LEXICONS.iter().find(|lexicon| lexicon.language == language)
}

pub fn get_lexicon_or_english(language: &str) -> &'static Lexicon {
    find_lexicon(language).or_else(|| find_lexicon("en")).expect("locales/en exists")
}

/// One edit apart, with the same first letter.
pub fn is_misspelling(word: &str, correct_word: &str) -> bool {
    if word.len().abs_diff(correct_word.len()) > 3
        || word.chars().next() != correct_word.chars().next()
    {
        return false;
    }
    let is_transposition = strsim::hamming(word, correct_word) == Ok(2);
    let min_length =
        if is_transposition { MIN_TRANSPOSABLE_LENGTH } else { MIN_CORRECTABLE_LENGTH };
    let (length, correct_length) = (word.chars().count(), correct_word.chars().count());
    length.min(correct_length) >= min_length
        && length.abs_diff(correct_length) <= 1
        && strsim::osa_distance(word, correct_word) == 1
}

struct Phrase {
    /// A word that ends in `*` matches any ending.
    words: Box<[Arc<str>]>,
    terms: Vec<Term>,
}

pub struct Lexicon {
    pub language: &'static str,
    pub grammar: &'static Grammar,
    prefixes: Vec<String>,
    suffixes: Vec<String>,
    phrases_by_first_word: HashMap<Arc<str>, Vec<Phrase>>,
    /// Holds the one allocation of each word, which the other fields share.
    vocabulary: HashSet<Arc<str>>,
    correctable_words: BTreeSet<Arc<str>>,
}

impl Lexicon {
    fn new(language: &'static str, files: &'static [LocaleFile]) -> Self {
        let grammar = files
            .iter()
            .find_map(|file| file.grammar.as_ref())
            .expect("each language has a [grammar] table");
        let fold_affixes = |affixes| {
            split_phrases(affixes).flat_map(split_tokens).map(|token| token.text).collect()
        };
        let mut lexicon = Self {
            language,
            grammar,
            prefixes: fold_affixes(&grammar.prefixes),
            suffixes: fold_affixes(&grammar.suffixes),
            phrases_by_first_word: HashMap::new(),
            vocabulary: HashSet::new(),
            correctable_words: BTreeSet::new(),
        };
        for (term, phrase) in files.iter().chain([&*COMMON_FILE]).flat_map(LocaleFile::list_entries)
        {
            lexicon.add_phrase(phrase, term);
        }
        lexicon
    }

    fn add_phrase(&mut self, phrase: &str, term: Term) {
        let mut words = Vec::new();
        for part in phrase.split_whitespace() {
            words.extend(split_tokens(part).into_iter().map(|token| token.text));
            if let Some(last_word) = words.last_mut().filter(|_| part.ends_with('*')) {
                last_word.push('*');
            }
        }
        let words: Box<[_]> = words.iter().map(|word| self.intern_word(word)).collect();
        if matches!(
            term,
            Term::Concept(_)
                | Term::Weekday(_)
                | Term::DayOffset(_)
                | Term::Intent(
                    Intent::Price
                        | Intent::Booking
                        | Intent::Availability
                        | Intent::Address
                        | Intent::Reschedule
                )
        ) {
            self.correctable_words
                .extend(words.iter().filter(|word| !word.ends_with('*')).cloned());
        }
        let phrases = self.phrases_by_first_word.entry(words[0].clone()).or_default();
        match phrases.iter_mut().find(|phrase| phrase.words == words) {
            Some(phrase) if phrase.terms.contains(&term) => {}
            Some(phrase) => phrase.terms.push(term),
            None => {
                phrases.reserve_exact(1);
                phrases.push(Phrase { words, terms: vec![term] });
            }
        }
    }

    fn intern_word(&mut self, word: &str) -> Arc<str> {
        let shared_word = self.vocabulary.get(word).cloned().unwrap_or_else(|| word.into());
        self.vocabulary.insert(shared_word.clone());
        shared_word
    }

    /// The word occurs in a phrase exactly as written.
    pub fn contains_word(&self, word: &str) -> bool {
        self.vocabulary.contains(word)
    }

    pub fn contains_inflected_word(&self, word: &str) -> bool {
        !self.list_known_forms(word).is_empty()
    }

    /// Classifies `tokens` from left to right, preferring the longest phrase, then the most exact.
    pub fn parse_lexemes(&self, tokens: &[Token]) -> Vec<Lexeme> {
        let forms: Vec<_> =
            tokens.iter().map(|token| self.list_forms_or_correction(token)).collect();
        let mut lexemes = Vec::new();
        let mut index = 0;
        while index < tokens.len() {
            let phrase = self.find_longest_phrase(&forms[index..]);
            let length = phrase.map_or(1, |phrase| phrase.words.len());
            lexemes.push(Lexeme {
                tokens: tokens[index..index + length].to_vec(),
                terms: phrase.map(|phrase| phrase.terms.clone()).unwrap_or_default(),
            });
            index += length;
        }
        lexemes
    }

    fn find_longest_phrase(&self, forms: &[Vec<&str>]) -> Option<&Phrase> {
        forms[0]
            .iter()
            .filter_map(|form| self.phrases_by_first_word.get(*form))
            .flatten()
            .filter(|phrase| {
                phrase.words.len() <= forms.len()
                    && phrase
                        .words
                        .iter()
                        .zip(forms)
                        .all(|(word, word_forms)| word_forms.contains(&word.as_ref()))
            })
            .min_by_key(|phrase| Reverse(phrase.words.len()))
    }

    fn list_forms_or_correction(&self, token: &Token) -> Vec<&str> {
        let mut forms = self.list_known_forms(&token.text);
        if forms.is_empty() && token.kind == TokenKind::Word {
            forms.extend(self.find_correction(&token.text));
        }
        forms
    }

    fn find_correction(&self, word: &str) -> Option<&str> {
        let first_letter = &word[..word.ceil_char_boundary(1)];
        self.correctable_words
            .range::<str, _>((Included(first_letter), Unbounded))
            .map(Arc::as_ref)
            .take_while(|candidate| candidate.starts_with(first_letter))
            .find(|candidate| is_misspelling(word, candidate))
    }

    /// The vocabulary entries that `word` can be, most exact first.
    fn list_known_forms(&self, word: &str) -> Vec<&str> {
        let has_min_length = |stem: &&str| stem.chars().count() >= MIN_STEM_LENGTH;
        let mut bases = vec![word];
        bases.extend(
            self.prefixes
                .iter()
                .filter_map(|prefix| word.strip_prefix(prefix.as_str()))
                .filter(has_min_length),
        );
        let stems = bases
            .iter()
            .flat_map(|base| {
                self.suffixes.iter().filter_map(|suffix| base.strip_suffix(suffix.as_str()))
            })
            .filter(has_min_length);
        let mut forms: Vec<&str> = bases
            .iter()
            .copied()
            .chain(stems)
            .filter_map(|form| self.vocabulary.get(form))
            .map(Arc::as_ref)
            .collect();

        for base in bases {
            let mut pattern: String = base.chars().take(MAX_STEM_LENGTH).collect();
            while !pattern.is_empty() {
                pattern.push('*');
                forms.extend(self.vocabulary.get(pattern.as_str()).map(Arc::as_ref));
                pattern.pop();
                pattern.pop();
            }
        }
        forms
    }
}
