//! The members and departments of a workspace.

pub mod model;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::list_members).service(routes::list_departments);
}
