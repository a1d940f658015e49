//! Applies the SQL function `compute_lead_score` when a customer writes and as time passes.

use actix_web::web::Data;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use crate::clock::Timestamp;
use crate::conversations::updates::publish_customer_conversations;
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
    pub occurred_at: Timestamp,
    /// The customer asked about a price, a booking or a payment.
    pub has_buying_intent: bool,
    pub detected_language: Option<&'a str>,
}

pub async fn record_customer_activity(
    transaction: &mut Transaction<'_>,
    customer_id: Uuid,
    activity: CustomerActivity<'_>,
) -> sqlx::Result<()> {
    let is_score_stale = sqlx::query_scalar!(
        r#"UPDATE customers
         SET last_inbound_at = greatest(last_inbound_at, $2),
             last_buying_intent_at = greatest(last_buying_intent_at, $3),
             language = coalesce($4, language)
         WHERE id = $1
         RETURNING lead_score <> compute_lead_score(customers, $5) AS "is_score_stale!""#,
        customer_id,
        activity.occurred_at,
        activity.has_buying_intent.then_some(activity.occurred_at),
        activity.detected_language,
        transaction.now,
    )
    .fetch_optional(&mut **transaction)
    .await?;
    if is_score_stale == Some(true) {
        refresh_lead_scores(transaction, &[customer_id]).await?;
    }
    Ok(())
}

/// Recomputes the scores of `customer_ids` and publishes those that changed.
pub async fn refresh_lead_scores(
    transaction: &mut Transaction<'_>,
    customer_ids: &[Uuid],
) -> sqlx::Result<()> {
    let changed_customers = sqlx::query!(
        "UPDATE customers SET lead_score = compute_lead_score(customers, $2)
         WHERE id = ANY(ARRAY(SELECT unnest($1::uuid[])))
           AND lead_score <> compute_lead_score(customers, $2)
         RETURNING id, workspace_id",
        customer_ids,
        transaction.now,
    )
    .fetch_all(&mut **transaction)
    .await?;
    for customer in changed_customers {
        publish_customer_conversations(transaction, customer.id).await?;
        transaction.publish_resource_change(customer.workspace_id.into(), "customers");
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
