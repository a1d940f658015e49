//! What customers see outside the chat: web pages, PDFs and the business's logo on them.

pub mod letterhead;
pub mod logo;
pub mod numbering;
pub mod pages;
pub mod pdf;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(logo::get_business_logo)
        .service(logo::upload_business_logo)
        .service(logo::delete_business_logo)
        .service(logo::get_logo_image);
}
