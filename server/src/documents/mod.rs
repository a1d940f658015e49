//! What customers see outside the chat: web pages, PDFs and the business's logo on them.

pub mod pdf;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(_config: &mut ServiceConfig) {}
