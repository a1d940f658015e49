//! Moves, edits, cancels or completes an appointment.

use uuid::Uuid;

use super::booking::{
    Actor, Reservation, check_reservation, require_future_start, require_references,
};
use super::customer_notice::schedule_announcement;
use super::deal_link::win_linked_deal;
use super::model::{Appointment, AppointmentStatus};
use super::queries::{lock_agenda, require_appointment};
use super::reminders::schedule_reminders;
use super::staff_notice::notify_owner;
use crate::clock::Timestamp;
use crate::error::{ApiError, ApiResult};
use crate::notifications::NotificationKind;
use crate::realtime::change::Change;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// A field that is `None` keeps its value.
#[derive(Default)]
pub struct AppointmentChanges {
    pub customer_id: Option<Uuid>,
    pub catalog_item_id: Option<Option<Uuid>>,
    pub owner_id: Option<Uuid>,
    pub start: Option<Timestamp>,
    pub duration_min: Option<i32>,
    pub note: Option<String>,
    pub status: Option<AppointmentStatus>,
    pub is_paid: bool,
}

pub async fn change_appointment(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    actor: Actor,
    appointment_id: Uuid,
    changes: AppointmentChanges,
) -> ApiResult<Appointment> {
    lock_agenda(transaction, workspace.id).await?;
    let previous = require_appointment(transaction, workspace.id, appointment_id).await?;
    let customer_id = changes.customer_id.unwrap_or(previous.customer_id);
    let reservation = Reservation {
        owner_id: changes.owner_id.unwrap_or(previous.owner_id),
        start: changes.start.unwrap_or(previous.start),
        duration_min: changes.duration_min.unwrap_or(previous.duration_min),
        catalog_item_id: changes.catalog_item_id.unwrap_or(previous.catalog_item_id),
    };
    let is_moved = reservation.start != previous.start;
    let status = compute_status(&previous, &changes, is_moved)?;
    let is_reactivated = status.is_active() && !previous.status.is_active();
    let takes_other_time = is_moved
        || reservation.owner_id != previous.owner_id
        || reservation.duration_min != previous.duration_min;
    let needs_new_reminders =
        status.is_active() && (is_moved || is_reactivated || customer_id != previous.customer_id);

    require_references(transaction, workspace, customer_id, reservation.catalog_item_id).await?;
    if is_moved {
        require_future_start(reservation.start, transaction.now)?;
    }
    if takes_other_time || is_reactivated {
        check_reservation(transaction, workspace, actor, &reservation, Some(appointment_id))
            .await?;
    }

    sqlx::query!(
        "UPDATE appointments
         SET customer_id = $2, catalog_item_id = $3, owner_id = $4, start_at = $5, end_at = $6,
             duration_min = $7, note = coalesce($8, note), status = $9, is_paid = is_paid OR $10,
             revision = revision + $11::boolean::integer,
             confirmed_at = CASE WHEN NOT $11 THEN confirmed_at END,
             reminder_sent_at = CASE WHEN NOT $11 THEN reminder_sent_at END,
             conversation_id = CASE WHEN customer_id = $2 THEN conversation_id END,
             deal_id = CASE WHEN customer_id = $2 THEN deal_id END,
             announced_start_at = CASE WHEN customer_id = $2 THEN announced_start_at END
         WHERE id = $1",
        appointment_id,
        customer_id,
        reservation.catalog_item_id,
        reservation.owner_id,
        reservation.start,
        reservation.end(),
        reservation.duration_min,
        changes.note,
        status,
        changes.is_paid,
        needs_new_reminders,
    )
    .execute(&mut **transaction)
    .await?;
    if needs_new_reminders {
        schedule_reminders(transaction, workspace.id, appointment_id, reservation.start).await?;
    }
    if needs_new_reminders || status == AppointmentStatus::Cancelled {
        schedule_announcement(transaction, workspace.id, appointment_id, actor).await?;
    }

    let appointment = require_appointment(transaction, workspace.id, appointment_id).await?;
    if changes.is_paid && !previous.is_paid {
        win_linked_deal(transaction, workspace, &appointment).await?;
    }
    notify_affected_owners(transaction, workspace, actor, &previous, &appointment).await?;
    Ok(appointment)
}

fn compute_status(
    previous: &Appointment,
    changes: &AppointmentChanges,
    is_moved: bool,
) -> ApiResult<AppointmentStatus> {
    let status = match changes.status {
        Some(status) => status,
        None if changes.is_paid => AppointmentStatus::Done,
        None if is_moved => AppointmentStatus::Rescheduled,
        None => previous.status,
    };
    if (previous.is_paid || changes.is_paid) && status != AppointmentStatus::Done {
        return Err(ApiError::conflict("appointment_paid", "a paid appointment has status `done`"));
    }
    Ok(status)
}

async fn notify_affected_owners(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    actor: Actor,
    previous: &Appointment,
    current: &Appointment,
) -> sqlx::Result<()> {
    transaction.publish_change(workspace.id, Change::AppointmentUpdated(current.id));
    let has_new_owner = current.owner_id != previous.owner_id;
    let is_rebooked = has_new_owner
        || current.start != previous.start
        || current.end != previous.end
        || !previous.status.is_active();
    let kind = if current.status == AppointmentStatus::Cancelled && previous.status.is_active() {
        NotificationKind::AppointmentCancelled
    } else if current.status.is_active() && is_rebooked {
        NotificationKind::AppointmentChanged
    } else {
        return Ok(());
    };
    if has_new_owner {
        notify_owner(transaction, workspace, previous, kind, actor.user_id()).await?;
    }
    notify_owner(transaction, workspace, current, kind, actor.user_id()).await
}
