//! The AI assistant: `interpret_messages` → `plan_reply` → `render_reply`.

mod actions;
mod activity;
pub mod chat_model;
pub mod dates;
mod dialogue;
pub mod facts;
pub mod faq;
mod handoff;
pub mod interpretation;
mod interpreter;
pub mod knowledge;
pub mod language;
pub mod model;
pub mod pause;
mod plan;
mod planner;
mod preview;
mod queries;
mod renderer;
pub mod reply_job;
pub mod settings;
pub mod simulation;
mod suggested_reply;
mod turn;
mod turn_commit;
mod unanswered_questions;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(settings::get_ai_settings)
        .service(settings::update_ai_settings)
        .service(activity::get_ai_activity)
        .service(faq::list_faq_entries)
        .service(faq::create_faq_entry)
        .service(faq::replace_faq_entry)
        .service(faq::delete_faq_entry)
        .service(preview::preview_assistant)
        .service(handoff::get_handoff_summary)
        .service(suggested_reply::suggest_reply)
        .service(unanswered_questions::list_unanswered_questions)
        .service(unanswered_questions::dismiss_unanswered_question);
}

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<reply_job::ReplyToCustomers>();
    registry.schedule_task("0 * * * * *", pause::resume_due_conversations);
}
