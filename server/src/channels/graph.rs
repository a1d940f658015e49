//! The HTTP client for Meta's Graph API.

use std::time::Duration;

use actix_web::http::StatusCode;
use reqwest::{Client, Method, RequestBuilder};
use serde::Deserialize;
use serde::de::DeserializeOwned;
use serde_json::Value;

use super::config::MetaConfig;
use crate::error::{ApiError, ApiResult};

pub(super) const GRAPH_API_VERSION: &str = "v26.0";
const CONNECT_TIMEOUT: Duration = Duration::from_secs(5);
const REQUEST_TIMEOUT: Duration = Duration::from_secs(15);

/// No variant holds a URL or a response body, which can contain tokens and message text.
#[derive(Debug, thiserror::Error)]
pub enum GraphError {
    #[error("the Graph API returned error {code} (subcode {subcode:?})")]
    Rejected { code: i64, subcode: Option<i64> },
    /// The request never left this server.
    #[error("cannot connect to the Graph API")]
    Unreachable,
    /// A timeout or an unreadable response: the request may have taken effect.
    #[error("the Graph API gave no readable response")]
    OutcomeUnknown,
}

impl GraphError {
    pub const INVALID_TOKEN: Self = Self::Rejected { code: 190, subcode: None };

    pub fn is_token_rejection(&self) -> bool {
        matches!(self, Self::Rejected { code: 0 | 190, .. })
    }
}

impl From<GraphError> for ApiError {
    fn from(error: GraphError) -> Self {
        Self::new(StatusCode::BAD_GATEWAY, "platform_unavailable", error.to_string())
    }
}

#[derive(Deserialize)]
struct ErrorResponse {
    error: ErrorDetails,
}

#[derive(Deserialize)]
struct ErrorDetails {
    code: i64,
    error_subcode: Option<i64>,
}

pub struct GraphClient {
    pub(super) http_client: Client,
    config: Option<MetaConfig>,
}

impl GraphClient {
    pub fn new(config: Option<MetaConfig>) -> reqwest::Result<Self> {
        let http_client = Client::builder()
            .connect_timeout(CONNECT_TIMEOUT)
            .timeout(REQUEST_TIMEOUT)
            .redirect(reqwest::redirect::Policy::none())
            .build()?;
        Ok(Self { http_client, config })
    }

    pub fn require_config(&self) -> ApiResult<&MetaConfig> {
        self.config
            .as_ref()
            .ok_or_else(|| ApiError::not_configured("meta_not_configured", "META_APP_ID"))
    }

    /// `path` follows the API version and has no leading slash.
    pub async fn get<T: DeserializeOwned>(
        &self,
        path: &str,
        access_token: &str,
        query: &[(&str, &str)],
    ) -> Result<T, GraphError> {
        send_graph_request(self.build_request(Method::GET, path, access_token)?.query(query)).await
    }

    pub async fn post<T: DeserializeOwned>(
        &self,
        path: &str,
        access_token: &str,
        body: &Value,
    ) -> Result<T, GraphError> {
        send_graph_request(self.build_request(Method::POST, path, access_token)?.json(body)).await
    }

    fn build_request(
        &self,
        method: Method,
        path: &str,
        access_token: &str,
    ) -> Result<RequestBuilder, GraphError> {
        let config = self.config.as_ref().ok_or(GraphError::Unreachable)?;
        let base_url = if is_instagram_login_token(access_token) {
            &config.instagram_graph_url
        } else {
            &config.graph_url
        };
        Ok(self
            .http_client
            .request(method, format!("{base_url}/{GRAPH_API_VERSION}/{path}"))
            .bearer_auth(access_token))
    }
}

/// Instagram Login issues tokens that only Instagram's own Graph host accepts.
pub fn is_instagram_login_token(access_token: &str) -> bool {
    access_token.starts_with("IG")
}

pub async fn send_graph_request<T: DeserializeOwned>(
    request: RequestBuilder,
) -> Result<T, GraphError> {
    let response = request.send().await.map_err(|error| {
        if error.is_connect() { GraphError::Unreachable } else { GraphError::OutcomeUnknown }
    })?;
    if response.status().is_success() {
        return response.json().await.map_err(|_| GraphError::OutcomeUnknown);
    }
    let ErrorResponse { error } = response.json().await.map_err(|_| GraphError::OutcomeUnknown)?;
    Err(GraphError::Rejected { code: error.code, subcode: error.error_subcode })
}
