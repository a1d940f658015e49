//! What the assistant remembers between the turns of a conversation.

use std::collections::BTreeSet;

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::dates::TimePreference;
use super::interpretation::{Answer, Intent};
use crate::clock::Timestamp;

/// After this long, "yes" no longer answers the last question.
const TOPIC_TIMEOUT: SignedDuration = SignedDuration::from_hours(48);
/// After this long, the assistant says again that it is automated.
const GREETING_TIMEOUT: SignedDuration = SignedDuration::from_hours(7 * 24);
const RATE_WINDOW: SignedDuration = SignedDuration::from_mins(5);
const MAX_REPLIES_PER_WINDOW: usize = 12;

#[derive(Clone, Debug, Default, Serialize, Deserialize)]
#[serde(default)]
pub struct DialogueState {
    pub has_greeted: bool,
    /// The services under discussion.
    pub item_ids: Vec<Uuid>,
    pub suggested_package_id: Option<Uuid>,
    pub booking: Option<BookingDraft>,
    pub question: Option<Question>,
    /// Part of each button's payload, so that a button answers only its own question.
    pub question_number: u32,
    pub payment_link_id: Option<Uuid>,
    /// `payment_link_id` belongs to a booking, so that another booking needs a new link.
    pub has_booked: bool,
    /// The customer asked for several appointments, so a person books all of them.
    pub has_multiple_booking_request: bool,
    pub misunderstanding_count: u8,
    pub has_asked_for_text: bool,
    pub recent_reply_times: Vec<Timestamp>,
}

#[derive(Clone, Copy, Debug, Default, Serialize, Deserialize)]
pub struct BookingDraft {
    pub preference: TimePreference,
    pub owner_id: Option<Uuid>,
    pub moved_appointment_id: Option<Uuid>,
}

/// The assistant's last question, with its options.
#[derive(Clone, Debug, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Question {
    /// `intents` is what the customer asked about the item.
    Items {
        item_ids: Vec<Uuid>,
        intents: BTreeSet<Intent>,
    },
    /// The package, or only the service.
    Package(Uuid),
    StartBooking,
    Slots(Vec<Timestamp>),
    Appointments {
        appointment_ids: Vec<Uuid>,
        intent: Intent,
    },
    Cancellation(Uuid),
}

impl Question {
    pub fn count_options(&self) -> usize {
        match self {
            Self::Items { item_ids: ids, .. } | Self::Appointments { appointment_ids: ids, .. } => {
                ids.len()
            }
            Self::Slots(starts) => starts.len(),
            Self::Package(_) | Self::StartBooking | Self::Cancellation(_) => 0,
        }
    }
}

impl DialogueState {
    /// The items that a single word can select, such as "gel" or "the package".
    pub fn offered_item_ids(&self) -> &[Uuid] {
        match &self.question {
            Some(Question::Items { item_ids, .. }) => item_ids,
            _ => self.suggested_package_id.as_slice(),
        }
    }

    pub fn format_button_payload(&self, answer: Answer) -> String {
        let value = match answer {
            Answer::Choice(index) => index.to_string(),
            Answer::Yes => "yes".to_owned(),
            Answer::No | Answer::Outdated => "no".to_owned(),
        };
        format!("{BUTTON_PREFIX}{}:{value}", self.question_number)
    }

    pub fn parse_button_payload(&self, payload: &str) -> Option<Answer> {
        self.question.as_ref()?;
        match payload.strip_prefix(&format!("{BUTTON_PREFIX}{}:", self.question_number))? {
            "yes" => Some(Answer::Yes),
            "no" => Some(Answer::No),
            index => index.parse().ok().map(Answer::Choice),
        }
    }

    pub fn clear_topic(&mut self) {
        *self = Self {
            has_greeted: self.has_greeted,
            question_number: self.question_number,
            suggested_package_id: self.suggested_package_id,
            payment_link_id: self.payment_link_id,
            has_booked: self.has_booked,
            recent_reply_times: self.recent_reply_times.clone(),
            ..Self::default()
        };
    }

    pub fn apply_timeouts(&mut self, now: Timestamp) {
        let Some(&last_reply_at) = self.recent_reply_times.last() else { return };
        if now > last_reply_at + TOPIC_TIMEOUT {
            self.clear_topic();
        }
        self.has_greeted &= now <= last_reply_at + GREETING_TIMEOUT;
    }

    /// Returns whether the replies are so frequent that the other side is probably another bot.
    pub fn record_reply(&mut self, now: Timestamp) -> bool {
        self.recent_reply_times.retain(|replied_at| *replied_at + RATE_WINDOW > now);
        self.recent_reply_times.push(now);
        let is_limit_reached = self.recent_reply_times.len() >= MAX_REPLIES_PER_WINDOW;
        if is_limit_reached {
            self.recent_reply_times = vec![now];
        }
        is_limit_reached
    }
}

pub const BUTTON_PREFIX: &str = "answer:";
