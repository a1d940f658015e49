//! The workspace: one business and the tenant boundary of all its data.

mod deletion;
mod export;
pub mod model;
mod profile_routes;
pub mod queries;
mod routes;
pub mod shared_lists;
pub mod tenant_tables;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::create_workspace)
        .service(profile_routes::get_business_profile)
        .service(profile_routes::update_workspace)
        .service(profile_routes::export_workspace)
        .service(profile_routes::delete_workspace);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<deletion::DeleteWorkspaceFiles>();
}
