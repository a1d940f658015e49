use jiff::SignedDuration;

use super::Planner;
use crate::assistant::interpretation::{Intent, Unresolved};
use crate::assistant::model::HandoffReason;
use crate::assistant::plan::Action;

const MAX_MISUNDERSTANDING_COUNT: u8 = 2;
/// This close to an appointment, an unclear message such as "outside" goes to a person at once.
const ARRIVAL_PERIOD: SignedDuration = SignedDuration::from_hours(2);

impl Planner<'_> {
    /// A turn hands off at most once, for its first reason.
    pub(super) fn hand_off(&mut self, reason: HandoffReason) {
        if !self.actions.iter().any(|action| matches!(action, Action::HandOff(_))) {
            self.actions.push(Action::HandOff(reason));
        }
    }

    /// Returns whether a rule ended the turn. With its rule switched off, the subject still goes to
    /// a person, since the assistant cannot answer it, but the AI stays on.
    pub(super) fn apply_handoff_rules(&mut self) -> bool {
        let rules = self.knowledge.settings.handoff_rules;
        let candidates = [
            (self.has_intent(Intent::Health), rules.health, HandoffReason::Health),
            (self.has_intent(Intent::Complaint), rules.complaint, HandoffReason::Complaint),
            (
                self.has_intent(Intent::Refund) || self.has_intent(Intent::Discount),
                rules.refund_or_discount,
                HandoffReason::RefundOrDiscount,
            ),
            (
                self.has_intent(Intent::Person),
                rules.person_requested,
                HandoffReason::PersonRequested,
            ),
            (self.interpretation.has_handoff_keyword, true, HandoffReason::Keyword),
        ];
        if let Some((_, _, reason)) =
            candidates.into_iter().find(|(applies, is_enabled, _)| *applies && *is_enabled)
        {
            self.transfer_to_person(reason);
            return true;
        }
        if candidates.iter().any(|(applies, ..)| *applies) {
            self.hand_off(HandoffReason::UnansweredQuestion);
        }
        false
    }

    /// "Are you open every day?" asks for no booking.
    pub(super) fn asks_for_multiple_bookings(&self) -> bool {
        let is_general_question =
            self.has_intent(Intent::Hours) || !self.interpretation.faq_ids.is_empty();
        self.has_intent(Intent::MultipleBookings)
            && (!is_general_question || self.interpretation.has_buying_intent())
    }

    pub(super) fn hand_off_multiple_bookings(&mut self) {
        if self.asks_for_multiple_bookings() {
            self.state.has_multiple_booking_request = true;
            self.hand_off(HandoffReason::BookingRequest);
        }
    }

    pub(super) fn handle_unresolved_request(&mut self) {
        let is_answered = !self.statements.is_empty()
            || !self.actions.is_empty()
            || self.has_intent(Intent::Thanks);
        let previous_count = std::mem::take(&mut self.state.misunderstanding_count);
        match &self.interpretation.unresolved {
            Some(Unresolved::Item(_)) => self.hand_off(HandoffReason::UnknownItem),
            Some(Unresolved::Question) => self.hand_off(HandoffReason::UnansweredQuestion),
            Some(Unresolved::Attachment) => self.hand_off(HandoffReason::UnreadableMessage),
            Some(Unresolved::VoiceNote) => {
                if !std::mem::replace(&mut self.state.has_asked_for_text, true) {
                    self.add_phrase("ask-for-text");
                }
                self.hand_off(HandoffReason::VoiceNote);
            }
            Some(Unresolved::Statement) if !is_answered && !self.customer.is_handed_off => {
                if self.interpretation.has_interrogative || self.has_imminent_appointment() {
                    self.hand_off(HandoffReason::UnansweredQuestion);
                } else {
                    self.report_misunderstanding(previous_count + 1);
                }
            }
            Some(Unresolved::Statement) | None => {}
        }
    }

    fn has_imminent_appointment(&self) -> bool {
        let latest_start = self.business.calendar.now + ARRIVAL_PERIOD;
        self.customer.appointments.iter().any(|appointment| appointment.start <= latest_start)
    }

    fn report_misunderstanding(&mut self, count: u8) {
        if count < MAX_MISUNDERSTANDING_COUNT {
            self.state.misunderstanding_count = count;
            self.add_phrase("not-understood");
        } else if self.knowledge.settings.handoff_rules.misunderstood {
            self.transfer_to_person(HandoffReason::Misunderstood);
        } else {
            self.hand_off(HandoffReason::UnansweredQuestion);
        }
    }

    fn transfer_to_person(&mut self, reason: HandoffReason) {
        if matches!(reason, HandoffReason::Complaint) {
            self.add_phrase("apology");
        }
        self.add_phrase("transfer");
        if reason == HandoffReason::Health {
            self.add_phrase("health-advice");
        }
        self.actions = vec![Action::HandOff(reason)];
        self.previous_question = None;
        self.state.clear_topic();
    }
}
