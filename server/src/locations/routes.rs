use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, post, put};
use uuid::Uuid;

use super::model::{LocationRequest, SavedLocation};
use super::queries;
use crate::accounts::access::Member;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::workspaces::shared_lists::{begin_list_edit, check_list_capacity};

const MAX_LOCATION_COUNT: usize = 50;

/// Lists the workspace's saved locations, oldest first.
#[utoipa::path(tag = "locations", responses((status = OK, body = Page<SavedLocation>)))]
#[get("/locations")]
pub async fn list_locations(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<SavedLocation>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_locations(&mut connection, member.workspace_id).await?.into()))
}

/// Saves a location. A message then sends it by `locationId`.
#[utoipa::path(tag = "locations", request_body = LocationRequest,
    responses((status = CREATED, body = SavedLocation)))]
#[post("/locations")]
pub async fn create_location(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<LocationRequest>,
) -> ApiResult<HttpResponse> {
    let location = build_location(Uuid::now_v7(), body)?;
    let mut transaction = begin_list_edit(&state, &member, "locations").await?;
    let location_count =
        queries::list_locations(&mut transaction, member.workspace_id).await?.len();
    check_list_capacity(location_count, MAX_LOCATION_COUNT, "location_limit_reached")?;
    queries::upsert_location(&mut transaction, member.workspace_id, &location).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(location))
}

/// Replaces a saved location. Messages that were sent keep their copy.
#[utoipa::path(tag = "locations", request_body = LocationRequest,
    responses((status = OK, body = SavedLocation)))]
#[put("/locations/{id}")]
pub async fn replace_location(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<LocationRequest>,
) -> ApiResult<Json<SavedLocation>> {
    let location = build_location(*id, body)?;
    let mut transaction = begin_list_edit(&state, &member, "locations").await?;
    queries::get_location(&mut transaction, member.workspace_id, *id).await?;
    queries::upsert_location(&mut transaction, member.workspace_id, &location).await?;
    transaction.commit().await?;
    Ok(Json(location))
}

/// Deletes a saved location.
#[utoipa::path(tag = "locations", responses((status = NO_CONTENT)))]
#[delete("/locations/{id}")]
pub async fn delete_location(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_list_edit(&state, &member, "locations").await?;
    queries::delete_location(&mut transaction, member.workspace_id, *id).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

fn build_location(id: Uuid, request: LocationRequest) -> ApiResult<SavedLocation> {
    if request.address.is_empty() && request.map_link.is_empty() {
        return Err(ApiError::invalid_field("address", "required", "is required without mapLink"));
    }
    Ok(SavedLocation::new(id, request))
}
