//! Creates an appointment, for a member or for the assistant.

use jiff::SignedDuration;
use uuid::Uuid;

use super::customer_notice::schedule_announcement;
use super::deal_link::link_deal;
use super::model::Appointment;
use super::queries::{list_overlapping_ids, load_appointments, lock_agenda, require_appointment};
use super::reminders::schedule_reminders;
use super::staff_notice::notify_owner;
use crate::availability::calendar::{SlotConflict, SlotRequest};
use crate::availability::queries::{load_calendar, require_active_members};
use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};
use crate::notifications::NotificationKind;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// Whose time an appointment takes, when, and for which service.
#[derive(Clone, Copy, PartialEq)]
pub struct Reservation {
    pub owner_id: Uuid,
    pub start: Timestamp,
    pub duration_min: i32,
    pub catalog_item_id: Option<Uuid>,
}

impl Reservation {
    pub fn end(&self) -> Timestamp {
        self.start + SignedDuration::from_mins(self.duration_min.into())
    }
}

pub struct Booking {
    pub customer_id: Uuid,
    pub reservation: Reservation,
    pub note: String,
    pub conversation_id: Option<Uuid>,
}

#[derive(Clone, Copy)]
pub enum Actor {
    /// `check_availability` false overrides working hours, time off and booking rules.
    Member { user_id: Uuid, check_availability: bool, notify_customer: bool },
    /// The assistant or a reminder button. Its reply tells the customer.
    Automation,
}

impl Actor {
    pub fn user_id(self) -> Option<Uuid> {
        match self {
            Self::Member { user_id, .. } => Some(user_id),
            Self::Automation => None,
        }
    }
}

pub async fn book_appointment(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    actor: Actor,
    booking: &Booking,
) -> ApiResult<Appointment> {
    let reservation = &booking.reservation;
    lock_agenda(transaction, workspace.id).await?;
    require_future_start(reservation.start, transaction.now)?;
    require_references(transaction, workspace, booking.customer_id, reservation.catalog_item_id)
        .await?;
    check_reservation(transaction, workspace, actor, reservation, None).await?;

    let appointment_id = sqlx::query_scalar!(
        "INSERT INTO appointments (id, workspace_id, customer_id, catalog_item_id, owner_id,
                                   start_at, end_at, duration_min, note, booked_by_id, created_at,
                                   conversation_id)
         VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11,
                 (SELECT id FROM conversations WHERE id = $12 AND customer_id = $3))
         RETURNING id",
        Uuid::now_v7(),
        workspace.id.as_uuid(),
        booking.customer_id,
        reservation.catalog_item_id,
        reservation.owner_id,
        reservation.start,
        reservation.end(),
        reservation.duration_min,
        booking.note,
        actor.user_id(),
        transaction.now,
        booking.conversation_id,
    )
    .fetch_one(&mut **transaction)
    .await?;
    schedule_reminders(transaction, workspace.id, appointment_id, reservation.start).await?;
    schedule_announcement(transaction, workspace.id, appointment_id, actor).await?;

    let appointment = require_appointment(transaction, workspace.id, appointment_id).await?;
    link_deal(transaction, workspace, &appointment).await?;
    notify_owner(
        transaction,
        workspace,
        &appointment,
        NotificationKind::AppointmentBooked,
        actor.user_id(),
    )
    .await?;
    Ok(appointment)
}

pub(super) fn require_future_start(start: Timestamp, now: Timestamp) -> ApiResult<()> {
    if start > now { Ok(()) } else { Err(SlotConflict::Past.into()) }
}

pub(super) async fn require_references(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    customer_id: Uuid,
    catalog_item_id: Option<Uuid>,
) -> ApiResult<()> {
    let missing_field = sqlx::query_scalar!(
        "SELECT CASE
             WHEN NOT EXISTS (SELECT FROM customers WHERE workspace_id = $1 AND id = $2)
                 THEN 'customerId'
             WHEN $3::uuid IS NOT NULL
                  AND NOT EXISTS (SELECT FROM catalog_items WHERE workspace_id = $1 AND id = $3)
                 THEN 'catalogItemId'
         END",
        workspace.id.as_uuid(),
        customer_id,
        catalog_item_id,
    )
    .fetch_one(&mut **transaction)
    .await?;
    missing_field.map_or(Ok(()), |field| {
        Err(ApiError::invalid_field(&field, "unknown_record", "does not exist"))
    })
}

/// The overlap rule binds every actor; the rest of `Calendar::check_slot` a member may override.
pub(super) async fn check_reservation(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    actor: Actor,
    reservation: &Reservation,
    moved_appointment_id: Option<Uuid>,
) -> ApiResult<()> {
    let &Reservation { owner_id, start, duration_min, catalog_item_id } = reservation;
    require_active_members(transaction, workspace.id, &[owner_id], "ownerId").await?;

    let mut overlapping_ids =
        list_overlapping_ids(transaction, workspace.id, Some(owner_id), start..reservation.end())
            .await?;
    overlapping_ids.retain(|id| Some(*id) != moved_appointment_id);
    if let Some(other) =
        load_appointments(transaction, workspace.id, &overlapping_ids).await?.first()
    {
        return Err(ApiError::from(SlotConflict::Overlap)
            .with_detail("appointmentId", other.id)
            .with_detail("customerName", &other.customer_name)
            .with_detail("start", other.start)
            .with_detail("end", other.end));
    }

    if matches!(actor, Actor::Member { check_availability: false, .. }) {
        return Ok(());
    }
    let now = transaction.now;
    let calendar = load_calendar(transaction, workspace, start..reservation.end(), now).await?;
    let owner = calendar.find_member(owner_id).ok_or_else(|| ApiError::not_found("owner"))?;
    Ok(calendar.check_slot(
        owner,
        &SlotRequest {
            catalog_item_id,
            duration_min,
            owner_id: Some(owner_id),
            moved_appointment_id,
        },
        start,
    )?)
}

impl From<SlotConflict> for ApiError {
    fn from(conflict: SlotConflict) -> Self {
        match conflict {
            SlotConflict::Past => Self::invalid_field("start", "past_time", "is not in the future"),
            SlotConflict::Overlap => {
                Self::conflict("appointment_overlap", "ownerId has an overlapping appointment")
            }
            SlotConflict::TimeOff => Self::conflict("time_off", "ownerId has time off then"),
            SlotConflict::OutsideWorkingHours => {
                Self::conflict("outside_working_hours", "ownerId does not work then")
            }
            SlotConflict::NotPerformer => {
                Self::conflict("not_performer", "ownerId does not perform catalogItemId")
            }
            SlotConflict::Buffer => Self::conflict("buffer", "the time overlaps a buffer"),
        }
    }
}
