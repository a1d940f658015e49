use jiff::SignedDuration;
use serde::Serialize;
use utoipa::ToSchema;

use crate::clock::Timestamp;

const WINDOW_DURATION: SignedDuration = SignedDuration::from_hours(24);

/// The period after a customer's message in which the platform accepts free text.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplyWindow {
    pub is_open: bool,
    /// Null if the customer has never written.
    pub closes_at: Option<Timestamp>,
}

pub fn compute_reply_window(last_inbound_at: Option<Timestamp>, now: Timestamp) -> ReplyWindow {
    let closes_at = last_inbound_at.map(|last_inbound_at| last_inbound_at + WINDOW_DURATION);
    ReplyWindow { is_open: closes_at.is_some_and(|closes_at| now < closes_at), closes_at }
}
