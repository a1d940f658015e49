use std::num::NonZeroU32;

use actix_web::HttpRequest;
use actix_web::http::StatusCode;
use actix_web::web::Data;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};

use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

const REQUESTS_PER_MINUTE_PER_ADDRESS: NonZeroU32 = NonZeroU32::new(300).unwrap();
const ATTEMPTS_PER_MINUTE_PER_SUBJECT: NonZeroU32 = NonZeroU32::new(10).unwrap();

/// Limits for the routes that need no session or accept a guessable secret. Each process counts
/// separately.
pub struct RateLimits {
    by_address: DefaultKeyedRateLimiter<String>,
    by_subject: DefaultKeyedRateLimiter<String>,
}

impl Default for RateLimits {
    fn default() -> Self {
        Self {
            by_address: RateLimiter::keyed(Quota::per_minute(REQUESTS_PER_MINUTE_PER_ADDRESS)),
            by_subject: RateLimiter::keyed(Quota::per_minute(ATTEMPTS_PER_MINUTE_PER_SUBJECT)),
        }
    }
}

/// Counts `request` against the quota of the client's IP address.
pub fn check_address_rate(state: &AppState, request: &HttpRequest) -> ApiResult<()> {
    let connection = request.connection_info();
    let address = if state.config.trust_proxy_headers {
        connection.realip_remote_addr()
    } else {
        connection.peer_addr()
    };
    let key = address.unwrap_or_default().to_owned();
    let outcome = state.rate_limits.by_address.check_key(&key);
    outcome.map_err(|_| create_rate_limit_error(REQUESTS_PER_MINUTE_PER_ADDRESS))
}

/// Counts one attempt at `action` against the quota of `subject`, such as an email address.
pub fn check_attempt_rate(state: &AppState, action: &str, subject: &str) -> ApiResult<()> {
    let outcome = state.rate_limits.by_subject.check_key(&format!("{action}:{subject}"));
    outcome.map_err(|_| create_rate_limit_error(ATTEMPTS_PER_MINUTE_PER_SUBJECT))
}

/// Frees the memory of keys whose quota is full again.
pub async fn prune_rate_limits(state: Data<AppState>) -> anyhow::Result<()> {
    state.rate_limits.by_address.retain_recent();
    state.rate_limits.by_subject.retain_recent();
    Ok(())
}

fn create_rate_limit_error(limit: NonZeroU32) -> ApiError {
    let message = format!("the limit of {limit} requests a minute is exceeded");
    ApiError::new(StatusCode::TOO_MANY_REQUESTS, "rate_limited", message)
}
