use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, patch, post};
use uuid::Uuid;

use super::editing::{add_customer, change_customer};
use super::model::{
    CreateCustomerRequest, Customer, CustomerCounts, CustomerFilter, UpdateCustomerRequest,
};
use super::queries::{self, CustomerSortKey};
use crate::accounts::access::Member;
use crate::error::ApiResult;
use crate::http::pagination::{Page, PageQuery};
use crate::http::validation::{ValidJson, ValidQuery};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists customers by name.
#[utoipa::path(tag = "customers", params(CustomerFilter, PageQuery),
    responses((status = OK, body = Page<Customer>)))]
#[get("/customers")]
pub async fn list_customers(
    state: Data<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<CustomerFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Customer>>> {
    let mut connection = state.pool.acquire().await?;
    let sort_keys = queries::list_customer_keys(
        &mut connection,
        member.workspace_id,
        &filter,
        page_query.decode_cursor()?,
        page_query.row_limit(),
    )
    .await?;
    let page = page_query.build_page(sort_keys, CustomerSortKey::clone);
    let ids: Vec<_> = page.items.iter().map(|key| key.id).collect();
    let items =
        queries::load_customers(&mut connection, member.workspace_id, &ids, state.clock.now())
            .await?;
    Ok(Json(Page { items, next_cursor: page.next_cursor }))
}

/// Counts customers per lead score and per tag.
#[utoipa::path(tag = "customers", responses((status = OK, body = CustomerCounts)))]
#[get("/customers/counts")]
pub async fn count_customers(
    state: Data<AppState>,
    member: Member,
) -> ApiResult<Json<CustomerCounts>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(queries::count_customers(&mut connection, member.workspace_id).await?))
}

/// Returns one customer.
#[utoipa::path(tag = "customers", responses((status = OK, body = Customer)))]
#[get("/customers/{id}")]
pub async fn get_customer(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<Customer>> {
    let mut connection = state.pool.acquire().await?;
    Ok(Json(
        queries::get_customer(&mut connection, member.workspace_id, *id, state.clock.now()).await?,
    ))
}

/// Adds a customer. A phone number can belong to only one.
#[utoipa::path(tag = "customers", request_body = CreateCustomerRequest,
    responses((status = CREATED, body = Customer)))]
#[post("/customers")]
pub async fn create_customer(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreateCustomerRequest>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_customer_edit(&state, &member).await?;
    let customer = add_customer(&mut transaction, &member.workspace, body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(customer))
}

/// Changes a customer's details, tags or lead score.
#[utoipa::path(tag = "customers", request_body = UpdateCustomerRequest,
    responses((status = OK, body = Customer)))]
#[patch("/customers/{id}")]
pub async fn update_customer(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdateCustomerRequest>,
) -> ApiResult<Json<Customer>> {
    let mut transaction = begin_customer_edit(&state, &member).await?;
    let customer = change_customer(&mut transaction, &member.workspace, *id, body).await?;
    // A deal shows its customer's name and score.
    transaction.publish_resource_change(member.workspace_id, "deals");
    transaction.commit().await?;
    Ok(Json(customer))
}

/// Checks the plan and begins a transaction whose commit refreshes the apps' customers.
pub async fn begin_customer_edit<'a>(
    state: &'a AppState,
    member: &Member,
) -> ApiResult<Transaction<'a>> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(state).await?;
    transaction.publish_resource_change(member.workspace_id, "customers");
    Ok(transaction)
}
