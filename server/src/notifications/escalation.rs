//! Mail about an urgent conversation that nobody has read, in case no push arrived.

use jiff::SignedDuration;
use serde::{Deserialize, Serialize};
use uuid::Uuid;

use crate::jobs::{Job, JobContext, JobOutcome};
use crate::mail::queue_mail;
use crate::transaction::Transaction;

const ESCALATION_DELAY: SignedDuration = SignedDuration::from_mins(10);

pub async fn schedule_escalation(
    transaction: &mut Transaction<'_>,
    conversation_id: Uuid,
) -> sqlx::Result<()> {
    if transaction.state.mailer.is_none() {
        return Ok(());
    }
    let insertion = sqlx::query!(
        "INSERT INTO pending_escalations VALUES ($1) ON CONFLICT DO NOTHING",
        conversation_id
    )
    .execute(&mut **transaction)
    .await?;
    if insertion.rows_affected() == 1 {
        let run_at = transaction.now + ESCALATION_DELAY;
        transaction.enqueue_job_at(EscalateConversation { conversation_id }, run_at).await?;
    }
    Ok(())
}

#[derive(Serialize, Deserialize)]
pub struct EscalateConversation {
    conversation_id: Uuid,
}

impl Job for EscalateConversation {
    const KIND: &'static str = "escalate_conversation";

    async fn run(self, JobContext { state, .. }: JobContext) -> anyhow::Result<JobOutcome> {
        let mut transaction = Transaction::begin(&state).await?;
        let recipients = sqlx::query!(
            "WITH escalation AS (
                 DELETE FROM pending_escalations WHERE conversation_id = $1 RETURNING conversation_id
             )
             SELECT users.email, customers.name AS customer_name
             FROM escalation
             JOIN conversations ON conversations.id = escalation.conversation_id
             JOIN visible_departments USING (workspace_id, department_id)
             JOIN users ON users.id = user_id
             JOIN customers ON customers.id = customer_id
             WHERE is_urgent AND unread_count > 0 AND user_id = coalesce(assignee_id, user_id)
               AND push_enabled AND 'handoffs' <> ALL(muted_categories)",
            self.conversation_id,
        ).fetch_all(&mut *transaction).await?;
        for recipient in recipients {
            queue_mail(
                &mut transaction,
                &recipient.email,
                "urgent-conversation",
                &[("customer", &recipient.customer_name)],
            )
            .await?;
        }
        transaction.commit().await?;
        Ok(JobOutcome::Completed)
    }
}
