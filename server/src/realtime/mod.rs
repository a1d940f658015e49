//! WebSocket events. A transaction publishes `Change`s; the relay loads their payloads once per
//! instance; each session forwards the events that its member may see.

pub mod change;
mod commands;
mod events;
pub mod hub;
pub mod peers;
pub mod protocol;
pub mod relay;
mod routes;
mod session;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config.service(routes::open_web_socket);
}
