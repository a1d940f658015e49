//! Exchanges authorization codes for long-lived tokens, and refreshes those.

use jiff::SignedDuration;
use secrecy::ExposeSecret;
use serde::Deserialize;
use serde_json::Value;

use crate::channels::config::{MetaApp, MetaConfig};
use crate::channels::graph::{
    GRAPH_API_VERSION, GraphClient, GraphError, is_instagram_login_token, send_graph_request,
};
use crate::channels::payload::get_text;
use crate::clock::Timestamp;

#[derive(Deserialize)]
pub struct IssuedToken {
    pub access_token: String,
    /// Seconds; absent for a token that does not expire.
    expires_in: Option<u32>,
}

impl IssuedToken {
    pub fn get_expiry(&self, now: Timestamp) -> Option<Timestamp> {
        self.expires_in.map(|seconds| now + SignedDuration::from_secs(seconds.into()))
    }
}

/// `grant` is a code, or a token to exchange.
pub async fn request_facebook_token(
    graph: &GraphClient,
    config: &MetaConfig,
    grant: &[(&str, &str)],
) -> Result<IssuedToken, GraphError> {
    let url = format!("{}/{GRAPH_API_VERSION}/oauth/access_token", config.graph_url);
    let credentials = [
        ("client_id", config.app.id.as_str()),
        ("client_secret", config.app.secret.expose_secret()),
    ];
    send_graph_request(graph.http_client.get(url).query(&credentials).query(grant)).await
}

pub async fn exchange_instagram_code(
    graph: &GraphClient,
    config: &MetaConfig,
    app: &MetaApp,
    code: &str,
    redirect_uri: &str,
) -> Result<IssuedToken, GraphError> {
    let secret = ("client_secret", app.secret.expose_secret());
    let form = [
        ("client_id", app.id.as_str()),
        secret,
        ("grant_type", "authorization_code"),
        ("redirect_uri", redirect_uri),
        ("code", code),
    ];
    let url = format!("{}/oauth/access_token", config.instagram_api_url);
    let response: Value = send_graph_request(graph.http_client.post(url).form(&form)).await?;
    let grant = response.pointer("/data/0").unwrap_or(&response);
    let short_lived_token = get_text(&grant["access_token"]).ok_or(GraphError::OutcomeUnknown)?;

    let query = [("grant_type", "ig_exchange_token"), secret, ("access_token", &short_lived_token)];
    let url = format!("{}/access_token", config.instagram_graph_url);
    send_graph_request(graph.http_client.get(url).query(&query)).await
}

pub async fn refresh_token(
    graph: &GraphClient,
    config: &MetaConfig,
    access_token: &str,
) -> Result<IssuedToken, GraphError> {
    if is_instagram_login_token(access_token) {
        let query = [("grant_type", "ig_refresh_token"), ("access_token", access_token)];
        let url = format!("{}/refresh_access_token", config.instagram_graph_url);
        return send_graph_request(graph.http_client.get(url).query(&query)).await;
    }
    let grant = [
        ("grant_type", "fb_exchange_token"),
        ("fb_exchange_token", access_token),
        ("set_token_expires_in_60_days", "true"),
    ];
    request_facebook_token(graph, config, &grant).await
}
