//! The phrase data in `locales/<language>/phrases.toml`.

use std::collections::{BTreeMap, HashMap};
use std::sync::LazyLock;

use include_dir::{Dir, include_dir};
use serde::Deserialize;

use super::model::Intent;
use crate::text::tokenize_text;

const MAX_PHRASE_TOKEN_COUNT: usize = 5;

static LOCALES_DIRECTORY: Dir = include_dir!("$CARGO_MANIFEST_DIR/locales");

pub static LEXICONS: LazyLock<Vec<Lexicon>> =
    LazyLock::new(|| LOCALES_DIRECTORY.dirs().filter_map(load_lexicon).collect());

#[derive(Deserialize)]
struct PhraseFile {
    stop_words: Vec<String>,
    intents: BTreeMap<Intent, Vec<String>>,
    /// A language-independent concept and its names in this language.
    glossary: BTreeMap<String, Vec<String>>,
}

#[derive(Clone, Debug, PartialEq)]
pub enum Term {
    Intent(Intent),
    StopWord,
    Concept(String),
    Unknown(String),
}

pub struct Lexicon {
    pub language: &'static str,
    terms_by_phrase: HashMap<Vec<String>, Term>,
}

impl Lexicon {
    /// Classifies `text` from left to right, preferring the longest known phrase.
    pub fn parse_terms(&self, text: &str) -> Vec<Term> {
        let tokens = tokenize_text(text);
        let mut remaining = tokens.as_slice();
        let mut terms = Vec::new();
        while let Some(first_token) = remaining.first() {
            let longest_match =
                (1..=remaining.len().min(MAX_PHRASE_TOKEN_COUNT)).rev().find_map(|length| {
                    Some((length, self.terms_by_phrase.get(&remaining[..length])?.clone()))
                });
            let (length, term) = longest_match.unwrap_or((1, Term::Unknown(first_token.clone())));
            terms.push(term);
            remaining = &remaining[length..];
        }
        terms
    }
}

fn load_lexicon(directory: &'static Dir) -> Option<Lexicon> {
    let source = directory.get_file(directory.path().join("phrases.toml"))?.contents_utf8()?;
    let file: PhraseFile = toml::from_str(source).expect("phrases.toml matches PhraseFile");
    let groups = [(Term::StopWord, file.stop_words)]
        .into_iter()
        .chain(file.intents.into_iter().map(|(intent, phrases)| (Term::Intent(intent), phrases)))
        .chain(
            file.glossary.into_iter().map(|(concept, phrases)| (Term::Concept(concept), phrases)),
        );
    let mut terms_by_phrase = HashMap::new();
    for (term, phrases) in groups {
        terms_by_phrase.extend(phrases.iter().map(|phrase| (tokenize_text(phrase), term.clone())));
    }
    Some(Lexicon { language: directory.path().to_str()?, terms_by_phrase })
}
