//! The workspace: one business and the tenant boundary of all its data.

pub mod model;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::create_workspace);
}
