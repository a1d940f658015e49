//! Splits delimited text into rows, and finds the header among them.

use actix_web::http::StatusCode;

use super::columns::{infer_mappings, recognize_headers};
use super::model::{ColumnMapping, ImportField, ImportKind, ImportOptions, RowError};
use crate::error::{ApiError, ApiResult};

const MAX_ROW_COUNT: usize = 50_000;
const MAX_COLUMN_COUNT: usize = 200;
/// The delimiter and the header are looked for in this many rows.
const SAMPLE_ROW_COUNT: usize = 20;
const MAX_EXCERPT_LENGTH: usize = 60;
/// A cell that starts with one of these is a formula to a spreadsheet, unless `'` precedes it.
pub const FORMULA_PREFIXES: [char; 6] = ['=', '+', '-', '@', '\t', '\r'];

pub struct Table {
    pub header: Option<Vec<String>>,
    pub rows: Vec<Row>,
    pub mappings: Vec<ColumnMapping>,
    pub column_count: usize,
}

pub struct Row {
    pub line_number: u64,
    /// Trimmed, and without the empty cells at the end.
    pub cells: Vec<String>,
    /// Includes the empty cells at the end.
    field_count: usize,
}

/// Reads one row's cells by field.
pub struct RowReader<'a> {
    table: &'a Table,
    row: &'a Row,
}

pub fn parse_table(text: &str, options: &ImportOptions) -> ApiResult<Table> {
    let mut rows: Vec<_> = read_rows(text, detect_delimiter(text, options.kind))
        .take(MAX_ROW_COUNT + SAMPLE_ROW_COUNT + 1)
        .collect();
    reject_unclosed_quote(text, &rows)?;
    let header_index = match options.has_header {
        None => find_header(&rows, options.kind).map(|(index, _)| index),
        Some(true) => Some(find_header(&rows, options.kind).map_or(0, |(index, _)| index)),
        Some(false) => None,
    };
    let header = header_index.and_then(|index| rows.drain(..rows.len().min(index + 1)).next_back());
    rows.retain(|row| header.as_ref().is_none_or(|header| header.cells != row.cells));
    let column_count = match &header {
        Some(header) => header.field_count,
        None => rows.iter().take(SAMPLE_ROW_COUNT).map(|row| row.field_count).max().unwrap_or(0),
    };
    check_size(rows.len(), column_count)?;
    let header = header.map(|header| header.cells);
    let mappings = options.mappings.clone().unwrap_or_else(|| match &header {
        Some(header) => recognize_headers(header, options.kind),
        None => {
            infer_mappings(&rows[..rows.len().min(SAMPLE_ROW_COUNT)], column_count, options.kind)
        }
    });
    Ok(Table { header, rows, mappings, column_count })
}

fn read_rows(text: &str, delimiter: u8) -> impl Iterator<Item = Row> {
    let reader = csv::ReaderBuilder::new()
        .delimiter(delimiter)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    // A flexible reader of valid UTF-8 in memory has no error cases.
    reader.into_records().flatten().filter_map(|record| {
        let mut cells: Vec<_> = record.iter().map(clean_cell).collect();
        cells.truncate(cells.iter().rposition(|cell| !cell.is_empty())? + 1);
        // A record's position is before the line breaks that the reader skipped to reach it.
        let position = record.position()?;
        let skipped_bytes = text.as_bytes()[position.byte() as usize..]
            .iter()
            .take_while(|byte| matches!(byte, b'\r' | b'\n'));
        let line_number =
            position.line() + skipped_bytes.filter(|byte| **byte == b'\n').count() as u64;
        Some(Row { line_number, cells, field_count: record.len() })
    })
}

fn clean_cell(cell: &str) -> String {
    let cell = cell.trim_matches(|character: char| {
        character.is_whitespace()
            || matches!(
                character,
                '\u{200B}' | '\u{200E}' | '\u{200F}' | '\u{202A}'..='\u{202E}' | '\u{FEFF}'
            )
    });
    let escaped_text =
        cell.strip_prefix('\'').filter(|remainder| remainder.starts_with(FORMULA_PREFIXES));
    let text_formula = cell.strip_prefix("=\"").and_then(|remainder| remainder.strip_suffix('"'));
    escaped_text.or(text_formula).unwrap_or(cell).to_owned()
}

/// Prefers the delimiter that yields a known header, then the one that splits the most rows. A tie
/// goes to the tab or the semicolon, since a comma also occurs inside amounts.
fn detect_delimiter(text: &str, kind: ImportKind) -> u8 {
    let score_delimiter = |delimiter: &u8| {
        let rows: Vec<_> = read_rows(text, *delimiter).take(SAMPLE_ROW_COUNT).collect();
        (
            find_header(&rows, kind).map(|(_, field_count)| field_count),
            rows.iter().filter(|row| row.field_count > 1).count(),
        )
    };
    b"|,;\t"
        .iter()
        .copied()
        .max_by_key(score_delimiter)
        .expect("there are delimiters to choose from")
}

/// Returns the index of the first row with the most known column names, and their number.
fn find_header(rows: &[Row], kind: ImportKind) -> Option<(usize, usize)> {
    let scores = rows
        .iter()
        .take(SAMPLE_ROW_COUNT)
        .enumerate()
        .map(|(index, row)| (index, recognize_headers(&row.cells, kind).len()));
    // One known word, such as "Service", can be data if a row as wide precedes it.
    let is_header = |&(index, field_count): &(usize, usize)| {
        field_count > 1
            || field_count == 1
                && rows[..index].iter().all(|row| row.cells.len() < rows[index].cells.len().max(2))
    };
    scores.filter(is_header).rev().max_by_key(|(_, field_count)| *field_count)
}

/// The reader takes everything after an unclosed quote as one cell, which would hide those rows.
fn reject_unclosed_quote(text: &str, rows: &[Row]) -> ApiResult<()> {
    let Some(row) = rows.last() else { return Ok(()) };
    let is_unclosed = row
        .cells
        .last()
        .is_some_and(|cell| cell.contains('\n') && text.trim_end().ends_with(cell.as_str()));
    if is_unclosed {
        let message = format!("a quote opened on line {} is never closed", row.line_number);
        return Err(create_file_error("import_unclosed_quote", message)
            .with_detail("line", row.line_number));
    }
    Ok(())
}

fn check_size(row_count: usize, column_count: usize) -> ApiResult<()> {
    if row_count == 0 {
        return Err(create_file_error("import_empty", "the file has no data rows"));
    }
    if row_count > MAX_ROW_COUNT || column_count > MAX_COLUMN_COUNT {
        let message =
            format!("an import is limited to {MAX_ROW_COUNT} rows and {MAX_COLUMN_COUNT} columns");
        return Err(create_file_error("import_too_large", message)
            .with_detail("rowLimit", MAX_ROW_COUNT)
            .with_detail("columnLimit", MAX_COLUMN_COUNT));
    }
    Ok(())
}

pub fn create_file_error(code: &'static str, message: impl Into<String>) -> ApiError {
    ApiError::new(StatusCode::UNPROCESSABLE_ENTITY, code, message)
}

pub fn create_excerpt(text: &str) -> String {
    text.chars().take(MAX_EXCERPT_LENGTH).collect()
}

impl Table {
    /// Refuses a row that is wider than the header, since an unquoted delimiter shifted its cells.
    pub fn read_row<'a>(&'a self, row: &'a Row) -> Result<RowReader<'a>, RowError> {
        if row.cells.len() > self.column_count {
            let value = create_excerpt(&row.cells.join(" | "));
            return Err(RowError {
                line_number: row.line_number,
                field: None,
                rule: "too_many_cells",
                value,
            });
        }
        Ok(RowReader { table: self, row })
    }
}

impl<'a> RowReader<'a> {
    /// Returns the non-empty cells of all columns that are mapped to `field`.
    pub fn list_cells(&self, field: ImportField) -> impl Iterator<Item = &'a str> {
        let row = self.row;
        self.table
            .mappings
            .iter()
            .filter(move |mapping| mapping.field == field)
            .filter_map(move |mapping| row.cells.get(mapping.column_index))
            .map(String::as_str)
            .filter(|cell| !cell.is_empty())
    }

    /// Parses the first cell of `field` that has a value. `parse_cell` returns the broken rule.
    pub fn parse_optional<T>(
        &self,
        field: ImportField,
        parse_cell: impl FnOnce(&str) -> Result<T, &'static str>,
    ) -> Result<Option<T>, RowError> {
        let is_placeholder = |cell: &str| {
            ["-", "–", "—", "n/a", "#n/a", "null"]
                .iter()
                .any(|placeholder| cell.eq_ignore_ascii_case(placeholder))
        };
        let cell = self.list_cells(field).find(|cell| !is_placeholder(cell));
        cell.map(|cell| parse_cell(cell).map_err(|rule| self.create_error(field, rule, cell)))
            .transpose()
    }

    pub fn parse_required<T>(
        &self,
        field: ImportField,
        parse_cell: impl FnOnce(&str) -> Result<T, &'static str>,
    ) -> Result<T, RowError> {
        self.parse_optional(field, parse_cell)?
            .ok_or_else(|| self.create_error(field, "missing", ""))
    }

    pub fn create_error(&self, field: ImportField, rule: &'static str, value: &str) -> RowError {
        RowError {
            line_number: self.row.line_number,
            field: Some(field),
            rule,
            value: create_excerpt(value),
        }
    }
}
