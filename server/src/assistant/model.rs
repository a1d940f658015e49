use std::collections::BTreeSet;

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::catalog::model::CatalogItem;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "handoff_reason", rename_all = "snake_case")]
pub enum HandoffReason {
    UnknownItem,
    UnansweredQuestion,
    UnreadableMessage,
}

/// A fact that an AI message used.
#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", rename_all = "snake_case")]
pub enum ReplySource {
    CatalogItem { id: Uuid, name: String },
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Deserialize)]
#[serde(rename_all = "snake_case")]
pub enum Intent {
    Greeting,
    Price,
    Booking,
    Payment,
    Thanks,
}

/// What the customer's unanswered messages mean.
pub struct Interpretation<'a> {
    /// `None` unless detected with confidence.
    pub language: Option<&'static str>,
    pub intents: BTreeSet<Intent>,
    /// For each service that the customer named, the catalog items that it could be.
    pub item_mentions: Vec<Vec<&'a CatalogItem>>,
    /// The customer named something that is not in the catalog.
    pub has_unknown_subject: bool,
    pub has_unreadable_message: bool,
}

impl Interpretation<'_> {
    pub fn has_buying_intent(&self) -> bool {
        !self.item_mentions.is_empty()
            || [Intent::Price, Intent::Booking, Intent::Payment]
                .iter()
                .any(|intent| self.intents.contains(intent))
    }

    /// A bare "hi" or "price of" is often followed by the actual request.
    pub fn is_fragment(&self) -> bool {
        self.item_mentions.is_empty()
            && !self.has_unknown_subject
            && self.intents.iter().all(|intent| matches!(intent, Intent::Greeting | Intent::Price))
    }
}

/// What the assistant remembers between the turns of a conversation.
#[derive(Clone, Debug, Default, Serialize, Deserialize)]
#[serde(default)]
pub struct DialogueState {
    pub has_greeted: bool,
}

pub enum Statement<'a> {
    Introduction,
    Price(&'a CatalogItem),
    AskWhichItem(Vec<&'a CatalogItem>),
    AskForService,
    OfferHelp,
    AcknowledgeThanks,
    FollowUpNotice,
}

pub struct ReplyPlan<'a> {
    pub statements: Vec<Statement<'a>>,
    pub handoff_reason: Option<HandoffReason>,
    pub next_state: DialogueState,
}
