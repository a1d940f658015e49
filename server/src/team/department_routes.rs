use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::model::{Department, DepartmentRequest};
use super::{begin_team_change, departments, queries};
use crate::accounts::access::{Member, Owner};
use crate::error::ApiResult;
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;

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

/// Adds a department.
#[utoipa::path(tag = "team", request_body = DepartmentRequest,
    responses((status = CREATED, body = Department)))]
#[post("/departments")]
pub async fn create_department(
    state: Data<AppState>,
    owner: Owner,
    ValidJson(body): ValidJson<DepartmentRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_team_change(&state, &owner).await?;
    let department =
        departments::create_department(&mut transaction, owner.workspace_id, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(department))
}

/// Changes a department's name, permissions, members or channels.
#[utoipa::path(tag = "team", request_body = DepartmentRequest,
    responses((status = OK, body = Department)))]
#[patch("/departments/{id}")]
pub async fn update_department(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<DepartmentRequest>,
) -> ApiResult<Json<Department>> {
    let mut transaction = begin_team_change(&state, &owner).await?;
    let department =
        departments::update_department(&mut transaction, owner.workspace_id, *id, &body).await?;
    transaction.commit().await?;
    Ok(Json(department))
}

/// Deletes a department. Its conversations and deals move to the default department.
#[utoipa::path(tag = "team", responses((status = NO_CONTENT)))]
#[delete("/departments/{id}")]
pub async fn delete_department(
    state: Data<AppState>,
    owner: Owner,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_team_change(&state, &owner).await?;
    departments::delete_department(&mut transaction, owner.workspace_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
