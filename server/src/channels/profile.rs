//! Fetches the name and picture that Messenger and Instagram omit from their webhooks.

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::media::{MediaError, MediaSource, RECONNECTION_POLL_INTERVAL, open_media};
use super::model::{Platform, validate_graph_id};
use super::queries::{Destination, find_destination};
use crate::attachments::avatar::store_avatar;
use crate::customers::identity::{CustomerProfile, save_profile};
use crate::jobs::{Job, JobContext, JobOutcome};
use crate::state::AppState;
use crate::transaction::Transaction;

#[derive(Serialize, Deserialize)]
pub struct FetchProfile {
    pub conversation_id: Uuid,
}

#[derive(Deserialize)]
struct ProfileResponse {
    name: Option<String>,
    username: Option<String>,
    profile_pic: Option<String>,
}

impl Job for FetchProfile {
    const KIND: &'static str = "fetch_profile";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let destination =
            find_destination(&mut *state.pool.acquire().await?, self.conversation_id).await?;
        let Some(destination) = destination else { return Ok(JobOutcome::Completed) };
        match fetch_profile(&state, &destination, self.conversation_id).await {
            Ok(profile) => {
                let mut transaction = Transaction::begin(&state).await?;
                save_profile(&mut transaction, self.conversation_id, &profile).await?;
                transaction.commit().await?;
            }
            // Some accounts have no readable profile; the customer keeps the provisional name.
            Err(MediaError::Unavailable) => {}
            Err(MediaError::TokenRejected)
                if destination.channel.encrypted_access_token.is_some() =>
            {
                return Ok(JobOutcome::DeferredUntil(
                    state.clock.now() + RECONNECTION_POLL_INTERVAL,
                ));
            }
            Err(MediaError::TokenRejected) => {}
            Err(error) => return Err(error.into()),
        }
        Ok(JobOutcome::Completed)
    }
}

async fn fetch_profile(
    state: &AppState,
    destination: &Destination,
    conversation_id: Uuid,
) -> Result<CustomerProfile, MediaError> {
    validate_graph_id(&destination.recipient_id).map_err(|_| MediaError::Unavailable)?;
    let account = destination.channel.decrypt_account(state)?;
    let fields = if account.platform == Platform::Instagram {
        "name,username,profile_pic"
    } else {
        "name,profile_pic"
    };
    let response: ProfileResponse = state
        .graph
        .get(&destination.recipient_id, &account.access_token, &[("fields", fields)])
        .await?;
    let mut profile =
        CustomerProfile { name: response.name, handle: response.username, avatar_url: None };
    if let Some(url) = response.profile_pic
        && let Ok(download) =
            open_media(&state.graph, &account.access_token, &MediaSource::Url(url)).await
    {
        let result = store_avatar(
            state,
            destination.channel.workspace_id,
            conversation_id,
            download.response,
        )
        .await;
        profile.avatar_url = result
            .inspect_err(
                |error| tracing::warn!(%conversation_id, "cannot store the avatar: {error}"),
            )
            .ok();
    }
    Ok(profile)
}
