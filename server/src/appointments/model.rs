use serde::{Deserialize, Serialize};
use serde_with::rust::double_option;
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use crate::availability::local_time::TimeInput;
use crate::clock::Timestamp;
use crate::http::validation::{trim_optional_string, trim_string};
use crate::localization::LocalizedText;
use crate::messages::model::Author;
use crate::workspaces::model::Workspace;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "appointment_status", rename_all = "lowercase")]
pub enum AppointmentStatus {
    Booked,
    Rescheduled,
    Cancelled,
    Done,
    NoShow,
}

impl AppointmentStatus {
    /// Only an active appointment blocks its owner's time and gets reminders.
    pub fn is_active(self) -> bool {
        matches!(self, Self::Booked | Self::Rescheduled)
    }
}

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "reminder_status", rename_all = "lowercase")]
pub enum ReminderStatus {
    Scheduled,
    Sent,
    /// Its time had passed at booking, a later one was due, or the appointment was cancelled.
    Skipped,
    /// No channel could deliver it, so the appointment's owner was asked to remind by hand.
    Manual,
}

#[derive(Clone, Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Reminder {
    pub lead_hours: i32,
    pub due_at: Timestamp,
    pub status: ReminderStatus,
    pub sent_at: Option<Timestamp>,
}

#[derive(Clone, Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Appointment {
    pub id: Uuid,
    pub customer_id: Uuid,
    pub customer_name: String,
    pub catalog_item_id: Option<Uuid>,
    /// Empty without a catalog item.
    pub service_name: LocalizedText,
    pub owner_id: Uuid,
    pub start: Timestamp,
    pub end: Timestamp,
    pub duration_min: i32,
    pub status: AppointmentStatus,
    pub is_paid: bool,
    pub note: String,
    /// `ai` or a user id.
    #[schema(value_type = String)]
    pub booked_by: Author,
    /// The reminders for the current start time.
    pub reminders: Vec<Reminder>,
    pub reminder_sent_at: Option<Timestamp>,
    /// When the customer tapped a reminder's Confirm button.
    pub confirmed_at: Option<Timestamp>,
    #[serde(skip)]
    pub conversation_id: Option<Uuid>,
    #[serde(skip)]
    pub revision: i32,
}

impl Appointment {
    /// In the workspace's default language; empty without a service.
    pub fn get_service_name(&self, workspace: &Workspace) -> &str {
        self.service_name.get_text(&workspace.default_lang, &workspace.default_lang)
    }
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct CreateAppointmentRequest {
    pub customer_id: Uuid,
    pub catalog_item_id: Option<Uuid>,
    /// The caller by default.
    pub owner_id: Option<Uuid>,
    pub start: TimeInput,
    /// The catalog item's duration by default, else 30.
    #[validate(range(min = 5, max = 480, code = "duration"))]
    pub duration_min: Option<i32>,
    #[serde(default, deserialize_with = "trim_string")]
    #[validate(length(max = 2000))]
    pub note: String,
    /// The conversation whose channel reminders prefer.
    pub conversation_id: Option<Uuid>,
    /// Also refuses, with a 409, a time that working hours, time off or a booking rule excludes.
    #[serde(default)]
    pub check_availability: bool,
    /// Sends the customer a confirmation.
    #[serde(default)]
    pub notify_customer: bool,
}

/// An absent field keeps its value.
#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct UpdateAppointmentRequest {
    pub customer_id: Option<Uuid>,
    #[serde(default, with = "double_option")]
    pub catalog_item_id: Option<Option<Uuid>>,
    pub owner_id: Option<Uuid>,
    pub start: Option<TimeInput>,
    #[validate(range(min = 5, max = 480, code = "duration"))]
    pub duration_min: Option<i32>,
    #[serde(default, deserialize_with = "trim_optional_string")]
    #[validate(length(max = 2000))]
    pub note: Option<String>,
    pub status: Option<AppointmentStatus>,
    /// "Done and paid": sets the status to `done` and wins the customer's deal.
    #[serde(default)]
    pub is_paid: bool,
    /// As in `CreateAppointmentRequest`.
    #[serde(default)]
    pub check_availability: bool,
    /// Tells the customer about a new time or a cancellation; true by default.
    pub notify_customer: Option<bool>,
}
