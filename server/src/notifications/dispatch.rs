use super::escalation::schedule_escalation;
use super::model::{NewNotification, NotificationKind, NotificationTarget, Recipients};
use super::push::enqueue_pushes;
use super::queries::{NotificationDraft, load_body_context, upsert_notifications};
use crate::date_format::{DateStyle, format_datetime};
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
    notify_all(transaction, &[notification]).await
}

/// Like [`notify`], for `notifications` that have different targets.
pub async fn notify_all(
    transaction: &mut Transaction<'_>,
    notifications: &[NewNotification<'_>],
) -> sqlx::Result<()> {
    let mut drafts = Vec::new();
    for notification in notifications {
        let NewNotification { workspace_id, kind, target, actor_id, .. } = *notification;
        let (user_ids, recipient_conversation_id) = match &notification.recipients {
            Recipients::Users(user_ids) => (user_ids.clone(), None),
            Recipients::Conversation(id) => (Vec::new(), Some(*id)),
        };
        drafts.push(NotificationDraft {
            workspace_id,
            target,
            user_ids,
            recipient_conversation_id,
            actor_id,
            collapse_key: build_collapse_key(kind, target),
            category: kind.category(),
            body: render_body(transaction, notification).await?,
        });
        if let (NotificationKind::Handoff, NotificationTarget::Conversation(id)) = (kind, target) {
            schedule_escalation(transaction, id).await?;
        }
    }
    let mut notification_ids = Vec::new();
    for (workspace_id, id) in upsert_notifications(transaction, &drafts).await? {
        transaction.publish_change(workspace_id, Change::NotificationCreated(id));
        notification_ids.push(id);
    }
    enqueue_pushes(transaction, &notification_ids).await
}

fn build_collapse_key(kind: NotificationKind, target: NotificationTarget) -> String {
    match target {
        NotificationTarget::Conversation(id) | NotificationTarget::Appointment(id) => {
            id.to_string()
        }
        NotificationTarget::Customer(id) => format!("{id}:{kind:?}"),
    }
}

/// Uses the workspace's language. The text of a new message is shown as it is, without a query.
async fn render_body(
    transaction: &mut Transaction<'_>,
    notification: &NewNotification<'_>,
) -> sqlx::Result<String> {
    let detail: String = notification.detail.trim().chars().take(MAX_DETAIL_CHARACTERS).collect();
    let message_id = match notification.kind {
        NotificationKind::NewMessage if !detail.is_empty() => return Ok(detail),
        kind => kind.message_id(),
    };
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
        message_id,
        &[("detail", detail.into()), ("start", start.into())],
    );
    Ok(body.trim_end().to_owned())
}
