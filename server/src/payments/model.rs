use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::clock::Timestamp;
use crate::http::validation::trim_optional_string;
use crate::money::validate_amount;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "payment_link_status", rename_all = "lowercase")]
pub enum PaymentLinkStatus {
    Created,
    Paid,
    Expired,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentLink {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub quote_id: Option<Uuid>,
    pub deal_id: Option<Uuid>,
    pub amount: Decimal,
    pub currency: String,
    pub description: String,
    pub is_deposit: bool,
    /// The language of the customer's page.
    pub language: String,
    /// What the customer enters in a bank transfer.
    pub reference: String,
    pub url: String,
    pub status: PaymentLinkStatus,
    pub expires_at: Timestamp,
    pub paid_at: Option<Timestamp>,
    pub created_at: Timestamp,
}

#[derive(Default, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PaymentLinkFilter {
    pub customer_id: Option<Uuid>,
    pub quote_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreatePaymentLinkRequest {
    pub customer_id: Uuid,
    pub quote_id: Option<Uuid>,
    /// By default the quote's deal, else the customer's newest open one. Null links no deal.
    #[serde(default, with = "double_option")]
    pub deal_id: Option<Option<Uuid>>,
    /// The quote's unpaid balance by default; required without a quote.
    #[validate(custom(function = validate_amount))]
    pub amount: Option<Decimal>,
    /// Must be the workspace's currency.
    pub currency: Option<String>,
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(max = 200))]
    pub description: Option<String>,
    pub is_deposit: Option<bool>,
    /// Also sends the link in this conversation. If the send is refused, no link is created.
    pub conversation_id: Option<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct UpdatePaymentLinkRequest {
    /// `paid` records the payment, and `expired` withdraws the link.
    pub status: PaymentLinkStatus,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct SendPaymentLinkRequest {
    /// The customer's most recently active conversation by default.
    pub conversation_id: Option<Uuid>,
}
