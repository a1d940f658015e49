//! The browser's side of a sign-in.

use actix_web::http::{StatusCode, header};
use actix_web::web::Data;
use actix_web::{HttpRequest, HttpResponse, get};
use anyhow::{Context, ensure};
use minijinja::{Environment, context};
use serde::Deserialize;
use url::Url;
use utoipa::IntoParams;
use validator::Validate;

use super::grants::{GrantedAccount, get_instagram_account, list_pages, list_whatsapp_numbers};
use super::hash_state;
use crate::channels::config::require_sign_in_setting;
use crate::channels::graph::GRAPH_API_VERSION;
use crate::channels::model::{Platform, validate_graph_id};
use crate::error::ApiResult;
use crate::http::rate_limit::check_address_rate;
use crate::http::validation::ValidQuery;
use crate::state::AppState;

const PAGE_TEMPLATE: &str = include_str!("../../../templates/connect_channel.html");
const INSTAGRAM_SCOPE: &str = "instagram_business_basic,instagram_business_manage_messages";

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct StartQuery {
    state: String,
}

#[derive(Deserialize, IntoParams, Validate)]
#[into_params(parameter_in = Query)]
pub struct CallbackQuery {
    state: String,
    /// Absent if the owner cancelled.
    code: Option<String>,
    /// The WhatsApp Business account that Embedded Signup reported.
    #[validate(custom(function = validate_graph_id))]
    waba_id: Option<String>,
}

/// Serves the page from which the owner opens Meta's sign-in.
#[utoipa::path(tag = "channelAuthorizationPages", security(()), params(StartQuery),
    responses((status = OK, body = String, content_type = "text/html")))]
#[get("/connect/start")]
pub async fn show_channel_sign_in(
    state: Data<AppState>,
    request: HttpRequest,
    ValidQuery(query): ValidQuery<StartQuery>,
) -> ApiResult<HttpResponse> {
    check_address_rate(&state, &request)?;
    let authorization = sqlx::query!(
        "SELECT platform, keeps_business_app FROM channel_authorizations
         WHERE state_hash = $1 AND expires_at > $2",
        hash_state(&query.state),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(authorization) = authorization else {
        return render_page(StatusCode::GONE, context! { step => "expired" });
    };
    let options = build_sign_in_options(
        &state,
        authorization.platform,
        authorization.keeps_business_app,
        &query.state,
    )?;
    let platform = authorization.platform.get_name();
    render_page(StatusCode::OK, context! { step => "start", platform, options })
}

/// Consumes `state`, exchanges the code and links back to the app.
#[utoipa::path(tag = "channelAuthorizationPages", security(()), params(CallbackQuery),
    responses((status = OK, body = String, content_type = "text/html")))]
#[get("/connect/callback")]
pub async fn receive_channel_sign_in(
    state: Data<AppState>,
    request: HttpRequest,
    ValidQuery(query): ValidQuery<CallbackQuery>,
) -> ApiResult<HttpResponse> {
    check_address_rate(&state, &request)?;
    let authorization = sqlx::query!(
        "UPDATE channel_authorizations SET state_hash = NULL
         WHERE state_hash = $1 AND expires_at > $2 RETURNING id, platform",
        hash_state(&query.state),
        state.clock.now(),
    )
    .fetch_optional(&state.pool)
    .await?;
    let Some(authorization) = authorization else {
        return render_page(StatusCode::GONE, context! { step => "expired" });
    };
    let platform = authorization.platform.get_name();
    let grants = match fetch_grants(&state, authorization.platform, &query).await {
        Ok(grants) => serde_json::to_string(&grants).map_err(anyhow::Error::from)?,
        Err(error) => {
            tracing::warn!(platform, "the channel sign-in failed: {error}");
            return render_page(StatusCode::OK, context! { step => "failed", platform });
        }
    };
    sqlx::query!(
        "UPDATE channel_authorizations SET encrypted_grants = $2 WHERE id = $1",
        authorization.id,
        state.config.secret_key.encrypt(&grants, authorization.id.as_bytes())?,
    )
    .execute(&state.pool)
    .await?;
    let authorization_id = authorization.id.to_string();
    render_page(StatusCode::OK, context! { step => "granted", platform, authorization_id })
}

/// Returns a `login_url` to link to or, for WhatsApp, the settings of Meta's JavaScript SDK.
pub fn build_sign_in_options(
    state: &AppState,
    platform: Platform,
    keeps_business_app: bool,
    oauth_state: &str,
) -> ApiResult<minijinja::Value> {
    let config = state.graph.require_config()?;
    let (base_url, client_id, access_parameter) = match platform {
        Platform::WhatsApp => {
            let config_id =
                require_sign_in_setting(&config.whatsapp_config_id, "META_WHATSAPP_CONFIG_ID")?;
            return Ok(context! {
                sdk_url => config.sdk_url.as_str(),
                login_origin => config.login_url.0.origin().ascii_serialization(),
                app_id => config.app.id.as_str(),
                config_id => config_id.as_str(),
                version => GRAPH_API_VERSION,
                keeps_business_app,
            });
        }
        Platform::Messenger => {
            let config_id =
                require_sign_in_setting(&config.pages_config_id, "META_PAGES_CONFIG_ID")?;
            (
                format!("{}/{GRAPH_API_VERSION}/dialog/oauth", config.login_url),
                &config.app.id,
                ("config_id", config_id.as_str()),
            )
        }
        Platform::Instagram => (
            format!("{}/oauth/authorize", config.instagram_login_url),
            &config.require_instagram_app()?.id,
            ("scope", INSTAGRAM_SCOPE),
        ),
    };
    let redirect_uri = build_redirect_uri(state);
    let parameters = [
        ("client_id", client_id.as_str()),
        ("redirect_uri", &redirect_uri),
        ("response_type", "code"),
        ("state", oauth_state),
        access_parameter,
    ];
    let login_url = Url::parse_with_params(&base_url, parameters).map_err(anyhow::Error::from)?;
    Ok(context! { login_url => login_url.as_str() })
}

async fn fetch_grants(
    state: &AppState,
    platform: Platform,
    query: &CallbackQuery,
) -> anyhow::Result<Vec<GrantedAccount>> {
    let code = query.code.as_deref().context("the callback has no code")?;
    let grants = match platform {
        Platform::WhatsApp => {
            list_whatsapp_numbers(
                state,
                code,
                query.waba_id.as_deref().context("the callback has no waba_id")?,
            )
            .await?
        }
        Platform::Messenger => list_pages(state, code, &build_redirect_uri(state)).await?,
        Platform::Instagram => {
            vec![get_instagram_account(state, code, &build_redirect_uri(state)).await?]
        }
    };
    ensure!(!grants.is_empty(), "no account was granted");
    Ok(grants)
}

fn build_redirect_uri(state: &AppState) -> String {
    format!("{}/connect/callback", state.config.public_url)
}

fn render_page(status: StatusCode, values: minijinja::Value) -> ApiResult<HttpResponse> {
    let html = Environment::new()
        .render_named_str("connect_channel.html", PAGE_TEMPLATE, values)
        .map_err(anyhow::Error::from)?;
    Ok(HttpResponse::build(status)
        .content_type(header::ContentType::html())
        .insert_header((header::CACHE_CONTROL, "no-store"))
        .insert_header((header::REFERRER_POLICY, "strict-origin"))
        .insert_header((header::X_FRAME_OPTIONS, "DENY"))
        .body(html))
}
