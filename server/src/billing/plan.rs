use actix_web::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};

pub const PLAN_SEAT_COUNTS: [i32; 4] = [1, 3, 5, 10];

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "plan_status", rename_all = "lowercase")]
pub enum PlanStatus {
    Active,
    Grace,
    Expired,
}

impl PlanStatus {
    /// The grace period counts as active.
    pub fn require_active(self) -> ApiResult<()> {
        match self {
            Self::Active | Self::Grace => Ok(()),
            Self::Expired => Err(ApiError::new(
                StatusCode::PAYMENT_REQUIRED,
                "plan_expired",
                "the workspace has no active plan",
            )),
        }
    }
}

/// Applies the passage of time to `stored_status`, so that no job has to run at the deadline.
pub fn compute_plan_status(
    stored_status: PlanStatus,
    renews_at: Option<Timestamp>,
    expires_at: Option<Timestamp>,
    now: Timestamp,
) -> PlanStatus {
    let has_passed = |deadline: Option<Timestamp>| deadline.is_some_and(|deadline| deadline <= now);
    if stored_status == PlanStatus::Expired || has_passed(expires_at) {
        PlanStatus::Expired
    } else if has_passed(renews_at) {
        PlanStatus::Grace
    } else {
        stored_status
    }
}
