//! Offers slots, and books one that the customer accepted.

use jiff::SignedDuration;
use jiff::civil::Time;

use super::Planner;
use super::slot_search::search_slots;
use crate::assistant::dates::TimePreference;
use crate::assistant::dialogue::{BookingDraft, Question};
use crate::assistant::interpretation::{Answer, Intent};
use crate::assistant::model::HandoffReason;
use crate::assistant::plan::{Action, Statement};
use crate::availability::calendar::{DEFAULT_DURATION_MIN, Slot, SlotRequest};
use crate::availability::local_time::to_local;
use crate::clock::Timestamp;
use crate::deals::model::DealMilestone;

const MAX_DURATION_MIN: i32 = 480;

impl Planner<'_> {
    /// A time by itself asks for a slot, but not in "see you tomorrow" or "open on Sunday?".
    pub(super) fn has_time_request(&self) -> bool {
        let interpretation = self.interpretation;
        let has_details =
            !interpretation.preference.is_empty() || interpretation.member_id.is_some();
        let has_other_subject = self.has_intent(Intent::Hours)
            || self.has_intent(Intent::PaymentClaim)
            || !interpretation.faq_ids.is_empty();
        let is_small_talk = self.state.booking.is_none()
            && self.previous_question.is_none()
            && (interpretation.unresolved.is_some() || self.has_intent(Intent::Thanks));
        has_details && !has_other_subject && !is_small_talk
    }

    fn has_booking_request(&self) -> bool {
        let is_for_unknown_item =
            self.has_unknown_item() && self.interpretation.item_mentions.is_empty();
        let asks_other_time = self.state.booking.is_some()
            && (self.has_intent(Intent::Earlier) || self.has_intent(Intent::Later));
        let is_declining = self.interpretation.answer == Some(Answer::No)
            && self.previous_question.is_some()
            && self.interpretation.item_mentions.is_empty()
            && !self.interpretation.is_question;
        let asks_booking = (self.has_intent(Intent::Booking)
            || self.has_intent(Intent::Availability))
            && !is_declining;
        !is_for_unknown_item && (asks_booking || asks_other_time || self.has_time_request())
    }

    /// Runs before anything can interrupt the turn, so that "Friday" survives "which manicure?".
    pub(super) fn update_booking_draft(&mut self) {
        if !self.has_booking_request() {
            return;
        }
        let mut draft = self.state.booking.unwrap_or_default();
        draft.owner_id = self.interpretation.member_id.or(draft.owner_id);
        draft.preference = draft.preference.merge(self.interpretation.preference);
        if let Some(Question::Slots(starts)) = &self.previous_question
            && self.interpretation.preference.is_empty()
        {
            let window = self.find_relative_window(starts[0], starts[starts.len() - 1]);
            draft.preference =
                draft.preference.merge(TimePreference { window, ..TimePreference::default() });
        }
        self.state.booking = Some(draft);
    }

    /// The times before `first_start` for "earlier", or those after `last_start` for "later".
    pub(super) fn find_relative_window(
        &self,
        first_start: Timestamp,
        last_start: Timestamp,
    ) -> Option<(Time, Time)> {
        let get_time = |start: Timestamp, offset_minutes| {
            to_local(&self.business.calendar.time_zone, start)
                .time()
                .saturating_add(SignedDuration::from_mins(offset_minutes))
        };
        if self.has_intent(Intent::Earlier) {
            Some((Time::MIN, get_time(first_start, -1)))
        } else {
            self.has_intent(Intent::Later).then(|| (get_time(last_start, 1), Time::MAX))
        }
    }

    pub(super) fn continue_booking(&mut self) {
        let Some(draft) = self.state.booking.filter(|_| self.state.question.is_none()) else {
            return;
        };
        if !self.knowledge.settings.booking_enabled || self.state.has_multiple_booking_request {
            return self.hand_off_booking();
        }
        if let Some(start) = self.find_accepted_start() {
            match self.business.calendar.find_slot(&self.build_slot_request(draft), start) {
                Some(slot) => self.commit_slot(draft, slot),
                None => {
                    let local = to_local(&self.business.calendar.time_zone, start);
                    let preference = TimePreference {
                        date: Some(local.date()),
                        time: Some(local.time()),
                        ..TimePreference::default()
                    };
                    self.offer_slots(BookingDraft { preference, ..draft });
                }
            }
        } else if self.has_booking_request()
            || self.has_named_items
            || self.has_intent(Intent::Reschedule)
        {
            self.offer_slots(draft);
        } else if self.interpretation.answer == Some(Answer::No) {
            self.previous_question = None;
            self.add_phrase("offer-declined");
        }
    }

    /// After a question in the middle of a booking, asks again, so that the offer stays answerable.
    pub(super) fn repeat_open_offer(&mut self) {
        if let (Some(Question::Slots(_)), Some(draft), None) =
            (&self.previous_question, self.state.booking, &self.state.question)
            && !self.has_unknown_item()
        {
            self.offer_slots(draft);
        }
    }

    /// The offered start that the customer chose by button, by position, by naming it or with a yes.
    fn find_accepted_start(&self) -> Option<Timestamp> {
        let Some(Question::Slots(starts)) = &self.previous_question else { return None };
        let interpretation = self.interpretation;
        let asks_change = [Intent::Earlier, Intent::Later, Intent::Cancel]
            .into_iter()
            .any(|intent| self.has_intent(intent));
        if self.have_items_changed
            || asks_change
            || self.has_unknown_item()
            || interpretation.appointment_id.is_some()
        {
            return None;
        }
        let matching_starts: Vec<_> = starts
            .iter()
            .copied()
            .filter(|start| {
                interpretation
                    .preference
                    .allows_start(to_local(&self.business.calendar.time_zone, *start))
            })
            .collect();
        let names_option = interpretation.preference.time.is_some()
            && interpretation.unresolved.is_none()
            && (!interpretation.is_question || self.has_intent(Intent::Payment));
        match (interpretation.answer, &matching_starts[..]) {
            (Some(Answer::Choice(index)), _) => {
                starts.get(index).copied().filter(|start| matching_starts.contains(start))
            }
            (Some(Answer::Yes), [start]) => Some(*start),
            (None, [start]) if names_option => Some(*start),
            _ => None,
        }
    }

    fn build_slot_request(&self, draft: BookingDraft) -> SlotRequest {
        if let Some(moved) = self.find_appointment(draft.moved_appointment_id) {
            return SlotRequest {
                catalog_item_id: moved.catalog_item_id,
                duration_min: moved.duration_min,
                owner_id: draft.owner_id.or(Some(moved.owner_id)),
                moved_appointment_id: Some(moved.id),
            };
        }
        let items = self.list_selected_items();
        let total_duration = items
            .iter()
            .map(|item| item.duration_min.unwrap_or(DEFAULT_DURATION_MIN))
            .reduce(|total, duration| total + duration);
        SlotRequest {
            catalog_item_id: items.first().map(|item| item.id),
            duration_min: total_duration.unwrap_or(DEFAULT_DURATION_MIN),
            owner_id: draft.owner_id,
            moved_appointment_id: None,
        }
    }

    fn offer_slots(&mut self, mut draft: BookingDraft) {
        let request = self.build_slot_request(draft);
        let starts = search_slots(self.business, &request, draft.preference);
        if starts.is_empty() || request.duration_min > MAX_DURATION_MIN {
            return self.hand_off_booking();
        }
        if draft.moved_appointment_id.is_some() {
            self.add_phrase("move-offer");
        } else if !self.has_previous_draft && self.is_about_booked_service() {
            self.add_phrase("additional-offer");
        }
        let first_start = to_local(&self.business.calendar.time_zone, starts[0]);
        if !draft.preference.allows_start(first_start)
            || draft.preference.date.is_some_and(|date| date != first_start.date())
        {
            self.add_phrase("time-unavailable");
            draft.preference = TimePreference::default();
        }
        draft.preference.date = Some(first_start.date());
        self.state.booking = Some(draft);

        let named_owner =
            self.knowledge.members.iter().find(|member| Some(member.id) == draft.owner_id);
        self.statements.push(Statement::Slots {
            starts: starts.clone(),
            owner_name: named_owner.map(|member| member.first_name.as_str()),
        });
        self.ask_question(Question::Slots(starts));
        if draft.moved_appointment_id.is_none() {
            self.actions.push(Action::UpdateDeal(DealMilestone::Qualified));
        }
    }

    fn commit_slot(&mut self, draft: BookingDraft, slot: Slot) {
        self.state.booking = None;
        if let Some(moved) = self.find_appointment(draft.moved_appointment_id) {
            self.actions.push(Action::MoveAppointment { appointment_id: moved.id, slot });
            return self.describe_appointment(
                "appointment-moved",
                moved.catalog_item_id,
                slot.start,
            );
        }
        let duration_min = self.build_slot_request(draft).duration_min;
        self.actions.extend([
            Action::UpdateDeal(DealMilestone::Booked),
            Action::BookAppointment { slot, duration_min },
        ]);
        self.statements.push(Statement::Appointment {
            message_id: "appointment-booked",
            items: self.list_selected_items(),
            start: slot.start,
        });
        if std::mem::replace(&mut self.state.has_booked, true) {
            self.state.payment_link_id = None;
        }
        if !self.is_paid() {
            self.send_payment_link();
        }
    }

    fn hand_off_booking(&mut self) {
        self.state.booking = None;
        self.hand_off(HandoffReason::BookingRequest);
    }
}
