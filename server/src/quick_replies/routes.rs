use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::model::{
    CreateQuickReplyRequest, MAX_QUICK_REPLY_COUNT, QuickReply, UpdateQuickReplyRequest,
    normalize_shortcut,
};
use super::queries;
use crate::accounts::access::Member;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::workspaces::shared_lists::{begin_list_edit, check_list_capacity};

/// Lists the workspace's quick replies by shortcut.
#[utoipa::path(tag = "quickReplies", responses((status = OK, body = Page<QuickReply>)))]
#[get("/quick-replies")]
pub async fn list_quick_replies(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<QuickReply>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_quick_replies(&mut connection, member.workspace_id).await?.into()))
}

/// Adds a quick reply.
#[utoipa::path(tag = "quickReplies", request_body = CreateQuickReplyRequest,
    responses((status = CREATED, body = QuickReply)))]
#[post("/quick-replies")]
pub async fn create_quick_reply(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreateQuickReplyRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_list_edit(&state, &member, "quickReplies").await?;
    let reply_count =
        queries::list_quick_replies(&mut transaction, member.workspace_id).await?.len();
    check_list_capacity(reply_count, MAX_QUICK_REPLY_COUNT, "quick_reply_limit_reached")?;
    let reply = QuickReply {
        id: Uuid::now_v7(),
        workspace_id: member.workspace_id,
        shortcut: normalize_shortcut(&body.shortcut),
        text: body.text,
    };
    queries::upsert_quick_reply(&mut transaction, &reply).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(reply))
}

/// Changes a quick reply.
#[utoipa::path(tag = "quickReplies", request_body = UpdateQuickReplyRequest,
    responses((status = OK, body = QuickReply)))]
#[patch("/quick-replies/{id}")]
pub async fn update_quick_reply(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdateQuickReplyRequest>,
) -> ApiResult<Json<QuickReply>> {
    let mut transaction = begin_list_edit(&state, &member, "quickReplies").await?;
    let replies = queries::list_quick_replies(&mut transaction, member.workspace_id).await?;
    let mut reply = replies
        .into_iter()
        .find(|reply| reply.id == *id)
        .ok_or_else(|| ApiError::not_found("quick reply"))?;
    reply.shortcut = body.shortcut.as_deref().map_or(reply.shortcut, normalize_shortcut);
    reply.text = body.text.unwrap_or(reply.text);
    queries::upsert_quick_reply(&mut transaction, &reply).await?;
    transaction.commit().await?;
    Ok(Json(reply))
}

/// Deletes a quick reply.
#[utoipa::path(tag = "quickReplies", responses((status = NO_CONTENT)))]
#[delete("/quick-replies/{id}")]
pub async fn delete_quick_reply(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_list_edit(&state, &member, "quickReplies").await?;
    if !queries::delete_quick_reply(&mut transaction, member.workspace_id, *id).await? {
        return Err(ApiError::not_found("quick reply"));
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
