//! The workspace's seat plan and the store purchase behind it.

mod downgrade;
pub mod grant;
mod model;
pub mod plan;
mod purchase;
mod queries;
pub mod renewal;
mod routes;
pub mod stores;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_subscription)
        .service(routes::submit_purchase)
        .service(routes::update_downgrade_selection)
        .service(routes::receive_app_store_notification)
        .service(routes::receive_play_store_notification);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<downgrade::EnforcePlanLimits>();
    registry.register_job::<renewal::RefreshPurchase>();
    registry.schedule_task("15 * * * * *", renewal::advance_plans);
}
