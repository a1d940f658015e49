//! Verification of Google ID tokens against Google's published keys.

use std::sync::Arc;

use actix_web::http::StatusCode;
use jiff::SignedDuration;
use jsonwebtoken::jwk::{Jwk, JwkSet};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use reqwest::header::{AGE, CACHE_CONTROL, HeaderMap};
use serde::Deserialize;
use url::Url;

use super::model::normalize_email;
use crate::cache::ExpiringCache;
use crate::clock::Timestamp;
use crate::config::Environment;
use crate::error::{ApiError, ApiResult};

const ISSUERS: [&str; 2] = ["accounts.google.com", "https://accounts.google.com"];
/// Limits how often tokens with an unknown `kid` make the server fetch the keys.
const MIN_KEY_LIFETIME: SignedDuration = SignedDuration::from_mins(1);

#[derive(Clone)]
pub struct GoogleConfig {
    client_ids: Vec<String>,
    keys_url: Url,
}

impl GoogleConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(client_ids) = environment.get_optional::<String>("GOOGLE_CLIENT_IDS")? else {
            tracing::info!("GOOGLE_CLIENT_IDS is not set; Google sign-in is disabled");
            return Ok(None);
        };
        Ok(Some(Self {
            client_ids: client_ids.split(',').map(|id| id.trim().to_owned()).collect(),
            keys_url: environment
                .get_or("GOOGLE_KEYS_URL", "https://www.googleapis.com/oauth2/v3/certs")?,
        }))
    }
}

#[derive(Deserialize)]
pub struct GoogleIdentity {
    #[serde(rename = "sub")]
    pub subject: String,
    pub email: String,
    pub name: Option<String>,
    #[serde(default)]
    email_verified: bool,
    #[serde(rename = "hd")]
    hosted_domain: Option<String>,
    #[serde(rename = "exp")]
    expires_at_second: i64,
}

impl GoogleIdentity {
    /// Google is authoritative only for the mailboxes that it hosts.
    pub fn is_mailbox_verified(&self) -> bool {
        self.email_verified && (self.email.ends_with("@gmail.com") || self.hosted_domain.is_some())
    }
}

struct FetchedKeys {
    keys: JwkSet,
    fetched_at: Timestamp,
}

pub struct GoogleVerifier {
    config: GoogleConfig,
    http_client: reqwest::Client,
    key_cache: ExpiringCache<Arc<FetchedKeys>>,
}

impl GoogleVerifier {
    pub fn new(config: GoogleConfig, http_client: &reqwest::Client) -> Self {
        Self { config, http_client: http_client.clone(), key_cache: ExpiringCache::default() }
    }

    pub async fn verify_token(&self, id_token: &str, now: Timestamp) -> ApiResult<GoogleIdentity> {
        let key_id = jsonwebtoken::decode_header(id_token).ok().and_then(|header| header.kid);
        let key =
            self.find_key(&key_id.ok_or_else(create_token_error)?, now).await.map_err(|error| {
                tracing::warn!("cannot fetch GOOGLE_KEYS_URL: {error:#}");
                ApiError::new(
                    StatusCode::BAD_GATEWAY,
                    "google_unavailable",
                    "cannot fetch Google's keys",
                )
            })?;
        let identity = key.and_then(|key| self.decode_identity(id_token, &key));
        identity
            .filter(|identity| now.to_jiff().as_second() < identity.expires_at_second)
            .ok_or_else(create_token_error)
    }

    fn decode_identity(&self, id_token: &str, key: &Jwk) -> Option<GoogleIdentity> {
        let mut validation = Validation::new(Algorithm::RS256);
        validation.set_required_spec_claims(&["exp", "aud", "iss", "sub"]);
        validation.set_audience(&self.config.client_ids);
        validation.set_issuer(&ISSUERS);
        // `verify_token` compares `exp` with the server's `Clock`.
        validation.validate_exp = false;
        let identity: GoogleIdentity =
            jsonwebtoken::decode(id_token, &DecodingKey::from_jwk(key).ok()?, &validation)
                .ok()?
                .claims;
        Some(GoogleIdentity { email: normalize_email(&identity.email), ..identity })
    }

    async fn find_key(&self, key_id: &str, now: Timestamp) -> anyhow::Result<Option<Jwk>> {
        let mut fetched = self.key_cache.get_or_load(now, self.fetch_keys(now)).await?;
        if fetched.keys.find(key_id).is_none() && fetched.fetched_at + MIN_KEY_LIFETIME <= now {
            self.key_cache.clear().await;
            fetched = self.key_cache.get_or_load(now, self.fetch_keys(now)).await?;
        }
        Ok(fetched.keys.find(key_id).cloned())
    }

    async fn fetch_keys(&self, now: Timestamp) -> anyhow::Result<(Arc<FetchedKeys>, Timestamp)> {
        let response =
            self.http_client.get(self.config.keys_url.clone()).send().await?.error_for_status()?;
        let lifetime = parse_cache_lifetime(response.headers())
            .unwrap_or_default()
            .clamp(MIN_KEY_LIFETIME, SignedDuration::from_hours(24));
        Ok((
            Arc::new(FetchedKeys { keys: response.json().await?, fetched_at: now }),
            now + lifetime,
        ))
    }
}

fn parse_cache_lifetime(headers: &HeaderMap) -> Option<SignedDuration> {
    let get_header = |name| headers.get(name)?.to_str().ok();
    let max_age: u32 = get_header(CACHE_CONTROL)?
        .split(',')
        .find_map(|directive| directive.trim().strip_prefix("max-age=")?.parse().ok())?;
    let age = get_header(AGE).and_then(|age| age.parse().ok()).unwrap_or(0);
    Some(SignedDuration::from_secs(max_age.saturating_sub(age).into()))
}

fn create_token_error() -> ApiError {
    ApiError::new(
        StatusCode::UNAUTHORIZED,
        "invalid_google_token",
        "idToken has an invalid signature, issuer, audience or expiry",
    )
}
