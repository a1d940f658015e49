use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, delete, patch, post};

use super::access::{AuthenticatedUser, load_user};
use super::deletion::delete_user_account;
use super::email_code::{CodePurpose, redeem_code, send_code};
use super::model::{Account, UpdateProfileRequest, VerifyEmailRequest};
use super::queries;
use crate::error::ApiResult;
use crate::http::rate_limit::check_attempt_rate;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Changes the caller's name.
#[utoipa::path(tag = "account", request_body = UpdateProfileRequest,
    responses((status = OK, body = Account)))]
#[patch("/me")]
pub async fn update_profile(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(body): ValidJson<UpdateProfileRequest>,
) -> ApiResult<Json<Account>> {
    let mut transaction = Transaction::begin(&state).await?;
    queries::set_name(&mut transaction, user.account.user.id, &body.name).await?;
    if let Some(workspace_id) = user.account.user.workspace_id {
        transaction.publish_resource_change(workspace_id, "team");
    }
    transaction.commit().await?;
    Ok(Json(load_user(&state, user.session_id).await?.account))
}

/// Mails a code that verifies the caller's address.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[post("/me/verification-code")]
pub async fn send_verification_code(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let user = user.account.user;
    check_attempt_rate(&state, "send-code", &user.email)?;
    send_code(&state, user.id, &user.email, CodePurpose::VerifyEmail).await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Verifies the caller's address with the emailed code.
#[utoipa::path(tag = "account", request_body = VerifyEmailRequest, responses((status = NO_CONTENT)))]
#[post("/me/verify-email")]
pub async fn verify_email(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(body): ValidJson<VerifyEmailRequest>,
) -> ApiResult<HttpResponse> {
    let user_id = user.account.user.id;
    let mut transaction =
        redeem_code(&state, user_id, CodePurpose::VerifyEmail, &body.code).await?;
    queries::mark_email_verified(&mut transaction, user_id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Deletes the caller's account. An owner must first transfer or delete the workspace.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[delete("/me")]
pub async fn delete_account(
    state: Data<AppState>,
    user: AuthenticatedUser,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    delete_user_account(&mut transaction, &user.account.user).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
