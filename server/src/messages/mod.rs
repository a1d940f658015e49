//! The messages of a conversation: storing inbound ones, queueing and delivering outbound ones.

mod delivery;
pub mod ingestion;
pub mod member_reply;
pub mod model;
pub mod outbound;
pub mod queries;
mod routes;
mod splitting;
pub mod status;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_messages)
        .service(routes::send_message)
        .service(routes::retry_message);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<delivery::DeliverMessage>();
    registry.schedule_task("0 15 * * * *", status::delete_old_pending_statuses);
}
