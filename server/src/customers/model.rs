use std::collections::BTreeMap;

use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use sqlx::types::Json;
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::{Validate, ValidationError};

use super::lead_score::LeadScore;
use crate::channels::model::Platform;
use crate::clock::Timestamp;
use crate::http::validation::{trim_optional_string, trim_string};
use crate::labels::validate_labels;
use crate::localization::validate_language;
use crate::workspaces::model::WorkspaceId;

pub const MAX_NAME_LENGTH: u64 = 120;
pub const MAX_TAG_COUNT: usize = 30;
const MAX_TAG_LENGTH: usize = 40;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Customer {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub name: String,
    /// E.164.
    pub phone: Option<String>,
    /// `phone` with its digits grouped for display.
    pub formatted_phone: Option<String>,
    pub email: Option<String>,
    /// Platform to user name or number; empty if the platform reveals neither.
    #[schema(value_type = BTreeMap<String, String>)]
    pub handles: Json<BTreeMap<String, String>>,
    /// The platform of the customer's first identity.
    pub platform: Option<Platform>,
    /// An API path; the request needs the bearer token.
    pub avatar_url: Option<String>,
    /// The last detected or chosen language, else the workspace default.
    pub language: String,
    pub lead_score: LeadScore,
    pub score_override: bool,
    pub tags: Vec<String>,
    /// The sum of the customer's won deals.
    pub total_spent: Decimal,
    pub visit_count: i64,
    pub last_visit_at: Option<Timestamp>,
    pub next_appointment_at: Option<Timestamp>,
    /// The total of the latest quote that awaits an answer.
    pub open_quote_total: Option<Decimal>,
    pub open_deal_title: Option<String>,
    pub created_at: Timestamp,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct CustomerFilter {
    /// Matches the name, phone number, email address, a handle or a tag.
    #[validate(length(max = 100))]
    pub search: Option<String>,
    pub lead_score: Option<LeadScore>,
    pub tag: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CustomerCounts {
    pub total: i64,
    pub hot: i64,
    pub warm: i64,
    pub cold: i64,
    /// The 100 most used tags, most used first.
    pub tags: Vec<TagCount>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TagCount {
    pub name: String,
    pub customer_count: i64,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateCustomerRequest {
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: String,
    /// International, or national in the workspace's country.
    #[validate(length(max = 40))]
    pub phone: Option<String>,
    #[validate(email)]
    pub email: Option<String>,
    #[validate(custom(function = validate_language))]
    pub language: Option<String>,
    /// Overrides the computed score.
    pub lead_score: Option<LeadScore>,
    #[validate(custom(function = validate_tags))]
    pub tags: Option<Vec<String>>,
}

/// An absent field keeps its value.
#[derive(Default, Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateCustomerRequest {
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(min = 1, max = MAX_NAME_LENGTH))]
    pub name: Option<String>,
    /// Null removes the number.
    #[serde(default, with = "double_option")]
    #[validate(length(max = 40))]
    pub phone: Option<Option<String>>,
    /// Null removes the address.
    #[serde(default, with = "double_option")]
    #[validate(email)]
    pub email: Option<Option<String>>,
    #[validate(custom(function = validate_language))]
    pub language: Option<String>,
    /// Overrides the computed score.
    pub lead_score: Option<LeadScore>,
    /// False clears the override.
    pub score_override: Option<bool>,
    #[validate(custom(function = validate_tags))]
    pub tags: Option<Vec<String>>,
}

pub fn validate_tags(tags: &[String]) -> Result<(), ValidationError> {
    validate_labels(tags, MAX_TAG_COUNT, MAX_TAG_LENGTH)
}
