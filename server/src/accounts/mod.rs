//! Users, sessions and the extractors that authorize requests.

pub mod access;
pub mod google_token;
pub mod model;
mod password;
pub mod queries;
mod routes;
mod session_token;

use utoipa_actix_web::service_config::ServiceConfig;

pub fn configure_routes(config: &mut ServiceConfig) {
    config
        .service(routes::register_user)
        .service(routes::sign_in)
        .service(routes::sign_out)
        .service(routes::get_account);
}
