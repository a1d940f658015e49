//! The reasons offered when a deal is lost. A deal stores its reason as text.

use actix_web::web::{Data, Json};
use actix_web::{get, put};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use validator::{Validate, ValidationError};

use super::stages::begin_pipeline_edit;
use crate::accounts::access::Member;
use crate::error::ApiResult;
use crate::http::validation::ValidJson;
use crate::labels::{normalize_labels, validate_labels};
use crate::state::AppState;

const MAX_REASON_COUNT: usize = 20;
const MAX_REASON_LENGTH: usize = 100;

#[derive(Serialize, Deserialize, ToSchema, Validate)]
pub struct LostReasonList {
    #[validate(custom(function = validate_names))]
    names: Vec<String>,
}

fn validate_names(names: &[String]) -> Result<(), ValidationError> {
    validate_labels(names, MAX_REASON_COUNT, MAX_REASON_LENGTH)
}

/// Returns the lost reasons in order.
#[utoipa::path(tag = "deals", responses((status = OK, body = LostReasonList)))]
#[get("/lost-reasons")]
pub async fn get_lost_reasons(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<LostReasonList>> {
    let names = sqlx::query_scalar!(
        "SELECT name FROM lost_reasons WHERE workspace_id = $1 ORDER BY sort_order",
        member.workspace_id.as_uuid()
    )
    .fetch_all(&state.pool)
    .await?;
    Ok(Json(LostReasonList { names }))
}

/// Replaces the lost reasons. Deals that are already lost keep theirs.
#[utoipa::path(tag = "deals", request_body = LostReasonList,
    responses((status = OK, body = LostReasonList)))]
#[put("/lost-reasons")]
pub async fn replace_lost_reasons(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<LostReasonList>,
) -> ApiResult<Json<LostReasonList>> {
    let names = normalize_labels(&body.names);
    let workspace_id = member.workspace_id.as_uuid();
    let mut transaction = begin_pipeline_edit(&state, &member).await?;
    sqlx::query!("DELETE FROM lost_reasons WHERE workspace_id = $1", workspace_id)
        .execute(&mut *transaction)
        .await?;
    sqlx::query!(
        "INSERT INTO lost_reasons (workspace_id, name, sort_order)
         SELECT $1, name, ordinality FROM unnest($2::text[]) WITH ORDINALITY AS reasons (name)",
        workspace_id,
        &names,
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;
    Ok(Json(LostReasonList { names }))
}
