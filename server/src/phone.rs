//! Phone numbers in one canonical E.164 form, so that equal strings mean the same subscriber.

use rlibphonenumber::{NumberLengthType, PhoneNumber, PhoneNumberFormat, Region};

#[derive(Clone, Copy, Debug, PartialEq, Eq, thiserror::Error)]
pub enum PhoneError {
    #[error("has no country code, and no default region is set")]
    MissingRegion,
    #[error("is not a phone number")]
    Invalid,
}

impl PhoneError {
    /// The validation rule that the app translates.
    pub fn to_rule(self) -> &'static str {
        match self {
            Self::MissingRegion => "phone_country_missing",
            Self::Invalid => "phone",
        }
    }
}

/// Parses a number as a person types it and returns its canonical form. `default_region`, an ISO
/// 3166-1 alpha-2 code, applies to a number without a country code.
pub fn normalize_phone(text: &str, default_region: Option<&str>) -> Result<String, PhoneError> {
    let text = text.trim();
    if text.contains('+') {
        return parse_international_number(text);
    }
    if let Some(digits) = text.strip_prefix("00") {
        return parse_international_number(&format!("+{digits}"));
    }
    if !text.chars().any(char::is_numeric) {
        return Err(PhoneError::Invalid);
    }
    let region = default_region.and_then(|code| Region::from_code(code).ok());
    let region = region.ok_or(PhoneError::MissingRegion)?;
    // A spreadsheet drops the plus sign of an international number.
    [parse_canonical_number(text, Some(region)), parse_canonical_number(&format!("+{text}"), None)]
        .into_iter()
        .flatten()
        .find(PhoneNumber::is_valid)
        .map(|number| format_e164(&number))
        .ok_or(PhoneError::Invalid)
}

/// Returns the canonical form of an E.164 number or a WhatsApp `wa_id`: a Brazilian mobile with
/// its ninth digit, and a Mexican mobile without the obsolete `1` after the country code.
pub fn canonicalize_phone(number: &str) -> String {
    let digits = number.trim_start_matches('+');
    match digits.as_bytes() {
        [b'5', b'5', _, _, b'6'..=b'9', ..] if digits.len() == 12 => {
            format!("+{}9{}", &digits[..4], &digits[4..])
        }
        [b'5', b'2', b'1', ..] if digits.len() == 13 => format!("+52{}", &digits[3..]),
        _ => format!("+{digits}"),
    }
}

/// Groups the digits of an E.164 number for display: `+43 660 5550142`.
pub fn format_phone(e164: &str) -> String {
    PhoneNumber::parse(e164, None).map_or_else(
        |_| e164.to_owned(),
        |number| number.format_as(PhoneNumberFormat::International).into_owned(),
    )
}

/// Checks only the length, since the metadata can be older than a newly allocated range.
fn parse_international_number(text: &str) -> Result<String, PhoneError> {
    parse_canonical_number(text, None)
        .filter(|number| {
            matches!(number.is_possible_with_reason(), Ok(NumberLengthType::IsPossible))
        })
        .map(|number| format_e164(&number))
        .ok_or(PhoneError::Invalid)
}

fn parse_canonical_number(text: &str, region: Option<Region>) -> Option<PhoneNumber> {
    let number = PhoneNumber::parse(text, region).ok()?;
    let e164 = format_e164(&number);
    let canonical = canonicalize_phone(&e164);
    if canonical == e164 { Some(number) } else { PhoneNumber::parse(canonical, None).ok() }
}

fn format_e164(number: &PhoneNumber) -> String {
    number.format_as(PhoneNumberFormat::E164).into_owned()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn applies_default_region_to_national_number() {
        assert_eq!(normalize_phone("0660 / 555 01 42", Some("AT")).unwrap(), "+436605550142");
    }

    #[test]
    fn ignores_default_region_of_international_number() {
        assert_eq!(normalize_phone("+49 151 23456789", Some("US")).unwrap(), "+4915123456789");
        assert_eq!(normalize_phone("0049 151 23456789", None).unwrap(), "+4915123456789");
    }

    #[test]
    fn restores_plus_sign_dropped_by_spreadsheet() {
        assert_eq!(normalize_phone("4915123456789", Some("AT")).unwrap(), "+4915123456789");
    }

    #[test]
    fn rejects_national_number_without_region() {
        assert_eq!(normalize_phone("0660 5550142", None), Err(PhoneError::MissingRegion));
    }

    #[test]
    fn adds_ninth_digit_to_brazilian_mobile() {
        assert_eq!(canonicalize_phone("554188880001"), "+5541988880001");
        assert_eq!(normalize_phone("(41) 8888-0001", Some("BR")).unwrap(), "+5541988880001");
    }

    #[test]
    fn keeps_brazilian_landline() {
        assert_eq!(canonicalize_phone("554133330001"), "+554133330001");
    }

    #[test]
    fn removes_mexican_mobile_prefix() {
        assert_eq!(normalize_phone("+52 1 55 1234 5678", None).unwrap(), "+525512345678");
    }
}
