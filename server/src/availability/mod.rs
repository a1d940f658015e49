//! When members can be booked: working hours, time off, booking rules and free slots.

pub mod booking_rules;
pub mod calendar;
#[cfg(test)]
mod calendar_tests;
pub mod local_time;
pub mod queries;
mod routes;
mod time_off;
pub mod working_hours;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_free_slots)
        .service(routes::get_working_hours)
        .service(routes::set_working_hours)
        .service(routes::list_time_off)
        .service(routes::create_time_off)
        .service(routes::delete_time_off)
        .service(routes::list_booking_rules)
        .service(routes::set_booking_rule);
}
