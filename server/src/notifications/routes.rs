use actix_web::http::StatusCode;
use actix_web::web::{Data, Json};
use actix_web::{HttpResponse, get, patch, post};
use uuid::Uuid;

use super::apns::PushOutcome;
use super::model::{
    Notification, NotificationCategory, NotificationSettings, RegisterDeviceRequest,
    UpdateNotificationSettingsRequest,
};
use super::push::{push_to_session, store_device_token};
use super::queries;
use crate::accounts::access::Member;
use crate::error::{ApiError, ApiResult};
use crate::http::rate_limit::check_attempt_rate;
use crate::http::validation::ValidJson;
use crate::localization::translate;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns the caller's notification switches.
#[utoipa::path(tag = "notifications", responses((status = OK, body = NotificationSettings)))]
#[get("/me/notifications")]
pub async fn get_notification_settings(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<NotificationSettings>> {
    Ok(Json(queries::get_settings(&mut *state.pool.acquire().await?, member.user_id).await?))
}

/// Changes the caller's notification switches.
#[utoipa::path(tag = "notifications", request_body = UpdateNotificationSettingsRequest,
    responses((status = OK, body = NotificationSettings)))]
#[patch("/me/notifications")]
pub async fn update_notification_settings(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<UpdateNotificationSettingsRequest>,
) -> ApiResult<Json<NotificationSettings>> {
    let mut connection = state.pool.acquire().await?;
    queries::update_settings(&mut connection, member.user_id, &body).await?;
    Ok(Json(queries::get_settings(&mut connection, member.user_id).await?))
}

/// Stores the APNs token of this session's phone. It is deleted with the session.
#[utoipa::path(tag = "devices", request_body = RegisterDeviceRequest, responses((status = NO_CONTENT)))]
#[post("/me/device")]
pub async fn register_device(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<RegisterDeviceRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    store_device_token(&mut transaction, member.session_id, &body.token).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Returns a test notification, after APNs has accepted it if this session has a device token.
#[utoipa::path(tag = "devices", responses((status = OK, body = Notification)))]
#[post("/me/device/test")]
pub async fn send_test_notification(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Notification>> {
    check_attempt_rate(&state, "test-notification", &member.user_id.to_string())?;
    let has_token =
        queries::has_device_token(&mut *state.pool.acquire().await?, member.session_id).await?;
    if has_token && state.apns.is_none() {
        return Err(ApiError::not_configured("push_not_configured", "APNS_KEY"));
    }
    let notification = Notification {
        id: Uuid::new_v4(),
        collapse_key: "test".to_owned(),
        category: NotificationCategory::Messages,
        title: translate(&member.workspace.default_lang, "notification-test-title", &[]),
        body: translate(&member.workspace.default_lang, "notification-test-body", &[]),
        target: None,
    };
    let message = match push_to_session(&state, member.session_id, &notification).await {
        Ok(None | Some(PushOutcome::Accepted)) => return Ok(Json(notification)),
        Ok(Some(PushOutcome::InvalidDeviceToken)) => "APNs rejected the device token",
        Err(error) => {
            tracing::warn!("cannot send a test notification: {error:#}");
            "the request to APNs failed"
        }
    };
    Err(ApiError::new(StatusCode::BAD_GATEWAY, "push_failed", message))
}
