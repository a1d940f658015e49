use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use uuid::Uuid;

use super::model::MessageTemplate;
use super::queries;
use super::sync::copy_templates;
use crate::accounts::access::Member;
use crate::channels::queries::find_channel_access;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::rate_limit::check_attempt_rate;
use crate::state::AppState;

/// Lists a channel's templates in every language and status.
#[utoipa::path(tag = "templates", responses((status = OK, body = Page<MessageTemplate>)))]
#[get("/channels/{id}/templates")]
pub async fn list_templates(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<Page<MessageTemplate>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_templates(&mut connection, member.workspace_id, *id).await?.into()))
}

/// Fetches a channel's templates from its platform.
#[utoipa::path(tag = "templates", responses((status = NO_CONTENT)))]
#[post("/channels/{id}/templates/sync")]
pub async fn sync_templates(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let channel = find_channel_access(&mut *state.pool.acquire().await?, *id)
        .await?
        .filter(|channel| channel.workspace_id == member.workspace_id)
        .ok_or_else(|| ApiError::not_found("channel"))?;
    check_attempt_rate(&state, "sync-templates", &id.to_string())?;
    copy_templates(&state, &channel).await?;
    Ok(HttpResponse::NoContent().finish())
}
