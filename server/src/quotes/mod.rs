//! Quotes: drafts, sending, and the customer's page and PDF.

pub mod document;
mod drafts;
mod lifecycle;
pub mod model;
mod page;
pub mod queries;
mod routes;
mod totals;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_quotes)
        .service(routes::get_quote)
        .service(routes::create_quote)
        .service(routes::update_quote)
        .service(routes::delete_quote)
        .service(routes::send_quote)
        .service(routes::get_quote_pdf)
        .service(page::get_quote_page)
        .service(page::get_public_quote_pdf)
        .service(page::respond_to_quote);
}
