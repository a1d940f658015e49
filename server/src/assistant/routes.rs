use actix_web::web::{Data, Json};
use actix_web::{get, patch};

use super::queries::{AiActivity, count_ai_activity};
use super::settings::{AiSettings, UpdateAiSettingsRequest, load_ai_settings, save_ai_settings};
use crate::accounts::access::{Member, Owner};
use crate::error::ApiResult;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns the workspace's AI settings.
#[utoipa::path(tag = "aiSettings", responses((status = OK, body = AiSettings)))]
#[get("/ai-settings")]
pub async fn get_ai_settings(state: Data<AppState>, member: Member) -> ApiResult<Json<AiSettings>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(load_ai_settings(&mut connection, member.workspace_id).await?))
}

/// Changes the workspace's AI settings.
#[utoipa::path(tag = "aiSettings", request_body = UpdateAiSettingsRequest,
    responses((status = OK, body = AiSettings)))]
#[patch("/ai-settings")]
pub async fn update_ai_settings(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<UpdateAiSettingsRequest>,
) -> ApiResult<Json<AiSettings>> {
    let mut transaction = Transaction::begin(&state).await?;
    save_ai_settings(&mut transaction, owner.workspace_id, &body).await?;
    let settings = load_ai_settings(&mut transaction, owner.workspace_id).await?;
    transaction.publish_resource_change(owner.workspace_id, "aiSettings");
    // Each conversation's `aiState` depends on the settings.
    transaction.publish_resource_change(owner.workspace_id, "inbox");
    transaction.commit().await?;
    Ok(Json(settings))
}

/// Counts what the AI did today, in the workspace's time zone.
#[utoipa::path(tag = "inboxCounts", responses((status = OK, body = AiActivity)))]
#[get("/assistant/activity")]
pub async fn get_ai_activity(state: Data<AppState>, member: Member) -> ApiResult<Json<AiActivity>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(count_ai_activity(&mut connection, &member, state.clock.now()).await?))
}
