use actix_web::get;
use actix_web::web::{Data, Json};

use super::model::Department;
use super::queries;
use crate::accounts::access::Member;
use crate::accounts::model::User;
use crate::error::ApiResult;
use crate::http::pagination::Page;
use crate::state::AppState;

/// Lists the workspace's members, inactive ones included.
#[utoipa::path(tag = "team", responses((status = OK, body = Page<User>)))]
#[get("/users")]
pub async fn list_members(state: Data<AppState>, member: Member) -> ApiResult<Json<Page<User>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_members(&mut connection, member.workspace_id).await?.into()))
}

/// Lists the workspace's departments.
#[utoipa::path(tag = "team", responses((status = OK, body = Page<Department>)))]
#[get("/departments")]
pub async fn list_departments(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<Department>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_departments(&mut connection, member.workspace_id).await?.into()))
}
