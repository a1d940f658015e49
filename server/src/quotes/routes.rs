use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, delete, get, patch, post};
use uuid::Uuid;

use super::document::{build_quote_document, render_pdf_response};
use super::drafts::{change_draft, insert_empty_draft, require_draft};
use super::lifecycle::{change_quote_status, queue_quote_message};
use super::model::{Quote, QuoteFilter, QuoteRequest, SendQuoteRequest};
use super::queries;
use crate::accounts::access::Member;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::{Page, PageQuery};
use crate::http::validation::{ValidJson, ValidQuery};
use crate::state::AppState;
use crate::transaction::Transaction;

/// Lists quotes, newest first.
#[utoipa::path(tag = "quotes", params(QuoteFilter, PageQuery),
    responses((status = OK, body = Page<Quote>)))]
#[get("/quotes")]
pub async fn list_quotes(
    state: Data<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<QuoteFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<Quote>>> {
    let mut transaction = Transaction::begin(&state).await?;
    let quotes = queries::list_quotes(
        &mut transaction,
        member.workspace_id,
        &filter,
        page_query.decode_cursor()?,
        page_query.row_limit(),
    )
    .await?;
    Ok(Json(page_query.build_page(quotes, |quote| quote.id)))
}

/// Returns one quote.
#[utoipa::path(tag = "quotes", responses((status = OK, body = Quote)))]
#[get("/quotes/{id}")]
pub async fn get_quote(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = Transaction::begin(&state).await?;
    Ok(Json(queries::get_quote(&mut transaction, member.workspace_id, *id).await?))
}

/// Returns a quote as a PDF.
#[utoipa::path(tag = "files", responses((status = OK, content_type = "application/pdf")))]
#[get("/quotes/{id}/pdf")]
pub async fn get_quote_pdf(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = Transaction::begin(&state).await?;
    let quote = queries::get_quote(&mut transaction, member.workspace_id, *id).await?;
    let document = build_quote_document(&mut transaction, &member.workspace, &quote).await?;
    drop(transaction);
    render_pdf_response(state, member.workspace_id, document).await
}

/// Creates a draft.
#[utoipa::path(tag = "quotes", request_body = QuoteRequest,
    responses((status = CREATED, body = Quote)))]
#[post("/quotes")]
pub async fn create_quote(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<QuoteRequest>,
) -> ApiResult<HttpResponse> {
    let customer_id = body
        .customer_id
        .ok_or_else(|| ApiError::invalid_field("customerId", "required", "is required"))?;
    let mut transaction = begin_quote_edit(&state, &member).await?;
    let draft = insert_empty_draft(&mut transaction, member.workspace_id, customer_id).await?;
    let quote = apply_quote_request(&mut transaction, &member, draft, body).await?;
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(quote))
}

/// Changes a draft's content, or any quote's status.
#[utoipa::path(tag = "quotes", request_body = QuoteRequest, responses((status = OK, body = Quote)))]
#[patch("/quotes/{id}")]
pub async fn update_quote(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<QuoteRequest>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = begin_quote_edit(&state, &member).await?;
    let quote = queries::lock_quote(&mut transaction, member.workspace_id, *id).await?;
    let quote = apply_quote_request(&mut transaction, &member, quote, body).await?;
    transaction.commit().await?;
    Ok(Json(quote))
}

/// Deletes a draft.
#[utoipa::path(tag = "quotes", responses((status = NO_CONTENT)))]
#[delete("/quotes/{id}")]
pub async fn delete_quote(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_quote_edit(&state, &member).await?;
    require_draft(&queries::lock_quote(&mut transaction, member.workspace_id, *id).await?)?;
    sqlx::query!("DELETE FROM quotes WHERE id = $1", *id).execute(&mut *transaction).await?;
    transaction.commit().await?;
    Ok(HttpResponse::NoContent().finish())
}

/// Sends a quote as a message with its link. If the send is refused, a draft stays a draft.
#[utoipa::path(tag = "quotes", request_body = SendQuoteRequest,
    responses((status = OK, body = Quote)))]
#[post("/quotes/{id}/send")]
pub async fn send_quote(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<SendQuoteRequest>,
) -> ApiResult<Json<Quote>> {
    let mut transaction = begin_quote_edit(&state, &member).await?;
    let quote = queries::lock_quote(&mut transaction, member.workspace_id, *id).await?;
    let quote = queue_quote_message(&mut transaction, &member, quote, body).await?;
    transaction.commit().await?;
    Ok(Json(quote))
}

async fn apply_quote_request(
    transaction: &mut Transaction<'_>,
    member: &Member,
    mut quote: Quote,
    request: QuoteRequest,
) -> ApiResult<Quote> {
    let status = request.status.unwrap_or(quote.status);
    if request.has_content_changes() {
        quote = change_draft(transaction, member.workspace_id, quote, request).await?;
    }
    change_quote_status(transaction, member, quote, status).await
}

async fn begin_quote_edit<'a>(state: &'a AppState, member: &Member) -> ApiResult<Transaction<'a>> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(state).await?;
    transaction.publish_resource_change(member.workspace_id, "quotes");
    Ok(transaction)
}
