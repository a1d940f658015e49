use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::editing::{add_catalog_item, change_catalog_item};
use super::model::{CatalogItem, CreateCatalogItemRequest, UpdateCatalogItemRequest};
use super::queries;
use crate::accounts::access::{Member, require_access};
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::Page;
use crate::http::validation::ValidJson;
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists the whole catalog, inactive items included, in order of creation.
#[utoipa::path(tag = "catalog", responses((status = OK, body = Page<CatalogItem>)))]
#[get("/catalog-items")]
pub async fn list_catalog_items(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<Page<CatalogItem>>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::list_catalog_items(&mut connection, member.workspace_id).await?.into()))
}

/// Adds a service or a package.
#[utoipa::path(tag = "catalog", request_body = CreateCatalogItemRequest,
    responses((status = CREATED, body = CatalogItem)))]
#[post("/catalog-items")]
pub async fn create_catalog_item(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreateCatalogItemRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_catalog_edit(&state, &member).await?;
    let item = add_catalog_item(&mut transaction, member.workspace_id, &body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(item))
}

/// Changes a catalog item.
#[utoipa::path(tag = "catalog", request_body = UpdateCatalogItemRequest,
    responses((status = OK, body = CatalogItem)))]
#[patch("/catalog-items/{id}")]
pub async fn update_catalog_item(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdateCatalogItemRequest>,
) -> ApiResult<Json<CatalogItem>> {
    let mut transaction = begin_catalog_edit(&state, &member).await?;
    let item = change_catalog_item(&mut transaction, member.workspace_id, *id, &body).await?;
    transaction.commit().await?;
    Ok(Json(item))
}

/// Deletes a catalog item. Quotes and appointments that used it remain.
#[utoipa::path(tag = "catalog", responses((status = NO_CONTENT)))]
#[delete("/catalog-items/{id}")]
pub async fn delete_catalog_item(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_catalog_edit(&state, &member).await?;
    if !queries::delete_catalog_item(&mut transaction, member.workspace_id, *id).await? {
        return Err(ApiError::not_found("catalog item"));
    }
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Checks the permission and the plan, and begins a transaction that publishes the change.
async fn begin_catalog_edit<'a>(
    state: &'a AppState,
    member: &Member,
) -> ApiResult<Transaction<'a>> {
    require_access(member.permissions.edit_catalog, "the editCatalog permission")?;
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(state).await?;
    transaction.publish_resource_change(member.workspace_id, "catalog");
    Ok(transaction)
}
