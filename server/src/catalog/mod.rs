//! The services and packages that the business sells. The assistant's only source of prices.

pub mod editing;
pub mod model;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_catalog_items)
        .service(routes::create_catalog_item)
        .service(routes::update_catalog_item)
        .service(routes::delete_catalog_item);
}
