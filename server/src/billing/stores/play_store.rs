//! The Google Play Developer API.

use anyhow::{Context, ensure};
use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use jiff::SignedDuration;
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use reqwest::{RequestBuilder, Response, StatusCode};
use serde::Deserialize;
use serde_json::{Value, json};

use super::{BillingStore, PRODUCT_ID_PREFIX, Purchase, PurchaseState, parse_seat_count};
use crate::cache::ExpiringCache;
use crate::clock::Timestamp;
use crate::config::{BaseUrl, Environment};

const OAUTH_SCOPE: &str = "https://www.googleapis.com/auth/androidpublisher";
const ASSERTION_LIFETIME_SECONDS: i64 = 3600;

#[derive(Deserialize)]
struct ServiceAccount {
    client_email: String,
    private_key: String,
    token_uri: String,
}

#[derive(Clone)]
pub struct PlayStoreConfig {
    client_email: String,
    key: EncodingKey,
    token_url: String,
    purchases_url: String,
}

impl PlayStoreConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(json) = environment.get_optional::<String>("PLAY_SERVICE_ACCOUNT")? else {
            tracing::info!("PLAY_SERVICE_ACCOUNT is not set; Google Play purchases are disabled");
            return Ok(None);
        };
        let account: ServiceAccount = serde_json::from_str(&json)
            .ok()
            .context("PLAY_SERVICE_ACCOUNT is not the JSON key of a service account")?;
        let base_url: BaseUrl =
            environment.get_or("PLAY_STORE_URL", "https://androidpublisher.googleapis.com")?;
        let package_name = environment.get_bundle_id()?;
        Ok(Some(Self {
            client_email: account.client_email,
            key: EncodingKey::from_rsa_pem(account.private_key.as_bytes())
                .context("PLAY_SERVICE_ACCOUNT has an invalid private_key")?,
            token_url: account.token_uri,
            purchases_url: format!(
                "{base_url}/androidpublisher/v3/applications/{package_name}/purchases"
            ),
        }))
    }
}

#[derive(Deserialize)]
struct AccessToken {
    access_token: String,
    expires_in: u32,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionPurchase {
    subscription_state: String,
    acknowledgement_state: String,
    line_items: Vec<LineItem>,
    linked_purchase_token: Option<String>,
    external_account_identifiers: Option<AccountIdentifiers>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LineItem {
    product_id: String,
    expiry_time: Option<Timestamp>,
    deferred_item_replacement: Option<ItemReplacement>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct ItemReplacement {
    product_id: String,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct AccountIdentifiers {
    obfuscated_external_account_id: Option<String>,
}

pub struct PlayStoreClient {
    config: PlayStoreConfig,
    http_client: reqwest::Client,
    access_token: ExpiringCache<String>,
}

impl PlayStoreClient {
    pub fn new(config: PlayStoreConfig, http_client: &reqwest::Client) -> Self {
        Self { config, http_client: http_client.clone(), access_token: ExpiringCache::default() }
    }

    pub async fn fetch_purchase(
        &self,
        token: &str,
        now: Timestamp,
    ) -> anyhow::Result<Option<Purchase>> {
        let url = format!("{}/subscriptionsv2/tokens/{token}", self.config.purchases_url);
        let response = self.send_request(self.http_client.get(url), now).await?;
        let status = response.status();
        if matches!(status, StatusCode::BAD_REQUEST | StatusCode::NOT_FOUND | StatusCode::GONE) {
            return Ok(None);
        }
        ensure!(status.is_success(), "Google Play returned {status}");
        Ok(convert_subscription(token, response.json().await?, now))
    }

    /// Google refunds a purchase that is not acknowledged within 3 days.
    pub async fn acknowledge_purchase(
        &self,
        purchase: &Purchase,
        now: Timestamp,
    ) -> anyhow::Result<()> {
        let url = format!(
            "{}/subscriptions/{PRODUCT_ID_PREFIX}{}/tokens/{}:acknowledge",
            self.config.purchases_url, purchase.seat_count, purchase.token
        );
        let status =
            self.send_request(self.http_client.post(url).json(&json!({})), now).await?.status();
        ensure!(status.is_success(), "Google Play returned {status} to the acknowledgement");
        Ok(())
    }

    async fn send_request(
        &self,
        request: RequestBuilder,
        now: Timestamp,
    ) -> anyhow::Result<Response> {
        let access_token = self.access_token.get_or_load(now, self.fetch_access_token(now)).await?;
        Ok(request.bearer_auth(access_token).send().await.map_err(reqwest::Error::without_url)?)
    }

    async fn fetch_access_token(&self, now: Timestamp) -> anyhow::Result<(String, Timestamp)> {
        let issued_at = now.to_jiff().as_second();
        let claims = json!({
            "iss": self.config.client_email,
            "scope": OAUTH_SCOPE,
            "aud": self.config.token_url,
            "iat": issued_at,
            "exp": issued_at + ASSERTION_LIFETIME_SECONDS,
        });
        let assertion =
            jsonwebtoken::encode(&Header::new(Algorithm::RS256), &claims, &self.config.key)?;
        let form = [
            ("grant_type", "urn:ietf:params:oauth:grant-type:jwt-bearer"),
            ("assertion", &assertion),
        ];
        let response = self.http_client.post(&self.config.token_url).form(&form).send().await?;
        let token: AccessToken = response.error_for_status()?.json().await?;
        Ok((token.access_token, now + SignedDuration::from_secs((token.expires_in / 2).into())))
    }
}

/// Returns the purchase token that the `data` of a Pub/Sub message names.
pub fn parse_notification(data: &str) -> Option<String> {
    let notification: Value = serde_json::from_slice(&BASE64_STANDARD.decode(data).ok()?).ok()?;
    ["subscriptionNotification", "voidedPurchaseNotification"]
        .into_iter()
        .find_map(|key| notification[key]["purchaseToken"].as_str().map(str::to_owned))
}

fn convert_subscription(
    token: &str,
    subscription: SubscriptionPurchase,
    now: Timestamp,
) -> Option<Purchase> {
    // During a deferred plan change, the future plan is a second item without an expiry time.
    let item = subscription.line_items.into_iter().max_by_key(|item| item.expiry_time)?;
    Some(Purchase {
        store: BillingStore::PlayStore,
        token: token.to_owned(),
        replaced_token: subscription.linked_purchase_token,
        account_id: subscription
            .external_account_identifiers
            .and_then(|identifiers| identifiers.obfuscated_external_account_id?.parse().ok()),
        state: match subscription.subscription_state.trim_start_matches("SUBSCRIPTION_STATE_") {
            "PENDING" => PurchaseState::Pending,
            "ACTIVE" => PurchaseState::Renewing,
            "CANCELED" => PurchaseState::Cancelled,
            "IN_GRACE_PERIOD" | "ON_HOLD" => PurchaseState::RenewalFailed,
            _ => PurchaseState::Ended,
        },
        seat_count: parse_seat_count(&item.product_id)?,
        renewal_seat_count: item
            .deferred_item_replacement
            .and_then(|replacement| parse_seat_count(&replacement.product_id)),
        period_ends_at: item.expiry_time.unwrap_or(now),
        needs_acknowledgement: subscription.acknowledgement_state
            == "ACKNOWLEDGEMENT_STATE_PENDING",
    })
}
