//! What a customer reads about an appointment.

use super::model::Appointment;
use crate::availability::local_time::to_local;
use crate::date_format::{DateStyle, format_datetime};
use crate::localization::translate;
use crate::messages::model::{MessageCard, MessageContent};
use crate::workspaces::model::Workspace;

pub struct AppointmentWording<'a> {
    appointment: &'a Appointment,
    pub language: &'a str,
    /// The business's name for an appointment without a service.
    pub service: &'a str,
    pub time: String,
}

impl<'a> AppointmentWording<'a> {
    pub fn new(
        workspace: &'a Workspace,
        appointment: &'a Appointment,
        language: &'a str,
    ) -> anyhow::Result<Self> {
        let service = appointment.service_name.get_text(language, &workspace.default_lang);
        let local_start = to_local(&workspace.load_time_zone()?, appointment.start);
        Ok(Self {
            appointment,
            language,
            service: if service.is_empty() { &workspace.name } else { service },
            time: format_datetime(local_start, DateStyle::DayAndTime, language),
        })
    }

    /// `message_id` names a message of `appointments.ftl`.
    pub fn build_message(&self, message_id: &str) -> MessageContent {
        MessageContent {
            text: translate(
                self.language,
                message_id,
                &[("service", self.service.into()), ("time", self.time.as_str().into())],
            ),
            card: Some(MessageCard::Appointment(self.appointment.id)),
            ..MessageContent::default()
        }
    }
}
