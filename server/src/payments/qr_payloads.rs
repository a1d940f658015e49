//! The texts that banking apps read from a QR code.

use crc::{CRC_16_IBM_3740, Crc};
use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::ValidateEmail;

use super::methods::PaymentMethods;
use super::model::PaymentLink;
use crate::phone::normalize_phone;
use crate::text::fold_text;

const MAX_PIX_KEY_LENGTH: usize = 77;
const MAX_PIX_NAME_LENGTH: usize = 25;
const MAX_PIX_CITY_LENGTH: usize = 15;
const CPF_LENGTH: usize = 11;
const CNPJ_LENGTH: usize = 14;

/// A code is null if its method is not set up or does not take the link's currency.
#[derive(Serialize, ToSchema)]
pub struct PaymentCodes {
    pub epc: Option<String>,
    pub pix: Option<String>,
}

pub fn build_payment_codes(
    methods: &PaymentMethods,
    business_name: &str,
    link: &PaymentLink,
) -> PaymentCodes {
    let supports_epc = link.currency == "EUR" && !methods.iban.is_empty();
    let supports_pix = link.currency == "BRL" && !methods.pix_key.is_empty();
    PaymentCodes {
        epc: supports_epc.then(|| build_epc_payload(methods, link.amount, &link.reference)),
        pix: supports_pix
            .then(|| build_pix_payload(methods, business_name, link.amount, &link.reference)),
    }
}

/// Builds a SEPA credit transfer in euros: EPC069-12, version 002, UTF-8.
fn build_epc_payload(methods: &PaymentMethods, amount: Decimal, reference: &str) -> String {
    let PaymentMethods { bic, iban, .. } = methods;
    let account_holder = methods.account_holder.replace(char::is_control, " ");
    format!("BCD\n002\n1\nSCT\n{bic}\n{account_holder}\n{iban}\nEUR{amount:.2}\n\n\n{reference}")
}

/// Builds a static Pix BR Code: EMV fields, each an id, a length and a value, then a CRC.
fn build_pix_payload(
    methods: &PaymentMethods,
    business_name: &str,
    amount: Decimal,
    reference: &str,
) -> String {
    let account = encode_field("00", "br.gov.bcb.pix") + &encode_field("01", &methods.pix_key);
    let transaction_id: String = reference.chars().filter(char::is_ascii_alphanumeric).collect();
    let payload = [
        encode_field("00", "01"), // The format version.
        encode_field("26", &account),
        encode_field("52", "0000"), // No merchant category.
        encode_field("53", "986"),  // BRL.
        encode_field("54", &format!("{amount:.2}")),
        encode_field("58", "BR"),
        encode_field("59", &convert_to_ascii(business_name, MAX_PIX_NAME_LENGTH)),
        encode_field("60", &convert_to_ascii(&methods.pix_city, MAX_PIX_CITY_LENGTH)),
        encode_field("62", &encode_field("05", &transaction_id)),
        "6304".to_owned(), // The id and length of the CRC, which it covers.
    ]
    .concat();
    let checksum = Crc::<u16>::new(&CRC_16_IBM_3740).checksum(payload.as_bytes());
    format!("{payload}{checksum:04X}")
}

/// Returns `text` as the Pix directory stores it, or `None` if it is no kind of Pix key.
pub fn normalize_pix_key(text: &str) -> Option<String> {
    let tax_id = text.replace(['.', '-', '/'], "").to_uppercase();
    let is_cnpj = tax_id.len() == CNPJ_LENGTH
        && tax_id.chars().all(|character| character.is_ascii_alphanumeric());
    let key = if let Ok(random_key) = Uuid::parse_str(text) {
        random_key.to_string()
    } else if text.validate_email() {
        text.to_lowercase()
    } else if is_cnpj || is_valid_cpf(&tax_id) {
        tax_id
    } else if text.starts_with(['+', '(']) {
        // Without one of these signs, 11 digits could also be a mistyped CPF.
        normalize_phone(text, Some("BR")).ok()?
    } else {
        return None;
    };
    (key.is_ascii() && key.len() <= MAX_PIX_KEY_LENGTH).then_some(key)
}

fn is_valid_cpf(text: &str) -> bool {
    let digits: Vec<_> = text.chars().filter_map(|character| character.to_digit(10)).collect();
    let has_valid_check_digit = |index: usize| {
        let sum: u32 =
            digits[..index].iter().rev().zip(2..).map(|(digit, weight)| digit * weight).sum();
        digits[index] == sum * 10 % 11 % 10
    };
    text.len() == CPF_LENGTH
        && digits.len() == CPF_LENGTH
        && has_valid_check_digit(9)
        && has_valid_check_digit(10)
}

fn encode_field(id: &str, value: &str) -> String {
    format!("{id}{:02}{value}", value.len())
}

fn convert_to_ascii(text: &str, max_length: usize) -> String {
    let is_allowed = |character: &char| character.is_ascii_alphanumeric() || *character == ' ';
    fold_text(text)
        .chars()
        .filter(is_allowed)
        .take(max_length)
        .collect::<String>()
        .trim()
        .to_uppercase()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn removes_punctuation_from_cpf() {
        assert_eq!(normalize_pix_key("529.982.247-25").unwrap(), "52998224725");
    }

    #[test]
    fn rejects_cpf_with_wrong_check_digit() {
        assert_eq!(normalize_pix_key("529.982.247-26"), None);
    }

    #[test]
    fn adds_country_code_to_phone_key() {
        assert_eq!(normalize_pix_key("(41) 98888-0001").unwrap(), "+5541988880001");
    }

    #[test]
    fn keeps_account_holder_on_one_line() {
        let methods =
            PaymentMethods { account_holder: "Studio\nLumen".into(), ..Default::default() };

        let payload = build_epc_payload(&methods, Decimal::TEN, "P-0001");

        assert_eq!(payload.lines().nth(5), Some("Studio Lumen"));
    }
}
