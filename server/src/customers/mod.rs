//! The people who write to the business.

pub mod identity;
pub mod lead_score;

use crate::jobs::JobRegistry;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.schedule_task("0 */5 * * * *", lead_score::decay_lead_scores);
}

pub fn configure_routes(_config: &mut utoipa_actix_web::service_config::ServiceConfig) {}
