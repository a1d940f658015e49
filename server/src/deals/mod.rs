//! The sales pipeline.

pub mod ai_deals;
pub mod automation;
pub mod defaults;
mod editing;
mod lost_reasons;
pub mod model;
pub mod queries;
mod routes;
mod stages;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::get_pipeline)
        .service(routes::list_deals)
        .service(routes::get_deal)
        .service(routes::create_deal)
        .service(routes::update_deal)
        .service(routes::delete_deal)
        .service(stages::list_stages)
        .service(stages::create_stage)
        .service(stages::update_stage)
        .service(stages::delete_stage)
        .service(lost_reasons::get_lost_reasons)
        .service(lost_reasons::replace_lost_reasons);
}
