//! Parses single cells as people write them. An error is the code of the broken rule.

use rust_decimal::Decimal;
use rust_decimal::prelude::ToPrimitive;

use super::columns::VOCABULARY;
use super::model::DecimalSeparator;
use crate::labels::normalize_labels;
use crate::localization::validate_language;
use crate::money::{get_currency_symbol, validate_amount};

type CellResult<T> = Result<T, &'static str>;

#[derive(Debug, PartialEq)]
pub struct Price {
    pub amount: Decimal,
    pub is_from_price: bool,
}

pub fn parse_text(cell: &str, max_length: usize) -> CellResult<String> {
    if cell.chars().count() <= max_length { Ok(cell.to_owned()) } else { Err("too_long") }
}

/// Collapses white space, and refuses the label of a sum row or a line of punctuation.
pub fn parse_name(cell: &str, max_length: usize) -> CellResult<String> {
    if VOCABULARY.total.contains(cell)
        || cell.chars().all(|character| character.is_ascii_punctuation())
    {
        return Err("name");
    }
    parse_text(&cell.split_whitespace().collect::<Vec<_>>().join(" "), max_length)
}

pub fn split_labels(cell: &str) -> Vec<String> {
    normalize_labels(cell.split([',', ';', '|']))
}

pub fn parse_boolean(cell: &str) -> CellResult<bool> {
    let is_yes = VOCABULARY.yes.contains(cell);
    if is_yes || VOCABULARY.no.contains(cell) { Ok(is_yes) } else { Err("yes_or_no") }
}

/// Accepts a code (`de`, `pt-BR`) or a name (`German`, `Deutsch`).
pub fn parse_language(cell: &str) -> CellResult<String> {
    if let Some((code, _)) = VOCABULARY.languages.iter().find(|(_, names)| names.contains(cell)) {
        return Ok(code.clone());
    }
    let code = cell.split(['-', '_']).next().unwrap_or(cell).to_lowercase();
    validate_language(&code).map(|()| code.clone()).map_err(|_| "language")
}

/// Accepts "35", "35,00", "€ 35", "35,-", "1.234,50 EUR", "from 80" and "80+".
pub fn parse_price(
    cell: &str,
    currency: &str,
    separator: Option<DecimalSeparator>,
) -> CellResult<Price> {
    let text = cell
        .to_lowercase()
        .replace(&currency.to_lowercase(), "")
        .replace(&get_currency_symbol(currency).to_lowercase(), "");
    let (prefix, number) =
        text.split_at(text.find(|character: char| character.is_ascii_digit()).ok_or("amount")?);
    let prefix = prefix.trim();
    let number = number.trim().trim_end_matches(",-").trim_end_matches(".-");
    let has_other_currency = text.contains(['$', '€', '£', '¥', '₹', '₺', '₽']);
    if has_other_currency {
        return Err("other_currency");
    }
    if !prefix.is_empty() && (prefix.contains(['-', '.', ',']) || !VOCABULARY.from.contains(prefix))
    {
        return Err("amount");
    }
    let amount = parse_decimal(number.trim_end_matches('+'), separator)?;
    validate_amount(&amount).map_err(|_| "amount")?;
    Ok(Price {
        amount: amount.normalize(),
        is_from_price: !prefix.is_empty() || number.ends_with('+'),
    })
}

/// Accepts "45", "45 min", "1,5 h", "1 h 30" and "1:30".
pub fn parse_duration(cell: &str) -> CellResult<i32> {
    let is_number_character =
        |character: char| character.is_ascii_digit() || matches!(character, '.' | ',');
    let mut remaining_text = cell.trim_end_matches('.');
    if cell.matches(':').count() == 2 {
        remaining_text = cell.strip_suffix(":00").ok_or("duration")?;
    }
    let mut total_minutes = Decimal::ZERO;
    while !remaining_text.is_empty() {
        let (number, rest) = remaining_text.split_at(
            remaining_text
                .find(|character| !is_number_character(character))
                .unwrap_or(remaining_text.len()),
        );
        let (unit, rest) = rest.split_at(
            rest.find(|character: char| character.is_ascii_digit()).unwrap_or(rest.len()),
        );
        let unit_minutes = match unit {
            _ if unit == ":" || VOCABULARY.hours.contains(unit) => 60,
            _ if unit.is_empty() || VOCABULARY.minutes.contains(unit) && rest.is_empty() => 1,
            _ => return Err("duration"),
        };
        let value: Decimal = number.replace(',', ".").parse().map_err(|_| "duration")?;
        total_minutes = total_minutes.saturating_add(value.saturating_mul(unit_minutes.into()));
        remaining_text = rest;
    }
    total_minutes
        .to_i32()
        .filter(|minutes| {
            total_minutes.is_integer() && (5..=480).contains(minutes) && !cell.contains('-')
        })
        .ok_or("duration")
}

/// A single separator before exactly three digits could be either kind, so it needs `separator`.
fn parse_decimal(text: &str, separator: Option<DecimalSeparator>) -> CellResult<Decimal> {
    let text = text.trim();
    let (integer_part, fraction_part) = match text.rfind(['.', ',']) {
        None => (text, ""),
        Some(index) => {
            let (before, mark, after) = (&text[..index], &text[index..=index], &text[index + 1..]);
            let is_decimal_mark = match separator {
                _ if before.contains(mark) => false,
                _ if after.len() != 3 || before.contains(['.', ',']) => true,
                Some(DecimalSeparator::Point) => mark == ".",
                Some(DecimalSeparator::Comma) => mark == ",",
                None => return Err("ambiguous_amount"),
            };
            if is_decimal_mark { (before, after) } else { (text, "") }
        }
    };
    let groups: Vec<_> = integer_part
        .split(|character: char| character.is_whitespace() || ".,'’".contains(character))
        .collect();
    let has_valid_grouping =
        groups.len() == 1 || groups.last().is_some_and(|group| group.len() == 3);
    let digits = groups.concat();
    if !has_valid_grouping
        || !digits.chars().chain(fraction_part.chars()).all(|character| character.is_ascii_digit())
    {
        return Err("amount");
    }
    format!("{digits}.{fraction_part}0").parse().map_err(|_| "amount")
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_amount(cell: &str) -> CellResult<String> {
        parse_price(cell, "EUR", None).map(|price| price.amount.to_string())
    }

    #[test]
    fn rejects_sum_label_and_punctuation_as_name() {
        for cell in ["TOTAL:", "Summe", "```", "---"] {
            assert_eq!(parse_name(cell, 120), Err("name"), "{cell}");
        }
    }

    #[test]
    fn reads_common_spellings_of_amount() {
        for cell in ["35", "35,00", "35.0", "€ 35", "35€", "35 EUR", "eur 35,-"] {
            assert_eq!(parse_amount(cell).as_deref(), Ok("35"), "{cell}");
        }
    }

    #[test]
    fn reads_grouped_thousands() {
        for cell in ["1.234,50", "1,234.50", "1 234,5", "1'234.50"] {
            assert_eq!(parse_amount(cell).as_deref(), Ok("1234.5"), "{cell}");
        }
    }

    #[test]
    fn rejects_text_that_is_not_one_amount() {
        for cell in ["-5", "(5)", "30-50", "30 50", "1.2.3", "free", "1e3", "35 USD", ".50"] {
            assert_eq!(parse_amount(cell), Err("amount"), "{cell}");
        }
    }

    #[test]
    fn rejects_other_currency() {
        assert_eq!(parse_amount("$35"), Err("other_currency"));
    }

    #[test]
    fn reads_from_price() {
        for cell in ["from €80", "ab 80,00 €", "80+"] {
            assert_eq!(
                parse_price(cell, "EUR", None),
                Ok(Price { amount: 80.into(), is_from_price: true }),
                "{cell}"
            );
        }
    }

    #[test]
    fn reads_common_spellings_of_duration() {
        for cell in
            ["90", "90.0", "90 Min.", "1,5 h", "1h30", "1 hour 30 minutes", "1:30", "01:30:00"]
        {
            assert_eq!(parse_duration(cell), Ok(90), "{cell}");
        }
    }

    #[test]
    fn rejects_duration_range() {
        assert_eq!(parse_duration("30-45 min"), Err("duration"));
    }
}
