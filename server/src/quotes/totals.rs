//! The app's `quoteTotals.ts` repeats this calculation. Both are tested with `quote_totals.json`.

use rust_decimal::Decimal;
use serde::Deserialize;

use super::model::QuoteLine;
use crate::money::round_amount;

/// `subtotal - discount + tax` is exactly `total`.
#[derive(Debug, PartialEq, Deserialize)]
pub struct QuoteTotals {
    pub subtotal: Decimal,
    pub discount: Decimal,
    pub tax: Decimal,
    pub total: Decimal,
}

/// Rounds the total once. The discount and the tax are derived for display.
pub fn compute_quote_totals(
    lines: &[QuoteLine],
    discount_pct: Decimal,
    tax_pct: Decimal,
) -> QuoteTotals {
    let subtotal: Decimal = lines.iter().map(compute_line_amount).sum();
    let exact_net = subtotal * (Decimal::ONE - discount_pct / Decimal::ONE_HUNDRED);
    let total = round_amount(exact_net * (Decimal::ONE + tax_pct / Decimal::ONE_HUNDRED));
    let net = round_amount(exact_net);
    QuoteTotals { subtotal, discount: subtotal - net, tax: total - net, total }
}

pub fn compute_line_amount(line: &QuoteLine) -> Decimal {
    line.unit_price * Decimal::from(line.qty)
}

#[cfg(test)]
mod tests {
    use super::*;

    #[derive(Deserialize)]
    #[serde(rename_all = "camelCase")]
    struct TestCase {
        name: String,
        lines: Vec<QuoteLine>,
        discount_pct: Decimal,
        tax_pct: Decimal,
        expected: QuoteTotals,
    }

    #[test]
    fn matches_cases_shared_with_app() {
        let cases: Vec<TestCase> =
            serde_json::from_str(include_str!("../../tests/fixtures/quote_totals.json")).unwrap();

        for case in cases {
            let totals = compute_quote_totals(&case.lines, case.discount_pct, case.tax_pct);
            assert_eq!(totals, case.expected, "{}", case.name);
        }
    }
}
