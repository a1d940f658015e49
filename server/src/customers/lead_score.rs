//! Applies the SQL function `compute_lead_score` when a customer writes and as time passes.

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::clock::Timestamp;
use crate::database::collect_column;
use crate::realtime::change::Change;
use crate::state::AppState;
use crate::transaction::Transaction;

const DECAY_BATCH_SIZE: i64 = 500;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, Deserialize, sqlx::Type, ToSchema)]
#[serde(rename_all = "lowercase")]
#[sqlx(type_name = "lead_score", rename_all = "lowercase")]
pub enum LeadScore {
    Hot,
    Warm,
    Cold,
}

/// What the assistant concluded from a customer's latest messages.
pub struct CustomerActivity<'a> {
    pub customer_id: Uuid,
    pub occurred_at: Timestamp,
    /// The customer asked about a price, a booking or a payment.
    pub has_buying_intent: bool,
    pub detected_language: Option<&'a str>,
}

/// Locks the customers in id order, and updates their scores and languages.
pub async fn record_customer_activities(
    transaction: &mut Transaction<'_>,
    activities: &[CustomerActivity<'_>],
) -> sqlx::Result<()> {
    let customers = sqlx::query!(
        r#"UPDATE customers
           SET last_inbound_at = greatest(last_inbound_at, inbound_at),
               last_buying_intent_at = greatest(last_buying_intent_at, buying_intent_at),
               language = coalesce(detected_language, language)
           FROM (SELECT customer_id, max(occurred_at) AS inbound_at,
                        max(occurred_at) FILTER (WHERE has_buying_intent) AS buying_intent_at,
                        max(detected_language) AS detected_language
                 FROM unnest($1::uuid[], $2::timestamptz[], $3::boolean[], $4::text[])
                     AS activity (customer_id, occurred_at, has_buying_intent, detected_language)
                 GROUP BY customer_id) AS activity
           WHERE id = customer_id AND id = ANY(ARRAY(
               SELECT id FROM customers WHERE id = ANY((SELECT $1)::uuid[])
               ORDER BY id FOR NO KEY UPDATE))
           RETURNING id, lead_score <> compute_lead_score(customers, $5) AS "is_score_stale!""#,
        &collect_column(activities, |activity| activity.customer_id),
        collect_column(activities, |activity| activity.occurred_at) as _,
        &collect_column(activities, |activity| activity.has_buying_intent),
        collect_column(activities, |activity| activity.detected_language) as _,
        transaction.now,
    )
    .fetch_all(&mut **transaction)
    .await?;
    let stale_ids: Vec<_> =
        customers.iter().filter(|row| row.is_score_stale).map(|row| row.id).collect();
    if !stale_ids.is_empty() {
        refresh_lead_scores(transaction, &stale_ids).await?;
    }
    Ok(())
}

/// Recomputes the scores of `customer_ids` and publishes those that changed.
pub async fn refresh_lead_scores(
    transaction: &mut Transaction<'_>,
    customer_ids: &[Uuid],
) -> sqlx::Result<()> {
    let changed_customers = sqlx::query!(
        r#"WITH changed AS (
               UPDATE customers SET lead_score = compute_lead_score(customers, $2)
               WHERE id = ANY((SELECT $1::uuid[])::uuid[])
                 AND lead_score <> compute_lead_score(customers, $2)
               RETURNING id AS customer_id, workspace_id
           ), conversation AS (
               UPDATE conversations SET version = version + 1
               WHERE customer_id = ANY(ARRAY(SELECT customer_id FROM changed))
               RETURNING id, customer_id
           )
           SELECT workspace_id AS "workspace_id!", id AS "conversation_id?"
           FROM changed LEFT JOIN conversation USING (customer_id)"#,
        customer_ids,
        transaction.now,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for customer in changed_customers {
        let workspace_id = customer.workspace_id.into();
        transaction.publish_resource_change(workspace_id, "customers");
        if let Some(conversation_id) = customer.conversation_id {
            transaction.publish_change(workspace_id, Change::ConversationUpdated(conversation_id));
        }
    }
    Ok(())
}

pub async fn decay_lead_scores(state: Data<AppState>) -> anyhow::Result<()> {
    loop {
        let mut transaction = Transaction::begin(&state).await?;
        let customer_ids = sqlx::query_scalar!(
            "SELECT id FROM customers
             WHERE lead_score <> 'cold' AND lead_score <> compute_lead_score(customers, $1)
             LIMIT $2 FOR NO KEY UPDATE SKIP LOCKED",
            transaction.now,
            DECAY_BATCH_SIZE,
        )
        .fetch_all(&mut *transaction)
        .await?;
        if customer_ids.is_empty() {
            return Ok(());
        }
        refresh_lead_scores(&mut transaction, &customer_ids).await?;
        transaction.commit().await?;
    }
}
