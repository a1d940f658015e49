//! Checks each channel's token on a schedule, and refreshes it before it expires.

use actix_web::web::Data;
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::account::{fetch_display_name, inspect_token, subscribe_to_webhooks};
use super::authorization::tokens::refresh_token;
use super::graph::{GraphError, is_instagram_login_token};
use super::queries::{ChannelAccess, find_channel_access, mark_token_rejected};
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::state::AppState;
use crate::templates::sync::SyncTemplates;
use crate::transaction::Transaction;

const CHECK_INTERVAL: SignedDuration = SignedDuration::from_hours(6);
const REFRESH_MARGIN: SignedDuration = SignedDuration::from_hours(14 * 24);

#[derive(Serialize, Deserialize)]
pub struct CheckToken {
    channel_id: Uuid,
}

pub async fn enqueue_token_checks(state: Data<AppState>) -> anyhow::Result<()> {
    let mut transaction = Transaction::begin(&state).await?;
    let channel_ids = sqlx::query_scalar!(
        "UPDATE channels SET token_checked_at = $1
         WHERE status = 'connected' AND greatest(token_checked_at, connected_at) <= $2
         RETURNING id",
        transaction.now,
        transaction.now - CHECK_INTERVAL,
    )
    .fetch_all(&mut *transaction)
    .await?;
    for channel_id in channel_ids {
        transaction.enqueue_job(CheckToken { channel_id }).await?;
    }
    Ok(transaction.commit().await?)
}

impl Job for CheckToken {
    const KIND: &'static str = "check_token";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let channel =
            find_channel_access(&mut *state.pool.acquire().await?, self.channel_id).await?;
        let Some(channel) = channel else { return Ok(JobOutcome::Completed) };
        let result = check_token(&state, &channel).await;
        let mut transaction = Transaction::begin(&state).await?;
        match result {
            Ok(()) => transaction.enqueue_job(SyncTemplates { channel_id: channel.id }).await?,
            Err(error) if error.downcast_ref().is_some_and(GraphError::is_token_rejection) => {
                mark_token_rejected(&mut transaction, &channel).await?
            }
            Err(error) => return Err(error),
        }
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}

async fn check_token(state: &AppState, channel: &ChannelAccess) -> anyhow::Result<()> {
    let (graph, now) = (&state.graph, state.clock.now());
    let config = graph.require_config()?;
    let mut account = channel.decrypt_account(state)?;
    let is_expiring = if is_instagram_login_token(&account.access_token) {
        fetch_display_name(graph, &account).await?;
        account.token_expires_at.is_none_or(|expiry| expiry < now + REFRESH_MARGIN)
    } else {
        let details = inspect_token(graph, &config.app, &account.access_token).await?;
        anyhow::ensure!(details.is_valid, GraphError::INVALID_TOKEN);
        details.get_expiry().is_some_and(|expiry| expiry < now + REFRESH_MARGIN)
    };
    if is_expiring {
        let token = refresh_token(graph, config, &account.access_token).await?;
        sqlx::query!(
            "UPDATE channels SET encrypted_access_token = $3, token_expires_at = $4
             WHERE id = $1 AND encrypted_access_token = $2",
            channel.id,
            channel.encrypted_access_token,
            state.config.secret_key.encrypt(&token.access_token, channel.id.as_bytes())?,
            token.get_expiry(now),
        )
        .execute(&state.pool)
        .await?;
        account.access_token = token.access_token;
    }
    // Meta unsubscribes a Page after an hour of failed deliveries.
    Ok(subscribe_to_webhooks(graph, &account).await?)
}
