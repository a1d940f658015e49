//! The calls that verify and subscribe a platform account.

use secrecy::ExposeSecret;
use serde::de::IgnoredAny;
use serde::{Deserialize, Serialize};
use serde_json::{Value, json};

use super::config::MetaApp;
use super::graph::{GraphClient, GraphError, is_instagram_login_token};
use super::model::Platform;
use super::payload::{get_id, get_text};
use crate::clock::Timestamp;

const PAGE_WEBHOOK_FIELDS: &str = "messages,message_echoes,message_deliveries,message_reads,\
    message_reactions,message_edits,messaging_postbacks,messaging_referrals,\
    message_template_status_update";
const INSTAGRAM_WEBHOOK_FIELDS: &str =
    "messages,message_reactions,messaging_seen,messaging_postbacks,messaging_referral";

/// A phone number, Page or Instagram account, with a token that controls it.
#[derive(Serialize, Deserialize)]
pub struct PlatformAccount {
    pub platform: Platform,
    pub external_id: String,
    /// The WhatsApp Business account, or the Page that an Instagram account is linked to.
    pub business_account_id: Option<String>,
    pub access_token: String,
    pub token_expires_at: Option<Timestamp>,
}

impl PlatformAccount {
    /// The Graph node that sends the account's messages.
    pub fn get_messaging_id(&self) -> &str {
        if self.platform == Platform::Instagram && !is_instagram_login_token(&self.access_token) {
            // With a Page token, `me` is the Page.
            return self.business_account_id.as_deref().unwrap_or("me");
        }
        &self.external_id
    }

    /// The Graph node that owns the account's templates.
    pub fn get_template_owner_id(&self) -> Option<&str> {
        match self.platform {
            Platform::WhatsApp => self.business_account_id.as_deref(),
            Platform::Messenger => Some(&self.external_id),
            Platform::Instagram => None,
        }
    }
}

#[derive(Deserialize)]
struct DebugTokenResponse {
    data: TokenDetails,
}

#[derive(Deserialize)]
pub struct TokenDetails {
    pub is_valid: bool,
    pub app_id: Option<String>,
    /// Unix seconds; 0 for a token that does not expire.
    #[serde(default)]
    expires_at: i64,
}

impl TokenDetails {
    pub fn get_expiry(&self) -> Option<Timestamp> {
        jiff::Timestamp::from_second(self.expires_at)
            .ok()
            .filter(|_| self.expires_at > 0)
            .map(Timestamp::from)
    }
}

pub async fn inspect_token(
    graph: &GraphClient,
    app: &MetaApp,
    access_token: &str,
) -> Result<TokenDetails, GraphError> {
    let app_token = format!("{}|{}", app.id, app.secret.expose_secret());
    let DebugTokenResponse { data } =
        graph.get("debug_token", &app_token, &[("input_token", access_token)]).await?;
    Ok(data)
}

/// Returns `None` if the token controls another account than `account.external_id`. Any token can
/// read a Page's public name, so a Page is requested as `me`.
pub async fn fetch_display_name(
    graph: &GraphClient,
    account: &PlatformAccount,
) -> Result<Option<String>, GraphError> {
    let (path, id_key, name_key) = match account.platform {
        Platform::WhatsApp => (account.external_id.as_str(), "id", "display_phone_number"),
        Platform::Messenger => ("me", "id", "name"),
        Platform::Instagram if is_instagram_login_token(&account.access_token) => {
            ("me", "user_id", "username")
        }
        Platform::Instagram => (account.external_id.as_str(), "id", "username"),
    };
    let fields = format!("{id_key},{name_key}");
    let node: Value = graph.get(path, &account.access_token, &[("fields", &fields)]).await?;
    let prefix = if account.platform == Platform::Instagram { "@" } else { "" };
    let is_same_account = get_id(&node[id_key]).is_some_and(|id| id == account.external_id);
    Ok(get_text(&node[name_key]).filter(|_| is_same_account).map(|name| format!("{prefix}{name}")))
}

pub async fn subscribe_to_webhooks(
    graph: &GraphClient,
    account: &PlatformAccount,
) -> Result<(), GraphError> {
    let (node_id, body) = match (account.platform, &account.business_account_id) {
        (Platform::WhatsApp, None) => return Ok(()),
        (Platform::WhatsApp, Some(business_account_id)) => {
            (business_account_id.as_str(), json!({}))
        }
        _ => {
            let fields = if is_instagram_login_token(&account.access_token) {
                INSTAGRAM_WEBHOOK_FIELDS
            } else {
                PAGE_WEBHOOK_FIELDS
            };
            (account.get_messaging_id(), json!({ "subscribed_fields": fields }))
        }
    };
    graph
        .post::<IgnoredAny>(&format!("{node_id}/subscribed_apps"), &account.access_token, &body)
        .await
        .map(drop)
}
