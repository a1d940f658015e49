//! What the assistant says and does in one turn.

use rust_decimal::Decimal;
use uuid::Uuid;

use super::dialogue::DialogueState;
use super::facts::UpcomingAppointment;
use super::faq::FaqEntry;
use super::model::HandoffReason;
use crate::availability::calendar::Slot;
use crate::availability::working_hours::WorkingInterval;
use crate::catalog::model::CatalogItem;
use crate::clock::Timestamp;
use crate::deals::model::DealMilestone;

pub enum Statement<'a> {
    /// A message of `assistant.ftl` that needs no fact, without the `assistant-` prefix.
    Phrase(&'static str),
    Services(Vec<&'a CatalogItem>),
    Price(&'a CatalogItem),
    Total(Decimal),
    Description(&'a CatalogItem),
    PackageSuggestion {
        package: &'a CatalogItem,
        saving: Option<Decimal>,
    },
    Hours(&'a [WorkingInterval]),
    Address,
    Faq(&'a FaqEntry),
    WhichItem(Vec<&'a CatalogItem>),
    WhichAppointment(Vec<UpcomingAppointment>),
    /// Free starts on one day.
    Slots {
        starts: Vec<Timestamp>,
        owner_name: Option<&'a str>,
    },
    /// A message that takes a service and a time, such as `appointment-booked`.
    Appointment {
        message_id: &'static str,
        items: Vec<&'a CatalogItem>,
        start: Timestamp,
    },
    PaymentLink(Payment),
}

#[derive(Clone, Copy, Debug, PartialEq)]
pub struct Payment {
    pub amount: Decimal,
    pub is_deposit: bool,
}

/// The services of an action are `DialogueState::item_ids`.
#[derive(Clone, Copy, Debug, PartialEq)]
pub enum Action {
    UpdateDeal(DealMilestone),
    BookAppointment { slot: Slot, duration_min: i32 },
    MoveAppointment { appointment_id: Uuid, slot: Slot },
    CancelAppointment(Uuid),
    SendPaymentLink(Payment),
    HandOff(HandoffReason),
}

impl Action {
    pub fn changes_agenda(&self) -> bool {
        matches!(
            self,
            Self::BookAppointment { .. }
                | Self::MoveAppointment { .. }
                | Self::CancelAppointment(_)
        )
    }
}

#[derive(Default)]
pub struct ReplyPlan<'a> {
    pub statements: Vec<Statement<'a>>,
    pub actions: Vec<Action>,
    pub state: DialogueState,
}

impl ReplyPlan<'_> {
    pub fn has_handoff(&self) -> bool {
        self.actions.iter().any(|action| matches!(action, Action::HandOff(_)))
    }

    pub fn list_quoted_item_ids(&self) -> Vec<Uuid> {
        let quoted_items = self.statements.iter().flat_map(|statement| match statement {
            Statement::Price(item) | Statement::PackageSuggestion { package: item, .. } => {
                std::slice::from_ref(item)
            }
            Statement::Services(items) => items,
            _ => &[],
        });
        quoted_items.map(|item| item.id).collect()
    }
}
