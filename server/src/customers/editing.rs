use uuid::Uuid;

use super::lead_score::refresh_lead_scores;
use super::model::{CreateCustomerRequest, Customer, UpdateCustomerRequest};
use super::queries::{get_customer, lock_customer};
use crate::conversations::updates::publish_customer_conversations;
use crate::database::acquire_advisory_lock;
use crate::error::{ApiError, ApiResult};
use crate::labels::normalize_labels;
use crate::phone::normalize_phone;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

pub async fn add_customer(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    request: CreateCustomerRequest,
) -> ApiResult<Customer> {
    let CreateCustomerRequest { name, phone, email, language, lead_score, tags } = request;
    let customer_id = Uuid::now_v7();
    sqlx::query!(
        "INSERT INTO customers (id, workspace_id, name, created_at) VALUES ($1, $2, $3, $4)",
        customer_id,
        workspace.id.as_uuid(),
        name,
        transaction.now
    )
    .execute(&mut **transaction)
    .await?;
    let details = UpdateCustomerRequest {
        phone: Some(phone),
        email: Some(email),
        language,
        lead_score,
        tags,
        ..Default::default()
    };
    change_customer(transaction, workspace, customer_id, details).await
}

pub async fn change_customer(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    customer_id: Uuid,
    request: UpdateCustomerRequest,
) -> ApiResult<Customer> {
    let now = transaction.now;
    lock_customer(transaction, workspace.id, customer_id).await?;
    let customer = get_customer(transaction, workspace.id, customer_id, now).await?;
    let phone = match request.phone {
        None => customer.phone,
        Some(Some(text)) if !text.trim().is_empty() => {
            Some(parse_unused_phone(transaction, workspace, &customer, &text).await?)
        }
        Some(_) => None,
    };
    sqlx::query!(
        "UPDATE customers
         SET name = coalesce($2, name), phone = $3, email = lower($4),
             language = coalesce($5, language), lead_score = coalesce($6, lead_score),
             score_override = coalesce($7, score_override), tags = $8
         WHERE id = $1",
        customer_id,
        request.name,
        phone,
        request.email.unwrap_or(customer.email),
        request.language,
        request.lead_score,
        request.score_override.or(request.lead_score.map(|_| true)),
        &normalize_labels(request.tags.unwrap_or(customer.tags)),
    )
    .execute(&mut **transaction)
    .await?;
    refresh_lead_scores(transaction, &[customer_id]).await?;
    publish_customer_conversations(transaction, customer_id).await?;
    get_customer(transaction, workspace.id, customer_id, now).await
}

/// Normalizes `text` and refuses a new number that another customer has.
async fn parse_unused_phone(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    customer: &Customer,
    text: &str,
) -> ApiResult<String> {
    let phone = normalize_phone(text, workspace.country.as_deref())
        .map_err(|error| ApiError::invalid_field("phone", error.to_rule(), error.to_string()))?;
    if customer.phone.as_ref() == Some(&phone) {
        return Ok(phone);
    }
    acquire_advisory_lock(transaction, &format!("customer-phone:{phone}")).await?;
    let other_customer = sqlx::query!(
        "SELECT id, name FROM customers WHERE workspace_id = $1 AND phone = $2 LIMIT 1",
        workspace.id.as_uuid(),
        phone
    )
    .fetch_optional(&mut **transaction)
    .await?;
    match other_customer {
        None => Ok(phone),
        Some(other) => Err(ApiError::invalid_field(
            "phone",
            "phone_taken",
            format!("belongs to customer {}", other.id),
        )
        .with_detail("name", other.name)),
    }
}
