use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post};
use uuid::Uuid;

use super::connection::connect_channel;
use super::model::{Channel, CreateChannelRequest};
use super::queries;
use crate::accounts::access::{Member, Owner};
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists the workspace's channels, disconnected ones included.
#[utoipa::path(tag = "channels", responses((status = OK, body = Page<Channel>)))]
#[get("/channels")]
pub async fn list_channels(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<Channel>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_channels(&mut connection, member.workspace_id).await?.into()))
}

/// Connects or reconnects a platform account after verifying the token with the platform.
#[utoipa::path(tag = "channels", request_body = CreateChannelRequest,
    responses((status = CREATED, body = Channel)))]
#[post("/channels")]
pub async fn create_channel(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<CreateChannelRequest>,
) -> ApiResult<HttpResponse> {
    owner.require_active_plan()?;
    Ok(HttpResponse::Created().json(connect_channel(&state, &owner.workspace, body).await?))
}

/// Disconnects a channel and deletes its token. Its conversations remain.
#[utoipa::path(tag = "channels", responses((status = NO_CONTENT)))]
#[delete("/channels/{id}")]
pub async fn disconnect_channel(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    if !queries::mark_channel_disconnected(&mut transaction, owner.workspace_id, *id).await? {
        return Err(ApiError::not_found("channel"));
    }
    transaction.publish_resource_change(owner.workspace_id, "channels");
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
