use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::editing::{add_deal, change_deal, lock_editable_deal};
use super::model::{
    CreateDealRequest, Deal, DealFilter, Pipeline, PipelineFilter, UpdateDealRequest,
};
use super::queries;
use crate::accounts::access::Member;
use crate::error::ApiResult;
use crate::http::pagination::{Page, PageQuery};
use crate::http::validation::{ValidJson, ValidQuery};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Returns each stage with its totals and newest open deals.
#[utoipa::path(tag = "deals", params(PipelineFilter), responses((status = OK, body = Pipeline)))]
#[get("/pipeline")]
pub async fn get_pipeline(
    state: Data<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<PipelineFilter>,
) -> ApiResult<Json<Pipeline>> {
    let mut connection = state.pool.acquire().await?;
    let mut columns = Vec::new();
    for stage in queries::list_stages(&mut connection, member.workspace_id).await? {
        columns.push(queries::load_pipeline_column(&mut connection, stage, filter.owner_id).await?);
    }
    Ok(Json(Pipeline { columns }))
}

/// Lists deals, newest first.
#[utoipa::path(tag = "deals", params(DealFilter, PageQuery),
    responses((status = OK, body = Page<Deal>)))]
#[get("/deals")]
pub async fn list_deals(
    state: Data<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<DealFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Deal>>> {
    let mut connection = state.pool.acquire().await?;
    let deals = queries::list_deals(
        &mut connection,
        member.workspace_id,
        &filter,
        page_query.decode_cursor()?,
        page_query.row_limit(),
    )
    .await?;
    Ok(Json(page_query.build_page(deals, |deal| deal.id)))
}

/// Returns one deal.
#[utoipa::path(tag = "deals", responses((status = OK, body = Deal)))]
#[get("/deals/{id}")]
pub async fn get_deal(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<Deal>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::get_deal(&mut connection, member.workspace_id, *id).await?))
}

/// Opens a deal, linked to the customer's most recently active conversation.
#[utoipa::path(tag = "deals", request_body = CreateDealRequest,
    responses((status = CREATED, body = Deal)))]
#[post("/deals")]
pub async fn create_deal(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreateDealRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    let deal = add_deal(&mut transaction, &member, body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(deal))
}

/// Changes, moves, closes or reopens a deal. Another member's deal needs `editPipeline`.
#[utoipa::path(tag = "deals", request_body = UpdateDealRequest,
    responses((status = OK, body = Deal)))]
#[patch("/deals/{id}")]
pub async fn update_deal(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdateDealRequest>,
) -> ApiResult<Json<Deal>> {
    let mut transaction = Transaction::begin(&state).await?;
    let deal = change_deal(&mut transaction, &member, *id, body).await?;
    transaction.commit().await?;
    Ok(Json(deal))
}

/// Deletes a deal. Its quotes and payment links remain.
#[utoipa::path(tag = "deals", responses((status = NO_CONTENT)))]
#[delete("/deals/{id}")]
pub async fn delete_deal(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    lock_editable_deal(&mut transaction, &member, *id).await?;
    sqlx::query!("DELETE FROM deals WHERE id = $1", *id).execute(&mut *transaction).await?;
    queries::publish_deal_change(&mut transaction, member.workspace_id);
    transaction.publish_resource_change(member.workspace_id, "quotes");
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}
