//! The messages of a conversation: storing inbound ones, queueing and delivering outbound ones.

mod delivery;
pub mod echo;
pub mod inbound_batch;
pub mod ingestion;
mod insertion;
mod member_content;
pub mod member_reply;
pub mod model;
mod notes;
pub mod outbound;
pub mod queries;
mod reactions;
pub mod read_receipt;
pub mod revision;
mod routes;
mod row;
pub mod send_start;
pub mod sent_batch;
mod splitting;
pub mod status;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_messages)
        .service(routes::send_message)
        .service(routes::retry_message)
        .service(routes::react_to_message);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<delivery::DeliverMessage>();
    registry.register_job::<echo::ClassifyEcho>();
    registry.register_job::<read_receipt::SendReadReceipt>();
    registry.register_job::<revision::RetryRevision>();
    registry.schedule_task("0 15 * * * *", status::delete_old_pending_statuses);
}
