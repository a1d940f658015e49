//! The customer's side of a quote. The token in the URL is the only credential.

use actix_web::http::header::LOCATION;
use actix_web::web::{Data, Form, Path};
use actix_web::{HttpRequest, HttpResponse, get, post};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::document::{QuoteDocument, build_quote_document, render_pdf_response};
use super::lifecycle::record_quote_response;
use super::model::{Quote, QuoteStatus};
use super::queries::{get_quote, lock_quote};
use crate::documents::numbering::parse_url_token;
use crate::documents::pages::{begin_public_request, render_not_found_page, render_page};
use crate::error::ApiResult;
use crate::payments::queries::find_open_quote_link;
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;
use crate::workspaces::queries::get_workspace;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct QuotePage {
    #[serde(flatten)]
    document: QuoteDocument,
    payment_url: Option<String>,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteResponseForm {
    is_accepted: bool,
}

/// Shows a quote to the customer. It changes nothing, since platforms fetch links for previews.
#[utoipa::path(tag = "pages", security(()), responses((status = OK, content_type = "text/html")))]
#[get("/quote/{token}")]
pub async fn get_quote_page(
    state: Data<AppState>,
    request: HttpRequest,
    token: Path<String>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_public_request(&state, &request).await?;
    let Some((workspace, quote)) = find_quote_by_token(&mut transaction, &token).await? else {
        return render_not_found_page(&request);
    };
    let page = QuotePage {
        document: build_quote_document(&mut transaction, &workspace, &quote).await?,
        payment_url: find_open_quote_link(&mut transaction, workspace.id, quote.id)
            .await?
            .map(|link| link.url),
    };
    render_page("quote.html", &page)
}

/// Returns a quote as a PDF to the customer.
#[utoipa::path(tag = "pages", security(()),
    responses((status = OK, content_type = "application/pdf")))]
#[get("/quote/{token}/pdf")]
pub async fn get_public_quote_pdf(
    state: Data<AppState>,
    request: HttpRequest,
    token: Path<String>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_public_request(&state, &request).await?;
    let Some((workspace, quote)) = find_quote_by_token(&mut transaction, &token).await? else {
        return render_not_found_page(&request);
    };
    let document = build_quote_document(&mut transaction, &workspace, &quote).await?;
    drop(transaction);
    render_pdf_response(state, workspace.id, document).await
}

/// Accepts or declines a quote. Only the first answer before the expiry counts.
#[utoipa::path(tag = "pages", security(()), responses((status = SEE_OTHER)),
    request_body(content = QuoteResponseForm, content_type = "application/x-www-form-urlencoded"))]
#[post("/quote/{token}")]
pub async fn respond_to_quote(
    state: Data<AppState>,
    request: HttpRequest,
    token: Path<String>,
    form: Form<QuoteResponseForm>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_public_request(&state, &request).await?;
    let Some((workspace, quote)) = find_quote_by_token(&mut transaction, &token).await? else {
        return render_not_found_page(&request);
    };
    let quote = lock_quote(&mut transaction, workspace.id, quote.id).await?;
    if quote.is_open() {
        let status = if form.is_accepted { QuoteStatus::Accepted } else { QuoteStatus::Rejected };
        record_quote_response(&mut transaction, &workspace, &quote, status, None).await?;
        transaction.commit().await?;
    }
    Ok(HttpResponse::SeeOther().insert_header((LOCATION, quote.url)).finish())
}

async fn find_quote_by_token(
    transaction: &mut Transaction<'_>,
    token: &str,
) -> ApiResult<Option<(Workspace, Quote)>> {
    let now = transaction.now;
    let row = sqlx::query!(
        "SELECT id, workspace_id FROM quotes WHERE url_token = $1",
        parse_url_token(token)
    )
    .fetch_optional(&mut **transaction)
    .await?;
    let Some(row) = row else { return Ok(None) };
    let workspace = get_workspace(transaction, row.workspace_id.into(), now).await?;
    let quote = get_quote(transaction, workspace.id, row.id).await?;
    Ok(Some((workspace, quote)))
}
