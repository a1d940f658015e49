//! Notifications for the team: over the WebSocket, through APNs and, when urgent, by mail.

pub mod apns;
mod dispatch;
mod escalation;
pub mod model;
pub mod new_messages;
mod push;
pub mod queries;
mod routes;

pub use dispatch::notify_recipients;
pub use model::{NewNotification, NotificationKind, NotificationTarget, Recipients};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_notification_settings)
        .service(routes::update_notification_settings)
        .service(routes::register_device)
        .service(routes::send_test_notification);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<escalation::EscalateConversation>();
    registry.register_job::<push::SendPush>();
}
