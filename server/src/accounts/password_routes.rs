use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, HttpResponse, post};
use uuid::Uuid;

use super::access::AuthenticatedUser;
use super::email_code::{CodePurpose, create_code_error, redeem_code, send_code};
use super::model::{
    AuthResponse, ChangePasswordRequest, ForgotPasswordRequest, ResetPasswordRequest,
};
use super::password::{hash_password, verify_password};
use super::queries;
use super::routes::create_session;
use crate::error::{ApiError, ApiResult};
use crate::http::rate_limit::{check_address_rate, check_attempt_rate};
use crate::http::validation::ValidJson;
use crate::mail::{queue_mail, require_mailer};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Mails a reset code. The response is the same whether or not the address has an account.
#[utoipa::path(tag = "auth", security(()), request_body = ForgotPasswordRequest,
    responses((status = NO_CONTENT)))]
#[post("/auth/forgot-password")]
pub async fn request_password_reset(
    state: Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<ForgotPasswordRequest>,
) -> ApiResult<HttpResponse> {
    check_address_rate(&state, &request)?;
    check_attempt_rate(&state, "send-code", &body.email)?;
    require_mailer(&state)?;
    let credentials =
        queries::find_credentials(&mut *state.pool.acquire().await?, &body.email).await?;
    if let Some(credentials) = credentials {
        send_code(&state, credentials.user_id, &body.email, CodePurpose::ResetPassword).await?;
    }
    Ok(HttpResponse::NoContent().finish())
}

/// Sets a password with the emailed code, revokes all sessions and starts a new one.
#[utoipa::path(tag = "auth", security(()), request_body = ResetPasswordRequest,
    responses((status = OK, body = AuthResponse)))]
#[post("/auth/reset-password")]
pub async fn reset_password(
    state: Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<ResetPasswordRequest>,
) -> ApiResult<Json<AuthResponse>> {
    check_address_rate(&state, &request)?;
    let password_hash = hash_password(body.password).await?;
    let credentials =
        queries::find_credentials(&mut *state.pool.acquire().await?, &body.email).await?;
    let user_id = credentials.ok_or_else(create_code_error)?.user_id;

    let mut transaction =
        redeem_code(&state, user_id, CodePurpose::ResetPassword, &body.code).await?;
    queries::claim_unverified_account(&mut transaction, user_id).await?;
    replace_password(transaction, user_id, &password_hash, None).await?;
    Ok(Json(create_session(&state, user_id).await?))
}

/// Changes the password, or adds one to a Google account, and revokes the other sessions.
#[utoipa::path(tag = "account", request_body = ChangePasswordRequest,
    responses((status = NO_CONTENT)))]
#[post("/me/password")]
pub async fn change_password(
    state: Data<AppState>,
    user: AuthenticatedUser,
    ValidJson(body): ValidJson<ChangePasswordRequest>,
) -> ApiResult<HttpResponse> {
    let email = &user.account.user.email;
    check_attempt_rate(&state, "sign-in", email)?;
    let credentials = queries::find_credentials(&mut *state.pool.acquire().await?, email).await?;
    let current_hash = credentials.and_then(|credentials| credentials.password_hash);
    if current_hash.is_some() && !verify_password(body.current_password, current_hash).await? {
        return Err(ApiError::invalid_field("currentPassword", "current_password", "is incorrect"));
    }
    let password_hash = hash_password(body.password).await?;
    let transaction = Transaction::begin(&state).await?;
    replace_password(transaction, user.account.user.id, &password_hash, Some(user.session_id))
        .await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn replace_password(
    mut transaction: Transaction<'_>,
    user_id: Uuid,
    password_hash: &str,
    retained_session_id: Option<Uuid>,
) -> ApiResult<()> {
    let email = queries::set_password_hash(&mut transaction, user_id, password_hash).await?;
    queries::revoke_sessions(&mut transaction, user_id, retained_session_id).await?;
    queue_mail(&mut transaction, &email, "password-changed", &[]).await?;
    Ok(transaction.commit().await?)
}
