//! Connects a platform account with an access token.

use actix_web::http::StatusCode;
use reqwest::Method;
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde::de::IgnoredAny;
use uuid::Uuid;

use super::graph::{GraphClient, GraphError, send_graph_request};
use super::model::{Channel, ChannelStatus, CreateChannelRequest, Platform};
use super::queries;
use crate::database::violates_constraint;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;
use crate::workspaces::queries::lock_workspace;

#[derive(Deserialize)]
struct DebugTokenResponse {
    data: TokenDetails,
}

#[derive(Deserialize)]
struct TokenDetails {
    is_valid: bool,
    app_id: Option<String>,
}

#[derive(Deserialize)]
struct PhoneNumber {
    id: String,
    display_phone_number: String,
}

/// Connecting an account that the workspace had before restores that channel and its history.
pub async fn connect_channel(
    state: &AppState,
    workspace: &Workspace,
    request: CreateChannelRequest,
) -> ApiResult<Channel> {
    if request.platform != Platform::WhatsApp {
        return Err(ApiError::invalid_field("platform", "invalid", "expected `whatsapp`"));
    }
    verify_token_app(&state.graph, &request.access_token).await?;
    let display_name = fetch_display_name(&state.graph, &request).await?;
    subscribe_to_webhooks(&state.graph, &request).await?;

    let mut transaction = Transaction::begin(state).await?;
    lock_workspace(&mut transaction, workspace.id).await?;
    let mut channels = queries::list_channels(&mut transaction, workspace.id).await?;
    channels.retain(|channel| channel.platform == request.platform);
    check_channel_limit(&channels, &request.external_id, workspace.plan_seats)?;

    let previous = channels.iter().find(|channel| channel.external_id == request.external_id);
    let channel = Channel {
        id: previous.map_or_else(Uuid::now_v7, |channel| channel.id),
        workspace_id: workspace.id,
        platform: request.platform,
        external_id: request.external_id,
        business_account_id: request.business_account_id,
        display_name,
        status: ChannelStatus::Connected,
        default_department_id: previous.and_then(|channel| channel.default_department_id),
        connected_at: transaction.now,
    };
    let encrypted_token =
        state.config.secret_key.encrypt(&request.access_token, channel.id.as_bytes())?;
    match queries::upsert_channel(&mut transaction, &channel, &encrypted_token).await {
        Err(error) if violates_constraint(&error, "channels_one_workspace_per_account") => {
            return Err(ApiError::conflict(
                "channel_in_use",
                "another workspace has connected externalId",
            ));
        }
        result => result?,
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

/// Webhooks reach this server only for a token of its own Meta app.
async fn verify_token_app(graph: &GraphClient, access_token: &str) -> ApiResult<()> {
    let config = graph.require_config()?;
    let app_token = format!("{}|{}", config.app_id, config.app_secret.expose_secret());
    let request = graph
        .build_request(Method::GET, "debug_token", &app_token)?
        .query(&[("input_token", access_token)]);
    let DebugTokenResponse { data } = send_graph_request(request)
        .await
        .map_err(|error| map_graph_error(error, "accessToken", "token_invalid"))?;
    if !data.is_valid {
        return Err(ApiError::invalid_field(
            "accessToken",
            "token_invalid",
            "is invalid or expired",
        ));
    }
    if data.app_id.as_ref() != Some(&config.app_id) {
        return Err(ApiError::invalid_field(
            "accessToken",
            "token_other_app",
            "belongs to another Meta app",
        ));
    }
    Ok(())
}

/// Succeeds only if the token controls the account.
async fn fetch_display_name(
    graph: &GraphClient,
    request: &CreateChannelRequest,
) -> ApiResult<String> {
    let graph_request = graph
        .build_request(Method::GET, &request.external_id, &request.access_token)?
        .query(&[("fields", "id,display_phone_number")]);
    let phone_number: PhoneNumber = send_graph_request(graph_request)
        .await
        .map_err(|error| map_graph_error(error, "externalId", "account_inaccessible"))?;
    if phone_number.id != request.external_id {
        return Err(ApiError::invalid_field("externalId", "graph_id", "is an alias, not an id"));
    }
    Ok(phone_number.display_phone_number)
}

async fn subscribe_to_webhooks(
    graph: &GraphClient,
    request: &CreateChannelRequest,
) -> ApiResult<()> {
    let Some(account_id) = &request.business_account_id else { return Ok(()) };
    let path = format!("{account_id}/subscribed_apps");
    send_graph_request::<IgnoredAny>(graph.build_request(
        Method::POST,
        &path,
        &request.access_token,
    )?)
    .await
    .map_err(|error| map_graph_error(error, "businessAccountId", "account_inaccessible"))?;
    Ok(())
}

fn map_graph_error(error: GraphError, field: &str, rule: &str) -> ApiError {
    match error {
        GraphError::Rejected { .. } => ApiError::invalid_field(field, rule, error.to_string()),
        _ => ApiError::new(StatusCode::BAD_GATEWAY, "platform_unavailable", error.to_string()),
    }
}
