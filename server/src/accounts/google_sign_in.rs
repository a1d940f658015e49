use uuid::Uuid;

use super::email_code::{CodePurpose, redeem_code, send_code};
use super::google_token::GoogleIdentity;
use super::queries;
use crate::error::{ApiError, ApiResult};
use crate::http::rate_limit::check_attempt_rate;
use crate::state::AppState;
use crate::transaction::Transaction;

const MAX_NAME_LENGTH: usize = 100;

/// Finds, links or creates the user of `identity`. Linking needs the emailed `code` unless Google
/// hosts the mailbox.
pub async fn resolve_google_user(
    state: &AppState,
    identity: &GoogleIdentity,
    code: Option<&str>,
) -> ApiResult<Uuid> {
    let name =
        identity.name.as_deref().filter(|name| !name.trim().is_empty()).unwrap_or(&identity.email);
    sqlx::query!(
        "INSERT INTO users (id, name, email, email_verified, google_subject, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT DO NOTHING",
        Uuid::now_v7(),
        name.chars().take(MAX_NAME_LENGTH).collect::<String>(),
        identity.email,
        identity.is_mailbox_verified(),
        identity.subject,
        state.clock.now(),
    )
    .execute(&state.pool)
    .await?;
    let user = sqlx::query!(
        r#"SELECT id, google_subject IS NOT DISTINCT FROM $1 AS "is_linked!" FROM users
           WHERE google_subject = $1 OR email = $2 ORDER BY 2 DESC LIMIT 1"#,
        identity.subject,
        identity.email,
    )
    .fetch_one(&state.pool)
    .await?;
    if !user.is_linked {
        link_identity(state, user.id, identity, code).await?;
    }
    Ok(user.id)
}

async fn link_identity(
    state: &AppState,
    user_id: Uuid,
    identity: &GoogleIdentity,
    code: Option<&str>,
) -> ApiResult<()> {
    let mut transaction = match code {
        _ if identity.is_mailbox_verified() => Transaction::begin(state).await?,
        Some(code) => redeem_code(state, user_id, CodePurpose::LinkGoogle, code).await?,
        None => {
            check_attempt_rate(state, "send-code", &identity.email)?;
            send_code(state, user_id, &identity.email, CodePurpose::LinkGoogle).await?;
            let message = "the address has an account; repeat the request with the emailed code";
            return Err(ApiError::conflict("link_code_required", message)
                .with_detail("email", &identity.email));
        }
    };
    queries::claim_unverified_account(&mut transaction, user_id).await?;
    sqlx::query!("UPDATE users SET google_subject = $2 WHERE id = $1", user_id, identity.subject)
        .execute(&mut *transaction)
        .await?;
    Ok(transaction.commit().await?)
}
