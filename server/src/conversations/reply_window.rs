use jiff::SignedDuration;
use serde::Serialize;
use utoipa::ToSchema;

use crate::channels::model::Platform;
use crate::clock::Timestamp;

const WINDOW_DURATION: SignedDuration = SignedDuration::from_hours(24);
/// Messenger and Instagram accept a person's reply for this long, with the `HUMAN_AGENT` tag.
const HUMAN_AGENT_DURATION: SignedDuration = SignedDuration::from_hours(7 * 24);

/// The period after a customer's message in which the platform accepts free text.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ReplyWindow {
    pub is_open: bool,
    /// Null if the customer has never written.
    pub closes_at: Option<Timestamp>,
    #[serde(skip)]
    pub is_open_for_members: bool,
    /// The end of the period for text that a person typed; never before `closesAt`.
    pub closes_for_members_at: Option<Timestamp>,
}

pub fn compute_reply_window(
    platform: Platform,
    opened_at: Option<Timestamp>,
    now: Timestamp,
) -> ReplyWindow {
    let member_duration =
        if platform == Platform::WhatsApp { WINDOW_DURATION } else { HUMAN_AGENT_DURATION };
    let closes_at = opened_at.map(|opened_at| opened_at + WINDOW_DURATION);
    let closes_for_members_at = opened_at.map(|opened_at| opened_at + member_duration);
    ReplyWindow {
        is_open: closes_at.is_some_and(|closes_at| now < closes_at),
        closes_at,
        is_open_for_members: closes_for_members_at.is_some_and(|closes_at| now < closes_at),
        closes_for_members_at,
    }
}
