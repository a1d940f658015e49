use super::escalation::schedule_escalation;
use super::model::{
    NewNotification, NotificationKind, NotificationTarget, Recipients, STAFF_LANGUAGE,
};
use super::push::enqueue_pushes;
use super::queries::{self, NotificationContent, Subject};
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
    let Some(subject) = queries::find_subject(transaction, workspace_id, target).await? else {
        return Ok(());
    };
    let mut user_ids = match notification.recipients {
        Recipients::Conversation(id) => {
            queries::list_conversation_recipients(transaction, workspace_id, id).await?
        }
        Recipients::Users(user_ids) => user_ids,
    };
    user_ids.retain(|user_id| Some(*user_id) != notification.actor_id);

    let content = NotificationContent {
        collapse_key: build_collapse_key(kind, target),
        category: kind.category(),
        target,
        body: render_body(kind, notification.detail, &subject),
        subject,
    };
    let notification_ids =
        queries::upsert_notifications(transaction, workspace_id, &user_ids, &content).await?;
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

fn render_body(kind: NotificationKind, detail: &str, subject: &Subject) -> String {
    let detail: String = detail.trim().chars().take(MAX_DETAIL_CHARACTERS).collect();
    let message_id = match kind {
        NotificationKind::NewMessage if detail.is_empty() => "notification-new-attachment",
        _ => kind.message_id(),
    };
    let start = subject.local_start.as_deref().unwrap_or_default();
    translate(STAFF_LANGUAGE, message_id, &[("detail", detail.into()), ("start", start.into())])
        .trim_end()
        .to_owned()
}
