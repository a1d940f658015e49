//! HTTP infrastructure that the domains share.

pub mod archive;
mod health;
pub mod openapi;
pub mod pagination;
pub mod rate_limit;
pub mod request_span;
pub mod validation;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(health::get_health);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.schedule_task("0 */10 * * * *", rate_limit::prune_rate_limits);
}
