//! Appointments, their reminders and the notices that customers receive about them.

mod agenda;
pub mod booking;
pub mod changes;
mod customer_notice;
mod deal_link;
pub mod model;
pub mod queries;
pub mod reminder_buttons;
mod reminders;
mod routes;
mod staff_notice;
pub mod wording;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_agenda)
        .service(routes::list_appointments)
        .service(routes::create_appointment)
        .service(routes::get_appointment)
        .service(routes::update_appointment);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<reminders::SendReminder>();
    registry.register_job::<customer_notice::AnnounceChange>();
}
