//! A reminder's Confirm, Reschedule and Cancel buttons.

use uuid::Uuid;

use super::booking::Actor;
use super::changes::{AppointmentChanges, change_appointment};
use super::model::{Appointment, AppointmentStatus};
use super::queries::find_appointment;
use super::staff_notice::notify_owner;
use super::wording::AppointmentWording;
use crate::conversations::model::Conversation;
use crate::error::ApiResult;
use crate::localization::translate;
use crate::messages::model::{MessageContent, ReplyButton};
use crate::messages::outbound::{Sender, find_send_refusal, queue_outbound_message};
use crate::notifications::NotificationKind;
use crate::templates::starter::{StarterTemplate, TemplateFallback};
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum ReminderAction {
    Confirm,
    Reschedule,
    Cancel,
}

const ACTION_NAMES: [(ReminderAction, &str); 3] = [
    (ReminderAction::Confirm, "confirm"),
    (ReminderAction::Reschedule, "reschedule"),
    (ReminderAction::Cancel, "cancel"),
];

#[derive(Clone, Copy)]
pub struct ReminderTap {
    pub action: ReminderAction,
    pub appointment_id: Uuid,
    revision: i32,
}

impl ReminderTap {
    pub fn parse(payload: &str) -> Option<Self> {
        let ["reminder", action_name, appointment_id, revision] =
            payload.split(':').collect::<Vec<_>>()[..]
        else {
            return None;
        };
        let (action, _) = ACTION_NAMES.into_iter().find(|(_, name)| *name == action_name)?;
        Some(Self {
            action,
            appointment_id: appointment_id.parse().ok()?,
            revision: revision.parse().ok()?,
        })
    }
}

fn format_payload(appointment: &Appointment, action_name: &str) -> String {
    format!("reminder:{action_name}:{}:{}", appointment.id, appointment.revision)
}

pub fn build_reminder_template(
    appointment: &Appointment,
    wording: &AppointmentWording,
) -> TemplateFallback {
    let template = StarterTemplate::Reminder {
        service: wording.service.to_owned(),
        time: wording.time.clone(),
        button_payloads: ACTION_NAMES.map(|(_, name)| format_payload(appointment, name)),
    };
    TemplateFallback { language: wording.language.to_owned(), template }
}

pub fn build_reminder_message(
    appointment: &Appointment,
    wording: &AppointmentWording,
) -> MessageContent {
    let buttons = ACTION_NAMES.map(|(_, name)| ReplyButton {
        title: translate(wording.language, &format!("appointment-button-{name}"), &[]),
        payload: format_payload(appointment, name),
    });
    MessageContent {
        buttons: buttons.into(),
        template_fallback: Some(build_reminder_template(appointment, wording)),
        ..wording.build_message("appointment-reminder")
    }
}

/// Applies Confirm or Cancel and answers the customer, whether or not the AI is on. Returns true
/// for a valid Reschedule, which the caller passes to the assistant or to staff. The caller holds
/// the locks of the agenda and the conversation.
pub async fn apply_reminder_tap(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    conversation: &Conversation,
    tap: ReminderTap,
) -> ApiResult<bool> {
    let now = transaction.now;
    let language = &conversation.customer.language;
    let appointment = find_appointment(transaction, workspace.id, tap.appointment_id)
        .await?
        .filter(|appointment| {
            appointment.customer_id == conversation.customer_id
                && appointment.revision == tap.revision
                && appointment.status.is_active()
                && appointment.start > now
        });

    let content = match (appointment, tap.action) {
        (None, _) => MessageContent {
            text: translate(language, "appointment-outdated", &[]),
            ..MessageContent::default()
        },
        (Some(_), ReminderAction::Reschedule) => return Ok(true),
        (Some(appointment), ReminderAction::Confirm) => {
            sqlx::query!(
                "UPDATE appointments SET confirmed_at = $2 WHERE id = $1",
                appointment.id,
                now
            )
            .execute(&mut **transaction)
            .await?;
            notify_owner(
                transaction,
                workspace,
                &appointment,
                NotificationKind::AppointmentConfirmed,
                None,
            )
            .await?;
            AppointmentWording::new(workspace, &appointment, language)?
                .build_message("appointment-confirmed")
        }
        (Some(appointment), ReminderAction::Cancel) => {
            let changes = AppointmentChanges {
                status: Some(AppointmentStatus::Cancelled),
                ..AppointmentChanges::default()
            };
            change_appointment(transaction, workspace, Actor::Automation, appointment.id, changes)
                .await?;
            AppointmentWording::new(workspace, &appointment, language)?
                .build_message("appointment-cancelled")
        }
    };
    if find_send_refusal(transaction, conversation, &Sender::Reminder, &content).await?.is_none() {
        queue_outbound_message(transaction, conversation, Sender::Reminder, content).await?;
    }
    Ok(false)
}
