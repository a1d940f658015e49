use actix_web::web::{Data, Json, Path};
use actix_web::{HttpResponse, get, patch, post};
use uuid::Uuid;

use super::links::{
    NewPaymentLink, issue_payment_link, mark_link_paid, queue_payment_message, revoke_link,
};
use super::methods::load_payment_methods;
use super::model::{
    CreatePaymentLinkRequest, PaymentLink, PaymentLinkFilter, PaymentLinkStatus,
    SendPaymentLinkRequest, UpdatePaymentLinkRequest,
};
use super::qr_payloads::{PaymentCodes, build_payment_codes};
use super::queries;
use crate::accounts::access::Member;
use crate::customers::queries::{get_customer, lock_customer};
use crate::deals::queries::resolve_deal_id;
use crate::error::{ApiError, ApiResult};
use crate::http::pagination::{Page, PageQuery};
use crate::http::validation::{ValidJson, ValidQuery};
use crate::quotes::model::Quote;
use crate::quotes::queries::get_quote;
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;

/// Lists payment links, newest first.
#[utoipa::path(tag = "payments", params(PaymentLinkFilter, PageQuery),
    responses((status = OK, body = Page<PaymentLink>)))]
#[get("/payment-links")]
pub async fn list_payment_links(
    state: Data<AppState>,
    member: Member,
    ValidQuery(filter): ValidQuery<PaymentLinkFilter>,
    ValidQuery(page_query): ValidQuery<PageQuery>,
) -> ApiResult<Json<Page<PaymentLink>>> {
    let mut transaction = Transaction::begin(&state).await?;
    let links = queries::list_payment_links(
        &mut transaction,
        member.workspace_id,
        &filter,
        page_query.decode_cursor()?,
        page_query.row_limit(),
    )
    .await?;
    Ok(Json(page_query.build_page(links, |link| link.id)))
}

/// Returns one payment link.
#[utoipa::path(tag = "payments", responses((status = OK, body = PaymentLink)))]
#[get("/payment-links/{id}")]
pub async fn get_payment_link(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<PaymentLink>> {
    let mut transaction = Transaction::begin(&state).await?;
    Ok(Json(queries::get_payment_link(&mut transaction, member.workspace_id, *id).await?))
}

/// Returns the texts of a link's QR codes for banking apps, for paying in person.
#[utoipa::path(tag = "payments", responses((status = OK, body = PaymentCodes)))]
#[get("/payment-links/{id}/codes")]
pub async fn get_payment_codes(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
) -> ApiResult<Json<PaymentCodes>> {
    let mut transaction = Transaction::begin(&state).await?;
    let link = queries::get_payment_link(&mut transaction, member.workspace_id, *id).await?;
    let methods = load_payment_methods(&mut transaction, member.workspace_id).await?;
    Ok(Json(build_payment_codes(&methods, &member.workspace.name, &link)))
}

/// Creates a payment link that expires after 7 days.
#[utoipa::path(tag = "payments", request_body = CreatePaymentLinkRequest,
    responses((status = CREATED, body = PaymentLink)))]
#[post("/payment-links")]
pub async fn create_payment_link(
    state: Data<AppState>,
    member: Member,
    ValidJson(body): ValidJson<CreatePaymentLinkRequest>,
) -> ApiResult<HttpResponse> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(&state).await?;
    let link = issue_requested_link(&mut transaction, &member.workspace, &body).await?;
    if body.conversation_id.is_some() {
        queue_payment_message(&mut transaction, &member, &link, body.conversation_id).await?;
    }
    transaction.commit().await?;
    Ok(HttpResponse::Created().json(link))
}

/// Marks a link as paid, or withdraws it.
#[utoipa::path(tag = "payments", request_body = UpdatePaymentLinkRequest,
    responses((status = OK, body = PaymentLink)))]
#[patch("/payment-links/{id}")]
pub async fn update_payment_link(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<UpdatePaymentLinkRequest>,
) -> ApiResult<Json<PaymentLink>> {
    member.require_active_plan()?;
    let mut transaction = Transaction::begin(&state).await?;
    match body.status {
        PaymentLinkStatus::Paid => {
            mark_link_paid(&mut transaction, &member.workspace, *id, Some(member.user_id)).await?
        }
        PaymentLinkStatus::Expired => {
            revoke_link(&mut transaction, member.workspace_id, *id).await?
        }
        PaymentLinkStatus::Created => {
            return Err(ApiError::invalid_field(
                "status",
                "invalid",
                "expected `paid` or `expired`",
            ));
        }
    }
    let link = queries::get_payment_link(&mut transaction, member.workspace_id, *id).await?;
    transaction.commit().await?;
    Ok(Json(link))
}

/// Sends an open link to the customer as a message.
#[utoipa::path(tag = "payments", request_body = SendPaymentLinkRequest,
    responses((status = OK, body = PaymentLink)))]
#[post("/payment-links/{id}/send")]
pub async fn send_payment_link(
    state: Data<AppState>,
    member: Member,
    id: Path<Uuid>,
    ValidJson(body): ValidJson<SendPaymentLinkRequest>,
) -> ApiResult<Json<PaymentLink>> {
    let mut transaction = Transaction::begin(&state).await?;
    let link = queries::lock_payment_link(&mut transaction, member.workspace_id, *id).await?;
    queue_payment_message(&mut transaction, &member, &link, body.conversation_id).await?;
    transaction.commit().await?;
    Ok(Json(link))
}

async fn issue_requested_link(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    request: &CreatePaymentLinkRequest,
) -> ApiResult<PaymentLink> {
    if request.currency.as_ref().is_some_and(|currency| *currency != workspace.currency) {
        return Err(ApiError::invalid_field(
            "currency",
            "invalid",
            format!("expected {}", workspace.currency),
        ));
    }
    let now = transaction.now;
    lock_customer(transaction, workspace.id, request.customer_id).await?;
    let customer = get_customer(transaction, workspace.id, request.customer_id, now).await?;
    let quote = match request.quote_id {
        Some(quote_id) => Some(get_quote(transaction, workspace.id, quote_id).await?),
        None => None,
    };
    let quote = quote.as_ref();
    if quote.is_some_and(|quote| quote.customer_id != customer.id) {
        return Err(ApiError::invalid_field(
            "quoteId",
            "invalid",
            "is not a quote of `customerId`",
        ));
    }
    let amount = request.amount.or(quote.map(|quote| quote.total - quote.paid_amount));
    let requested_deal_id = request.deal_id.or(quote.map(|quote| quote.deal_id));
    let link = NewPaymentLink {
        customer_id: customer.id,
        deal_id: resolve_deal_id(transaction, workspace.id, customer.id, requested_deal_id).await?,
        quote_id: request.quote_id,
        amount: amount.ok_or_else(|| {
            ApiError::invalid_field("amount", "required", "is required without `quoteId`")
        })?,
        description: &request
            .description
            .clone()
            .or(quote.map(Quote::format_title))
            .unwrap_or_default(),
        is_deposit: request.is_deposit.unwrap_or(false),
        language: quote.map_or(&customer.language, |quote| &quote.language),
    };
    issue_payment_link(transaction, workspace.id, link).await
}
