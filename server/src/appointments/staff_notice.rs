use uuid::Uuid;

use super::model::Appointment;
use crate::notifications::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, notify_recipients,
};
use crate::realtime::change::Change;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// Refreshes every open agenda, and notifies the appointment's owner unless that is `actor_id`.
pub async fn notify_owner(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    appointment: &Appointment,
    kind: NotificationKind,
    actor_id: Option<Uuid>,
) -> sqlx::Result<()> {
    transaction.publish_change(workspace.id, Change::AppointmentUpdated(appointment.id));
    let notification = NewNotification {
        workspace_id: workspace.id,
        kind,
        target: NotificationTarget::Appointment(appointment.id),
        recipients: Recipients::Users(vec![appointment.owner_id]),
        actor_id,
        detail: appointment.get_service_name(workspace),
    };
    notify_recipients(transaction, notification).await
}
