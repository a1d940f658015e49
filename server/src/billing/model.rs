use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::stores::BillingStore;
use crate::clock::Timestamp;

/// The details behind the plan fields of `Workspace`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Subscription {
    /// Null for a plan that the operator granted.
    pub store: Option<BillingStore>,
    pub will_renew: bool,
    /// The end of access if no renewal arrives.
    pub expires_at: Option<Timestamp>,
    /// Set while a downgrade waits for the renewal.
    pub renewal_seats: Option<i32>,
    pub retained_user_ids: Vec<Uuid>,
    pub retained_channel_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PurchaseReceipt {
    pub store: BillingStore,
    /// StoreKit's signed transaction or Google Play's purchase token.
    #[validate(length(min = 1, max = 32768))]
    pub receipt: String,
}

/// Who and what has priority when a downgrade applies. The owner always stays.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct DowngradeSelection {
    #[validate(length(max = 10))]
    pub retained_user_ids: Vec<Uuid>,
    #[validate(length(max = 30))]
    pub retained_channel_ids: Vec<Uuid>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct AppStoreNotification {
    pub signed_payload: String,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct PlayStoreNotification {
    pub message: PubSubMessage,
}

#[derive(Deserialize, ToSchema)]
pub struct PubSubMessage {
    pub data: String,
}
