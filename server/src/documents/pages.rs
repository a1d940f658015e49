//! Renders the HTML templates. They escape every value, and load nothing from other hosts.

use std::sync::LazyLock;

use actix_web::http::StatusCode;
use actix_web::http::header::{self, AcceptLanguage, ContentType};
use actix_web::{HttpMessage, HttpRequest, HttpResponse};
use minijinja::Environment;
use minijinja::value::Serde;
use serde::Serialize;
use serde_json::json;

use super::letterhead::get_text_direction;
use super::numbering::generate_url_token;
use crate::error::ApiResult;
use crate::http::rate_limit::check_address_rate;
use crate::localization::translate;
use crate::state::AppState;
use crate::transaction::Transaction;

static TEMPLATES: LazyLock<Environment> = LazyLock::new(|| {
    let mut environment = Environment::new();
    for (name, source) in [
        ("layout.html", include_str!("../../templates/layout.html")),
        ("page.css", include_str!("../../templates/page.css")),
        ("macros.html", include_str!("../../templates/macros.html")),
        ("not_found.html", include_str!("../../templates/not_found.html")),
        ("payment.html", include_str!("../../templates/payment.html")),
        ("quote.html", include_str!("../../templates/quote.html")),
    ] {
        environment.add_template(name, source).expect("the embedded templates are valid");
    }
    environment.add_filter("translate", |message_id: String, language: String| {
        translate(&language, &message_id, &[])
    });
    environment
});

#[derive(Serialize)]
struct PageContext<'a, T> {
    #[serde(flatten)]
    page: &'a T,
    nonce: &'a str,
}

pub async fn begin_public_request<'a>(
    state: &'a AppState,
    request: &HttpRequest,
) -> ApiResult<Transaction<'a>> {
    check_address_rate(state, request)?;
    Ok(Transaction::begin(state).await?)
}

/// The URL is a credential, so the response is not cached, indexed or sent as a referrer.
pub fn render_page(template_name: &str, page: &impl Serialize) -> ApiResult<HttpResponse> {
    let nonce = &generate_url_token();
    let html = TEMPLATES
        .get_template(template_name)
        .and_then(|template| template.render(Serde(PageContext { page, nonce })))
        .map_err(anyhow::Error::from)?;
    let content_policy = format!(
        "default-src 'none'; img-src 'self' data:; style-src 'nonce-{nonce}'; \
         script-src 'nonce-{nonce}'; form-action 'self'; base-uri 'none'; frame-ancestors 'none'"
    );
    Ok(HttpResponse::Ok()
        .content_type(ContentType::html())
        .insert_header((header::CONTENT_SECURITY_POLICY, content_policy))
        .insert_header((header::CACHE_CONTROL, "no-store"))
        .insert_header((header::REFERRER_POLICY, "no-referrer"))
        .insert_header(("X-Robots-Tag", "noindex"))
        .body(html))
}

/// There is no document to take the language from, so it uses the browser's.
pub fn render_not_found_page(request: &HttpRequest) -> ApiResult<HttpResponse> {
    let language_tag = request
        .get_header::<AcceptLanguage>()
        .and_then(|languages| languages.try_preference()?.into_item());
    let language = language_tag.as_ref().map_or("en", |tag| tag.primary_language());
    let page = json!({ "language": language, "direction": get_text_direction(language) });
    let mut response = render_page("not_found.html", &page)?;
    *response.status_mut() = StatusCode::NOT_FOUND;
    Ok(response)
}
