//! Quotes: drafts, sending, and the customer's page and PDF.

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
