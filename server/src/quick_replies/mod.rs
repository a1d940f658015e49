//! Stock answers that the team shares.

mod model;
mod queries;
mod routes;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::list_quick_replies)
        .service(routes::create_quick_reply)
        .service(routes::update_quick_reply)
        .service(routes::delete_quick_reply);
}
