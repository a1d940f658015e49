use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::{Validate, ValidationError};

use crate::http::validation::create_validation_error;
use crate::workspaces::model::WorkspaceId;

#[derive(Clone, Copy, Debug, PartialEq, Eq)]
pub enum NotificationKind {
    Handoff,
    Mention,
    AiPaused,
    AiReplyCancelled,
    AppointmentBooked,
    AppointmentChanged,
    AppointmentCancelled,
    AppointmentConfirmed,
    ReminderSent,
    ManualReminderRequired,
    QuoteAccepted,
    QuoteDeclined,
    PaymentReceived,
}

impl NotificationKind {
    pub fn get_category(self) -> NotificationCategory {
        match self {
            Self::Handoff | Self::AiPaused | Self::AiReplyCancelled => {
                NotificationCategory::Handoffs
            }
            Self::Mention => NotificationCategory::Mentions,
            Self::AppointmentBooked
            | Self::AppointmentChanged
            | Self::AppointmentCancelled
            | Self::AppointmentConfirmed => NotificationCategory::Appointments,
            Self::ReminderSent | Self::ManualReminderRequired => NotificationCategory::Reminders,
            Self::QuoteAccepted | Self::QuoteDeclined | Self::PaymentReceived => {
                NotificationCategory::Sales
            }
        }
    }

    pub fn get_message_id(self) -> &'static str {
        match self {
            Self::Handoff => "notification-handoff",
            Self::Mention => "notification-mention",
            Self::AiPaused => "notification-ai-paused",
            Self::AiReplyCancelled => "notification-ai-reply-cancelled",
            Self::AppointmentBooked => "notification-appointment-booked",
            Self::AppointmentChanged => "notification-appointment-changed",
            Self::AppointmentCancelled => "notification-appointment-cancelled",
            Self::AppointmentConfirmed => "notification-appointment-confirmed",
            Self::ReminderSent => "notification-reminder-sent",
            Self::ManualReminderRequired => "notification-manual-reminder-required",
            Self::QuoteAccepted => "notification-quote-accepted",
            Self::QuoteDeclined => "notification-quote-declined",
            Self::PaymentReceived => "notification-payment-received",
        }
    }
}

/// A group of kinds with one switch in the settings and one notification channel on Android.
#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "notification_category", rename_all = "lowercase")]
pub enum NotificationCategory {
    Messages,
    Handoffs,
    Mentions,
    Appointments,
    Reminders,
    Sales,
}

/// The record that a tap opens.
#[derive(Clone, Copy, Debug, Serialize, Deserialize, ToSchema)]
#[serde(tag = "type", content = "id", rename_all = "lowercase")]
pub enum NotificationTarget {
    Conversation(Uuid),
    Appointment(Uuid),
    Customer(Uuid),
}

pub enum Recipients {
    /// The assignee of the conversation with this id, else every member who can see it.
    Conversation(Uuid),
    Users(Vec<Uuid>),
}

pub struct NewNotification<'a> {
    pub workspace_id: WorkspaceId,
    pub kind: NotificationKind,
    pub target: NotificationTarget,
    pub recipients: Recipients,
    /// The member who caused the event, who is not notified.
    pub actor_id: Option<Uuid>,
    /// A message's text, a service or an amount; may be empty. The customer's name and an
    /// appointment's time are added from `target`.
    pub detail: &'a str,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Notification {
    /// The same over the WebSocket and through APNs.
    pub id: Uuid,
    /// A phone replaces the displayed notification that has the same key.
    pub collapse_key: String,
    pub category: NotificationCategory,
    pub title: String,
    pub body: String,
    pub target: Option<NotificationTarget>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationSettings {
    /// The master switch.
    pub push_enabled: bool,
    pub muted_categories: Vec<NotificationCategory>,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateNotificationSettingsRequest {
    pub push_enabled: Option<bool>,
    #[validate(length(max = 20))]
    pub muted_categories: Option<Vec<NotificationCategory>>,
}

#[derive(Deserialize, ToSchema, Validate)]
pub struct RegisterDeviceRequest {
    #[validate(custom(function = validate_device_token))]
    pub token: String,
}

/// The token becomes a path segment of the APNs URL.
fn validate_device_token(token: &str) -> Result<(), ValidationError> {
    if (1..=400).contains(&token.len()) && token.bytes().all(|byte| byte.is_ascii_hexdigit()) {
        return Ok(());
    }
    Err(create_validation_error("invalid", "expected 1 to 400 hexadecimal digits"))
}
