//! An instance that stops between a commit and its `NOTIFY` never announces that change. Each
//! instance therefore keeps one named connection open, and makes its sessions run a catch-up sync
//! when the connection of another instance disappears.

use std::convert::Infallible;
use std::time::Duration;

use actix_web::web::Data;
use sqlx::{Connection, PgConnection};

use crate::state::AppState;

const APPLICATION_NAME: &str = "deskbell-peer-monitor";
const POLL_INTERVAL: Duration = Duration::from_secs(1);

pub async fn monitor_peers(state: Data<AppState>) {
    let mut process_ids = Vec::new();
    loop {
        let Err(error) = poll_peers(&state, &mut process_ids).await;
        tracing::warn!("cannot list the other instances: {error}");
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}

async fn poll_peers(state: &AppState, process_ids: &mut Vec<i32>) -> sqlx::Result<Infallible> {
    let options = (*state.pool.connect_options()).clone().application_name(APPLICATION_NAME);
    let mut connection = PgConnection::connect_with(&options).await?;
    loop {
        let current_ids = sqlx::query_scalar!(
            r#"SELECT pid AS "pid!" FROM pg_stat_activity
               WHERE datname = current_database() AND application_name = $1"#,
            APPLICATION_NAME
        )
        .fetch_all(&mut connection)
        .await?;
        if process_ids.iter().any(|id| !current_ids.contains(id)) {
            state.realtime.resync_all_sessions();
        }
        *process_ids = current_ids;
        tokio::time::sleep(POLL_INTERVAL).await;
    }
}
