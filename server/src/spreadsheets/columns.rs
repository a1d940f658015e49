//! Proposes which column holds which field. The user can change the proposal.

use std::collections::HashMap;
use std::sync::LazyLock;

use serde::Deserialize;

use super::model::{ColumnMapping, ImportField, ImportKind};
use super::table::Row;
use crate::text::tokenize_text;

const MIN_PHONE_DIGIT_COUNT: usize = 7;

pub static VOCABULARY: LazyLock<Vocabulary> = LazyLock::new(|| {
    toml::from_str(include_str!("vocabulary.toml")).expect("vocabulary.toml is valid")
});

#[derive(Deserialize)]
pub struct Vocabulary {
    pub from: Phrases,
    pub yes: Phrases,
    pub no: Phrases,
    pub package: Phrases,
    pub total: Phrases,
    pub hours: Phrases,
    pub minutes: Phrases,
    pub languages: HashMap<String, Phrases>,
    headers: HashMap<ImportField, Phrases>,
}

/// Compared without letter case, accents, spaces and punctuation.
#[derive(Deserialize)]
#[serde(from = "Vec<String>")]
pub struct Phrases(Vec<String>);

impl From<Vec<String>> for Phrases {
    fn from(phrases: Vec<String>) -> Self {
        Self(phrases.iter().map(|phrase| tokenize_text(phrase).concat()).collect())
    }
}

impl Phrases {
    pub fn contains(&self, text: &str) -> bool {
        self.0.contains(&tokenize_text(text).concat())
    }
}

impl ImportKind {
    pub fn list_fields(self) -> &'static [ImportField] {
        use ImportField::*;
        match self {
            Self::Customers => &[Name, LastName, Phone, Email, Language, Tags, Note],
            Self::Catalog => {
                &[Name, Price, Duration, Description, Kind, Deposit, OtherNames, Active]
            }
        }
    }

    pub fn list_required_fields(self) -> &'static [ImportField] {
        match self {
            Self::Customers => &[ImportField::Name],
            Self::Catalog => &[ImportField::Name, ImportField::Price],
        }
    }
}

/// Ignores a remark in brackets, as in "Price (EUR)".
pub fn recognize_headers(headers: &[String], kind: ImportKind) -> Vec<ColumnMapping> {
    let recognize_header = |(column_index, header): (usize, &String)| {
        let name = header.split(['(', '[']).next()?;
        let field =
            *kind.list_fields().iter().find(|field| VOCABULARY.headers[field].contains(name))?;
        Some(ColumnMapping { column_index, field })
    };
    headers.iter().enumerate().filter_map(recognize_header).collect()
}

/// Without a header, maps each field to the first column in which most values look like it.
pub fn infer_mappings(rows: &[Row], column_count: usize, kind: ImportKind) -> Vec<ColumnMapping> {
    let matches_field = |column_index: usize, field: ImportField| {
        let cells: Vec<_> = rows
            .iter()
            .filter_map(|row| row.cells.get(column_index))
            .filter(|cell| !cell.is_empty())
            .collect();
        2 * cells.iter().filter(|cell| classify_cell(cell, kind) == field).count() > cells.len()
    };
    let map_field = |&field: &ImportField| {
        let column_index = (0..column_count).find(|index| matches_field(*index, field))?;
        Some(ColumnMapping { column_index, field })
    };
    kind.list_fields().iter().filter_map(map_field).collect()
}

fn classify_cell(cell: &str, kind: ImportKind) -> ImportField {
    let digit_count = cell.chars().filter(char::is_ascii_digit).count();
    let letters: String = cell.chars().filter(|character| character.is_alphabetic()).collect();
    if cell.contains('@') {
        ImportField::Email
    } else if digit_count > 0
        && (VOCABULARY.minutes.contains(&letters) || VOCABULARY.hours.contains(&letters))
    {
        ImportField::Duration
    } else if digit_count == 0 || letters.chars().count() > "EUR".len() {
        ImportField::Name
    } else if kind == ImportKind::Customers && digit_count >= MIN_PHONE_DIGIT_COUNT {
        ImportField::Phone
    } else {
        ImportField::Price
    }
}
