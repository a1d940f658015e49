//! The AI assistant: `interpret_messages` → `plan_reply` → `render_reply`.

mod catalog_matching;
mod handoff;
pub mod interpreter;
mod lexicon;
pub mod model;
pub mod pause;
mod planner;
mod queries;
mod renderer;
pub mod reply_job;
mod routes;
pub mod settings;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_ai_settings)
        .service(routes::update_ai_settings)
        .service(routes::get_ai_activity);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<reply_job::ReplyToCustomer>();
}
