//! Decides what to say and do. It is a pure function, and the only source of actions: no text of a
//! customer or a model can set a price, or book a slot that was not offered and accepted.

mod appointments;
mod booking;
mod catalog;
mod handoff;
mod payment;
mod slot_search;

use std::collections::BTreeSet;

use uuid::Uuid;

use super::dialogue::{DialogueState, Question};
use super::facts::{BusinessFacts, CustomerFacts};
use super::interpretation::{Answer, Intent, Interpretation};
use super::knowledge::Knowledge;
use super::model::HandoffReason;
use super::plan::{Action, ReplyPlan, Statement};

struct Planner<'a> {
    interpretation: &'a Interpretation,
    knowledge: &'a Knowledge,
    business: &'a BusinessFacts,
    customer: &'a CustomerFacts,
    /// The question that the customer is replying to.
    previous_question: Option<Question>,
    /// A booking was already under way before this turn.
    has_previous_draft: bool,
    /// The message's intents, and those implied by its answer to `previous_question`.
    intents: BTreeSet<Intent>,
    /// The appointment to move or cancel, once it is known.
    appointment_id: Option<Uuid>,
    /// This turn named the services under discussion.
    has_named_items: bool,
    /// They differ from the previous turn's, so slots offered for those are void.
    have_items_changed: bool,
    statements: Vec<Statement<'a>>,
    actions: Vec<Action>,
    state: DialogueState,
}

pub fn plan_reply<'a>(
    interpretation: &'a Interpretation,
    mut state: DialogueState,
    knowledge: &'a Knowledge,
    business: &'a BusinessFacts,
    customer: &'a CustomerFacts,
) -> ReplyPlan<'a> {
    let item_count = state.item_ids.len();
    state.item_ids.retain(|item_id| knowledge.find_item(*item_id).is_some());
    state.has_multiple_booking_request &= customer.is_handed_off;
    let mut planner = Planner {
        interpretation,
        knowledge,
        business,
        customer,
        previous_question: state.question.take(),
        has_previous_draft: state.booking.is_some(),
        intents: interpretation.intents.clone(),
        appointment_id: interpretation.appointment_id,
        has_named_items: false,
        have_items_changed: state.item_ids.len() != item_count,
        statements: Vec::new(),
        actions: Vec::new(),
        state,
    };
    if interpretation.has_intent(Intent::OptOut) {
        planner.add_phrase("opted-out");
        planner.state.clear_topic();
    } else {
        planner.plan_answer();
        if !std::mem::replace(&mut planner.state.has_greeted, true) {
            planner.statements.insert(0, Statement::Phrase("introduction"));
        }
    }
    ReplyPlan { statements: planner.statements, actions: planner.actions, state: planner.state }
}

impl Planner<'_> {
    fn plan_answer(&mut self) {
        if self.apply_handoff_rules() {
            return;
        }
        self.apply_answer();
        self.answer_general_questions();
        self.hand_off_multiple_bookings();
        self.update_booking_draft();
        if self.resolve_item_mentions() {
            self.manage_appointments();
            self.answer_item_questions();
            self.continue_booking();
            self.answer_payment_request();
            self.propose_next_step();
        }
        self.handle_unresolved_request();
        self.repeat_open_offer();
        self.add_closing_phrase();
    }

    fn has_intent(&self, intent: Intent) -> bool {
        self.intents.contains(&intent)
    }

    fn add_phrase(&mut self, message_id: &'static str) {
        self.statements.push(Statement::Phrase(message_id));
    }

    fn ask_question(&mut self, question: Question) {
        self.state.question = Some(question);
        self.state.question_number += 1;
    }

    /// Turns a "yes" or a choice into the request that it stands for. Slots are in `booking`.
    fn apply_answer(&mut self) {
        let answer = self.interpretation.answer;
        let has_mention = !self.interpretation.item_mentions.is_empty();
        let has_request = has_mention
            || !self.interpretation.preference.is_empty()
            || self.has_intent(Intent::Booking);
        match (self.previous_question.clone(), answer) {
            (_, Some(Answer::Outdated)) => self.add_phrase("outdated-choice"),
            (Some(Question::Items { item_ids, intents }), _) => {
                self.apply_item_choice(&item_ids, intents)
            }
            (Some(Question::Package(package_id)), Some(Answer::Yes)) if !has_mention => {
                self.select_items(vec![package_id]);
                self.intents.insert(Intent::Booking);
            }
            (Some(Question::Package(_)), Some(Answer::No)) if !has_request => self.offer_booking(),
            (Some(Question::Package(_)), _)
                if (has_mention || answer.is_some()) && !self.interpretation.is_question =>
            {
                self.intents.insert(Intent::Booking);
            }
            (Some(Question::StartBooking), Some(Answer::Yes)) => {
                self.intents.insert(Intent::Booking);
            }
            (Some(Question::StartBooking), Some(Answer::No)) if !has_request => {
                self.add_phrase("no-problem")
            }
            (Some(Question::Appointments { appointment_ids, intent }), _) => {
                self.apply_appointment_choice(&appointment_ids, intent)
            }
            (Some(Question::Cancellation(appointment_id)), _) => {
                self.apply_cancellation_answer(appointment_id)
            }
            _ => {}
        }
    }

    fn answer_general_questions(&mut self) {
        let Knowledge { workspace, settings, faq_entries, .. } = self.knowledge;
        if self.has_intent(Intent::Hours) {
            if settings.business_hours_text.is_empty() && self.business.opening_intervals.is_empty()
            {
                self.hand_off(HandoffReason::UnansweredQuestion);
            } else {
                self.statements.push(Statement::Hours(&self.business.opening_intervals));
            }
        }
        if self.has_intent(Intent::Address) {
            if workspace.address.is_empty() {
                self.hand_off(HandoffReason::UnansweredQuestion);
            } else {
                self.statements.push(Statement::Address);
            }
        }
        self.statements.extend(
            faq_entries
                .iter()
                .filter(|entry| self.interpretation.faq_ids.contains(&entry.id))
                .map(Statement::Faq),
        );
    }

    /// The follow-up notice comes last and only once; a turn without other content gets a courtesy.
    fn add_closing_phrase(&mut self) {
        let is_handing_off = self.actions.iter().any(|action| matches!(action, Action::HandOff(_)));
        if self.asks_for_multiple_bookings() {
            self.add_phrase("multiple-bookings");
        } else if is_handing_off && !self.customer.is_handed_off {
            self.add_phrase(if self.statements.is_empty() {
                "follow-up"
            } else {
                "follow-up-on-rest"
            });
        }
        if is_handing_off || !self.statements.is_empty() {
            return;
        }
        if self.has_intent(Intent::Thanks) {
            self.add_phrase("thanks");
        } else if self.has_intent(Intent::Greeting) || !self.state.has_greeted {
            self.add_phrase("offer-help");
        }
    }
}
