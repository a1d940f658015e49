use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};
use uuid::Uuid;
use validator::Validate;

use crate::clock::Timestamp;
use crate::customers::lead_score::LeadScore;
use crate::http::validation::{trim_optional_string, trim_string};
use crate::money::validate_amount;
use crate::workspaces::model::WorkspaceId;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "deal_status", rename_all = "lowercase")]
pub enum DealStatus {
    Open,
    Won,
    Lost,
}

/// An event that moves a deal forward by itself, in the order in which they occur.
#[derive(
    Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize, sqlx::Type, ToSchema,
)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "deal_milestone", rename_all = "lowercase")]
pub enum DealMilestone {
    Opened,
    Qualified,
    Quoted,
    /// An appointment was booked, or a quote accepted.
    Booked,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Stage {
    pub id: Uuid,
    pub workspace_id: WorkspaceId,
    pub name: String,
    /// The position, from 0.
    pub order: i32,
    pub probability_pct: i32,
    /// The event that moves a deal to this stage.
    pub milestone: Option<DealMilestone>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Deal {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub lead_score: LeadScore,
    pub conversation_id: Option<Uuid>,
    pub title: String,
    pub value: Decimal,
    /// The sum of the deal's paid payment links.
    pub paid_amount: Decimal,
    pub stage_id: Uuid,
    pub owner_id: Uuid,
    pub status: DealStatus,
    pub lost_reason: Option<String>,
    pub closed_at: Option<Timestamp>,
    pub opened_by_ai: bool,
    /// The assistant opened it, and no person replied to the customer until it was won.
    pub won_by_ai: bool,
    pub created_at: Timestamp,
}

#[derive(Serialize, ToSchema)]
pub struct Pipeline {
    pub columns: Vec<PipelineColumn>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PipelineColumn {
    pub stage: Stage,
    pub deal_count: i64,
    pub total_value: Decimal,
    /// The newest 30 open deals.
    pub deals: Vec<Deal>,
}

#[derive(Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct PipelineFilter {
    pub owner_id: Option<Uuid>,
}

#[derive(Default, Deserialize, IntoParams, Validate)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
pub struct DealFilter {
    pub customer_id: Option<Uuid>,
    pub stage_id: Option<Uuid>,
    pub owner_id: Option<Uuid>,
    pub status: Option<DealStatus>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateDealRequest {
    pub customer_id: Uuid,
    #[serde(deserialize_with = "trim_string")]
    #[validate(length(min = 1, max = 200))]
    pub title: String,
    #[validate(custom(function = validate_amount))]
    pub value: Option<Decimal>,
    /// The first stage by default.
    pub stage_id: Option<Uuid>,
    /// The caller by default.
    pub owner_id: Option<Uuid>,
    pub status: Option<DealStatus>,
    /// Required when `status` is `lost`.
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(max = 100))]
    pub lost_reason: Option<String>,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateDealRequest {
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(min = 1, max = 200))]
    pub title: Option<String>,
    #[validate(custom(function = validate_amount))]
    pub value: Option<Decimal>,
    pub stage_id: Option<Uuid>,
    pub owner_id: Option<Uuid>,
    pub status: Option<DealStatus>,
    /// Required when `status` becomes `lost`.
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(max = 100))]
    pub lost_reason: Option<String>,
}
