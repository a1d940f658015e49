//! The client of the Apple Push Notification service.

use anyhow::{Context, bail};
use jiff::SignedDuration;
use serde_json::{Value, json};

use super::model::Notification;
use crate::apple_key::AppleKey;
use crate::cache::ExpiringCache;
use crate::clock::Timestamp;
use crate::config::{BaseUrl, Environment};

/// APNs requires a provider token to be reused for 20 to 60 minutes.
const PROVIDER_TOKEN_LIFETIME: SignedDuration = SignedDuration::from_mins(40);

#[derive(Clone)]
pub struct ApnsConfig {
    key: AppleKey,
    team_id: String,
    bundle_id: String,
    url: BaseUrl,
}

impl ApnsConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(key) = AppleKey::from_environment(environment, "APNS_KEY")? else {
            tracing::info!("APNS_KEY is not set; push notifications to iOS are disabled");
            return Ok(None);
        };
        Ok(Some(Self {
            key,
            team_id: environment.get_required("APNS_TEAM_ID")?,
            bundle_id: environment.get_bundle_id()?,
            url: environment.get_or("APNS_URL", "https://api.push.apple.com")?,
        }))
    }
}

#[derive(PartialEq)]
pub enum PushOutcome {
    Accepted,
    InvalidDeviceToken,
}

pub struct ApnsClient {
    config: ApnsConfig,
    http_client: reqwest::Client,
    provider_token: ExpiringCache<String>,
}

impl ApnsClient {
    pub fn new(config: ApnsConfig, http_client: &reqwest::Client) -> Self {
        Self { config, http_client: http_client.clone(), provider_token: ExpiringCache::default() }
    }

    pub async fn send_alert(
        &self,
        device_token: &str,
        notification: &Notification,
        badge_count: i64,
        now: Timestamp,
    ) -> anyhow::Result<PushOutcome> {
        let payload = json!({
            "aps": {
                "alert": { "title": notification.title, "body": notification.body },
                "badge": badge_count,
                "sound": "default",
                "thread-id": notification.category,
            },
            // expo-notifications passes this key to the app as the notification's data.
            "body": notification,
        });
        let response = self
            .http_client
            .post(format!("{}/3/device/{device_token}", self.config.url))
            .bearer_auth(self.get_provider_token(now).await?)
            .header("apns-topic", &self.config.bundle_id)
            .header("apns-push-type", "alert")
            .header("apns-collapse-id", &notification.collapse_key)
            .json(&payload)
            .send()
            .await
            .map_err(reqwest::Error::without_url)?;
        let status = response.status();
        if status.is_success() {
            return Ok(PushOutcome::Accepted);
        }
        let error: Value =
            response.json().await.ok().with_context(|| format!("APNs returned {status}"))?;
        match error["reason"].as_str().unwrap_or_default() {
            "Unregistered" | "ExpiredToken" | "BadDeviceToken" | "DeviceTokenNotForTopic" => {
                Ok(PushOutcome::InvalidDeviceToken)
            }
            reason => {
                if reason == "ExpiredProviderToken" {
                    self.provider_token.clear().await;
                }
                bail!("APNs returned {status} with reason {reason}")
            }
        }
    }

    async fn get_provider_token(&self, now: Timestamp) -> anyhow::Result<String> {
        let sign_token = async {
            let claims = json!({ "iss": self.config.team_id, "iat": now.to_jiff().as_second() });
            Ok((self.config.key.sign_token(&claims)?, now + PROVIDER_TOKEN_LIFETIME))
        };
        self.provider_token.get_or_load(now, sign_token).await
    }
}
