use actix_web::http::StatusCode;
use actix_web::web::{Data, Json};
use actix_web::{HttpRequest, HttpResponse, get, post};
use uuid::Uuid;

use super::access::{AuthenticatedUser, load_user};
use super::google_sign_in::resolve_google_user;
use super::model::{Account, AuthResponse, GoogleSignInRequest, RegisterRequest, SignInRequest};
use super::password::{hash_password, verify_password};
use super::queries;
use super::session_token::encode_session_token;
use crate::error::{ApiError, ApiResult};
use crate::http::rate_limit::{check_address_rate, check_attempt_rate};
use crate::http::validation::ValidJson;
use crate::realtime::change::Change;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Creates an account and signs it in.
#[utoipa::path(tag = "auth", security(()), request_body = RegisterRequest,
    responses((status = CREATED, body = AuthResponse)))]
#[post("/auth/register")]
pub async fn register_user(
    state: Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<RegisterRequest>,
) -> ApiResult<HttpResponse> {
    check_address_rate(&state, &request)?;
    let password_hash = hash_password(body.password).await?;
    let now = state.clock.now();
    let user_id = queries::insert_user(
        &mut *state.pool.acquire().await?,
        &body.name,
        &body.email,
        &password_hash,
        now,
    )
    .await?
    .ok_or_else(|| ApiError::conflict("email_taken", "email already has an account"))?;
    Ok(HttpResponse::Created().json(create_session(&state, user_id).await?))
}

/// Signs in with an email address and a password.
#[utoipa::path(tag = "auth", security(()), request_body = SignInRequest,
    responses((status = OK, body = AuthResponse)))]
#[post("/auth/login")]
pub async fn sign_in(
    state: Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<SignInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    check_address_rate(&state, &request)?;
    check_attempt_rate(&state, "sign-in", &body.email)?;
    let credentials =
        queries::find_credentials(&mut *state.pool.acquire().await?, &body.email).await?;
    let password_hash =
        credentials.as_ref().and_then(|credentials| credentials.password_hash.clone());
    let is_password_correct = verify_password(body.password, password_hash).await?;
    match credentials {
        Some(credentials) if is_password_correct => {
            Ok(Json(create_session(&state, credentials.user_id).await?))
        }
        _ => Err(ApiError::new(
            StatusCode::UNAUTHORIZED,
            "invalid_credentials",
            "email or password is incorrect",
        )),
    }
}

/// Signs in with a Google ID token, creating or linking the account if necessary.
#[utoipa::path(tag = "auth", security(()), request_body = GoogleSignInRequest,
    responses((status = OK, body = AuthResponse)))]
#[post("/auth/google")]
pub async fn sign_in_with_google(
    state: Data<AppState>,
    request: HttpRequest,
    ValidJson(body): ValidJson<GoogleSignInRequest>,
) -> ApiResult<Json<AuthResponse>> {
    check_address_rate(&state, &request)?;
    let google = state
        .google
        .as_ref()
        .ok_or_else(|| ApiError::not_configured("google_not_configured", "GOOGLE_CLIENT_IDS"))?;
    let identity = google.verify_token(&body.id_token, state.clock.now()).await?;
    let user_id = resolve_google_user(&state, &identity, body.code.as_deref()).await?;
    Ok(Json(create_session(&state, user_id).await?))
}

/// Revokes the session of the bearer token.
#[utoipa::path(tag = "auth", responses((status = NO_CONTENT)))]
#[post("/auth/logout")]
pub async fn sign_out(state: Data<AppState>, user: AuthenticatedUser) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    queries::delete_session(&mut transaction, user.session_id).await?;
    if let Some(workspace_id) = user.account.user.workspace_id {
        transaction.publish_change(workspace_id, Change::AccessUpdated);
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns the signed-in user with the workspace and permissions.
#[utoipa::path(tag = "account", responses((status = OK, body = Account)))]
#[get("/me")]
pub async fn get_account(user: AuthenticatedUser) -> Json<Account> {
    Json(user.account)
}

pub(super) async fn create_session(state: &AppState, user_id: Uuid) -> ApiResult<AuthResponse> {
    let session_id =
        queries::insert_session(&mut *state.pool.acquire().await?, user_id, state.clock.now())
            .await?
            .ok_or_else(|| {
                ApiError::new(
                    StatusCode::UNAUTHORIZED,
                    "account_deactivated",
                    "the user is inactive",
                )
            })?;
    Ok(AuthResponse {
        token: encode_session_token(&state.config.secret_key, session_id)?,
        account: load_user(state, session_id).await?.account,
    })
}
