use super::escalation::schedule_escalation;
use super::model::{NewNotification, NotificationKind, NotificationTarget};
use super::push::enqueue_pushes;
use super::queries::{load_body_context, upsert_notifications};
use crate::date_format::{DateStyle, format_datetime};
use crate::localization::translate;
use crate::realtime::change::Change;
use crate::transaction::Transaction;

/// Keeps a payload below the APNs limit of 4,096 bytes.
const MAX_DETAIL_CHARACTERS: usize = 200;

/// Notifies the recipients after the commit, replacing their notification about the same
/// conversation or appointment. It skips members who are inactive, muted the category or cannot
/// see a target conversation.
pub async fn notify_recipients(
    transaction: &mut Transaction<'_>,
    notification: NewNotification<'_>,
) -> sqlx::Result<()> {
    let NewNotification { workspace_id, kind, target, .. } = notification;
    let body = render_body(transaction, &notification).await?;
    let collapse_key = build_collapse_key(kind, target);
    let notification_ids =
        upsert_notifications(transaction, &notification, &collapse_key, &body).await?;
    for id in &notification_ids {
        transaction.publish_change(workspace_id, Change::NotificationCreated(*id));
    }
    enqueue_pushes(transaction, &notification_ids).await?;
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

pub(super) fn shorten_detail(detail: &str) -> String {
    detail.trim().chars().take(MAX_DETAIL_CHARACTERS).collect()
}

/// Uses the workspace's language.
async fn render_body(
    transaction: &mut Transaction<'_>,
    notification: &NewNotification<'_>,
) -> sqlx::Result<String> {
    let appointment_id = match notification.target {
        NotificationTarget::Appointment(id) => Some(id),
        _ => None,
    };
    let context = load_body_context(transaction, notification.workspace_id, appointment_id).await?;
    let start = context.local_start.map_or_else(String::new, |start| {
        format_datetime(start.to_jiff(), DateStyle::ShortDayAndTime, &context.language)
    });
    let body = translate(
        &context.language,
        notification.kind.get_message_id(),
        &[("detail", shorten_detail(notification.detail).into()), ("start", start.into())],
    );
    Ok(body.trim_end().to_owned())
}
