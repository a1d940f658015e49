use super::escalation::schedule_escalation;
use super::model::{NewNotification, NotificationKind, NotificationTarget, STAFF_LANGUAGE};
use super::push::enqueue_pushes;
use super::queries::{find_local_start, upsert_notifications};
use crate::localization::translate;
use crate::realtime::change::Change;
use crate::transaction::Transaction;

/// Keeps a payload below the APNs limit of 4,096 bytes.
const MAX_DETAIL_CHARACTERS: usize = 200;

/// Notifies the recipients after the commit, replacing their notification about the same
/// conversation or appointment. It skips members who are inactive, muted the category or cannot
/// see a target conversation.
pub async fn notify(
    transaction: &mut Transaction<'_>,
    notification: NewNotification<'_>,
) -> sqlx::Result<()> {
    let NewNotification { workspace_id, kind, target, .. } = notification;
    let local_start = match target {
        NotificationTarget::Appointment(id) => {
            find_local_start(transaction, workspace_id, id).await?
        }
        _ => None,
    };
    let body = render_body(kind, notification.detail, &local_start.unwrap_or_default());
    let collapse_key = build_collapse_key(kind, target);
    let notification_ids =
        upsert_notifications(transaction, &notification, &collapse_key, &body).await?;
    for id in &notification_ids {
        transaction.publish_change(workspace_id, Change::NotificationCreated(*id));
    }
    enqueue_pushes(transaction, &notification_ids, kind).await?;
    if let (NotificationKind::Handoff, NotificationTarget::Conversation(id)) = (kind, target) {
        schedule_escalation(transaction, id).await?;
    }
    Ok(())
}

fn build_collapse_key(kind: NotificationKind, target: NotificationTarget) -> String {
    match target {
        NotificationTarget::Conversation(id) | NotificationTarget::Appointment(id) => {
            id.to_string()
        }
        NotificationTarget::Customer(id) => format!("{id}:{kind:?}"),
    }
}

fn render_body(kind: NotificationKind, detail: &str, start: &str) -> String {
    let detail: String = detail.trim().chars().take(MAX_DETAIL_CHARACTERS).collect();
    let message_id = match kind {
        NotificationKind::NewMessage if detail.is_empty() => "notification-new-attachment",
        _ => kind.message_id(),
    };
    translate(STAFF_LANGUAGE, message_id, &[("detail", detail.into()), ("start", start.into())])
        .trim_end()
        .to_owned()
}
