//! The inbox: one conversation per customer identity and channel.

pub mod contact_lookup;
pub mod inbox;
pub mod model;
pub mod opening;
pub mod queries;
pub mod reply_window;
pub mod response_time;
mod routes;
mod row;
mod sync;
pub mod updates;
pub mod visibility;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_conversations)
        .service(routes::count_conversations)
        .service(routes::sync_conversations)
        .service(routes::get_conversation)
        .service(routes::update_conversation)
        .service(routes::open_conversation)
        .service(routes::mark_conversation_read)
        .service(routes::mark_conversation_unread);
}
