use actix_web::web::{Data, Json, Path};
use actix_web::{HttpRequest, HttpResponse, delete, get, post};
use uuid::Uuid;

use super::model::{AcceptInviteRequest, CreateInviteRequest, Invite};
use super::{begin_team_change, invites};
use crate::accounts::access::{AuthenticatedUser, Owner, load_user};
use crate::accounts::model::Account;
use crate::error::ApiResult;
use crate::http::pagination::Page;
use crate::http::rate_limit::{check_address_rate, check_attempt_rate};
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists the invites that nobody has accepted, expired ones included.
#[utoipa::path(tag = "team", responses((status = OK, body = Page<Invite>)))]
#[get("/invites")]
pub async fn list_invites(state: Data<AppState>, owner: Owner) -> ApiResult<Json<Page<Invite>>> {
    let mut transaction = Transaction::begin(&state).await?;
    Ok(Json(invites::list_invites(&mut transaction, owner.workspace_id).await?.into()))
}

/// Reserves a seat and mails a single-use code. A full plan answers `seat_limit_reached`.
#[utoipa::path(tag = "team", request_body = CreateInviteRequest,
    responses((status = CREATED, body = Invite)))]
#[post("/invites")]
pub async fn create_invite(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<CreateInviteRequest>,
) -> ApiResult<HttpResponse> {
    owner.require_active_plan()?;
    let mut transaction = begin_team_change(&state, &owner).await?;
    let invite = invites::create_invite(&mut transaction, &owner.workspace, &body).await?;
    check_attempt_rate(&state, "send-invite", &invite.email)?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(invite))
}

/// Mails the code again and makes it valid for another 7 days.
#[utoipa::path(tag = "team", responses((status = OK, body = Invite)))]
#[post("/invites/{id}/resend")]
pub async fn resend_invite(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<Json<Invite>> {
    owner.require_active_plan()?;
    let mut transaction = begin_team_change(&state, &owner).await?;
    let invite = invites::send_invite(&mut transaction, &owner.workspace, *id).await?;
    check_attempt_rate(&state, "send-invite", &invite.email)?;
    transaction.commit().await?;
    Ok(Json(invite))
}

/// Invalidates the code and frees its seat.
#[utoipa::path(tag = "team", responses((status = NO_CONTENT)))]
#[delete("/invites/{id}")]
pub async fn revoke_invite(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_team_change(&state, &owner).await?;
    invites::delete_invite(&mut transaction, owner.workspace_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Joins the workspace of an invite code. The same token then acts in that workspace.
#[utoipa::path(tag = "account", request_body = AcceptInviteRequest,
    responses((status = OK, body = Account)))]
#[post("/invites/accept")]
pub async fn accept_invite(
    state: Data<AppState>,
    request: HttpRequest,
    user: AuthenticatedUser,
    ValidJson(body): ValidJson<AcceptInviteRequest>,
) -> ApiResult<Json<Account>> {
    check_address_rate(&state, &request)?;
    check_attempt_rate(&state, "accept-invite", &user.account.user.email)?;
    let mut transaction = Transaction::begin(&state).await?;
    invites::redeem_invite(&mut transaction, &user.account.user, &body.code).await?;
    transaction.commit().await?;
    Ok(Json(load_user(&state, user.session_id).await?.account))
}
