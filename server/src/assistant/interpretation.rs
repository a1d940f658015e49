//! What a customer's messages mean. Both interpreters produce this, and it holds no text that a
//! reply could repeat.

use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use uuid::Uuid;

use super::dates::TimePreference;

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Serialize, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Intent {
    Greeting,
    Thanks,
    Services,
    Price,
    Duration,
    Description,
    Hours,
    Address,
    Booking,
    /// "Free", "available": a booking request unless the sentence is about something else.
    Availability,
    /// "Me and my son", "every Friday": a group or a series.
    MultipleBookings,
    Reschedule,
    Cancel,
    /// "When is my appointment?"
    AppointmentQuery,
    Earlier,
    Later,
    Payment,
    /// "I have paid."
    PaymentClaim,
    Affirm,
    Negate,
    /// "Actually", "wait", "maybe": never a yes.
    Hesitation,
    OptOut,
    Person,
    Complaint,
    Refund,
    Discount,
    Health,
}

impl Intent {
    pub fn is_buying_intent(self) -> bool {
        matches!(self, Self::Price | Self::Booking | Self::Availability | Self::Payment)
    }
}

/// A reply to the assistant's last question.
#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum Answer {
    Yes,
    No,
    /// The index of an offered option.
    Choice(usize),
    /// A button of an earlier question.
    Outdated,
}

/// One service that the customer named.
#[derive(Clone, Debug, PartialEq)]
pub struct ItemMention {
    /// The catalog items that it could be.
    pub candidate_ids: Vec<Uuid>,
    /// The customer added words that no candidate's name has.
    pub is_uncertain: bool,
}

/// The part of a message that the interpreter could not relate to the business's data.
#[derive(Clone, Debug, PartialEq)]
pub enum Unresolved {
    /// A service outside the catalog, in the customer's words; shown only to staff.
    Item(String),
    Question,
    Statement,
    VoiceNote,
    /// A photo, a document or an unsupported message.
    Attachment,
}

#[derive(Clone, Debug, Default)]
pub struct Interpretation {
    /// `None` unless detected with confidence.
    pub language: Option<String>,
    pub intents: BTreeSet<Intent>,
    pub item_mentions: Vec<ItemMention>,
    /// The services add to the earlier ones: "and with colour?".
    pub is_addition: bool,
    pub faq_ids: Vec<Uuid>,
    pub preference: TimePreference,
    pub member_id: Option<Uuid>,
    pub answer: Option<Answer>,
    pub is_question: bool,
    /// The message starts like a question, with or without a question mark.
    pub has_interrogative: bool,
    pub unresolved: Option<Unresolved>,
    pub has_handoff_keyword: bool,
    /// The appointment of a reminder whose Reschedule button was tapped.
    pub appointment_id: Option<Uuid>,
}

impl Interpretation {
    pub fn has_intent(&self, intent: Intent) -> bool {
        self.intents.contains(&intent)
    }

    pub fn has_buying_intent(&self) -> bool {
        !self.item_mentions.is_empty()
            || self.intents.iter().any(|intent| intent.is_buying_intent())
    }

    /// A bare "hi", "price of" or a photo is often followed by the actual request.
    pub fn is_fragment(&self) -> bool {
        let has_subject = !self.item_mentions.is_empty()
            || !self.faq_ids.is_empty()
            || !self.preference.is_empty()
            || self.answer.is_some()
            || self.member_id.is_some();
        let is_open_ended = |intent: &Intent| {
            *intent == Intent::Greeting || (*intent == Intent::Price && !self.is_question)
        };
        !has_subject
            && matches!(self.unresolved, None | Some(Unresolved::Attachment))
            && self.intents.iter().all(is_open_ended)
    }
}
