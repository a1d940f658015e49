//! The messaging platforms. No other module knows a platform's JSON.

pub mod account;
mod authorization;
pub mod config;
mod connection;
mod contact_sync;
mod dispatch;
mod errors;
pub mod graph;
pub mod inbound;
pub mod media;
mod messenger;
pub mod model;
pub mod outbound;
pub mod payload;
pub mod profile;
pub mod queries;
mod routes;
pub mod template_api;
pub mod token_check;
mod webhook;
mod whatsapp;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_channels)
        .service(routes::create_channel)
        .service(routes::disconnect_channel)
        .service(authorization::routes::start_channel_authorization)
        .service(authorization::routes::list_authorized_accounts)
        .service(authorization::routes::complete_channel_authorization)
        .service(authorization::pages::show_channel_sign_in)
        .service(authorization::pages::receive_channel_sign_in)
        .service(webhook::verify_webhook)
        .service(webhook::receive_webhook);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<contact_sync::RetryContactSync>();
    registry.register_job::<profile::FetchProfile>();
    registry.register_job::<token_check::CheckToken>();
    registry.schedule_task("0 */10 * * * *", token_check::enqueue_token_checks);
    registry.schedule_task("0 40 * * * *", authorization::routes::delete_expired_authorizations);
}
