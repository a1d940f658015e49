//! Lets the business's own system report a payment. `docs/sales.md` describes the request.

use actix_web::http::StatusCode;
use actix_web::web::{Data, Json, Payload};
use actix_web::{HttpRequest, HttpResponse, post};
use rust_decimal::Decimal;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;
use validator::Validate;

use super::links::mark_link_paid;
use crate::accounts::access::Owner;
use crate::crypto::verify_hmac;
use crate::documents::pages::begin_public_request;
use crate::error::{ApiError, ApiResult};
use crate::http::validation::{parse_json_value, read_body};
use crate::money::scale_for_currency;
use crate::state::AppState;
use crate::workspaces::queries::get_workspace;

const MAX_CALLBACK_BYTES: usize = 4096;
const SIGNATURE_HEADER: &str = "X-Deskbell-Signature";

#[derive(Serialize, ToSchema)]
pub struct CallbackCredentials {
    url: String,
    secret: String,
}

#[derive(Deserialize, ToSchema, Validate)]
#[serde(rename_all = "camelCase")]
pub struct PaymentCallback {
    payment_link_id: Uuid,
    amount: Decimal,
    currency: String,
}

/// Issues a new callback secret, which invalidates the previous one.
#[utoipa::path(tag = "payments", responses((status = OK, body = CallbackCredentials)))]
#[post("/payment-methods/callback-secret")]
pub async fn create_callback_secret(
    state: Data<AppState>,
    owner: Owner,
) -> ApiResult<Json<CallbackCredentials>> {
    let workspace_id = owner.workspace_id.as_uuid();
    let version = sqlx::query_scalar!(
        "INSERT INTO payment_methods (workspace_id, callback_secret_version) VALUES ($1, 1)
         ON CONFLICT (workspace_id)
         DO UPDATE SET callback_secret_version = payment_methods.callback_secret_version + 1
         RETURNING callback_secret_version",
        workspace_id,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(CallbackCredentials {
        url: format!("{}/webhooks/payments", state.config.public_url),
        secret: derive_callback_secret(&state, workspace_id, version),
    }))
}

/// Marks a link as paid. `X-Deskbell-Signature` is `sha256=` and the HMAC of the body in hex.
#[utoipa::path(tag = "webhooks", security(()), request_body = PaymentCallback,
    responses((status = NO_CONTENT)))]
#[post("/webhooks/payments")]
pub async fn receive_payment_callback(
    state: Data<AppState>,
    request: HttpRequest,
    payload: Payload,
) -> ApiResult<HttpResponse> {
    let body = read_body(payload, MAX_CALLBACK_BYTES).await?;
    let callback: PaymentCallback =
        parse_json_value(serde_json::from_slice(&body).unwrap_or_default())?;
    let signature = request
        .headers()
        .get(SIGNATURE_HEADER)
        .and_then(|value| value.to_str().ok()?.strip_prefix("sha256="))
        .unwrap_or_default();
    let mut transaction = begin_public_request(&state, &request).await?;
    let link = sqlx::query!(
        "SELECT workspace_id, amount, currency, callback_secret_version
         FROM payment_links JOIN payment_methods USING (workspace_id) WHERE id = $1",
        callback.payment_link_id,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .filter(|link| {
        let secret =
            derive_callback_secret(&state, link.workspace_id, link.callback_secret_version);
        verify_hmac(secret.as_bytes(), &body, signature)
    })
    .ok_or_else(|| {
        let message = format!("{SIGNATURE_HEADER} does not match, or `paymentLinkId` is unknown");
        ApiError::new(StatusCode::UNAUTHORIZED, "invalid_signature", message)
    })?;
    let expected_amount = scale_for_currency(link.amount, &link.currency);
    if callback.amount != expected_amount || callback.currency != link.currency {
        return Err(ApiError::conflict(
            "payment_amount_mismatch",
            format!("the link is for {expected_amount} {}", link.currency),
        ));
    }
    let workspace =
        get_workspace(&mut transaction, link.workspace_id.into(), state.clock.now()).await?;
    mark_link_paid(&mut transaction, &workspace, callback.payment_link_id, None).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn derive_callback_secret(state: &AppState, workspace_id: Uuid, version: i32) -> String {
    hex::encode(
        state.config.secret_key.derive_key(&format!("payment-callback:{workspace_id}:{version}")),
    )
}
