use anyhow::{Context, ensure};
use jiff::SignedDuration;
use sqlx::PgPool;
use uuid::Uuid;

use super::downgrade::EnforcePlanLimits;
use super::plan::PLAN_SEAT_COUNTS;
use super::queries::delete_subscription;
use crate::accounts::model::normalize_email;
use crate::clock::Timestamp;
use crate::jobs::queries::insert_job;
use crate::realtime::change::{Change, WorkspaceChange};
use crate::realtime::relay::notify_instances;
use crate::workspaces::model::WorkspaceId;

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
    let mut transaction = pool.begin().await?;
    let workspace = sqlx::query!(
        r#"UPDATE workspaces
           SET plan_seats = $2, plan_status = 'active', plan_renews_at = $3, plan_expires_at = $3
           FROM workspaces AS previous
           WHERE workspaces.id = previous.id
             AND previous.id = (SELECT workspace_id FROM users WHERE email = $1)
           RETURNING previous.id AS "id: WorkspaceId", previous.plan_seats AS previous_seat_count"#,
        normalize_email(email),
        seat_count,
        expires_at,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .with_context(|| format!("no workspace has a member with --email {email}"))?;
    // The next check of an earlier store purchase would overwrite the granted plan.
    delete_subscription(&mut transaction, workspace.id).await?;
    if seat_count < workspace.previous_seat_count {
        insert_job(&mut transaction, EnforcePlanLimits { workspace_id: workspace.id }, now).await?;
    }
    transaction.commit().await?;

    let change = WorkspaceChange { workspace_id: workspace.id, change: Change::AccessUpdated };
    notify_instances(pool, Uuid::new_v4(), &[change]).await?;
    Ok(expires_at)
}
