use icu_decimal::DecimalFormatter;
use icu_locale_core::Locale;
use rust_decimal::{Decimal, RoundingStrategy};
use rusty_money::iso;
use validator::ValidationError;

use crate::http::validation::create_validation_error;
use crate::localization::translate;

/// Amounts are stored as `numeric(14, 2)`.
const MAX_AMOUNT: i64 = 999_999_999_999;
const AMOUNT_SCALE: u32 = 2;

pub fn validate_currency(currency: &str) -> Result<(), ValidationError> {
    match iso::find(currency) {
        Some(_) => Ok(()),
        None => Err(create_validation_error("currency", "expected an ISO 4217 code such as `EUR`")),
    }
}

pub fn validate_amount(amount: &Decimal) -> Result<(), ValidationError> {
    let is_in_range = (Decimal::ZERO..=Decimal::from(MAX_AMOUNT)).contains(amount);
    if is_in_range && amount.normalize().scale() <= AMOUNT_SCALE {
        return Ok(());
    }
    let description = format!("expected 0 to {MAX_AMOUNT} with at most {AMOUNT_SCALE} decimals");
    Err(create_validation_error("amount", description))
}

/// Formats `amount` for a chat message in `language`: "€30", "30,50 €". A whole amount has no
/// decimals, and a fraction is never rounded away.
pub fn format_price(amount: Decimal, currency: &str, language: &str) -> String {
    let mut amount = amount.normalize();
    if !amount.is_integer() {
        amount.rescale(get_currency_scale(currency).max(AMOUNT_SCALE));
    }
    attach_currency(amount, currency, language)
}

/// Formats `amount` for a document, with the currency's own number of decimals: "€30.00", "¥30".
pub fn format_amount(amount: Decimal, currency: &str, language: &str) -> String {
    attach_currency(scale_for_currency(amount, currency), currency, language)
}

/// Rounds half away from zero to the 2 decimals that are stored.
pub fn round_amount(amount: Decimal) -> Decimal {
    amount.round_dp_with_strategy(AMOUNT_SCALE, RoundingStrategy::MidpointAwayFromZero)
}

pub fn scale_for_currency(amount: Decimal, currency: &str) -> Decimal {
    let scale = get_currency_scale(currency);
    let mut amount = amount.round_dp_with_strategy(scale, RoundingStrategy::MidpointAwayFromZero);
    amount.rescale(scale);
    amount
}

pub fn get_currency_symbol(currency: &str) -> &str {
    iso::find(currency).map_or(currency, |currency| currency.symbol)
}

fn get_currency_scale(currency: &str) -> u32 {
    iso::find(currency).map_or(AMOUNT_SCALE, |currency| currency.exponent)
}

fn attach_currency(amount: Decimal, currency: &str, language: &str) -> String {
    let symbol = get_currency_symbol(currency);
    let number = format_decimal(amount, language);
    if symbol.ends_with(|character: char| character.is_alphabetic() || character == '.') {
        return format!("{number} {currency}");
    }
    translate(language, "price", &[("amount", number.into()), ("symbol", symbol.into())])
}

/// Formats `value` with the separators of `language`, keeping its scale.
pub fn format_decimal(value: Decimal, language: &str) -> String {
    let locale = language.parse().unwrap_or(Locale::UNKNOWN);
    let formatter = DecimalFormatter::try_new(locale.into(), Default::default())
        .expect("compiled data falls back to the root locale");
    formatter.format(&value.to_string().parse().expect("a Decimal displays as digits")).to_string()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn uses_decimal_count_of_currency_in_documents() {
        assert_eq!(format_amount("30".parse().unwrap(), "EUR", "en"), "€30.00");
        assert_eq!(format_amount("1234.50".parse().unwrap(), "JPY", "en"), "¥1,235");
    }

    #[test]
    fn omits_decimals_of_whole_price() {
        assert_eq!(format_price("30.00".parse().unwrap(), "EUR", "en"), "€30");
    }

    #[test]
    fn uses_separator_and_symbol_position_of_language() {
        assert_eq!(format_price("30.5".parse().unwrap(), "EUR", "es"), "30,50 €");
    }

    #[test]
    fn uses_iso_code_for_alphabetic_symbol() {
        assert_eq!(format_price("300".parse().unwrap(), "SEK", "en"), "300 SEK");
    }
}
