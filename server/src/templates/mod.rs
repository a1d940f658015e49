//! Message templates, which a platform approves and accepts outside the reply window.

pub mod model;
pub mod queries;
pub mod rendering;
mod routes;
pub mod starter;
pub mod submissions;
pub mod sync;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::list_templates).service(routes::sync_templates);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<sync::SyncTemplates>();
}
