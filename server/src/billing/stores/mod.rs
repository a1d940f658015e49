//! The stores' server APIs. A receipt or a store notification only names a purchase: its state is
//! always read from the store.

pub mod app_store;
pub mod play_store;

use actix_web::http::StatusCode;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use self::app_store::{AppStoreClient, AppStoreConfig};
use self::play_store::{PlayStoreClient, PlayStoreConfig};
use super::plan::PLAN_SEAT_COUNTS;
use crate::clock::Timestamp;
use crate::config::Environment;
use crate::error::{ApiError, ApiResult};

const PRODUCT_ID_PREFIX: &str = "deskbell.seats.";

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "billing_store", rename_all = "snake_case")]
pub enum BillingStore {
    AppStore,
    PlayStore,
}

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum PurchaseState {
    /// The first payment has not completed.
    Pending,
    Renewing,
    /// Paid until `period_ends_at`, and not renewed afterwards.
    Cancelled,
    RenewalFailed,
    /// Expired, refunded or replaced.
    Ended,
}

/// A subscription as its store reports it.
pub struct Purchase {
    pub store: BillingStore,
    /// Apple's `originalTransactionId` or Google's purchase token.
    pub token: String,
    /// Google issues a new token for a plan change.
    pub replaced_token: Option<String>,
    /// The workspace id that the app attached when buying.
    pub account_id: Option<Uuid>,
    pub state: PurchaseState,
    pub seat_count: i32,
    pub renewal_seat_count: Option<i32>,
    pub period_ends_at: Timestamp,
    pub needs_acknowledgement: bool,
}

#[derive(Clone)]
pub struct StoreConfig {
    app_store: Option<AppStoreConfig>,
    play_store: Option<PlayStoreConfig>,
}

impl StoreConfig {
    pub fn from_environment(environment: &Environment) -> anyhow::Result<Self> {
        Ok(Self {
            app_store: AppStoreConfig::from_environment(environment)?,
            play_store: PlayStoreConfig::from_environment(environment)?,
        })
    }
}

pub struct StoreClients {
    app_store: Option<AppStoreClient>,
    play_store: Option<PlayStoreClient>,
}

impl StoreClients {
    pub fn new(config: StoreConfig, http_client: &reqwest::Client) -> Self {
        Self {
            app_store: config.app_store.map(|config| AppStoreClient::new(config, http_client)),
            play_store: config.play_store.map(|config| PlayStoreClient::new(config, http_client)),
        }
    }

    /// Returns `None` if `store` has no purchase of one of our plans with `token`.
    pub async fn fetch_purchase(
        &self,
        store: BillingStore,
        token: &str,
        now: Timestamp,
    ) -> ApiResult<Option<Purchase>> {
        if !is_well_formed_token(token) {
            return Ok(None);
        }
        let purchase = match store {
            BillingStore::AppStore => self.get_app_store()?.fetch_purchase(token, now).await,
            BillingStore::PlayStore => self.get_play_store()?.fetch_purchase(token, now).await,
        };
        purchase.map_err(|error| {
            tracing::warn!(?store, "cannot fetch a purchase: {error:#}");
            ApiError::new(
                StatusCode::BAD_GATEWAY,
                "store_unavailable",
                "the request to the store failed",
            )
        })
    }

    pub fn get_play_store(&self) -> ApiResult<&PlayStoreClient> {
        self.play_store
            .as_ref()
            .ok_or_else(|| ApiError::not_configured("store_not_configured", "PLAY_SERVICE_ACCOUNT"))
    }

    fn get_app_store(&self) -> ApiResult<&AppStoreClient> {
        self.app_store
            .as_ref()
            .ok_or_else(|| ApiError::not_configured("store_not_configured", "APP_STORE_KEY"))
    }
}

/// The token becomes a path segment of the store's URL.
pub fn is_well_formed_token(token: &str) -> bool {
    token.len() <= 1024
        && token.starts_with(|character: char| character.is_ascii_alphanumeric())
        && token
            .chars()
            .all(|character| character.is_ascii_alphanumeric() || "._-".contains(character))
}

fn parse_seat_count(product_id: &str) -> Option<i32> {
    let seat_count = product_id.strip_prefix(PRODUCT_ID_PREFIX)?.parse().ok()?;
    PLAN_SEAT_COUNTS.contains(&seat_count).then_some(seat_count)
}
