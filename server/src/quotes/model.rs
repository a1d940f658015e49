use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::clock::Timestamp;
use crate::http::validation::{create_validation_error, trim_optional_string, trim_string};
use crate::localization::{translate, validate_language};
use crate::money::validate_amount;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "quote_status", rename_all = "lowercase")]
pub enum QuoteStatus {
    Draft,
    Sent,
    Accepted,
    Rejected,
}

#[derive(Clone, Serialize, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct QuoteLine {
    pub item_id: Option<Uuid>,
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 200))]
    pub label: String,
    #[validate(range(min = 1, max = 99_999))]
    pub qty: i32,
    #[validate(custom(function = validate_amount))]
    pub unit_price: Decimal,
}

/// The names that a quote shows, as they were when it was sent.
#[derive(Clone, Serialize, Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct QuoteParties {
    pub business_name: String,
    pub business_address: String,
    pub customer_name: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub deal_id: Option<Uuid>,
    pub language: String,
    #[schema(value_type = Vec<QuoteLine>)]
    pub lines: Json<Vec<QuoteLine>>,
    pub discount_pct: Decimal,
    pub tax_pct: Decimal,
    pub total: Decimal,
    /// The sum of the quote's paid payment links.
    pub paid_amount: Decimal,
    pub note: String,
    pub validity_days: i32,
    pub status: QuoteStatus,
    /// Null for a draft.
    pub number: Option<String>,
    /// The customer's page; for a draft, its preview. Append `/pdf` for the PDF.
    pub url: String,
    pub sent_at: Option<Timestamp>,
    pub expires_at: Option<Timestamp>,
    /// The quote was not answered before `expiresAt`.
    pub is_expired: bool,
    pub responded_at: Option<Timestamp>,
    pub created_at: Timestamp,
    #[serde(skip)]
    pub parties: Option<Json<QuoteParties>>,
}

impl Quote {
    /// Returns whether the customer can still accept or decline.
    pub fn is_open(&self) -> bool {
        self.status == QuoteStatus::Sent && !self.is_expired
    }

    /// Returns "Quote Q-0142" in the quote's language.
    pub fn format_title(&self) -> String {
        let label = translate(&self.language, "sales-quote", &[]);
        self.number.as_ref().map_or(label.clone(), |number| format!("{label} {number}"))
    }
}

#[derive(Default, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct QuoteFilter {
    pub customer_id: Option<Uuid>,
    pub status: Option<QuoteStatus>,
}

/// An absent field keeps its value, or takes its default in a new quote.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct QuoteRequest {
    /// Required in a new quote, and ignored afterwards.
    pub customer_id: Option<Uuid>,
    /// The customer's newest open deal by default. With null, sending the quote opens a deal.
    #[serde(default, with = "double_option")]
    pub deal_id: Option<Option<Uuid>>,
    /// The customer's language by default.
    #[validate(custom(function = validate_language))]
    pub language: Option<String>,
    #[validate(nested)]
    pub lines: Option<Vec<QuoteLine>>,
    #[validate(custom(function = validate_percentage))]
    pub discount_pct: Option<Decimal>,
    #[validate(custom(function = validate_percentage))]
    pub tax_pct: Option<Decimal>,
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(max = 2000))]
    pub note: Option<String>,
    /// 14 by default.
    #[validate(range(min = 1, max = 365))]
    pub validity_days: Option<i32>,
    /// `sent` numbers a draft without sending a message, for sharing its link another way.
    /// `accepted` and `rejected` record an answer that the customer gave elsewhere.
    pub status: Option<QuoteStatus>,
}

impl QuoteRequest {
    pub fn has_content_changes(&self) -> bool {
        self.deal_id.is_some()
            || self.language.is_some()
            || self.lines.is_some()
            || self.discount_pct.is_some()
            || self.tax_pct.is_some()
            || self.note.is_some()
            || self.validity_days.is_some()
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SendQuoteRequest {
    /// The customer's most recently active conversation by default.
    pub conversation_id: Option<Uuid>,
    /// Adds a payment link for the unpaid balance to the message.
    #[serde(default)]
    pub include_payment_link: bool,
}

fn validate_percentage(percentage: &Decimal) -> Result<(), ValidationError> {
    if (Decimal::ZERO..=Decimal::ONE_HUNDRED).contains(percentage)
        && percentage.normalize().scale() <= 3
    {
        return Ok(());
    }
    Err(create_validation_error("percentage", "expected 0 to 100 with at most 3 decimals"))
}
