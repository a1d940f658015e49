//! The people who write to the business.

mod avatar;
mod editing;
mod erasure;
mod export;
pub mod history;
pub mod identity;
pub mod lead_score;
mod merging;
pub mod model;
pub mod notes;
pub mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

use crate::jobs::JobRegistry;
use crate::uploads::DeleteStoredFiles;

pub fn register_jobs(registry: &mut JobRegistry) {
    registry.register_job::<erasure::DeleteConversationFiles>();
    registry.register_job::<DeleteStoredFiles>();
    registry.schedule_task("0 */5 * * * *", lead_score::decay_lead_scores);
}

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_customers)
        .service(routes::count_customers)
        .service(routes::get_customer)
        .service(routes::create_customer)
        .service(routes::update_customer)
        .service(merging::merge_customer)
        .service(erasure::erase_customer)
        .service(export::export_customer)
        .service(avatar::upload_customer_avatar)
        .service(avatar::delete_customer_avatar)
        .service(avatar::get_avatar)
        .service(history::list_customer_conversations)
        .service(history::list_customer_history)
        .service(notes::list_customer_notes)
        .service(notes::create_customer_note)
        .service(notes::update_customer_note)
        .service(notes::delete_customer_note);
}
