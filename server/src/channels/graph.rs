//! The HTTP client for Meta's Graph API.

use std::time::Duration;

use reqwest::{Client, Method, RequestBuilder};
use serde::Deserialize;
use serde::de::DeserializeOwned;

use super::config::MetaConfig;
use crate::error::{ApiError, ApiResult};

const GRAPH_API_VERSION: &str = "v26.0";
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
    http_client: Client,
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
    pub fn build_request(
        &self,
        method: Method,
        path: &str,
        access_token: &str,
    ) -> ApiResult<RequestBuilder> {
        let url = format!("{}/{GRAPH_API_VERSION}/{path}", self.require_config()?.graph_url);
        Ok(self.http_client.request(method, url).bearer_auth(access_token))
    }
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
