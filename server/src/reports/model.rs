use rust_decimal::Decimal;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::assistant::model::HandoffReason;
use crate::availability::local_time::LocalDate;
use crate::channels::model::Platform;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Report {
    #[serde(flatten)]
    pub totals: ReportTotals,
    /// The totals of the same number of days before `from`.
    pub previous: ReportTotals,
    /// By day up to 31 days, by 7 days up to 26 weeks, and by calendar month beyond that.
    pub revenue_series: Vec<RevenueBucket>,
    pub channels: Vec<ChannelCount>,
    pub assistant: Performance,
    pub members: Vec<TeamPerformance>,
    /// The work of people only; `assistant` has the rest.
    pub departments: Vec<TeamPerformance>,
    pub lost_reasons: Vec<LostReasonCount>,
    /// The deals that are open now, whatever the range.
    pub pipeline: Vec<StageTotal>,
    pub handoffs: Vec<HandoffCount>,
    /// Inbound message counts: 7 rows from Monday, each with 24 local hours.
    pub busiest_hours: Vec<Vec<i64>>,
}

/// A rate is between 0 and 1. A rate or median without data is null.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReportTotals {
    pub from: LocalDate,
    pub to: LocalDate,
    pub revenue: Decimal,
    pub won_count: i64,
    pub lost_count: i64,
    pub conversion_rate: Option<f64>,
    pub median_first_response_seconds: Option<f64>,
    pub conversation_count: i64,
    /// Conversations in which the AI replied and no person did.
    pub ai_only_count: i64,
    pub ai_booking_count: i64,
    pub ai_revenue: Decimal,
    pub attended_count: i64,
    pub no_show_count: i64,
    pub no_show_rate: Option<f64>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevenueBucket {
    pub from: LocalDate,
    pub to: LocalDate,
    pub revenue: Decimal,
    pub ai_revenue: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ChannelCount {
    pub platform: Platform,
    pub conversation_count: i64,
}

#[derive(Default, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Performance {
    pub handled_count: i64,
    pub median_response_seconds: Option<f64>,
    pub won_count: i64,
    pub revenue: Decimal,
}

#[derive(Serialize, ToSchema)]
pub struct TeamPerformance {
    pub id: Uuid,
    pub name: String,
    #[serde(flatten)]
    pub performance: Performance,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LostReasonCount {
    pub reason: String,
    pub deal_count: i64,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StageTotal {
    pub stage_id: Uuid,
    pub name: String,
    pub deal_count: i64,
    pub value: Decimal,
    /// `value` multiplied by the stage's probability.
    pub weighted_value: Decimal,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct HandoffCount {
    pub reason: HandoffReason,
    pub handoff_count: i64,
}
