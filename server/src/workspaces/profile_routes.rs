use actix_web::http::header::ContentDisposition;
use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, get, patch};

use super::deletion::erase_workspace;
use super::export::stream_export;
use super::model::{BusinessProfile, UpdateWorkspaceRequest, Workspace};
use super::queries;
use crate::accounts::access::{Member, Owner};
use crate::error::{ApiError, ApiResult};
use crate::http::rate_limit::check_attempt_rate;
use crate::http::validation::ValidJson;
use crate::realtime::change::Change;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns the caller's workspace.
#[utoipa::path(tag = "account", responses((status = OK, body = BusinessProfile)))]
#[get("/workspace")]
pub async fn get_business_profile(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<BusinessProfile>> {
    let mut connection = state.pool.acquire().await?;
    let is_currency_locked =
        queries::is_currency_locked(&mut connection, member.workspace_id).await?;
    Ok(Json(BusinessProfile { workspace: member.workspace, is_currency_locked }))
}

/// Changes the business profile. The currency is locked after the first quote or deal.
#[utoipa::path(tag = "account", request_body = UpdateWorkspaceRequest,
    responses((status = OK, body = Workspace)))]
#[patch("/workspace")]
pub async fn update_workspace(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<UpdateWorkspaceRequest>,
) -> ApiResult<Json<Workspace>> {
    let mut transaction = Transaction::begin(&state).await?;
    let now = transaction.now;
    queries::update_workspace(&mut transaction, owner.workspace_id, &body).await?;
    let workspace = queries::get_workspace(&mut transaction, owner.workspace_id, now).await?;
    if workspace.currency != owner.workspace.currency
        && queries::is_currency_locked(&mut transaction, workspace.id).await?
    {
        return Err(ApiError::invalid_field(
            "currency",
            "currency_locked",
            "cannot change after the first quote or deal",
        ));
    }
    transaction.publish_change(workspace.id, Change::AccessUpdated);
    transaction.commit().await?;
    Ok(Json(workspace))
}

/// Downloads every record and file of the workspace, without credentials, as a ZIP archive.
#[utoipa::path(tag = "workspaceExport", responses((status = OK, content_type = "application/zip")))]
#[get("/workspace/export")]
pub async fn export_workspace(state: Data<AppState>, owner: Owner) -> ApiResult<HttpResponse> {
    check_attempt_rate(&state, "export-workspace", &owner.user_id.to_string())?;
    Ok(HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(ContentDisposition::attachment("deskbell-export.zip"))
        .streaming(stream_export(state, owner.workspace_id)))
}

/// Deletes the workspace with its data, files and members' accounts, and releases its purchase.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[delete("/workspace")]
pub async fn delete_workspace(state: Data<AppState>, owner: Owner) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    erase_workspace(&mut transaction, &owner.workspace).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
