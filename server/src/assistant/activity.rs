use actix_web::get;
use actix_web::web::{Data, Json};
use serde::Serialize;
use utoipa::ToSchema;

use crate::accounts::access::Member;
use crate::error::ApiResult;
use crate::state::AppState;

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AiActivity {
    reply_count: i64,
    booking_count: i64,
}

/// Counts what the AI did today, in the workspace's time zone.
#[utoipa::path(tag = "inboxCounts", responses((status = OK, body = AiActivity)))]
#[get("/assistant/activity")]
pub async fn get_ai_activity(state: Data<AppState>, member: Member) -> ApiResult<Json<AiActivity>> {
    let activity = sqlx::query_as!(
        AiActivity,
        r#"SELECT (SELECT count(*) FROM response_samples
                   WHERE workspace_id = $1 AND responded_at >= date_trunc('day', $3::timestamptz, $4)
                     AND author_id IS NULL AND department_id = ANY($2)) AS "reply_count!",
                  (SELECT count(*) FROM appointments
                   WHERE workspace_id = $1 AND start_at >= day_start AND created_at >= day_start
                     AND booked_by_id IS NULL) AS "booking_count!"
           FROM date_trunc('day', $3::timestamptz, $4) AS day_start"#,
        member.workspace_id.as_uuid(),
        &member.visible_department_ids,
        state.clock.now(),
        member.workspace.time_zone,
    )
    .fetch_one(&state.pool)
    .await?;
    Ok(Json(activity))
}
