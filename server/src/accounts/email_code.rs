//! Single-use codes that prove access to an account's mailbox.

use jiff::SignedDuration;
use uuid::Uuid;

use super::queries::lock_user;
use crate::crypto::compute_hmac;
use crate::error::{ApiError, ApiResult};
use crate::mail::{queue_mail, require_mailer};
use crate::state::AppState;
use crate::transaction::Transaction;

const CODE_LIFETIME: SignedDuration = SignedDuration::from_mins(15);
const ATTEMPT_WINDOW: SignedDuration = SignedDuration::from_hours(24);
const MAX_FAILED_ATTEMPT_COUNT: i64 = 10;

#[derive(Clone, Copy)]
pub enum CodePurpose {
    VerifyEmail,
    ResetPassword,
    LinkGoogle,
}

impl CodePurpose {
    /// The value of `email_codes.purpose` and the name of the mail template.
    fn as_str(self) -> &'static str {
        match self {
            Self::VerifyEmail => "verify-email",
            Self::ResetPassword => "reset-password",
            Self::LinkGoogle => "link-google",
        }
    }
}

/// Mails a new code, which replaces the previous one for `purpose`.
pub async fn send_code(
    state: &AppState,
    user_id: Uuid,
    email: &str,
    purpose: CodePurpose,
) -> ApiResult<()> {
    require_mailer(state)?;
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    let mut transaction = Transaction::begin(state).await?;
    sqlx::query!(
        "INSERT INTO email_codes (user_id, purpose, code_hash, expires_at) VALUES ($1, $2, $3, $4)
         ON CONFLICT (user_id, purpose) DO UPDATE SET code_hash = $3, expires_at = $4",
        user_id,
        purpose.as_str(),
        &hash_code(state, &code),
        transaction.now + CODE_LIFETIME,
    )
    .execute(&mut *transaction)
    .await?;
    queue_mail(&mut transaction, email, purpose.as_str(), &[("code", &code)]).await?;
    Ok(transaction.commit().await?)
}

/// Returns a transaction whose commit consumes `code`. A failed attempt is recorded at once.
pub async fn redeem_code<'a>(
    state: &'a AppState,
    user_id: Uuid,
    purpose: CodePurpose,
    code: &str,
) -> ApiResult<Transaction<'a>> {
    let mut transaction = Transaction::begin(state).await?;
    let now = transaction.now;
    lock_user(&mut transaction, user_id).await?;
    let failed_attempt_count = sqlx::query_scalar!(
        r#"SELECT count(*) AS "count!" FROM failed_code_attempts
           WHERE user_id = $1 AND attempted_at > $2"#,
        user_id,
        now - ATTEMPT_WINDOW,
    )
    .fetch_one(&mut *transaction)
    .await?;
    if failed_attempt_count >= MAX_FAILED_ATTEMPT_COUNT {
        return Err(create_code_error());
    }

    let deletion = sqlx::query!(
        "DELETE FROM email_codes
         WHERE user_id = $1 AND purpose = $2 AND code_hash = $3 AND expires_at > $4",
        user_id,
        purpose.as_str(),
        &hash_code(state, code.trim()),
        now,
    )
    .execute(&mut *transaction)
    .await?;
    if deletion.rows_affected() == 1 {
        return Ok(transaction);
    }
    sqlx::query!(
        "INSERT INTO failed_code_attempts (user_id, attempted_at) VALUES ($1, $2)",
        user_id,
        now
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Err(create_code_error())
}

/// One error for every cause, so that it does not reveal whether an address has an account.
pub fn create_code_error() -> ApiError {
    let description = format!(
        "is incorrect or expired, or follows {MAX_FAILED_ATTEMPT_COUNT} failed attempts in 24 hours"
    );
    ApiError::invalid_field("code", "email_code", description)
}

fn hash_code(state: &AppState, code: &str) -> [u8; 32] {
    compute_hmac(&state.config.secret_key.derive_key("email-code"), code.as_bytes())
}
