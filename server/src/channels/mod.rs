//! The messaging platforms. No other module knows a platform's JSON.

pub mod config;
mod connection;
pub mod graph;
pub mod inbound;
pub mod model;
pub mod outbound;
pub mod queries;
mod routes;
mod webhook;
mod whatsapp;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_channels)
        .service(routes::create_channel)
        .service(routes::disconnect_channel)
        .service(webhook::verify_webhook)
        .service(webhook::receive_webhook);
}
