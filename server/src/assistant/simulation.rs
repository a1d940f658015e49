//! Runs the assistant for an imaginary new customer, and applies its actions only in memory.

use uuid::Uuid;

use super::dialogue::{DialogueState, Question};
use super::facts::{BusinessFacts, CustomerFacts, UpcomingAppointment};
use super::interpretation::Interpretation;
use super::interpreter::{CustomerInput, TurnContext, interpret_messages};
use super::knowledge::Knowledge;
pub use super::plan::Action;
use super::planner::plan_reply;
use super::renderer::{RenderedReply, render_reply};
use crate::availability::local_time::to_local;
use crate::clock::Timestamp;
use crate::messages::model::ReplyButton;

pub struct Simulation<'a> {
    knowledge: &'a Knowledge,
    now: Timestamp,
    state: DialogueState,
    customer: CustomerFacts,
    language: String,
    buttons: Vec<ReplyButton>,
    is_ai_enabled: bool,
}

pub struct SimulatedTurn {
    pub reply: RenderedReply,
    pub actions: Vec<Action>,
    /// The items whose prices the reply states.
    pub quoted_item_ids: Vec<Uuid>,
    pub offered_starts: Vec<Timestamp>,
}

impl<'a> Simulation<'a> {
    pub fn new(knowledge: &'a Knowledge, now: Timestamp) -> Self {
        Self {
            knowledge,
            now,
            state: DialogueState::default(),
            customer: CustomerFacts::default(),
            language: knowledge.workspace.default_lang.clone(),
            buttons: Vec::new(),
            is_ai_enabled: true,
        }
    }

    pub(super) fn build_context(&self) -> TurnContext<'_> {
        TurnContext {
            knowledge: self.knowledge,
            state: &self.state,
            previous_language: &self.language,
            now: to_local(&self.knowledge.time_zone, self.now),
        }
    }

    /// The exact title of a button of the last reply stands for a tap on it.
    pub(super) fn build_input(&self, text: &str) -> CustomerInput {
        match self.buttons.iter().find(|button| button.title == text) {
            Some(button) => CustomerInput::Button { payload: button.payload.clone() },
            None => CustomerInput::Text(text.to_owned()),
        }
    }

    pub fn interpret_message(&self, text: &str) -> Interpretation {
        interpret_messages(&[self.build_input(text)], &self.build_context())
    }

    pub fn run_turn(
        &mut self,
        interpretation: &Interpretation,
        business: &BusinessFacts,
    ) -> SimulatedTurn {
        if let Some(language) = &interpretation.language {
            self.language.clone_from(language);
        }
        let mut plan = plan_reply(
            interpretation,
            self.state.clone(),
            self.knowledge,
            business,
            &self.customer,
        );
        if !self.is_ai_enabled {
            plan = Default::default();
        }
        let turn = SimulatedTurn {
            reply: render_reply(&plan, self.knowledge, &self.language),
            quoted_item_ids: plan.list_quoted_item_ids(),
            offered_starts: if let Some(Question::Slots(starts)) = &plan.state.question {
                starts.clone()
            } else {
                Vec::new()
            },
            actions: plan.actions,
        };
        self.state = plan.state;
        self.buttons.clone_from(&turn.reply.content.buttons);
        for action in &turn.actions {
            self.apply_action(*action);
        }
        turn
    }

    fn apply_action(&mut self, action: Action) {
        let appointments = &mut self.customer.appointments;
        match action {
            Action::BookAppointment { slot, duration_min } => {
                appointments.push(UpcomingAppointment {
                    id: Uuid::now_v7(),
                    start: slot.start,
                    duration_min,
                    catalog_item_id: self.state.item_ids.first().copied(),
                    owner_id: slot.owner_id,
                })
            }
            Action::MoveAppointment { appointment_id, slot } => {
                for appointment in
                    appointments.iter_mut().filter(|appointment| appointment.id == appointment_id)
                {
                    appointment.start = slot.start;
                }
            }
            Action::CancelAppointment(appointment_id) => {
                appointments.retain(|appointment| appointment.id != appointment_id)
            }
            Action::HandOff(reason) => {
                self.customer.is_handed_off = true;
                self.is_ai_enabled = !reason.is_rule();
            }
            Action::UpdateDeal(_) | Action::SendPaymentLink(_) => {}
        }
    }
}
