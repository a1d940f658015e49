use anyhow::{Context, ensure};
use jiff::SignedDuration;
use sqlx::PgPool;
use uuid::Uuid;

use super::plan::PLAN_SEAT_COUNTS;
use crate::accounts::model::normalize_email;
use crate::clock::Timestamp;
use crate::realtime::change::{Change, WorkspaceChange};
use crate::realtime::relay::notify_instances;

/// Activates a plan for the workspace of the user with `email`, and returns its expiry time.
pub async fn grant_plan(
    pool: &PgPool,
    email: &str,
    seat_count: i32,
    day_count: u16,
    now: Timestamp,
) -> anyhow::Result<Timestamp> {
    ensure!(
        PLAN_SEAT_COUNTS.contains(&seat_count),
        "--seats is {seat_count}; expected one of {PLAN_SEAT_COUNTS:?}"
    );
    let expires_at = now + SignedDuration::from_hours(24 * i64::from(day_count));
    let workspace_id = sqlx::query_scalar!(
        "UPDATE workspaces
         SET plan_seats = $2, plan_status = 'active', plan_renews_at = $3, plan_expires_at = $3
         WHERE id = (SELECT workspace_id FROM users WHERE email = $1)
         RETURNING id",
        normalize_email(email),
        seat_count,
        expires_at,
    )
    .fetch_optional(pool)
    .await?
    .with_context(|| format!("no workspace has a member with --email {email}"))?;

    let change =
        WorkspaceChange { workspace_id: workspace_id.into(), change: Change::AccessUpdated };
    notify_instances(pool, Uuid::new_v4(), &[change]).await?;
    Ok(expires_at)
}
