//! The customer's side of a payment link. The token in the URL is the only credential.

use actix_web::web::{Data, Path};
use actix_web::{HttpRequest, HttpResponse, get};
use base64::prelude::{BASE64_STANDARD, Engine};
use iban::Iban;
use qrcode::render::svg;
use qrcode::{EcLevel, QrCode};
use serde::Serialize;
use url::Url;

use super::methods::{PaymentMethods, load_payment_methods};
use super::model::{PaymentLink, PaymentLinkStatus};
use super::qr_payloads::build_payment_codes;
use super::queries::get_payment_link;
use crate::documents::letterhead::{Letterhead, format_long_date, load_letterhead};
use crate::documents::numbering::parse_url_token;
use crate::documents::pages::{begin_public_request, render_not_found_page, render_page};
use crate::error::ApiResult;
use crate::money::{format_amount, scale_for_currency};
use crate::quotes::document::{QuoteDocument, build_quote_document};
use crate::quotes::queries::get_quote;
use crate::state::AppState;
use crate::transaction::Transaction;
use crate::workspaces::model::Workspace;
use crate::workspaces::queries::get_workspace;

#[derive(Serialize)]
#[serde(rename_all = "camelCase")]
struct PaymentPage {
    #[serde(flatten)]
    letterhead: Letterhead,
    status: PaymentLinkStatus,
    is_deposit: bool,
    description: String,
    amount: String,
    /// Digits only, for pasting into a banking app.
    plain_amount: String,
    reference: String,
    expiry_date: String,
    /// Present if the link is for the quote's whole total.
    quote: Option<QuoteDocument>,
    payment_host: Option<String>,
    payment_url: Option<Url>,
    account_holder: String,
    iban: Option<String>,
    bic: String,
    epc_image: Option<String>,
    pix_image: Option<String>,
    pix_code: Option<String>,
}

/// Shows the amount and the business's payment methods. Opening it changes nothing.
#[utoipa::path(tag = "pages", security(()), responses((status = OK, content_type = "text/html")))]
#[get("/pay/{token}")]
pub async fn get_payment_page(
    state: Data<AppState>,
    request: HttpRequest,
    token: Path<String>,
) -> ApiResult<HttpResponse> {
    let mut transaction = begin_public_request(&state, &request).await?;
    let row = sqlx::query!(
        "SELECT id, workspace_id FROM payment_links WHERE url_token = $1",
        parse_url_token(&token)
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(row) = row else { return render_not_found_page(&request) };
    let workspace =
        get_workspace(&mut transaction, row.workspace_id.into(), state.clock.now()).await?;
    let link = get_payment_link(&mut transaction, workspace.id, row.id).await?;
    render_page("payment.html", &build_payment_page(&mut transaction, &workspace, link).await?)
}

async fn build_payment_page(
    transaction: &mut Transaction<'_>,
    workspace: &Workspace,
    link: PaymentLink,
) -> ApiResult<PaymentPage> {
    let methods = load_payment_methods(transaction, workspace.id).await?;
    let codes = build_payment_codes(&methods, &workspace.name, &link);
    let payment_url = fill_payment_url(&methods, &link);
    let mut quote_document = None;
    if let Some(quote_id) = link.quote_id {
        let quote = get_quote(transaction, workspace.id, quote_id).await?;
        if quote.total == link.amount {
            quote_document = Some(build_quote_document(transaction, workspace, &quote).await?);
        }
    }
    Ok(PaymentPage {
        letterhead: load_letterhead(transaction, workspace, &link.language).await?,
        status: link.status,
        is_deposit: link.is_deposit,
        description: link.description,
        amount: format_amount(link.amount, &link.currency, &link.language),
        plain_amount: scale_for_currency(link.amount, &link.currency).to_string(),
        reference: link.reference,
        expiry_date: format_long_date(link.expires_at, workspace, &link.language)?,
        quote: quote_document,
        payment_host: payment_url.as_ref().and_then(Url::host_str).map(str::to_owned),
        payment_url,
        account_holder: methods.account_holder,
        iban: methods.iban.parse::<Iban>().ok().map(|iban| iban.to_string()),
        bic: methods.bic,
        epc_image: codes.epc.as_deref().map(render_qr_data_url).transpose()?,
        pix_image: codes.pix.as_deref().map(render_qr_data_url).transpose()?,
        pix_code: codes.pix,
    })
}

/// None of the values contains a character that a URL must escape.
fn fill_payment_url(methods: &PaymentMethods, link: &PaymentLink) -> Option<Url> {
    let amount = scale_for_currency(link.amount, &link.currency).to_string();
    methods
        .payment_url
        .replace("{amount}", &amount)
        .replace("{currency}", &link.currency)
        .replace("{reference}", &link.reference)
        .replace("{id}", &link.id.to_string())
        .parse()
        .ok()
}

/// EPC069-12 prescribes error correction level M.
fn render_qr_data_url(payload: &str) -> anyhow::Result<String> {
    let code =
        QrCode::with_error_correction_level(payload, EcLevel::M).map_err(anyhow::Error::msg)?;
    let image = code.render::<svg::Color>().module_dimensions(1, 1).build();
    Ok(format!("data:image/svg+xml;base64,{}", BASE64_STANDARD.encode(image)))
}
