//! The App Store Server API. Its responses arrive over TLS from Apple, so the signatures of the
//! JWS values inside them are not checked again.

use jsonwebtoken::dangerous::insecure_decode_claims;
use reqwest::StatusCode;
use serde::Deserialize;
use serde_json::{Value, json};
use uuid::Uuid;

use super::{BillingStore, Purchase, PurchaseState, parse_seat_count};
use crate::apple_key::AppleKey;
use crate::clock::Timestamp;
use crate::config::{BaseUrl, Environment};

const STATUS_ACTIVE: u8 = 1;
const STATUS_BILLING_RETRY: u8 = 3;
const STATUS_GRACE_PERIOD: u8 = 4;
const BEARER_TOKEN_LIFETIME_SECONDS: i64 = 300;

#[derive(Clone)]
pub struct AppStoreConfig {
    key: AppleKey,
    issuer_id: String,
    bundle_id: String,
    production_url: BaseUrl,
    sandbox_url: BaseUrl,
}

impl AppStoreConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Option<Self>> {
        let Some(key) = AppleKey::from_environment(environment, "APP_STORE_KEY")? else {
            tracing::info!("APP_STORE_KEY is not set; App Store purchases are disabled");
            return Ok(None);
        };
        Ok(Some(Self {
            key,
            issuer_id: environment.get_required("APP_STORE_ISSUER_ID")?,
            bundle_id: environment.get_bundle_id()?,
            production_url: environment
                .get_or("APP_STORE_URL", "https://api.storekit.apple.com")?,
            sandbox_url: environment
                .get_or("APP_STORE_SANDBOX_URL", "https://api.storekit-sandbox.apple.com")?,
        }))
    }
}

/// The unverified content of a signed transaction.
#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
pub struct TransactionClaims {
    pub original_transaction_id: String,
    pub app_account_token: Option<Uuid>,
    product_id: String,
    expires_date: i64,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct RenewalClaims {
    auto_renew_status: u8,
    auto_renew_product_id: Option<String>,
}

#[derive(Deserialize)]
struct StatusResponse {
    data: Vec<SubscriptionGroup>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SubscriptionGroup {
    last_transactions: Vec<LastTransaction>,
}

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct LastTransaction {
    original_transaction_id: String,
    status: u8,
    signed_transaction_info: String,
    signed_renewal_info: String,
}

pub struct AppStoreClient {
    config: AppStoreConfig,
    http_client: reqwest::Client,
}

impl AppStoreClient {
    pub fn new(config: AppStoreConfig, http_client: &reqwest::Client) -> Self {
        Self { config, http_client: http_client.clone() }
    }

    pub async fn fetch_purchase(
        &self,
        transaction_id: &str,
        now: Timestamp,
    ) -> anyhow::Result<Option<Purchase>> {
        let mut response =
            self.request_status(&self.config.production_url, transaction_id, now).await?;
        // App Review and TestFlight buy in the sandbox. Production answers 401 until the first release.
        if matches!(response.status(), StatusCode::NOT_FOUND | StatusCode::UNAUTHORIZED) {
            response = self.request_status(&self.config.sandbox_url, transaction_id, now).await?;
        }
        if matches!(response.status(), StatusCode::NOT_FOUND | StatusCode::BAD_REQUEST) {
            return Ok(None);
        }
        let groups = response.error_for_status()?.json::<StatusResponse>().await?.data;
        let mut transactions = groups.into_iter().flat_map(|group| group.last_transactions);
        transactions
            .find(|transaction| transaction.original_transaction_id == transaction_id)
            .map_or(Ok(None), convert_transaction)
    }

    async fn request_status(
        &self,
        base_url: &BaseUrl,
        transaction_id: &str,
        now: Timestamp,
    ) -> anyhow::Result<reqwest::Response> {
        let issued_at = now.to_jiff().as_second();
        let bearer_token = self.config.key.sign_token(&json!({
            "iss": self.config.issuer_id,
            "iat": issued_at,
            "exp": issued_at + BEARER_TOKEN_LIFETIME_SECONDS,
            "aud": "appstoreconnect-v1",
            "bid": self.config.bundle_id,
        }))?;
        let url = format!("{base_url}/inApps/v1/subscriptions/{transaction_id}");
        Ok(self.http_client.get(url).bearer_auth(bearer_token).send().await?)
    }
}

pub fn parse_receipt(signed_transaction: &str) -> Option<TransactionClaims> {
    insecure_decode_claims(signed_transaction).ok()
}

/// Returns the `originalTransactionId` that an App Store server notification names.
pub fn parse_notification(signed_payload: &str) -> Option<String> {
    let payload: Value = insecure_decode_claims(signed_payload).ok()?;
    Some(parse_receipt(payload["data"]["signedTransactionInfo"].as_str()?)?.original_transaction_id)
}

fn convert_transaction(last_transaction: LastTransaction) -> anyhow::Result<Option<Purchase>> {
    let transaction: TransactionClaims =
        insecure_decode_claims(&last_transaction.signed_transaction_info)?;
    let renewal: RenewalClaims = insecure_decode_claims(&last_transaction.signed_renewal_info)?;
    let Some(seat_count) = parse_seat_count(&transaction.product_id) else { return Ok(None) };
    Ok(Some(Purchase {
        store: BillingStore::AppStore,
        token: transaction.original_transaction_id,
        replaced_token: None,
        account_id: transaction.app_account_token,
        state: match last_transaction.status {
            STATUS_ACTIVE if renewal.auto_renew_status == 0 => PurchaseState::Cancelled,
            STATUS_ACTIVE => PurchaseState::Renewing,
            STATUS_BILLING_RETRY | STATUS_GRACE_PERIOD => PurchaseState::RenewalFailed,
            _ => PurchaseState::Ended,
        },
        seat_count,
        renewal_seat_count: renewal.auto_renew_product_id.as_deref().and_then(parse_seat_count),
        period_ends_at: jiff::Timestamp::from_millisecond(transaction.expires_date)?.into(),
        needs_acknowledgement: false,
    }))
}
