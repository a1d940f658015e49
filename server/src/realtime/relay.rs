//! Carries changes to this instance's sessions, and between instances through `NOTIFY`.

use std::time::Duration;

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use sqlx::postgres::PgListener;
use uuid::Uuid;

use super::change::WorkspaceChange;
use super::events::broadcast_changes;
use crate::state::AppState;

const NOTIFY_CHANNEL: &str = "deskbell_changes";
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const MAX_CHANGES_PER_NOTIFICATION: usize = 50;
/// The changes committed within this time of the previous batch share their queries and `NOTIFY`.
const MIN_BATCH_INTERVAL: Duration = Duration::from_millis(10);
const RECONNECT_DELAY: Duration = Duration::from_secs(1);

#[derive(Serialize, Deserialize)]
struct ChangeBatch {
    instance_id: Uuid,
    changes: Vec<WorkspaceChange>,
}

pub async fn start_relay(state: Data<AppState>) -> sqlx::Result<()> {
    let instance_id = Uuid::new_v4();
    let listener = connect_listener(&state.pool).await?;
    tokio::spawn(relay_local_changes(state.clone(), instance_id));
    tokio::spawn(relay_remote_changes(state, instance_id, listener));
    Ok(())
}

/// Sends `changes` to every instance except `instance_id`.
pub async fn notify_instances(
    pool: &PgPool,
    instance_id: Uuid,
    changes: &[WorkspaceChange],
) -> anyhow::Result<()> {
    let payloads = changes
        .chunks(MAX_CHANGES_PER_NOTIFICATION)
        .map(|chunk| serde_json::to_string(&ChangeBatch { instance_id, changes: chunk.to_vec() }))
        .collect::<Result<Vec<_>, _>>()?;
    sqlx::query!(
        "SELECT FROM unnest($2::text[]) AS payload, pg_notify($1, payload)",
        NOTIFY_CHANNEL,
        &payloads
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn relay_local_changes(state: Data<AppState>, instance_id: Uuid) {
    loop {
        let changes = state.realtime.receive_changes().await;
        broadcast_changes(&state, &changes).await;
        while let Err(error) = notify_instances(&state.pool, instance_id, &changes).await {
            tracing::warn!("cannot notify other instances: {error:#}");
            tokio::time::sleep(RECONNECT_DELAY).await;
        }
        tokio::time::sleep(MIN_BATCH_INTERVAL).await;
    }
}

async fn relay_remote_changes(state: Data<AppState>, instance_id: Uuid, mut listener: PgListener) {
    loop {
        while let Ok(Some(notification)) = listener.try_recv().await {
            match serde_json::from_str::<ChangeBatch>(notification.payload()) {
                Ok(batch) if batch.instance_id == instance_id => {}
                Ok(batch) => broadcast_changes(&state, &batch.changes).await,
                // During a rolling upgrade, a newer instance can send an unknown change.
                Err(_) => state.realtime.resync_all_sessions(),
            }
        }
        listener = reconnect_listener(&state.pool).await;
        state.realtime.resync_all_sessions();
    }
}

async fn connect_listener(pool: &PgPool) -> sqlx::Result<PgListener> {
    let mut listener = PgListener::connect_with(pool).await?;
    listener.listen(NOTIFY_CHANNEL).await?;
    Ok(listener)
}

async fn reconnect_listener(pool: &PgPool) -> PgListener {
    loop {
        tokio::time::sleep(RECONNECT_DELAY).await;
        match connect_listener(pool).await {
            Ok(listener) => return listener,
            Err(error) => tracing::warn!("cannot listen on {NOTIFY_CHANNEL}: {error}"),
        }
    }
}
