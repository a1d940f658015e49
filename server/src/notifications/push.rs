use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::apns::PushOutcome;
use super::model::Notification;
use super::queries::load_notifications;
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Queues one push per notification and device.
pub async fn enqueue_pushes(
    transaction: &mut Transaction<'_>,
    notification_ids: &[Uuid],
) -> sqlx::Result<()> {
    if transaction.state.apns.is_none() {
        return Ok(());
    }
    let jobs = sqlx::query_as!(
        SendPush,
        r#"SELECT notifications.id AS notification_id, sessions.user_id, session_id
           FROM notifications
           JOIN sessions USING (user_id)
           JOIN device_tokens ON session_id = sessions.id
           WHERE notifications.id = ANY((SELECT $1::uuid[])::uuid[])"#,
        notification_ids,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for job in jobs {
        transaction.enqueue_job(job).await?;
    }
    Ok(())
}

/// A token identifies a phone, so it moves to the session that registered it last.
pub async fn store_device_token(
    transaction: &mut Transaction<'_>,
    session_id: Uuid,
    token: &str,
) -> sqlx::Result<()> {
    sqlx::query!(
        "DELETE FROM device_tokens WHERE session_id = $1 OR token = $2",
        session_id,
        token
    )
    .execute(&mut **transaction)
    .await?;
    sqlx::query!(
        "INSERT INTO device_tokens (session_id, token)
         SELECT id, $2 FROM sessions WHERE id = $1 FOR KEY SHARE
         ON CONFLICT DO NOTHING",
        session_id,
        token
    )
    .execute(&mut **transaction)
    .await?;
    Ok(())
}

/// Returns `None` without APNs settings or a device token. It deletes a token that APNs rejects.
pub async fn push_to_session(
    state: &AppState,
    session_id: Uuid,
    notification: &Notification,
) -> anyhow::Result<Option<PushOutcome>> {
    let device = sqlx::query!(
        r#"SELECT token, (SELECT count(*)
                          FROM conversations
                          JOIN visible_departments USING (workspace_id, department_id)
                          WHERE user_id = sessions.user_id AND unread_count > 0) AS "unread_count!"
           FROM device_tokens JOIN sessions ON id = session_id WHERE session_id = $1"#,
        session_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    let (Some(apns), Some(device)) = (&state.apns, device) else { return Ok(None) };

    let outcome = apns
        .send_alert(&device.token, notification, device.unread_count, state.clock.now())
        .await?;
    if outcome == PushOutcome::InvalidDeviceToken {
        sqlx::query!("DELETE FROM device_tokens WHERE token = $1", device.token)
            .execute(&state.pool)
            .await?;
    }
    Ok(Some(outcome))
}

#[derive(Serialize, Deserialize)]
pub struct SendPush {
    pub notification_id: Uuid,
    pub user_id: Uuid,
    pub session_id: Uuid,
}

impl Job for SendPush {
    const KIND: &'static str = "send_push";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let notifications =
            load_notifications(&mut *state.pool.acquire().await?, &[self.notification_id]).await?;
        if let Some((_, notification)) = notifications.iter().find(|(id, _)| *id == self.user_id) {
            push_to_session(&state, self.session_id, notification).await?;
        }
        Ok(JobOutcome::Completed)
    }
}
