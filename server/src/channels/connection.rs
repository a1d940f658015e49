//! Connects a platform account with an access token.

use uuid::Uuid;

use super::account::{PlatformAccount, fetch_display_name, inspect_token, subscribe_to_webhooks};
use super::graph::{GraphClient, GraphError, is_instagram_login_token};
use super::model::{Channel, ChannelStatus, CreateChannelRequest};
use super::queries;
use crate::clock::Timestamp;
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::templates::sync::SyncTemplates;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;
use crate::workspaces::queries::lock_workspace;

/// Connects with a token that the owner entered.
pub async fn connect_channel(
    state: &AppState,
    workspace: &Workspace,
    request: CreateChannelRequest,
) -> ApiResult<Channel> {
    let CreateChannelRequest { platform, external_id, access_token, business_account_id } = request;
    let token_expires_at = verify_token_app(&state.graph, &access_token).await?;
    let account = PlatformAccount {
        platform,
        external_id,
        business_account_id,
        access_token,
        token_expires_at,
    };
    connect_account(state, workspace, &account).await
}

/// Connecting an account that the workspace had before restores that channel and its history.
pub async fn connect_account(
    state: &AppState,
    workspace: &Workspace,
    account: &PlatformAccount,
) -> ApiResult<Channel> {
    let display_name = fetch_display_name(&state.graph, account)
        .await
        .map_err(|error| map_graph_error(error, "externalId", "account_inaccessible"))?
        .ok_or_else(|| {
            ApiError::invalid_field(
                "externalId",
                "account_inaccessible",
                "is not the token's account",
            )
        })?;
    subscribe_to_webhooks(&state.graph, account).await.map_err(|error| {
        let field =
            if account.business_account_id.is_some() { "businessAccountId" } else { "externalId" };
        map_graph_error(error, field, "account_inaccessible")
    })?;

    let mut transaction = Transaction::begin(state).await?;
    lock_workspace(&mut transaction, workspace.id).await?;
    let mut channels = queries::list_channels(&mut transaction, workspace.id).await?;
    channels.retain(|channel| channel.platform == account.platform);
    check_channel_limit(&channels, &account.external_id, workspace.plan_seats)?;

    let previous = channels.iter().find(|channel| channel.external_id == account.external_id);
    let channel = Channel {
        id: previous.map_or_else(Uuid::now_v7, |channel| channel.id),
        workspace_id: workspace.id,
        platform: account.platform,
        external_id: account.external_id.clone(),
        business_account_id: account.business_account_id.clone(),
        display_name,
        status: ChannelStatus::Connected,
        default_department_id: previous.and_then(|channel| channel.default_department_id),
        connected_at: transaction.now,
        error_at: None,
    };
    let encrypted_token =
        state.config.secret_key.encrypt(&account.access_token, channel.id.as_bytes())?;
    match queries::upsert_channel(
        &mut transaction,
        &channel,
        &encrypted_token,
        account.token_expires_at,
    )
    .await
    {
        Err(error) if violates_constraint(&error, "channels_one_workspace_per_account") => {
            return Err(ApiError::conflict(
                "channel_in_use",
                "another workspace has connected externalId",
            ));
        }
        result => result?,
    }
    if account.get_template_owner_id().is_some() {
        transaction.enqueue_job(SyncTemplates { channel_id: channel.id }).await?;
    }
    transaction.publish_resource_change(workspace.id, "channels");
    transaction.commit().await?;
    Ok(channel)
}

fn check_channel_limit(
    platform_channels: &[Channel],
    external_id: &str,
    plan_seats: i32,
) -> ApiResult<()> {
    let other_channel_count = platform_channels
        .iter()
        .filter(|channel| {
            channel.status != ChannelStatus::Disconnected && channel.external_id != external_id
        })
        .count();
    if other_channel_count < plan_seats as usize {
        return Ok(());
    }
    let message = format!("the plan allows {plan_seats} channels per platform");
    Err(ApiError::conflict("channel_limit_reached", message).with_detail("limit", plan_seats))
}

/// Webhooks reach this server only for a token of its own Meta app. Returns the token's expiry.
async fn verify_token_app(graph: &GraphClient, access_token: &str) -> ApiResult<Option<Timestamp>> {
    let config = graph.require_config()?;
    let app = if is_instagram_login_token(access_token) {
        config.require_instagram_app()?
    } else {
        &config.app
    };
    let details = inspect_token(graph, app, access_token)
        .await
        .map_err(|error| map_graph_error(error, "accessToken", "token_invalid"))?;
    if !details.is_valid {
        return Err(ApiError::invalid_field(
            "accessToken",
            "token_invalid",
            "is invalid or expired",
        ));
    }
    if details.app_id.as_ref() != Some(&app.id) {
        return Err(ApiError::invalid_field(
            "accessToken",
            "token_other_app",
            "belongs to another Meta app",
        ));
    }
    Ok(details.get_expiry())
}

fn map_graph_error(error: GraphError, field: &str, rule: &str) -> ApiError {
    match error {
        GraphError::Rejected { .. } => ApiError::invalid_field(field, rule, error.to_string()),
        _ => error.into(),
    }
}
