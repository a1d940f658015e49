//! Downloads a customer's media, and only from Meta.

use std::time::Duration;

use jiff::SignedDuration;
use reqwest::header::{CONTENT_TYPE, LOCATION};
use reqwest::{Response, StatusCode};
use serde::{Deserialize, Serialize};
use url::Url;

use super::config::MetaConfig;
use super::errors::classify_graph_error;
use super::graph::{GraphClient, GraphError};
use super::model::validate_graph_id;
use super::outbound::SendError;

/// How often a download that failed with `TokenRejected` checks for a new token.
pub const RECONNECTION_POLL_INTERVAL: SignedDuration = SignedDuration::from_mins(5);
const META_DOMAINS: [&str; 4] = ["fbsbx.com", "fbcdn.net", "cdninstagram.com", "whatsapp.net"];
const MAX_REDIRECT_COUNT: usize = 3;
const DOWNLOAD_TIMEOUT: Duration = Duration::from_secs(300);

#[derive(Clone, Serialize, Deserialize)]
pub enum MediaSource {
    WhatsAppId(String),
    Url(String),
}

#[derive(Debug, thiserror::Error)]
pub enum MediaError {
    #[error("the platform rejected the access token")]
    TokenRejected,
    #[error("the media host did not answer")]
    Transient,
    #[error("the media has expired or its URL is not on an allowed host")]
    Unavailable,
}

impl From<GraphError> for MediaError {
    fn from(error: GraphError) -> Self {
        match classify_graph_error(error) {
            SendError::TokenRejected => Self::TokenRejected,
            SendError::Retryable(_) | SendError::OutcomeUnknown => Self::Transient,
            SendError::Permanent(_) => Self::Unavailable,
        }
    }
}

/// A response whose body has not been read.
pub struct MediaDownload {
    pub response: Response,
    pub mime_type: String,
}

#[derive(Deserialize)]
struct WhatsAppMedia {
    url: String,
    mime_type: String,
}

pub async fn open_media(
    graph: &GraphClient,
    access_token: &str,
    source: &MediaSource,
) -> Result<MediaDownload, MediaError> {
    match source {
        MediaSource::WhatsAppId(media_id) => {
            validate_graph_id(media_id).map_err(|_| MediaError::Unavailable)?;
            let WhatsAppMedia { url, mime_type } = graph.get(media_id, access_token, &[]).await?;
            Ok(MediaDownload {
                response: request_media(graph, &url, Some(access_token)).await?,
                mime_type,
            })
        }
        MediaSource::Url(url) => {
            let response = request_media(graph, url, None).await?;
            let content_type =
                response.headers().get(CONTENT_TYPE).and_then(|value| value.to_str().ok());
            Ok(MediaDownload { mime_type: content_type.unwrap_or_default().to_owned(), response })
        }
    }
}

/// Checks the host of `url` and of each redirect.
async fn request_media(
    graph: &GraphClient,
    url: &str,
    access_token: Option<&str>,
) -> Result<Response, MediaError> {
    let config = graph.require_config().map_err(|_| MediaError::Transient)?;
    let mut next_url = Url::parse(url).ok();
    for _ in 0..=MAX_REDIRECT_COUNT {
        let url = next_url
            .filter(|url| is_configured_origin(config, url) || is_meta_url(url))
            .ok_or(MediaError::Unavailable)?;
        let mut request = graph.http_client.get(url.clone()).timeout(DOWNLOAD_TIMEOUT);
        if let Some(access_token) = access_token {
            request = request.bearer_auth(access_token);
        }
        let response = request.send().await.map_err(|_| MediaError::Transient)?;
        let status = response.status();
        if status.is_success() {
            return Ok(response);
        }
        // A WhatsApp URL lasts 5 minutes; the next attempt requests a new one.
        let is_expired_url = status == StatusCode::NOT_FOUND && access_token.is_some();
        if status.is_server_error() || status == StatusCode::TOO_MANY_REQUESTS || is_expired_url {
            return Err(MediaError::Transient);
        }
        next_url = response
            .headers()
            .get(LOCATION)
            .and_then(|location| url.join(location.to_str().ok()?).ok());
    }
    Err(MediaError::Unavailable)
}

fn is_configured_origin(config: &MetaConfig, url: &Url) -> bool {
    [&config.graph_url, &config.instagram_graph_url]
        .iter()
        .any(|base_url| base_url.0.origin() == url.origin())
}

fn is_meta_url(url: &Url) -> bool {
    let host = url.domain().unwrap_or_default();
    url.scheme() == "https"
        && url.port().is_none()
        && META_DOMAINS
            .iter()
            .any(|domain| host.strip_suffix(domain).is_some_and(|prefix| prefix.ends_with('.')))
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn accepts_subdomain_of_meta() {
        assert!(is_meta_url(&"https://scontent.xx.fbcdn.net/a.jpg".parse().unwrap()));
    }

    #[test]
    fn rejects_similar_urls() {
        for url in [
            "https://notfbcdn.net/",
            "https://x.fbcdn.net.example/",
            "https://x.fbcdn.net@host.example/",
            "http://x.fbcdn.net/",
        ] {
            assert!(!is_meta_url(&url.parse().unwrap()), "{url}");
        }
    }
}
