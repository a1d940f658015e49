//! Reads the TOML files in `locales/`. Each string there is a comma-separated list of phrases.

use std::collections::BTreeMap;
use std::sync::LazyLock;

use include_dir::{Dir, include_dir};
use serde::Deserialize;

use super::term::{FunctionWord, Marker, Term};
use crate::assistant::interpretation::Intent;

static LOCALES_DIRECTORY: Dir = include_dir!("$CARGO_MANIFEST_DIR/locales");

/// Phrases that all languages share, and the classes of the glossary's concepts.
pub static COMMON_FILE: LazyLock<LocaleFile> =
    LazyLock::new(|| read_files(&LOCALES_DIRECTORY).remove(0));

pub static FILES_BY_LANGUAGE: LazyLock<Vec<(&str, Vec<LocaleFile>)>> = LazyLock::new(|| {
    LOCALES_DIRECTORY
        .dirs()
        .filter_map(|directory| Some((directory.path().to_str()?, read_files(directory))))
        .filter(|(_, files)| !files.is_empty())
        .collect()
});

type PhraseList = String;

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct LocaleFile {
    pub grammar: Option<Grammar>,
    pub concept_classes: ConceptClasses,
    function_words: BTreeMap<FunctionWord, PhraseList>,
    intents: BTreeMap<Intent, PhraseList>,
    /// A key is one concept, or several joined by `-` for a compound word.
    glossary: BTreeMap<String, PhraseList>,
    markers: BTreeMap<Marker, PhraseList>,
    numbers: Vec<PhraseList>,
    ordinals: Vec<PhraseList>,
    weekdays: Vec<PhraseList>,
    months: Vec<PhraseList>,
    day_offsets: BTreeMap<i8, PhraseList>,
    week_offsets: BTreeMap<i8, PhraseList>,
    month_offsets: BTreeMap<i8, PhraseList>,
    before_hour: BTreeMap<i8, PhraseList>,
    after_hour: BTreeMap<i8, PhraseList>,
}

#[derive(Default, Deserialize)]
#[serde(default, deny_unknown_fields)]
pub struct Grammar {
    pub prefixes: PhraseList,
    pub suffixes: PhraseList,
    /// "After" and "before" follow the time.
    pub has_postpositions: bool,
    /// Hours are named with ordinals.
    pub has_ordinal_hours: bool,
}

#[derive(Default, Deserialize)]
#[serde(deny_unknown_fields)]
pub struct ConceptClasses {
    pub generic: Vec<String>,
    pub audience: Vec<String>,
    pub modifier: Vec<String>,
    pub other_business: Vec<String>,
    pub topic: Vec<String>,
}

impl LocaleFile {
    pub fn list_entries(&'static self) -> Vec<(Term, &'static str)> {
        let mut entries: Vec<(Term, &PhraseList)> = Vec::new();
        entries.extend(
            self.function_words
                .iter()
                .map(|(function, phrases)| (Term::Function(*function), phrases)),
        );
        entries
            .extend(self.intents.iter().map(|(intent, phrases)| (Term::Intent(*intent), phrases)));
        entries
            .extend(self.markers.iter().map(|(marker, phrases)| (Term::Marker(*marker), phrases)));
        for (concepts, phrases) in &self.glossary {
            entries.extend(concepts.split('-').map(|concept| (Term::Concept(concept), phrases)));
        }
        let sequences = [
            (&self.numbers, Term::Number as fn(i8) -> Term),
            (&self.ordinals, Term::Ordinal),
            (&self.weekdays, Term::Weekday),
            (&self.months, Term::Month),
        ];
        for (sequence, constructor) in sequences {
            entries.extend(
                sequence.iter().zip(1..).map(|(phrases, value)| (constructor(value), phrases)),
            );
        }
        let tables = [
            (&self.day_offsets, Term::DayOffset as fn(i8) -> Term),
            (&self.week_offsets, Term::WeekOffset),
            (&self.month_offsets, Term::MonthOffset),
            (&self.before_hour, Term::BeforeHour),
            (&self.after_hour, Term::AfterHour),
        ];
        for (table, constructor) in tables {
            entries.extend(table.iter().map(|(value, phrases)| (constructor(*value), phrases)));
        }
        entries
            .into_iter()
            .flat_map(|(term, phrases)| split_phrases(phrases).map(move |phrase| (term, phrase)))
            .collect()
    }
}

pub fn split_phrases(phrases: &str) -> impl Iterator<Item = &str> {
    phrases.split(',').map(str::trim).filter(|phrase| !phrase.is_empty())
}

fn read_files(directory: &Dir) -> Vec<LocaleFile> {
    directory
        .files()
        .filter(|file| file.path().extension().is_some_and(|extension| extension == "toml"))
        .map(|file| {
            toml::from_slice(file.contents())
                .unwrap_or_else(|error| panic!("{} is invalid: {error}", file.path().display()))
        })
        .collect()
}
