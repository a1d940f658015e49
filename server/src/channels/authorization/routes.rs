//! The app's side of a sign-in: starting it, and choosing the account to connect.

use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, post};
use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::grants::{GrantedAccount, register_number, request_business_app_data};
use super::hash_state;
use super::pages::build_sign_in_options;
use crate::accounts::access::Owner;
use crate::channels::connection::connect_account;
use crate::channels::model::{Channel, Platform};
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;

const AUTHORIZATION_LIFETIME: SignedDuration = SignedDuration::from_hours(1);

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct StartAuthorizationRequest {
    platform: Platform,
    /// The number also stays in the WhatsApp Business app.
    #[serde(default)]
    keeps_business_app: bool,
}

#[derive(Serialize, ToSchema)]
pub struct StartedAuthorization {
    /// The page to open in a browser. It ends at `deskbell://channel-authorizations/{id}`.
    url: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AuthorizedAccount {
    platform: Platform,
    external_id: String,
    display_name: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CompleteAuthorizationRequest {
    external_id: String,
}

/// Starts a sign-in with Meta.
#[utoipa::path(tag = "channelAuthorizations", request_body = StartAuthorizationRequest,
    responses((status = CREATED, body = StartedAuthorization)))]
#[post("/channel-authorizations")]
pub async fn start_channel_authorization(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<StartAuthorizationRequest>,
) -> ApiResult<HttpResponse> {
    owner.require_active_plan()?;
    let oauth_state = hex::encode(rand::random::<[u8; 32]>());
    // A missing setting is reported here, in the app, instead of on the page.
    build_sign_in_options(&state, body.platform, body.keeps_business_app, &oauth_state)?;
    sqlx::query!(
        "INSERT INTO channel_authorizations
             (id, session_id, state_hash, platform, keeps_business_app, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)",
        Uuid::new_v4(),
        owner.session_id,
        hash_state(&oauth_state),
        body.platform,
        body.keeps_business_app,
        state.clock.now() + AUTHORIZATION_LIFETIME,
    )
    .execute(&state.pool)
    .await?;
    let url = format!("{}/connect/start?state={oauth_state}", state.config.public_url);
    Ok(HttpResponse::Created().json(StartedAuthorization { url }))
}

/// Lists the accounts that the owner granted in a sign-in.
#[utoipa::path(tag = "authorizedAccounts", responses((status = OK, body = Page<AuthorizedAccount>)))]
#[get("/channel-authorizations/{id}/accounts")]
pub async fn list_authorized_accounts(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<Json<Page<AuthorizedAccount>>> {
    let (grants, _) = load_grants(&state, &owner, *id).await?;
    let accounts =
        grants.into_iter().map(|GrantedAccount { account, display_name }| AuthorizedAccount {
            platform: account.platform,
            external_id: account.external_id,
            display_name,
        });
    Ok(Json(accounts.collect::<Vec<_>>().into()))
}

/// Connects one of the granted accounts and discards the other tokens.
#[utoipa::path(tag = "channels", request_body = CompleteAuthorizationRequest,
    responses((status = CREATED, body = Channel)))]
#[post("/channel-authorizations/{id}/completion")]
pub async fn complete_channel_authorization(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<CompleteAuthorizationRequest>,
) -> ApiResult<HttpResponse> {
    owner.require_active_plan()?;
    let (grants, keeps_business_app) = load_grants(&state, &owner, *id).await?;
    let account = grants
        .iter()
        .map(|grant| &grant.account)
        .find(|account| account.external_id == body.external_id)
        .ok_or_else(|| {
            ApiError::invalid_field("externalId", "account_inaccessible", "was not granted")
        })?;
    let is_whatsapp = account.platform == Platform::WhatsApp;
    if is_whatsapp && !keeps_business_app {
        register_number(&state.graph, account).await?;
    }
    let channel = connect_account(&state, &owner.workspace, account).await?;
    sqlx::query!("DELETE FROM channel_authorizations WHERE id = $1", *id)
        .execute(&state.pool)
        .await?;
    if is_whatsapp
        && keeps_business_app
        && let Err(error) = request_business_app_data(&state.graph, account).await
    {
        tracing::warn!(%channel.id, "cannot request the Business app's history: {error}");
    }
    Ok(HttpResponse::Created().json(channel))
}

pub async fn delete_expired_authorizations(state: Data<AppState>) -> anyhow::Result<()> {
    sqlx::query!("DELETE FROM channel_authorizations WHERE expires_at <= $1", state.clock.now())
        .execute(&state.pool)
        .await?;
    Ok(())
}

/// Returns the granted accounts and `keeps_business_app`.
async fn load_grants(
    state: &AppState,
    owner: &Owner,
    id: Uuid,
) -> ApiResult<(Vec<GrantedAccount>, bool)> {
    let authorization = sqlx::query!(
        r#"SELECT encrypted_grants AS "encrypted_grants!", keeps_business_app
           FROM channel_authorizations
           WHERE id = $1 AND session_id = $2 AND expires_at > $3 AND encrypted_grants IS NOT NULL"#,
        id,
        owner.session_id,
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?
    .ok_or_else(|| {
        ApiError::conflict(
            "authorization_expired",
            "the authorization has expired or belongs to another session",
        )
    })?;
    let json = state.config.secret_key.decrypt(&authorization.encrypted_grants, id.as_bytes())?;
    Ok((
        serde_json::from_str(&json).map_err(anyhow::Error::from)?,
        authorization.keeps_business_app,
    ))
}
