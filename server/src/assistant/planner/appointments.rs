//! Looks up, moves and cancels the customer's own appointments.

use uuid::Uuid;

use super::Planner;
use crate::assistant::dates::TimePreference;
use crate::assistant::dialogue::{BookingDraft, Question};
use crate::assistant::facts::UpcomingAppointment;
use crate::assistant::interpretation::{Answer, Intent};
use crate::assistant::model::HandoffReason;
use crate::assistant::plan::{Action, Statement};
use crate::availability::local_time::to_local;
use crate::clock::Timestamp;

const MAX_OPTION_COUNT: usize = 5;

impl Planner<'_> {
    pub(super) fn find_appointment(
        &self,
        appointment_id: Option<Uuid>,
    ) -> Option<UpcomingAppointment> {
        self.customer
            .appointments
            .iter()
            .copied()
            .find(|appointment| Some(appointment.id) == appointment_id)
    }

    pub(super) fn describe_appointment(
        &mut self,
        message_id: &'static str,
        catalog_item_id: Option<Uuid>,
        start: Timestamp,
    ) {
        self.statements.push(Statement::Appointment {
            message_id,
            items: self.knowledge.list_items(catalog_item_id.as_slice()),
            start,
        });
    }

    pub(super) fn apply_appointment_choice(&mut self, appointment_ids: &[Uuid], intent: Intent) {
        if let Some(Answer::Choice(index)) = self.interpretation.answer {
            self.appointment_id = appointment_ids.get(index).copied();
        }
        if self.appointment_id.is_some()
            || !self.interpretation.preference.is_empty()
            || !self.interpretation.item_mentions.is_empty()
        {
            self.intents.insert(intent);
        }
    }

    pub(super) fn apply_cancellation_answer(&mut self, appointment_id: Uuid) {
        let Some(appointment) = self.find_appointment(Some(appointment_id)) else { return };
        let repeats_request =
            self.intents.remove(&Intent::Cancel) && !self.interpretation.is_question;
        let is_confirmed =
            self.interpretation.answer.map_or(repeats_request, |answer| answer == Answer::Yes);
        if self.has_intent(Intent::Reschedule) || (!is_confirmed && self.has_time_request()) {
            self.appointment_id = Some(appointment_id);
            self.intents.insert(Intent::Reschedule);
            return;
        }
        self.intents.remove(&Intent::Booking);
        if is_confirmed {
            self.actions.push(Action::CancelAppointment(appointment_id));
        }
        self.describe_appointment(
            if is_confirmed { "appointment-cancelled" } else { "assistant-upcoming" },
            appointment.catalog_item_id,
            appointment.start,
        );
    }

    pub(super) fn manage_appointments(&mut self) {
        let Some(intent) = self.find_appointment_intent() else {
            return self.end_move_for_other_service();
        };
        let has_open_offer = matches!(self.previous_question, Some(Question::Slots(_)));
        if has_open_offer
            && intent == Intent::Reschedule
            && self.appointment_id.is_none()
            && (self.customer.appointments.is_empty()
                || self.state.booking.is_some_and(|draft| draft.moved_appointment_id.is_some()))
        {
            return;
        }

        self.state.booking = None;
        match self.list_referenced_appointments()[..] {
            [] if has_open_offer && intent == Intent::Cancel => self.add_phrase("no-problem"),
            [] => self.hand_off(HandoffReason::BookingRequest),
            [appointment, ..] if intent == Intent::AppointmentQuery => self.describe_appointment(
                "assistant-upcoming",
                appointment.catalog_item_id,
                appointment.start,
            ),
            [appointment] if intent == Intent::Cancel => {
                self.appointment_id = Some(appointment.id);
                self.describe_appointment(
                    "assistant-ask-cancellation",
                    appointment.catalog_item_id,
                    appointment.start,
                );
                self.ask_question(Question::Cancellation(appointment.id));
            }
            [appointment] => self.begin_move(appointment),
            ref appointments => {
                self.statements.push(Statement::WhichAppointment(appointments.to_vec()));
                self.ask_question(Question::Appointments {
                    appointment_ids: appointments
                        .iter()
                        .map(|appointment| appointment.id)
                        .collect(),
                    intent,
                });
            }
        }
    }

    fn find_appointment_intent(&self) -> Option<Intent> {
        [Intent::Reschedule, Intent::Cancel, Intent::AppointmentQuery]
            .into_iter()
            .find(|intent| self.has_intent(*intent))
            .or_else(|| self.infer_appointment_intent())
    }

    /// From a customer with an appointment, a time by itself adds no second one: "Friday at 3,
    /// right?" asks about that appointment, and "can we do 4?" moves it.
    fn infer_appointment_intent(&self) -> Option<Intent> {
        let interpretation = self.interpretation;
        let asks_other_time = (self.has_intent(Intent::Earlier) || self.has_intent(Intent::Later))
            && (interpretation.is_question || interpretation.has_interrogative)
            && interpretation.unresolved.is_none();
        if self.customer.appointments.is_empty()
            || self.previous_question.is_some()
            || self.have_items_changed
            || !(self.has_time_request() || asks_other_time)
        {
            return None;
        }
        let has_day =
            interpretation.preference.date.or(interpretation.preference.earliest_date).is_some();
        let asks_new_booking = has_day && interpretation.has_buying_intent();
        let is_time_only =
            !self.has_previous_draft && !asks_new_booking && self.is_about_booked_service();
        let asks_change = asks_other_time || interpretation.member_id.is_some();
        let matches_appointment = !asks_change
            && self.customer.appointments.iter().any(|appointment| {
                interpretation
                    .preference
                    .allows_start(to_local(&self.business.calendar.time_zone, appointment.start))
            });
        if interpretation.answer == Some(Answer::No) {
            Some(Intent::Reschedule)
        } else if matches_appointment && (is_time_only || interpretation.preference.time.is_some())
        {
            Some(Intent::AppointmentQuery)
        } else {
            is_time_only.then_some(Intent::Reschedule)
        }
    }

    /// The customer has an appointment, and no other service is under discussion.
    pub(super) fn is_about_booked_service(&self) -> bool {
        self.has_booked_selected_item()
            || (self.state.item_ids.is_empty() && !self.customer.appointments.is_empty())
    }

    /// Naming another service during a move asks for a new appointment.
    fn end_move_for_other_service(&mut self) {
        let Some(draft) = self.state.booking else { return };
        let moved_item_id = self
            .find_appointment(draft.moved_appointment_id)
            .and_then(|appointment| appointment.catalog_item_id);
        if self.has_named_items
            && moved_item_id.is_some_and(|item_id| !self.state.item_ids.contains(&item_id))
        {
            self.state.booking = Some(BookingDraft { moved_appointment_id: None, ..draft });
        }
    }

    /// Narrows the customer's appointments by the button, date or service that the message gives.
    fn list_referenced_appointments(&self) -> Vec<UpcomingAppointment> {
        let is_referenced = |appointment: &UpcomingAppointment| {
            self.interpretation.preference.date
                == Some(to_local(&self.business.calendar.time_zone, appointment.start).date())
                || (self.has_named_items
                    && appointment
                        .catalog_item_id
                        .is_some_and(|item_id| self.state.item_ids.contains(&item_id)))
        };
        if let Some(appointment) = self.find_appointment(self.appointment_id) {
            return vec![appointment];
        }
        let appointments = &self.customer.appointments;
        let has_reference = appointments.iter().any(is_referenced);
        appointments
            .iter()
            .copied()
            .filter(|appointment| !has_reference || is_referenced(appointment))
            .take(MAX_OPTION_COUNT)
            .collect()
    }

    /// Without a new date, the search starts on the appointment's own day.
    fn begin_move(&mut self, appointment: UpcomingAppointment) {
        let current_day = TimePreference {
            earliest_date: Some(
                to_local(&self.business.calendar.time_zone, appointment.start).date(),
            ),
            window: self.find_relative_window(appointment.start, appointment.start),
            ..TimePreference::default()
        };
        self.appointment_id = Some(appointment.id);
        self.previous_question = None;
        self.intents.insert(Intent::Reschedule);
        self.state.booking = Some(BookingDraft {
            preference: current_day.merge(self.interpretation.preference),
            owner_id: self.interpretation.member_id,
            moved_appointment_id: Some(appointment.id),
        });
    }
}
